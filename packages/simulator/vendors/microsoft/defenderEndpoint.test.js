import assert from 'node:assert/strict';
import { test } from 'node:test';
import { GRAPH_SCOPE, MACHINES_SCOPE, MINUTE, startHarness } from '../../testing/harness.js';

const ALERTS = 'https://graph.microsoft.com/v1.0/security/alerts_v2';
const MACHINES = 'https://api.security.microsoft.com/api';
const ISOLATE = { Comment: 'Beaconing', IsolationType: 'Full' };
const idsOf = (alerts) => alerts.map((alert) => alert.id);

async function start(t) {
  const sim = await startHarness(t);
  const token = await sim.entraToken('E2', GRAPH_SCOPE);
  const [alert] = sim.inject('E2', 1);
  return {
    ...sim,
    token,
    alert,
    machineId: alert.evidence[0].mdeDeviceId,
    graph: (path, options) => sim.call(ALERTS + path, { token, ...options }),
    machines: async (path, json) =>
      sim.call(MACHINES + path, { token: await sim.entraToken('E2', MACHINES_SCOPE), json }),
  };
}

test('Entra gives each kind of bad credential its own status and code', async (t) => {
  const sim = await startHarness(t);
  const outcome = async (changes, scope = GRAPH_SCOPE) => {
    const { status, body } = await sim.askEntra('E2', scope, changes);
    return [status, body.error_codes[0]];
  };
  assert.deepEqual(await outcome({ client_secret: 'other' }), [401, 7000215]);
  assert.deepEqual(await outcome({ client_id: 'other' }), [400, 700016]);
  assert.deepEqual(await outcome({ tenant: 'other.example' }), [400, 90002]);
  assert.deepEqual(await outcome({ tenant: 'other' }), [400, 900023]);
  assert.deepEqual(await outcome({ host: 'login.microsoftonline.us' }), [400, 90002]);
  assert.deepEqual(await outcome({}, 'https://graph.microsoft.com'), [400, 70011]);
  assert.deepEqual(await outcome({}, 'https://other.example/.default'), [400, 500011]);
  sim.control.configure('E2', { secretExpired: true });
  assert.deepEqual(await outcome(), [401, 7000222]);
});

test('a token lists its roles, and an app with none gets a token that opens nothing', async (t) => {
  const sim = await startHarness(t);
  const rolesIn = (token) => JSON.parse(Buffer.from(token.split('.')[1], 'base64url')).roles;
  assert.deepEqual(rolesIn(await sim.entraToken('E2', MACHINES_SCOPE)), [
    'Machine.Read.All',
    'Machine.Isolate',
  ]);
  sim.control.configure('E2', { permissions: [] });
  const token = await sim.entraToken('E2', GRAPH_SCOPE);
  assert.equal(rolesIn(token), undefined);
  assert.equal((await sim.call(ALERTS, { token })).status, 403);
});

test('each API wants its own audience and cloud', async (t) => {
  const sim = await start(t);
  const machine = `${MACHINES}/machines/${sim.machineId}`;
  const statusWith = async (url, scope) =>
    (await sim.call(url, { token: await sim.entraToken('E2', scope) })).status;
  assert.equal(await statusWith(machine, MACHINES_SCOPE), 200);
  assert.equal(await statusWith(machine, GRAPH_SCOPE), 403);
  assert.equal(await statusWith(machine, 'https://api.security.microsoft.com/.default'), 403);
  assert.equal(await statusWith(ALERTS, MACHINES_SCOPE), 401);
  assert.equal(await statusWith(ALERTS.replace('.com', '.us'), GRAPH_SCOPE), 401);
});

test('read-only roles refuse writes and isolation', async (t) => {
  const sim = await start(t);
  sim.control.configure('E2', { permissions: ['SecurityAlert.Read.All', 'Machine.Read.All'] });
  assert.equal((await sim.graph(`/${sim.alert.id}`)).status, 200);
  assert.equal(
    (await sim.graph(`/${sim.alert.id}`, { method: 'PATCH', json: { status: 'resolved' } })).status,
    403,
  );
  assert.equal((await sim.machines(`/machines/${sim.machineId}/isolate`, ISOLATE)).status, 403);
});

test('a page is clamped to 1000 and its link carries the filter on', async (t) => {
  const sim = await start(t);
  sim.inject('E2', 1002, { spanMs: 60 * MINUTE });
  sim.control.putAlerts('E2', [{ id: 'mail', serviceSource: 'microsoftDefenderForOffice365' }]);
  const filter = encodeURIComponent("serviceSource eq 'microsoftDefenderForEndpoint'");
  const first = await sim.graph(`?$filter=${filter}&$orderby=lastUpdateDateTime asc&$top=2000`);
  assert.equal(first.body.value.length, 1000);
  const last = await sim.call(first.body['@odata.nextLink'], { token: sim.token });
  assert.deepEqual([last.body.value.length, last.body['@odata.nextLink']], [2, undefined]);
});

