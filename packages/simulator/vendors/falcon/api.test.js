import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isoTime } from '#core/clock.js';
import { MINUTE, startHarness } from '../../testing/harness.js';

const API = 'https://api.crowdstrike.com';
const LIST = '/alerts/combined/alerts/v1';
const idsOf = (alerts) => alerts.map((alert) => alert.composite_id);

async function start(t) {
  const sim = await startHarness(t);
  const token = await sim.falconToken();
  const send = (path, json, method) => sim.call(API + path, { token, json, method });
  return {
    ...sim,
    token,
    send,
    list: (json = {}) => send(LIST, json),
    get: (ids) => send('/alerts/entities/alerts/v2', { composite_ids: ids }),
    update: (id, ...pairs) =>
      send(
        '/alerts/entities/alerts/v3',
        { composite_ids: [id], action_parameters: pairs.map(([name, value]) => ({ name, value })) },
        'PATCH',
      ),
    actOn: (id, action) =>
      send(`/devices/entities/devices-actions/v2?action_name=${action}`, { ids: [id] }),
    statusOf: async (id) =>
      (await send(`/devices/entities/devices/v2?ids=${id}`)).body.resources[0].status,
  };
}

test('a token is a 201, an unknown client a 400, and a wrong secret or child a 403', async (t) => {
  const sim = await startHarness(t);
  const granted = await sim.askFalcon();
  assert.deepEqual([granted.status, granted.body.expires_in], [201, 1799]);
  assert.equal((await sim.askFalcon({ client_id: 'other' })).status, 400);
  assert.equal((await sim.askFalcon({ client_secret: 'other' })).status, 403);
  assert.equal((await sim.askFalcon({ member_cid: 'other' })).status, 403);
  const { clientId, clientSecret } = sim.credentials.E1;
  const asJson = await sim.call(`${API}/oauth2/token`, {
    json: { client_id: clientId, client_secret: clientSecret },
  });
  assert.equal(asJson.status, 400);
});

test('the wrong cloud gives a token that names the right one, then refuses data', async (t) => {
  const sim = await startHarness(t);
  const { headers, body } = await sim.askFalcon({}, 'api.eu-1.crowdstrike.com');
  assert.equal(headers.get('x-cs-region'), 'us-1');
  const request = { token: body.access_token, json: {} };
  assert.equal((await sim.call(`https://api.eu-1.crowdstrike.com${LIST}`, request)).status, 401);
  assert.equal((await sim.call(API + LIST, request)).status, 200);
  assert.equal((await sim.askFalcon({}, 'api.laggar.gcw.crowdstrike.com')).status, 400);
});

test('tokens run out after 30 minutes or on demand', async (t) => {
  const sim = await start(t);
  sim.clock.advance(31 * MINUTE);
  assert.equal((await sim.list()).status, 401);
  const request = { token: await sim.falconToken(), json: {} };
  assert.equal((await sim.call(API + LIST, request)).status, 200);
  sim.control.expireTokens('E1');
  assert.equal((await sim.call(API + LIST, request)).status, 401);
});

test('a missing scope refuses only the calls that need it', async (t) => {
  const sim = await start(t);
  const [alert] = sim.inject('E1', 1);
  sim.control.configure('E1', { permissions: ['Alerts: Read'] });
  assert.equal((await sim.list()).status, 200);
  assert.equal((await sim.update(alert.composite_id, ['update_status', 'closed'])).status, 403);
  assert.equal((await sim.actOn(alert.agent_id, 'contain')).status, 403);
  assert.equal(sim.control.getAlert('E1', alert.composite_id).status, 'new');
});

test('pages hold 100 by default and cover records that share one timestamp', async (t) => {
  const sim = await start(t);
  const records = sim.inject('E1', 250);
  const pages = [];
  let after;
  do {
    const { body } = await sim.list({ sort: 'updated_timestamp|asc', after });
    assert.equal(body.meta.pagination.total, 250);
    pages.push(idsOf(body.resources));
    after = body.meta.pagination.after;
  } while (after);
  assert.deepEqual(
    pages.map((page) => page.length),
    [100, 100, 50],
  );
  assert.deepEqual(pages.flat().sort(), idsOf(records).sort());
});

test('paging runs over live data, so a changed record comes round again', async (t) => {
  const sim = await start(t);
  const ids = idsOf(sim.inject('E1', 3, { spanMs: 30 * MINUTE }));
  const query = { sort: 'updated_timestamp|asc', limit: 2 };
  const { after } = (await sim.list(query)).body.meta.pagination;
  sim.clock.advance(MINUTE);
  sim.control.changeAlert('E1', ids[0], { action: 'start' });
  assert.deepEqual(idsOf((await sim.list({ ...query, after })).body.resources), [ids[2], ids[0]]);
  assert.equal((await sim.list({ ...query, after, filter: "status:'new'" })).status, 404);
});

