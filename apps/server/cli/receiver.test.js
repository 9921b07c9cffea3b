import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { Webhook } from 'standardwebhooks';
import { eventually } from '#core/testing/eventually.js';
import { runCli, startCli, temporaryFolder } from '../testing/index.js';
import { newSecret } from '../webhooks/signature.js';

const body = '{"title":"Example"}';

async function start(t, ...args) {
  const cli = startCli(t, ['receiver', '--port', '0', ...args]);
  const [url] = await eventually(() => cli.output.stderr.match(/http:\S+/));
  async function post(secret) {
    const now = new Date();
    const headers = {
      'webhook-id': 'evt_1',
      'webhook-timestamp': String(Math.floor(now / 1000)),
      'webhook-signature': new Webhook(secret).sign('evt_1', now, body),
    };
    return (await fetch(url, { method: 'POST', headers, body })).status;
  }
  return { ...cli, post };
}

test('it accepts a good signature, refuses a bad one, and records both', async (t) => {
  const secret = newSecret();
  const file = join(temporaryFolder(t), 'deliveries.jsonl');
  const { post, stop } = await start(t, '--secret', secret, '--out', file);
  assert.deepEqual([await post(secret), await post(newSecret())], [204, 401]);
  const lines = readFileSync(file, 'utf8').trim().split('\n');
  assert.partialDeepStrictEqual(lines.map(JSON.parse), [
    { id: 'evt_1', verified: true, body: { title: 'Example' } },
    { verified: false },
  ]);
  assert.equal((await stop()).code, 0);
});

test('without a secret it says so, prints deliveries, and answers as told', async (t) => {
  const { post, printed, output } = await start(t, '--status', '503');
  assert.equal(await post(newSecret()), 503);
  await printed(/"verified":null/);
  await eventually(() => output.stderr.includes('signatures are not checked'));
});

test('a malformed secret is refused without being repeated', async (t) => {
  const { code, stderr } = await runCli(t, ['receiver', '--secret', 'hush']);
  assert.equal(code, 1);
  assert.match(stderr, /whsec_/);
  assert.doesNotMatch(stderr, /hush/);
});
