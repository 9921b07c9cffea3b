import assert from 'node:assert/strict';
import { it, test } from 'node:test';
import { eventually } from '#core/testing/eventually.js';
import { audited, startOrganisation } from '../auth/testing/signIn.js';
import { needsPostgres, onEachEngine, startTestServer } from '../testing/index.js';
import { releaseBundles } from './send.js';
import { BUNDLE_WAIT_MS } from './storm.js';
import { addPhone, raise } from './testing/pagers.js';

const burst = (name, count, fields) =>
  Array.from({ length: count }, (_, index) => ({ nativeId: `${name}${index}`, ...fields }));
const summaryOf = (pages) =>
  pages.map(({ kind, severity, count }) => `${kind} ${severity} ${count}`);

async function inStorm(t, engine) {
  const team = await startOrganisation(t, { engine });
  const phone = await addPhone(team.server, team.member);
  await raise(team, ...burst('first', 3));
  await phone.confirm(await phone.waiting());
  return { ...team, phone, clock: team.server.clock };
}

onEachEngine('storms', (engine) => {
  it('bundles a storm, and lets a more severe alert through at once', async (t) => {
    const team = await inStorm(t, engine);
    const { phone, clock } = team;
    await raise(team, ...burst('low', 600, { score: 20 }));
    await raise(team, { nativeId: 'medium' }, { nativeId: 'worst', score: 95 });
    assert.deepEqual(summaryOf(await phone.waiting()), ['alert critical 1']);

    const socket = await phone.connect(t);
    clock.advance(BUNDLE_WAIT_MS);
    const bundle = await eventually(() => socket.received('page').find((page) => page.count > 1));
    assert.deepEqual([...summaryOf([bundle]), bundle.alertId], ['bundle medium 601', 'E1:medium']);
  });

  it('reports every alert of a storm that does not let up', async (t) => {
    const team = await inStorm(t, engine);
    const reported = async () =>
      (await team.phone.waiting()).reduce((sum, page) => sum + page.count, 0);
    for (let round = 1; round <= 12; round++) {
      await raise(team, ...burst(`round${round}-`, 5));
      team.clock.advance(BUNDLE_WAIT_MS / 2);
      await releaseBundles(team.server.ctx);
      assert.ok((await reported()) >= (round - 1) * 5, `round ${round}`);
    }
    team.clock.advance(BUNDLE_WAIT_MS);
    await eventually(async () => (await reported()) === 60);
    assert.ok((await team.phone.waiting()).length < 15);
  });

  it('takes closed alerts out of a bundle, and drops a bundle that empties', async (t) => {
    const team = await inStorm(t, engine);
    const { phone, clock } = team;
    const low = burst('low', 2, { score: 20 });
    const close = (alerts) =>
      raise(team, ...alerts.map((each) => ({ ...each, status: 'resolved' })));
    await raise(team, { nativeId: 'medium' }, ...low);
    await close([{ nativeId: 'medium' }]);
    clock.advance(BUNDLE_WAIT_MS);
    const bundle = await eventually(async () => (await phone.waiting())[0]);
    assert.deepEqual(summaryOf([bundle]), ['bundle low 2']);

    await close(low);
    assert.deepEqual(await phone.waiting(), []);
  });
});

test('two servers send a bundle once', needsPostgres, async (t) => {
  const team = await inStorm(t, 'postgres');
  const { server, clock, admin, member } = team;
  const other = await startTestServer(t, { storage: server.storage, clock });
  await raise(team, ...burst('more', 4));
  clock.advance(BUNDLE_WAIT_MS);
  await Promise.all([server, other].map(({ ctx }) => releaseBundles(ctx)));
  const sent = (await audited(admin, 'page')).map((record) => record.detail);
  assert.equal(sent.filter((page) => page.memberId === member.id && page.count === 4).length, 1);
});
