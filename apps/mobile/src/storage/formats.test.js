// The fixtures are what released versions wrote. Add one for each new format, and never edit one.
import { openOrgCache } from './cache/orgCache';
import { openPersonalStore } from './cache/personalStore';
import { disk } from './disk';
import { KEYS } from './keys';
import { secrets } from './secrets';
import { resetDevice, watchWrites } from './testing/device';
import orgCache1 from './testing/fixtures/cache-1-org.json';
import personalCache1 from './testing/fixtures/cache-1-personal.json';
import keychain1 from './testing/fixtures/keychain-1.json';
import { deviceItems, syncedItems } from './testing/keychains';
import { wipeDevice } from './wipe';

const titlesOf = (alerts) => alerts.map(({ title }) => title).sort();

beforeEach(resetDevice);

test('an Org cache of format 1 opens, and its alerts are found in the same shards', async () => {
  await disk.write(Object.entries(orgCache1));
  const cache = await openOrgCache();
  expect(titlesOf((await cache.readHead()).items)).toEqual(['Credential dumping']);
  await cache.load();
  expect(titlesOf(cache.summaries())).toEqual(['Credential dumping', 'Port scan']);
  expect(cache.state().changeNumber).toBe(42);
  expect((await cache.readDetail('E1:open')).alert.hostName).toBe('ws-1');

  const writes = watchWrites();
  cache.apply({ items: [], removed: ['E1:closed'] });
  await cache.save();
  expect(orgCache1[writes.names[0]]).toContain('E1:closed');
});

test('a Personal cache of format 1 opens with all that only the device knows', async () => {
  await disk.write(Object.entries(personalCache1));
  const store = await openPersonalStore();
  await store.load();
  expect(titlesOf(store.summaries())).toEqual(['Credential dumping', 'Port scan', 'Ransom note']);
  expect(titlesOf(store.takeNotices().alerts)).toEqual(['Ransom note']);

  await store.read(async (view) => {
    const { alert } = (await view.getAlerts(['E1:open'])).get('E1:open');
    expect(alert.acknowledgement.by).toBe('Me');
    expect((await view.getTimeline('E1:open')).map(({ kind }) => kind)).toEqual([
      'status',
      'isolate',
    ]);
    expect(await view.getConnection('lab')).toMatchObject({
      label: 'Lab',
      sync: { imported: true },
    });
    expect((await view.getLedger(['E1:closed', 'account:lab'])).size).toBe(2);
    expect(await view.listTrackedHosts('lab')).toMatchObject([
      { host: { containment: 'containing' } },
    ]);
    expect(await view.listPendingActions('lab')).toMatchObject([{ action: 'isolate' }]);
  });
});

test('a keychain of format 1 opens, and can be wiped', async () => {
  for (const [name, item] of Object.entries(keychain1.device)) deviceItems.set(name, item);
  if (secrets.canSync) {
    for (const [name, item] of Object.entries(keychain1.synced)) syncedItems.set(name, item);
  }
  expect(await secrets.get(KEYS.sessionToken)).toBe('example-session-token');
  const [aws, ...others] = await secrets.members(KEYS.vendorKeys);
  expect(aws.credentials.sessionToken).toBe('example-'.repeat(300));
  expect(others.map(({ label }) => label)).toEqual(secrets.canSync ? ['Lab'] : []);

  await wipeDevice();
  expect([deviceItems.size, syncedItems.size]).toEqual([0, 0]);
});
