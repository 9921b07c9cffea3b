import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Webhook } from 'standardwebhooks';
import { newSecret, sign, signingKey, verify } from './signature.js';

const body = '{"title":"Überwachung 監視"}';
const now = Date.now();
const timestamp = String(Math.floor(now / 1000));
const headersWith = (signature) => ({
  'webhook-id': 'evt_1',
  'webhook-timestamp': timestamp,
  'webhook-signature': signature,
});

test('the reference library accepts a signature from either of two secrets, and no other', () => {
  const secrets = [newSecret(), newSecret()];
  const headers = headersWith(sign(secrets.map(signingKey), 'evt_1', timestamp, body));
  for (const secret of secrets) {
    assert.deepEqual(new Webhook(secret).verify(body, headers), JSON.parse(body));
  }
  assert.throws(() => new Webhook(newSecret()).verify(body, headers));
});

test('verify accepts what the reference library signs, unless altered or stale', () => {
  const secret = newSecret();
  const keys = [signingKey(secret)];
  const headers = headersWith(new Webhook(secret).sign('evt_1', new Date(now), body));
  assert.equal(verify(keys, headers, body, now), true);
  assert.equal(verify(keys, headers, `${body} `, now), false);
  assert.equal(verify(keys, { ...headers, 'webhook-id': 'evt_2' }, body, now), false);
  assert.equal(verify(keys, headers, body, now + 6 * 60_000), false);
  assert.equal(verify(keys, headersWith('v1,short'), body, now), false);
  assert.equal(verify(keys, {}, body, now), false);
});