test('filters combine, and a plus left unescaped in a URL is refused', async (t) => {
  const sim = await start(t);
  const records = sim.inject('E1', 4, { spanMs: 40 * MINUTE, now: sim.clock.now() - MINUTE });
  const ids = idsOf(records);
  sim.control.changeAlert('E1', ids[3], { action: 'close' });
  const found = async (filter) =>
    idsOf((await sim.list({ filter, sort: 'created_timestamp|asc' })).body.resources);
  const since = `updated_timestamp:>='${records[1].updated_timestamp}'`;
  assert.deepEqual(await found(`${since}+status:!'closed'`), [ids[1], ids[2]]);
  assert.deepEqual(
    await found(`(status:['closed','reopened'],composite_id:'${ids[0]}')+assigned_to_name:!'*'`),
    [ids[0], ids[3]],
  );
  assert.deepEqual(await found(`updated_timestamp:>'${isoTime(sim.clock.now() + MINUTE)}'`), []);

  const query = (filter) => sim.send(`/alerts/queries/alerts/v2?filter=${filter}`);
  assert.deepEqual((await query("status:'closed'%2Bproduct:'epp'")).body.resources, [ids[3]]);
  assert.equal((await query("status:'closed'+product:'epp'")).status, 400);
});

test('caps and body shapes are enforced', async (t) => {
  const sim = await start(t);
  const [{ composite_id: id }] = sim.inject('E1', 1);
  const refused = [
    await sim.list({ limit: 1001 }),
    await sim.list({ filter: 'updated_timestamp:>=2026-01-01T00:00:00Z' }),
    await sim.list({ filter: "colour:'red'" }),
    await sim.list({ sort: 'updated_timestamp asc' }),
    await sim.send('/alerts/queries/alerts/v2?offset=9950&limit=100'),
    await sim.send('/alerts/entities/alerts/v2', { ids: [id] }),
    await sim.get([]),
    await sim.update(id, ['update_status', 'false_positive']),
    await sim.update(id, ['unassign', true]),
    await sim.update(id, ['append_comment', ' ']),
    await sim.update(id, ['assign_to_name', 'Ana'], ['assign_to_user_id', 'ana@example.com']),
  ];
  assert.deepEqual(
    refused.map(({ body }) => body.errors[0].code),
    refused.map(() => 400),
  );
  assert.equal((await sim.get(Array.from({ length: 1001 }, (_, n) => `id${n}`))).status, 413);
  assert.equal((await sim.send('/detects/queries/detects/v1')).status, 404);
});

test('an update removes tags before adding them, and its reply has no resources', async (t) => {
  const sim = await start(t);
  const [before] = sim.inject('E1', 1, { status: 'resolved' });
  sim.clock.advance(MINUTE);
  const reply = await sim.update(
    before.composite_id,
    ['add_tag', 'false_positive'],
    ['remove_tag', 'false_positive'],
    ['remove_tags_by_prefix', 'true_'],
    ['append_comment', 'Checked'],
    ['assign_to_user_id', 'ana.silva@example.com'],
  );
  assert.deepEqual([reply.status, Object.keys(reply.body)], [200, ['meta']]);
  const [after] = (await sim.get([before.composite_id, 'unknown'])).body.resources;
  assert.deepEqual(after.tags, ['false_positive']);
  assert.equal(after.comments[0].value, 'Checked');
  assert.equal(after.assigned_to_name, 'Ana Silva');
  assert.ok(after.updated_timestamp > before.updated_timestamp);
});

test('containment is pending until its delay has passed, and a repeat is a 409', async (t) => {
  const sim = await start(t);
  const [{ agent_id: id }] = sim.inject('E1', 1);
  sim.control.configure('E1', { containmentDelayMs: 5 * MINUTE });
  assert.equal((await sim.actOn(id, 'lift_containment')).status, 409);
  assert.equal((await sim.actOn(id, 'contain')).status, 202);
  assert.equal(await sim.statusOf(id), 'containment_pending');
  sim.clock.advance(5 * MINUTE);
  assert.equal(await sim.statusOf(id), 'contained');
  assert.equal((await sim.actOn(id, 'contain')).status, 409);
  assert.equal((await sim.actOn('unknown', 'contain')).status, 404);
  assert.equal((await sim.actOn(id, 'hide_host')).status, 400);
});

test('an offline host stays pending until it reconnects', async (t) => {
  const sim = await start(t);
  const [{ agent_id: id }] = sim.inject('E1', 1);
  sim.control.setHostOnline('E1', id, false);
  await sim.actOn(id, 'contain');
  sim.clock.advance(10 * MINUTE);
  assert.equal(await sim.statusOf(id), 'containment_pending');
  const online = await sim.send(`/devices/entities/online-state/v1?ids=${id}`);
  assert.deepEqual(online.body.resources, [{ id, state: 'offline' }]);
  sim.control.setHostOnline('E1', id, true);
  sim.clock.advance(1000);
  assert.equal(await sim.statusOf(id), 'contained');
});
