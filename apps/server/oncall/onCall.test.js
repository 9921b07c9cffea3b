import assert from 'node:assert/strict';
import { it } from 'node:test';
import { createMovableClock } from '#core/testing/movableClock.js';
import { audited, ok, outcome, startOrganisation } from '../auth/testing/signIn.js';
import { addPhone, firstGroup, putOnCall, startWithFalcon } from '../paging/testing/pagers.js';
import { addOrganisation, onEachEngine } from '../testing/index.js';

const idsOf = (items) => items.map((item) => item.id);

onEachEngine('groups and schedules', (engine) => {
  it('starts with one group of everyone, for every source', async (t) => {
    const { admin, member, viewer } = await startOrganisation(t, { engine });
    const [group, ...others] = (await ok(admin.api.get('/groups'))).items;
    assert.deepEqual([group.memberIds, others], [idsOf([admin, member, viewer]), []]);
    assert.deepEqual(
      group.sources.map(({ source, minSeverity }) => `${source} ${minSeverity}`),
      ['E1 info', 'E2 info', 'C1 info', 'C2 info'],
    );
  });

  it("offers a source's own team as assignees, or else everyone who can act", async (t) => {
    const { admin, member, viewer } = await startOrganisation(t, { engine });
    const change = { memberIds: idsOf([member, viewer]), sources: [{ source: 'E1' }] };
    await ok(admin.api.patch(`/groups/${(await firstGroup(admin)).id}`, change));
    const assignees = async (source) =>
      idsOf((await ok(member.api.get(`/assignees?source=${source}`))).items);
    assert.deepEqual(await assignees('E1'), [member.id]);
    assert.deepEqual(await assignees('E2'), [admin.id, member.id]);
  });

  it('turns a rota into blocks, shows who is on call, and deletes them together', async (t) => {
    const clock = createMovableClock(Date.parse('2027-03-24T12:00:00Z'));
    const { admin, member, viewer } = await startOrganisation(t, { engine, clock });
    const rota = await ok(
      admin.api.post('/oncall/rotas', {
        groupId: (await firstGroup(admin)).id,
        timeZone: 'Europe/London',
        startsOn: '2027-03-24',
        weeks: 3,
        handovers: [{ weekday: 1, time: '09:00', memberIds: idsOf([member, admin]) }],
      }),
    );
    assert.deepEqual((await ok(admin.api.get('/oncall/rotas'))).items, [rota]);
    const mine = await ok(member.api.get('/oncall'));
    assert.deepEqual([mine.onCall, mine.mine.length], [true, 2]);
    const { onCall, groups } = await ok(viewer.api.get('/oncall'));
    const now = {
      id: member.id,
      displayName: member.displayName,
      until: '2027-03-29T08:00:00.000Z',
    };
    assert.deepEqual([onCall, groups[0].onCall], [false, [now]]);

    const first = await ok(admin.api.get('/oncall/blocks?limit=2'));
    const rest = await ok(admin.api.get(`/oncall/blocks?limit=2&cursor=${first.nextCursor}`));
    assert.deepEqual(
      [...first.items, ...rest.items].map((block) => block.userId),
      idsOf([member, admin, member]),
    );
    await ok(admin.api.delete(`/oncall/rotas/${rota.id}`));
    assert.deepEqual((await ok(admin.api.get('/oncall/blocks'))).items, []);
    assert.equal((await audited(admin, 'rota_delete'))[0].targetId, rota.id);
  });

  it('takes the shifts of someone who leaves a group', async (t) => {
    const team = await startOrganisation(t, { engine });
    const { admin, member } = team;
    const { id } = await firstGroup(admin);
    await putOnCall(team, id, member);
    const kept = await putOnCall(team, id, admin);
    await ok(admin.api.patch(`/groups/${id}`, { memberIds: [admin.id] }));
    assert.deepEqual((await ok(admin.api.get('/oncall/blocks'))).items, [kept]);
  });

  it('refuses strangers, unknown zones and times that make no sense', async (t) => {
    const { server, admin } = await startOrganisation(t, { engine });
    const { admin: stranger } = await addOrganisation(server, 'Other');
    const { id: groupId } = await firstGroup(admin);
    const handover = { weekday: 1, time: '09:00', memberIds: [admin.id] };
    const good = {
      '/groups': { name: 'Cloud', sources: [] },
      '/oncall/blocks': {
        groupId,
        userId: admin.id,
        startsAt: '2100-01-01T09:00:00+01:00',
        endsAt: '2100-01-02T09:00:00Z',
      },
      '/oncall/rotas': { groupId, timeZone: 'UTC', startsOn: '2100-01-01', handovers: [handover] },
    };
    const mistakes = [
      ['/groups', { memberIds: [stranger.id] }],
      ['/groups', { sources: [{ source: 'E1' }, { source: 'E1' }] }],
      ['/groups', { name: ' everyone ' }, '409 name_taken'],
      ['/oncall/blocks', { userId: stranger.id }],
      ['/oncall/blocks', { groupId: (await firstGroup(stranger)).id }, '404 not_found'],
      ['/oncall/blocks', { endsAt: '2100-01-01T08:00:00Z' }],
      ['/oncall/blocks', { startsAt: '2099-12-31T23:59:60Z' }],
      ['/oncall/rotas', { timeZone: 'Mars/Olympus' }],
      ['/oncall/rotas', { startsOn: '2001-01-01' }],
      ['/oncall/rotas', { handovers: [handover, handover] }],
      ['/oncall/rotas', { handovers: [{ ...handover, memberIds: [stranger.id] }] }],
    ];
    for (const [path, mistake, expected = '400 invalid'] of mistakes) {
      const result = await outcome(admin.api.post(path, { ...good[path], ...mistake }));
      assert.equal(result, expected, JSON.stringify(mistake));
    }
    for (const [path, body] of Object.entries(good)) await ok(admin.api.post(path, body));
  });

  it('warns of a connected source whose alerts would reach nobody', async (t) => {
    const team = await startWithFalcon(t, { engine });
    const { server, admin, member } = team;
    const { id } = await firstGroup(admin);
    const warnings = async () =>
      (await ok(admin.api.get('/routing'))).warnings.map((each) => `${each.source} ${each.reason}`);

    assert.deepEqual(await warnings(), ['E1 no_devices']);
    await addPhone(server, admin);
    assert.deepEqual(await warnings(), []);
    await putOnCall(team, id, member);
    assert.deepEqual(await warnings(), ['E1 no_devices']);
    await ok(admin.api.patch(`/groups/${id}`, { memberIds: [] }));
    assert.deepEqual(await warnings(), ['E1 no_members']);
    await ok(admin.api.patch(`/groups/${id}`, { sources: [{ source: 'C2' }] }));
    assert.deepEqual(await warnings(), ['E1 no_group']);
  });
});
