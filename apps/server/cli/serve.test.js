import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { Agent, request } from 'undici';
import {
  createStorage,
  onEachEngine,
  openTestContext,
  runCli,
  startTestServer,
} from '../testing/index.js';
import { makeCertificate, opensslMissing } from '../webhooks/testing/certificate.js';

async function assertRefused(t, env, cause, args = ['serve']) {
  const { code, stderr } = await runCli(t, args, { env: { SECOPS_PORT: '0', ...env } });
  assert.equal(code, 1);
  assert.match(stderr, /^secops-alerts: .*\n$/);
  assert.match(stderr, cause);
}

test('a bad setting, file or port stops the start with one line', async (t) => {
  const running = await startTestServer(t);
  const [{ env }, junk] = [await createStorage(t), await createStorage(t)];
  writeFileSync(join(junk.dataDir, 'secops.db'), 'not a database '.repeat(100));
  const absent = join(junk.dataDir, 'absent.pem');
  await Promise.all([
    assertRefused(t, { ...env, SECOPS_PORT: 'http' }, /SECOPS_PORT must be a whole number/),
    assertRefused(t, { ...env, SECOPS_HOST: '192.0.2.1' }, /Refusing plain http/),
    assertRefused(
      t,
      { ...env, SECOPS_TLS_CERT: absent, SECOPS_TLS_KEY: absent },
      /Cannot read SECOPS_TLS_CERT/,
    ),
    assertRefused(t, { ...env, SECOPS_PORT: new URL(running.url).port }, /already in use/),
    assertRefused(t, junk.env, /secops\.db: file is not a database/),
    assertRefused(t, running.storage.env, /already running/),
  ]);
});

test('real data and sandbox data each refuse the other command', async (t) => {
  const real = await openTestContext(t);
  const sandbox = await openTestContext(t, { settings: { sandbox: true } });
  await Promise.all([
    assertRefused(t, {}, /holds real data/, [
      'sandbox',
      '--port',
      '0',
      '--data',
      real.storage.dataDir,
    ]),
    assertRefused(t, sandbox.storage.env, /belongs to a sandbox/),
  ]);
});

test('with a certificate it serves https', { skip: opensslMissing }, async (t) => {
  const storage = await createStorage(t);
  const { cert, key } = makeCertificate();
  const file = join(storage.dataDir, 'tls.pem');
  writeFileSync(file, key + cert);
  const { url } = await startTestServer(t, {
    storage,
    env: { SECOPS_TLS_CERT: file, SECOPS_TLS_KEY: file },
  });
  const { body } = await request(`${url}/readyz`, {
    dispatcher: new Agent({ connect: { ca: cert } }),
  });
  assert.match(url, /^https:/);
  assert.deepEqual(await body.json(), { status: 'ready' });
});

onEachEngine('Starting', (engine) => {
  test('stops at a wrong master key, and at a database from a newer release', async (t) => {
    const { ctx, storage } = await openTestContext(t, { engine });
    await assertRefused(
      t,
      { ...storage.env, SECOPS_MASTER_KEY: 'ab'.repeat(32) },
      /Wrong master key/,
    );
    const future = { name: '999-future', timestamp: '2099-01-01T00:00:00.000Z' };
    await ctx.db.insertInto('secopsMigrations').values(future).execute();
    await assertRefused(t, storage.env, /newer release/);
  });
});
