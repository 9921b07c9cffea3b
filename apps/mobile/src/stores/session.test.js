import { eventually } from '@secops/core/testing/eventually.js';

import { backend } from '~/backend/current';
import { onSession } from '~/backend/lifecycle';
import { startSimulator } from '~/backend/testing/simulator';
import { KEYS, memberOf } from '~/storage/keys';
import { secrets } from '~/storage/secrets';
import { diskContents, resetDevice, watchWrites } from '~/storage/testing/device';
import { deviceItems } from '~/storage/testing/keychains';

import { useAlerts } from './alerts';
import { useConnections } from './connections';
import { usePreferences } from './preferences';
import { useSession } from './session';

const session = () => useSession.getState();
const rows = () => useAlerts.getState().all();

let simulator;
beforeAll(async () => (simulator = await startSimulator()));
afterAll(() => simulator.stop());
beforeEach(resetDevice);
afterEach(() => session().switchMode());

test('a first launch clears the keys that an earlier install left in the keychain', async () => {
  await secrets.set(memberOf(KEYS.vendorKeys, 'old'), { clientSecret: 'left behind' });
  await session().restore();
  expect(session()).toMatchObject({ ready: true, mode: null, unreadable: false });
  expect([deviceItems.size, await diskContents()]).toEqual([0, {}]);
});

test('Demo acts in memory, and stores and sends nothing', async () => {
  const writes = watchWrites();
  simulator.sent.length = 0;
  await session().chooseMode('demo');
  const { id } = rows().find(({ source, status }) => source === 'E1' && status === 'new');
  await backend().act(id, { action: 'ack' });
  await usePreferences.getState().set({ theme: 'dark' });

  expect(useAlerts.getState().get(id).status).toBe('acknowledged');
  expect([writes.names, deviceItems.size, simulator.sent]).toEqual([[], 0, []]);
});

test('a mode switch wipes keys and alerts, and a poll in flight writes nothing back', async () => {
  await session().chooseMode('personal');
  await usePreferences.getState().set({ theme: 'light' });
  for (const source of ['E1', 'C2']) {
    await simulator.raise(source, 2);
    await backend().saveConnection({ source, credentials: simulator.credentials[source] });
  }
  await backend().refresh();
  expect(rows()).toHaveLength(4);

  await simulator.raise('E1', 2);
  await simulator.control('addFault', { source: 'E1', route: 'list', type: 'delay', ms: 1_000 });
  simulator.sent.length = 0;
  const lateRefresh = backend().refresh();
  await eventually(() => simulator.sent.some(({ url }) => url.includes('crowdstrike')));
  await session().switchMode();
  await session().chooseMode('org');
  await lateRefresh;

  expect([deviceItems.size, rows(), useConnections.getState().connections]).toEqual([0, [], []]);
  expect(Object.keys(await diskContents()).sort()).toEqual([
    KEYS.preferences.name,
    KEYS.session.name,
  ]);
});

test('concerns are started, stopped and wiped in order, and one that fails stops nothing', async () => {
  const heard = [];
  const leave = [
    onSession({ stop: () => Promise.reject(new Error('broken')) }),
    onSession({
      start: ({ mode }) => heard.push(`start ${mode}`),
      stop: async ({ reason }) =>
        heard.push(`${reason} ${(await backend().listAudit({})).items.length}`),
      wipe: () => heard.push('wipe'),
    }),
  ];
  await session().chooseMode('personal');
  await backend().refresh();
  await session().switchMode();
  leave.forEach((unregister) => unregister());

  expect(heard).toEqual(['start personal', 'mode_switch 1', 'wipe']);
  expect([session().mode, await diskContents()]).toEqual([null, {}]);
});