test('an unfiltered list has other products, newer ones under a placeholder name', async (t) => {
  const sim = await start(t);
  sim.control.removeAlert('E2', sim.alert.id);
  sim.control.putAlerts('E2', [{ id: 'cloud', serviceSource: 'microsoftDefenderForCloud' }]);
  const serviceWith = async (headers) =>
    (await sim.graph('', { headers })).body.value[0].serviceSource;
  assert.equal(await serviceWith(), 'unknownFutureValue');
  assert.equal(
    await serviceWith({ Prefer: 'include-unknown-enum-members' }),
    'microsoftDefenderForCloud',
  );
});

test('time filters compare instants, and bad options are refused', async (t) => {
  const sim = await start(t);
  sim.control.putAlerts('E2', [
    { id: 'whole', lastUpdateDateTime: '2020-01-01T00:00:00Z' },
    { id: 'fraction', lastUpdateDateTime: '2020-01-01T00:00:00.5666667Z' },
  ]);
  const window =
    'lastUpdateDateTime ge 2020-01-01T00:00:00.1Z and lastUpdateDateTime lt 2021-01-01T00:00:00Z';
  assert.deepEqual(idsOf((await sim.graph(`?$filter=${window}`)).body.value), ['fraction']);
  for (const option of [
    "$filter=investigationState eq 'running'",
    "$filter=lastUpdateDateTime ge '2020-01-01T00:00:00Z'",
    '$filter=status eq new',
    "$filter=status eq 'Resolved'",
    '$skip=501',
    '$top=none',
  ]) {
    assert.equal((await sim.graph(`?${option}`)).status, 400, option);
  }
});

test('a patch replies without evidence, and a repeated comment is posted twice', async (t) => {
  const sim = await start(t);
  const patch = (json) => sim.graph(`/${sim.alert.id}`, { method: 'PATCH', json });
  assert.equal((await patch({ status: 'dismissed' })).status, 400);
  assert.equal((await patch({ Status: 'resolved' })).status, 400);
  const { body } = await patch({ status: 'resolved', classification: 'falsePositive' });
  assert.deepEqual([body.status, body.evidence], ['resolved', []]);
  assert.deepEqual(sim.control.getAlert('E2', sim.alert.id).evidence, sim.alert.evidence);

  const comment = () => sim.graph(`/${sim.alert.id}/comments`, { json: { comment: 'Seen' } });
  await comment();
  assert.deepEqual(
    (await comment()).body.value.map((entry) => entry.createdByDisplayName),
    ['API Action', 'API Action'],
  );
  assert.equal((await sim.graph('/unknown')).status, 404);
});

test('isolation wants exact keys, refuses a repeat, and succeeds after its delay', async (t) => {
  const sim = await start(t);
  sim.control.configure('E2', { containmentDelayMs: 5 * MINUTE });
  const isolate = (json) => sim.machines(`/machines/${sim.machineId}/isolate`, json);
  assert.equal((await isolate({ comment: 'Beaconing', isolationType: 'Full' })).status, 400);
  const { status, body: action } = await isolate(ISOLATE);
  assert.deepEqual([status, action.type, action.status], [201, 'Isolate', 'Pending']);
  assert.equal((await isolate(ISOLATE)).body.error.code, 'ActiveRequestAlreadyExists');

  sim.clock.advance(5 * MINUTE);
  assert.equal((await sim.machines(`/machineactions/${action.id}`)).body.status, 'Succeeded');
  const historyOf = async (id) =>
    (await sim.machines(`/machineactions?$filter=machineId eq '${id}'`)).body.value;
  assert.deepEqual(idsOf(await historyOf(sim.machineId)), [action.id]);
  assert.deepEqual(await historyOf('other'), []);
  assert.equal((await sim.machines("/machines?$filter=computerDnsName eq 'other'")).status, 404);
});

test('an action fails when told to, and waits three days for an offline machine', async (t) => {
  const sim = await start(t);
  const statuses = () => sim.control.listMachineActions(sim.machineId).map(({ status }) => status);
  const isolate = () => sim.machines(`/machines/${sim.machineId}/isolate`, ISOLATE);
  sim.control.configure('E2', { machineActionOutcome: 'Failed' });
  await isolate();
  sim.clock.advance(MINUTE);

  sim.control.configure('E2', { machineActionOutcome: null });
  sim.control.setHostOnline('E2', sim.machineId, false);
  await isolate();
  sim.clock.advance(71 * 60 * MINUTE);
  assert.deepEqual(statuses(), ['Failed', 'Pending']);
  sim.clock.advance(2 * 60 * MINUTE);
  await isolate();
  sim.control.setHostOnline('E2', sim.machineId, true);
  sim.clock.advance(MINUTE);
  assert.deepEqual(statuses(), ['Failed', 'TimeOut', 'Succeeded']);
});
