import { createHmac, randomBytes, timingSafeEqual } from 'node:crypto';

const SECRET_PREFIX = 'whsec_';
const TOLERANCE_SECONDS = 5 * 60;

export const newSecret = () => SECRET_PREFIX + randomBytes(32).toString('base64');

export const signingKey = (secret) => Buffer.from(secret.slice(SECRET_PREFIX.length), 'base64');

export const isSecret = (text) => /^whsec_[A-Za-z0-9+/]+={0,2}$/.test(text);

/** The Standard Webhooks `webhook-signature` value: one signature for each key. */
export function sign(keys, id, timestamp, body) {
  const signWith = (key) =>
    `v1,${createHmac('sha256', key).update(`${id}.${timestamp}.`).update(body).digest('base64')}`;
  return keys.map(signWith).join(' ');
}

/** True when the request is recent and one of `keys` signed it. */
export function verify(keys, headers, body, now) {
  const { 'webhook-id': id, 'webhook-timestamp': timestamp } = headers;
  if (!id || !(Math.abs(now / 1000 - timestamp) <= TOLERANCE_SECONDS)) return false;
  const offered = (headers['webhook-signature'] ?? '').split(' ').map((text) => Buffer.from(text));
  return keys.some((key) => {
    const expected = Buffer.from(sign([key], id, timestamp, body));
    return offered.some((one) => one.length === expected.length && timingSafeEqual(one, expected));
  });
}
