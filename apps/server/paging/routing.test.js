import assert from 'node:assert/strict';
import { it } from 'node:test';
import { eventually } from '#core/testing/eventually.js';
import { generateRecords } from '#simulator/generate.js';
import { audited, ok, startOrganisation } from '../auth/testing/signIn.js';
import { addOrganisation, addPerson, cleanUp, onEachEngine } from '../testing/index.js';
import { startReceiver } from '../webhooks/receiver.js';
import { addPhone, firstGroup, putOnCall, raise, startWithFalcon } from './testing/pagers.js';

const alertIdsOn = async (phone) => (await phone.waiting()).map((page) => page.alertId).sort();

onEachEngine('who is paged', (engine) => {
  it('acceptance 8: with only A on call, a critical alert pages A and not B', async (t) => {
    const team = await startWithFalcon(t, { engine });
    const { server, org, admin, simulator } = team;
    const [a, b] = [team.member, await addPerson(server, org.id, 'member')];
    const { id: groupId } = await firstGroup(admin);
    await ok(admin.api.patch(`/groups/${groupId}`, { memberIds: [a.id, b.id] }));
    await putOnCall(team, groupId, a);
    const [phoneA, phoneB] = [await addPhone(server, a), await addPhone(server, b)];
    const [socketA, socketB] = [await phoneA.connect(t), await phoneB.connect(t)];

    const options = { now: Date.now(), severity: 'critical' };
    simulator.control.putAlerts('E1', generateRecords('E1', 1, options));

    const page = await eventually(() => socketA.received('page')[0]);
    const [alert] = (await ok(a.api.get('/alerts'))).items;
    assert.deepEqual(
      [page.alertId, page.title, page.severity],
      [alert.id, alert.title, 'critical'],
    );

    // B's socket is live and in order, so a test page that comes first proves nothing was sent.
    assert.deepEqual(await phoneB.waiting(), []);
    await ok(phoneB.api.post('/pages/test'));
    assert.equal((await eventually(() => socketB.received('page')[0])).kind, 'test');
    const [record] = await audited(admin, 'page');
    assert.deepEqual([record.targetId, record.detail.memberId], [alert.id, a.id]);
  });

  it('pages the whole group outside any block, and no other organisation', async (t) => {
    const team = await startOrganisation(t, { engine });
    const { server, admin, member } = team;
    const outsider = await addPhone(server, (await addOrganisation(server, 'Other')).admin);
    const [onCall, offCall] = [await addPhone(server, member), await addPhone(server, admin)];
    await putOnCall(team, (await firstGroup(admin)).id, member, { inMs: 3_600_000 });

    for (const nativeId of ['before', 'during', 'then-after']) {
      await raise(team, { nativeId });
      server.clock.advance(3_600_000);
    }
    assert.deepEqual(await alertIdsOn(onCall), ['E1:before', 'E1:during', 'E1:then-after']);
    assert.deepEqual(await alertIdsOn(offCall), ['E1:before', 'E1:then-after']);
    assert.deepEqual(await alertIdsOn(outsider), []);
  });

  it("follows each group's sources and severities, and pages a person once", async (t) => {
    const team = await startOrganisation(t, { engine });
    const { server, admin, member } = team;
    await ok(admin.api.delete(`/groups/${(await firstGroup(admin)).id}`));
    const addGroup = (name, memberIds, sources) =>
      ok(admin.api.post('/groups', { name, memberIds, sources }));
    await addGroup('Leads', [admin.id, member.id], [{ source: 'E1', minSeverity: 'high' }]);
    await addGroup('Endpoint', [member.id], [{ source: 'E1' }]);
    const [lead, analyst] = [await addPhone(server, admin), await addPhone(server, member)];

    await raise(
      team,
      { nativeId: 'low', score: 20 },
      { nativeId: 'vendor-high', score: 60, vendorSeverity: 'High' },
      { nativeId: 'closed', score: 95, status: 'resolved' },
      { nativeId: 'cloud', score: 95, source: 'C2' },
    );
    assert.deepEqual(await alertIdsOn(lead), ['E1:vendor-high']);
    assert.deepEqual(await alertIdsOn(analyst), ['E1:low', 'E1:vendor-high']);
  });

  it('tells admins when a source stops syncing, unless it recovers first', async (t) => {
    const { server, admin, member, simulator, connection } = await startWithFalcon(t, { engine });
    const [adminPhone, memberPhone] = [
      await addPhone(server, admin),
      await addPhone(server, member),
    ];
    simulator.control.configure('E1', { secret: 'rotated' });
    simulator.control.expireTokens('E1');

    const page = await eventually(async () => (await adminPhone.waiting())[0]);
    assert.deepEqual(
      [page.kind, page.title, page.connectionId],
      ['source_down', 'EU has stopped syncing', connection.id],
    );
    assert.deepEqual(await memberPhone.waiting(), []);

    const credentials = { ...simulator.credentials.E1, clientSecret: 'rotated' };
    await ok(admin.api.patch(`/connections/${connection.id}`, { credentials }));
    await eventually(async () => (await adminPhone.waiting()).length === 0);
  });

  it('names the recipients in a page.created webhook, with or without a device', async (t) => {
    const team = await startOrganisation(t, { engine });
    const { admin, member } = team;
    const receiver = await startReceiver({ port: 0 });
    cleanUp(t, () => receiver.close());
    const endpoint = { url: receiver.url, events: ['page.created'] };
    receiver.trust((await ok(admin.api.post('/webhooks', endpoint))).secret);
    await putOnCall(team, (await firstGroup(admin)).id, member);

    await raise(team, { nativeId: 'a' });
    const { body } = await eventually(() => receiver.deliveries[0]);
    const { type, alert, page } = JSON.parse(body);
    assert.deepEqual([type, alert.id], ['page.created', 'E1:a']);
    const { id, displayName, email } = member;
    assert.deepEqual(page.recipients, [{ id, displayName, email }]);
  });
});
