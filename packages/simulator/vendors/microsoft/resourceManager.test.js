import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CREDENTIALS } from '../../credentials.js';
import { ARM_SCOPE, GRAPH_SCOPE, MINUTE, startHarness } from '../../testing/harness.js';

const ARM = 'https://management.azure.com';
const VERSION = '?api-version=2022-01-01';
const OWN = `/subscriptions/${CREDENTIALS.C1.subscriptionId}`;
const OTHER = '/subscriptions/00000000-0000-4000-8000-000000000001';
const LIST = '/providers/Microsoft.Security/alerts';

async function start(t) {
  const sim = await startHarness(t);
  const token = await sim.entraToken('C1', ARM_SCOPE);
  return {
    ...sim,
    token,
    get: (path, query = VERSION) => sim.call(ARM + path + query, { token }),
    post: (path, json) => sim.call(ARM + path + VERSION, { token, method: 'POST', json }),
  };
}

test('the version, subscription, audience and role are all checked', async (t) => {
  const sim = await start(t);
  const codeOf = (reply) => [reply.status, reply.body.error.code];
  const listWith = (token) => sim.call(ARM + OWN + LIST + VERSION, { token });
  assert.deepEqual(codeOf(await sim.get(OWN + LIST, '')), [400, 'MissingApiVersionParameter']);
  assert.deepEqual(codeOf(await sim.get(OTHER + LIST)), [404, 'SubscriptionNotFound']);
  assert.deepEqual(codeOf(await sim.get(`/subscriptions/prod${LIST}`)), [
    400,
    'InvalidSubscriptionId',
  ]);
  assert.equal((await listWith(await sim.entraToken('C1', GRAPH_SCOPE))).status, 401);
  assert.deepEqual(codeOf(await listWith(await sim.entraToken('E2', ARM_SCOPE))), [
    403,
    'AuthorizationFailed',
  ]);
  sim.clock.advance(61 * MINUTE);
  assert.deepEqual(codeOf(await sim.get(OWN + LIST)), [401, 'ExpiredAuthenticationToken']);
});

test('the list ignores filters and runs by start time, latest first', async (t) => {
  const sim = await start(t);
  const names = sim.inject('C1', 3, { spanMs: 30 * MINUTE }).map((alert) => alert.name);
  sim.control.configure('C1', { pageSize: 2 });
  const first = await sim.get(OWN + LIST, `${VERSION}&$top=1&$filter=status eq 'Resolved'`);
  const last = await sim.call(first.body.nextLink, { token: sim.token });
  assert.deepEqual(
    [...first.body.value, ...last.body.value].map((alert) => alert.name),
    names.reverse(),
  );
  assert.equal('nextLink' in last.body, false);
});

test('entity ids change from reply to reply and references follow them', async (t) => {
  const sim = await start(t);
  const id = `${OWN}/providers/Microsoft.Security/locations/westeurope/alerts/one`;
  const entities = [
    { $id: 'a', type: 'host' },
    { $id: 'b', type: 'account', host: { $ref: 'a' }, name: '{"$id":"a"}' },
  ];
  sim.control.putAlerts('C1', [
    { id, name: 'one', properties: { startTimeUtc: '2020-01-01T00:00:00Z', entities } },
  ]);
  sim.inject('C1', 1);
  const alone = (await sim.get(id)).body.properties.entities;
  const listed = (await sim.get(OWN + LIST)).body.value[1].properties.entities;
  assert.notEqual(alone[0].$id, listed[0].$id);
  for (const [host, account] of [alone, listed]) {
    assert.deepEqual([account.host.$ref, account.name], [host.$id, '{"$id":"a"}']);
  }
});

test('a status change is a 204 that alters nothing but the status', async (t) => {
  const sim = await start(t);
  const [alert] = sim.inject('C1', 1);
  sim.clock.advance(MINUTE);
  assert.equal((await sim.post(`${alert.id}/dismiss`)).status, 204);
  assert.deepEqual(sim.control.getAlert('C1', alert.name), {
    ...alert,
    properties: { ...alert.properties, status: 'Dismissed' },
  });
  assert.equal((await sim.post(`${alert.id}/active`)).status, 404);
  assert.equal((await sim.post(`${alert.id}/resolve`, {})).status, 400);
  assert.equal((await sim.post(`${alert.id.replace('centralus', 'eastus')}/resolve`)).status, 404);

  sim.control.configure('C1', { permissions: ['read', 'resolve'] });
  assert.match((await sim.post(`${alert.id}/inProgress`)).body.error.message, /inProgress\/action/);
  assert.equal((await sim.post(`${alert.id}/resolve`)).status, 204);
});

test('an alert from another subscription is addressed under this one, by either name', async (t) => {
  const sim = await start(t);
  const place = '/providers/Microsoft.Security/locations/westeurope/alerts';
  const alert = {
    id: `${OTHER}/resourceGroups/Shop${place}/in-id`,
    name: 'own-name',
    properties: {},
  };
  sim.control.putAlerts('C1', [alert]);
  assert.deepEqual((await sim.get(OWN + LIST)).body.value, [alert]);
  assert.deepEqual((await sim.get(`${OWN}${place}/own-name`)).body, alert);
  assert.equal((await sim.post(`${OWN}/resourceGroups/SHOP${place}/in-id/resolve`)).status, 204);
  assert.equal(sim.control.getAlert('C1', 'own-name').properties.status, 'Resolved');
  assert.equal((await sim.get(alert.id)).status, 404);
  assert.equal((await sim.get(`${OWN}/resourceGroups/Other${place}/own-name`)).status, 404);
});
