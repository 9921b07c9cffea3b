import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { request } from 'undici';
import { generateRecords } from '#simulator/generate.js';
import {
  apiClient,
  connectSocket,
  startCli,
  temporaryFolder,
  waitForOpenAlerts,
} from '../testing/index.js';

async function startSandbox(t, folder, ...flags) {
  const file = join(folder, 'ready.json');
  const args = ['sandbox', '--port', '0', '--data', join(folder, 'data'), '--ready-file', file];
  // A real server's setting, which the sandbox must not read.
  const running = startCli(t, [...args, ...flags], { env: { SECOPS_MASTER_KEY: 'unusable' } });
  await running.printed(/Portal: +http/);
  const ready = JSON.parse(readFileSync(file));
  const raise = (seed) =>
    apiClient(ready.simulatorUrl).post(
      '/_control/alerts/E2',
      generateRecords('E2', 1, { seed, now: Date.now() }),
    );
  return { ...running, ...ready, raise, api: apiClient(ready.url, ready.apiKey) };
}

test('starts with all four vendors, and carries on after kill -9', async (t) => {
  const folder = temporaryFolder(t);
  const first = await startSandbox(t, folder);
  const { body: counts } = await first.api.get('/alerts/counts');
  assert.deepEqual(Object.keys(counts.source).sort(), ['C1', 'C2', 'E1', 'E2']);
  const [alert] = (await first.api.get('/alerts?source=E1&status=new')).body.items;
  const path = `/alerts/${encodeURIComponent(alert.id)}`;
  await first.api.post(`${path}/actions`, { action: 'ack' });
  await first.kill();

  const second = await startSandbox(t, folder);
  assert.equal(second.apiKey, first.apiKey);
  assert.equal((await second.api.get(path)).body.status, 'acknowledged');
  assert.equal((await second.api.get('/connections')).body.items.length, 4);
  await second.raise(1);
  await second.printed(/signature verified/);
  assert.equal((await second.stop('SIGINT')).code, 0);
});

test('--empty has no alerts or endpoint, signs stand-ins in, and refuses other sites', async (t) => {
  const { url, apiKey, api, raise } = await startSandbox(t, temporaryFolder(t), '--empty');
  assert.deepEqual((await api.get('/alerts?status=all')).body.items, []);
  assert.deepEqual((await api.get('/webhooks')).body.items, []);
  await raise(1);
  await waitForOpenAlerts(api, 1);

  const { token } = (await apiClient(url).post('/sandbox/sign-in', { role: 'viewer' })).body;
  assert.equal((await apiClient(url, token).get('/me')).body.role, 'viewer');
  const foreign = { origin: 'https://other.example' };
  for (const headers of [foreign, { host: 'other.example' }]) {
    const { statusCode, body } = await request(`${url}/sandbox`, { headers });
    await body.dump();
    assert.equal(statusCode, 403);
  }
  await assert.rejects(connectSocket(t, url, apiKey, { extraHeaders: foreign }));
});
