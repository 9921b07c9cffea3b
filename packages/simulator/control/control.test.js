import assert from 'node:assert/strict';
import { once } from 'node:events';
import http from 'node:http';
import { test } from 'node:test';
import { startSimulator } from '../index.js';
import { MINUTE, startHarness } from '../testing/harness.js';

test('injected records come back as given, and replace by id', async (t) => {
  const sim = await startHarness(t);
  const odd = {
    composite_id: 'cid:ind:a/b',
    cid: 'foreign',
    severity: '70',
    device: null,
    tags: 'none',
  };
  await sim.call('/_control/alerts/E1', { json: [{ ...odd, severity: 1 }] });
  assert.deepEqual((await sim.call('/_control/alerts/E1', { json: [odd] })).body, { stored: 1 });

  const listed = await sim.call('https://api.crowdstrike.com/alerts/combined/alerts/v1', {
    token: await sim.falconToken(),
    json: { filter: "updated_timestamp:>='2020-01-01T00:00:00Z'+status:!'closed'" },
  });
  assert.deepEqual(listed.body.resources, [odd]);
  const path = `/_control/alerts/E1/${encodeURIComponent(odd.composite_id)}`;
  assert.deepEqual((await sim.call(path)).body, odd);
  assert.equal((await sim.call(path, { method: 'DELETE' })).status, 200);
  assert.equal((await sim.call(path)).status, 404);
});

test('hosts that an alert names exist, and a later alert does not reset them', async (t) => {
  const { control } = await startHarness(t);
  const alert = {
    composite_id: 'a',
    device: { device_id: 'd', hostname: 'WEB-1', status: 'contained' },
  };
  control.putAlerts('E1', [alert]);
  assert.deepEqual(control.listHosts('E1'), [
    { device_id: 'd', hostname: 'WEB-1', status: 'normal' },
  ]);
  control.setHostContained('E1', 'd', true);
  control.putAlerts('E1', [alert]);
  assert.equal(control.getHost('E1', 'd').status, 'contained');

  const evidence = [
    null,
    { mdeDeviceId: 'm' },
    { mdeDeviceId: 'm', deviceDnsName: 'web-1.example' },
  ];
  control.putAlerts('E2', [{ id: 'b', evidence }]);
  assert.equal(control.getHost('E2', 'm').computerDnsName, 'web-1.example');
});

test('console changes move the update time only where the vendor does', async (t) => {
  const sim = await startHarness(t);
  const [[falcon], [graph], [cloud], [finding]] = ['E1', 'E2', 'C1', 'C2'].map((source) =>
    sim.inject(source, 1),
  );
  sim.clock.advance(MINUTE);
  const change = async (source, id, json) =>
    (await sim.call(`/_control/alerts/${source}/${id}`, { method: 'PATCH', json })).body;

  const dismissed = await change('E1', falcon.composite_id, { action: 'dismiss' });
  assert.deepEqual([dismissed.status, dismissed.tags], ['closed', ['false_positive']]);
  assert.ok(dismissed.updated_timestamp > falcon.updated_timestamp);
  const commented = await change('E2', graph.id, {
    action: 'comment',
    body: 'Seen',
    author: 'Ana',
  });
  assert.equal(commented.comments[0].createdByDisplayName, 'Ana');
  assert.ok(commented.lastUpdateDateTime > graph.lastUpdateDateTime);
  const closed = await change('C1', cloud.name, { action: 'close' });
  assert.deepEqual(closed.properties, { ...cloud.properties, status: 'Resolved' });
  const archived = await change('C2', finding.id, { action: 'archive' });
  assert.deepEqual([archived.service.archived, archived.updatedAt], [true, finding.updatedAt]);
  const recurred = await change('C2', finding.id, { action: 'recur' });
  assert.deepEqual([recurred.service.archived, recurred.service.count], [false, 2]);
  assert.ok(recurred.updatedAt > finding.updatedAt);
});

