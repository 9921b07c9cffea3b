import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { newSecret } from './signature.js';
import { created, startRig } from './testing/rig.js';

test("the manual's verification example accepts a real delivery and no forgery", async (t) => {
  const manual = readFileSync(new URL('../../../docs/webhooks.md', import.meta.url), 'utf8');
  const [, example] = manual.match(/```js\n(.*?)```/s);
  const { verify } = await import(`data:text/javascript,${encodeURIComponent(example)}`);

  const { addEndpoint, emit, api } = await startRig(t);
  const { route, shows, deliveries, secrets } = await addEndpoint();
  secrets.push((await api.post(`${route}/rotate`)).body.secret);
  await emit(created({ title: 'Überwachung' }));
  await shows({ backlog: 0 });

  const [{ headers, body }] = deliveries;
  for (const secret of secrets) assert.equal(verify(secret, headers, Buffer.from(body)), true);
  assert.equal(verify(newSecret(), headers, body), false);
  assert.equal(verify(secrets[0], headers, body.replace('new', 'old')), false);
  assert.equal(verify(secrets[0], {}, body), false);
  t.mock.timers.enable({ apis: ['Date'], now: Date.now() + 600_000 });
  assert.equal(verify(secrets[0], headers, body), false);
  t.mock.timers.reset();
});
