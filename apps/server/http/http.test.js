import assert from 'node:assert/strict';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { LIMITS } from '../limits.js';
import {
  addOrganisation,
  apiClient,
  startTestServer,
  startWithVendors,
  temporaryFolder,
} from '../testing/index.js';

test('a bad request gets one message that names the cause, and is not logged whole', async (t) => {
  const server = await startTestServer(t);
  const { token } = (await addOrganisation(server)).admin;
  const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };
  const act = '/alerts/E1:a/actions';
  for (const [path, body, status, message] of [
    [act, '{"action":', 400, /not valid JSON/],
    [act, '{}', 400, /action is required/],
    [act, '{"action":"ack","colour":1}', 400, /colour is not a known field/],
    [act, '{"action":"comment","body":5}', 400, /body must be string/],
    [act, '['.repeat(100_000), 400, /nests deeper than 32/],
    [act, `"${'x'.repeat(LIMITS.bodyBytes)}"`, 413, /over 1048576 bytes/],
    ['/alerts?limit=501&q=hush', null, 400, /limit must be <= 500/],
    ['/alerts?cursor=abc', null, 400, /cursor is not/],
    ['/alerts?severity=dire', null, 400, /severity takes/],
    ['/alerts/%E0%A4', null, 400, /URL-encoded/],
    [`/alerts/${'x'.repeat(3000)}`, null, 414, /over 2048/],
    ['/sandbox', null, 404, /No such route/],
    ['/sandbox/sign-in', '{"role":"admin"}', 404, /No such route/],
    ['/metrics', null, 404, /No such route/],
  ]) {
    const reply = await fetch(server.url + path, { method: body ? 'POST' : 'GET', headers, body });
    assert.equal(reply.status, status, path);
    assert.match((await reply.json()).error.message, message);
  }
  assert.doesNotMatch(JSON.stringify(server.logs), new RegExp(`hush|${token}`));
});

test('the request rate is limited for each member', async (t) => {
  const server = await startTestServer(t, { env: { SECOPS_REQUESTS_PER_MINUTE: '2' } });
  const { admin, viewer } = await addOrganisation(server);
  const replies = [];
  for (const { api } of [viewer, viewer, viewer, admin]) replies.push(await api.get('/me'));
  assert.deepEqual(
    replies.map(({ status }) => status),
    [200, 200, 429, 200],
  );
  assert.ok(replies[2].headers.get('retry-after') > 0);
});

test('behind a proxy, only what came over https is answered', async (t) => {
  const { anonymous } = await startTestServer(t, { env: { SECOPS_TRUSTED_PROXY: '127.0.0.1' } });
  const over = (scheme) =>
    anonymous.get('/openapi.json', undefined, { 'x-forwarded-proto': scheme });
  assert.equal((await over('http')).status, 403);
  assert.ok((await over('https')).body.paths['/alerts/{id}/actions'].post);
});

test("metrics take the operator's token and nobody else's", async (t) => {
  const token = 'a-long-metrics-token';
  const { vendors, server, api } = await startWithVendors(t, {
    env: { SECOPS_METRICS_TOKEN: token },
  });
  const { id } = await vendors.connect(api, 'C2');
  assert.equal((await api.get('/metrics')).status, 401);
  const { body } = await apiClient(server.url, token).get('/metrics');
  assert.match(body, new RegExp(`secops_sync_lag_seconds{.*${id}.*} \\d`));
});

test('a web build is served with a policy, and any screen gets its page', async (t) => {
  const root = temporaryFolder(t);
  mkdirSync(join(root, 'app/assets'), { recursive: true });
  const files = { 'app/index.html': 'page', 'app/assets/a.js': 'code', 'outside.txt': 'private' };
  for (const [name, text] of Object.entries(files)) writeFileSync(join(root, name), text);
  const { anonymous } = await startTestServer(t, { env: { SECOPS_APP_DIR: join(root, 'app') } });

  const screen = await anonymous.get('/app/alerts/E1%3Aa%2Fb.exe');
  assert.equal(screen.body, 'page');
  assert.match(screen.headers.get('content-security-policy'), /default-src 'self'/);
  assert.equal((await anonymous.get('/app/assets/a.js')).body, 'code');
  assert.equal((await anonymous.get('/app/assets/gone.js')).status, 404);
  assert.equal((await anonymous.get('/app/a%2F..%2F..%2Foutside.txt')).body, 'page');
});