test('a malformed control request gets a 400 that names the cause, and changes nothing', async (t) => {
  const sim = await startHarness(t);
  const cases = [
    ['POST /alerts/E9', '[]', /one of E1, E2, C1, C2/],
    ['POST /alerts/E2', '[{', /not JSON/],
    ['POST /alerts/E2', '{"value":[]}', /array/],
    ['POST /alerts/E2', '[{"id":"a"},null]', /Record 1 is not an object/],
    ['POST /alerts/E1', '[{"id":"a"}]', /Record 0 has no "composite_id"/],
    ['POST /hosts/C1', '[]', /one of E1, E2,/],
    ['PUT /hosts/E1/a/online', '"no"', /true or false/],
    ['PATCH /alerts/C1/a', '{"action":"comment","body":"x"}', /action for C1/],
    ['PATCH /alerts/E1/a', '{"action":"comment"}', /body/],
    ['PATCH /alerts/E1/%E0', '{}', /encoded/],
    ['PATCH /settings/C1', '{"containmentDelayMs":5}', /no setting/],
    ['PATCH /settings/E1', '{"permissions":["Detections"]}', /no permission/],
    ['PATCH /settings/E1', '{"pageSize":0}', /pageSize/],
    ['PATCH /settings/E1', 'null', /object/],
    ['POST /faults', '{"type":"explode"}', /throttle/],
    ['POST /faults', '{"type":"status"}', /status/],
    ['POST /faults', '{"type":"drop","time":2}', /time/],
    ['POST /faults', '{"type":"callback"}', /"run" function or "records"/],
  ];
  for (const [line, body, message] of cases) {
    const [method, path] = line.split(' ');
    const reply = await sim.call(`/_control${path}`, { method, body });
    assert.equal(reply.status, 400, line);
    assert.match(reply.body.error.message, message);
  }
  assert.deepEqual(sim.control.listAlerts('E2'), []);
  assert.equal((await sim.askFalcon()).status, 201);
});

test('the request log holds no secrets', async (t) => {
  const sim = await startHarness(t);
  const token = await sim.falconToken();
  await sim.call('https://api.crowdstrike.com/alerts/combined/alerts/v1', {
    token,
    json: { limit: 5 },
  });
  const { body } = await sim.call('/_control/requests?source=E1');
  assert.deepEqual(
    body.map((entry) => [entry.route, entry.status, entry.body]),
    [
      ['token', 201, null],
      ['list', 200, { limit: 5 }],
    ],
  );
  assert.doesNotMatch(
    JSON.stringify(body),
    new RegExp(`${token}|${sim.credentials.E1.clientSecret}`),
  );
});

test('only loopback origins and hosts are answered', async (t) => {
  const sim = await startHarness(t);
  const from = (Origin, method, headers) =>
    sim.call('/_control/alerts/E1', { method, headers: { Origin, ...headers } });
  const preflight = await from('http://localhost:8081', 'OPTIONS', {
    'Access-Control-Request-Headers': 'x-amz-date',
  });
  assert.equal(preflight.headers.get('access-control-allow-origin'), 'http://localhost:8081');
  assert.equal(preflight.headers.get('access-control-allow-headers'), 'x-amz-date');
  assert.match(
    (await from('http://127.0.0.1:1')).headers.get('access-control-expose-headers'),
    /Date.*X-Cs-Region/,
  );
  for (const origin of ['https://other.example', 'http://localhost.other.example', 'null']) {
    const { status, headers } = await from(origin);
    assert.deepEqual([status, headers.get('access-control-allow-origin')], [403, null]);
  }
  const [response] = await once(
    http.get(`${sim.url}/_control/credentials`, { headers: { Host: 'other.example' } }),
    'response',
  );
  assert.equal(response.resume().statusCode, 403);
});

test('an oversized body, an unknown vendor and a taken port are each named', async (t) => {
  const sim = await startHarness(t);
  const large = await sim.call('https://api.crowdstrike.com/oauth2/token', {
    body: 'x'.repeat(5_000_000),
  });
  assert.deepEqual([large.status, large.body.error.code], [413, 'too_large']);
  assert.equal((await sim.call('https://vendor.example/alerts')).body.error.code, 'unknown_host');
  await assert.rejects(
    startSimulator({ port: Number(new URL(sim.url).port) }),
    /cannot listen on port \d+/,
  );
});
