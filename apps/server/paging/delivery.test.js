import assert from 'node:assert/strict';
import { it, test } from 'node:test';
import { eventually } from '#core/testing/eventually.js';
import { generateRecords } from '#simulator/generate.js';
import { audited, ok, outcome, startOrganisation } from '../auth/testing/signIn.js';
import { needsPostgres, onEachEngine, startTestServer } from '../testing/index.js';
import { addPhone, raise, startWithFalcon } from './testing/pagers.js';
import { RESEND_MS } from './transport.js';

onEachEngine('delivering pages', (engine) => {
  it('keeps a page for each device until that device confirms it', async (t) => {
    const team = await startOrganisation(t, { engine });
    const { server, admin, member } = team;
    const [phone, tablet] = [await addPhone(server, member), await addPhone(server, member)];
    const colleague = await addPhone(server, admin);
    await raise(team, { nativeId: 'a' });

    const pages = await phone.waiting();
    await colleague.confirm(pages);
    assert.equal((await phone.waiting()).length, 1);
    await phone.confirm(pages);
    await phone.confirm(pages);
    assert.deepEqual(await phone.waiting(), []);
    assert.deepEqual(await tablet.waiting(), pages);

    await tablet.confirm(pages);
    assert.equal((await audited(admin, 'page_deliver')).length, 1);
    const metrics = await server.ctx.metrics.metrics();
    assert.match(metrics, /^secops_page_latency_seconds_count\{kind="alert"\} 1$/m);
    server.clock.advance(1);
    assert.deepEqual(await (await addPhone(server, member)).waiting(), []);
  });

  it('outlasts a restart, is sent on connecting, and is sent again until confirmed', async (t) => {
    const team = await startOrganisation(t, { engine });
    const phone = await addPhone(team.server, team.member);
    await raise(team, { nativeId: 'a' });
    await team.server.close();

    const server = await startTestServer(t, { storage: team.server.storage });
    const socket = await phone.connect(t, server.url);
    const first = await eventually(() => socket.received('page')[0]);
    const again = await eventually(() => {
      server.clock.advance(RESEND_MS);
      return socket.received('page')[1];
    });
    assert.deepEqual([first.alertId, again], ['E1:a', first]);
  });

  it('drops an undelivered page when its alert is acknowledged or its connection goes', async (t) => {
    const { server, admin, member, simulator, connection } = await startWithFalcon(t, { engine });
    const phone = await addPhone(server, member);
    const options = { now: Date.now(), severity: 'high' };
    simulator.control.putAlerts('E1', generateRecords('E1', 2, options));
    await eventually(async () => (await phone.waiting()).length === 2);

    const [first, second] = await phone.waiting();
    const path = `/alerts/${encodeURIComponent(first.alertId)}/actions`;
    await ok(admin.api.post(path, { action: 'ack' }));
    assert.deepEqual(await phone.waiting(), [second]);
    assert.ok((await audited(admin, 'page_drop')).some((row) => row.detail.pageId === first.id));

    await ok(admin.api.delete(`/connections/${connection.id}`));
    assert.deepEqual(await phone.waiting(), []);
  });

  it('pages again for a rise or a reopening, and not for any other change', async (t) => {
    const team = await startOrganisation(t, { engine });
    const phone = await addPhone(team.server, team.member);
    async function after(change) {
      const updatedAt = new Date(team.server.clock.now()).toISOString();
      await raise(team, { ...change, updatedAt });
      team.server.clock.advance(1000);
      return (await phone.waiting()).map((page) => page.severity);
    }
    assert.deepEqual(await after({ score: 20 }), ['low']);
    assert.deepEqual(await after({ score: 95 }), ['critical']);
    assert.deepEqual(await after({ score: 95, status: 'resolved' }), []);
    assert.deepEqual(await after({ score: 95 }), ['critical']);
    await phone.confirm(await phone.waiting());
    assert.deepEqual(await after({ score: 95, title: 'Renamed' }), []);
  });

  it('forgets a page after 30 days, and no sooner', async (t) => {
    const team = await startOrganisation(t, { engine });
    const { clock, ctx } = team.server;
    for (const nativeId of ['old', 'recent']) {
      await raise(team, { nativeId });
      clock.advance(16 * 86_400_000);
    }
    await eventually(async () => {
      clock.advance(60_000);
      return (await ctx.db.selectFrom('pagedAlerts').selectAll().execute()).length === 1;
    });
    const pages = await (await addPhone(team.server, team.member)).waiting();
    assert.deepEqual(
      pages.map((page) => page.alertId),
      ['E1:recent'],
    );
  });

  it('keeps a device through a new sign-in, and hands it over to another member', async (t) => {
    const team = await startOrganisation(t, { engine });
    const { server, admin, member, viewer } = team;
    const first = await addPhone(server, member);
    const second = await addPhone(server, member, first.deviceToken);
    assert.equal(second.id, first.id);
    assert.equal(await outcome(first.api.get('/pages')), '409 no_device');

    await addPhone(server, viewer, first.deviceToken);
    const { items } = await ok(admin.api.get('/devices'));
    assert.deepEqual(
      items.map((device) => device.memberId),
      [viewer.id],
    );
    assert.equal(await outcome(member.api.post('/pages/test')), '409 no_device');
  });
});

test('a page made while someone has no device reaches the one they then register', async (t) => {
  const team = await startOrganisation(t);
  await raise(team, { nativeId: 'a' });
  const phone = await addPhone(team.server, team.member);
  assert.equal((await phone.waiting())[0].alertId, 'E1:a');
});

test('a change that rolls back pages nobody', async (t) => {
  const failing = { onChange: () => Promise.reject(new Error('No room')) };
  const team = await startOrganisation(t, { extraFeatures: [failing] });
  const phone = await addPhone(team.server, team.member);
  await assert.rejects(raise(team, { nativeId: 'a' }), /No room/);
  assert.deepEqual(await phone.waiting(), []);
});

test('a page reaches a socket on another server', needsPostgres, async (t) => {
  const team = await startOrganisation(t, { engine: 'postgres' });
  // This clock never wakes a sleeper, so only the bus can bring the page.
  const sleep = (ms, signal) => new Promise((wake) => signal?.addEventListener('abort', wake));
  const clock = { now: Date.now, sleep: (ms, signal) => !signal?.aborted && sleep(ms, signal) };
  const other = await startTestServer(t, { storage: team.server.storage, clock });
  const socket = await (await addPhone(team.server, team.member)).connect(t, other.url);
  for (const count of [1, 2]) {
    await raise(team, { nativeId: `a${count}` });
    await eventually(() => socket.received('page').some((page) => page.alertId === `E1:a${count}`));
  }
});
