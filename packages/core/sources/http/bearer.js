import { badReply } from './failures.js';

const RENEW_EARLY_MS = 2 * 60_000;
const REGRANT_AFTER_MS = 60_000;
const ASSUMED_LIFETIME_S = 600;

/**
 * Calls an API with an OAuth token that is cached, and renewed once for all who are waiting.
 * `requestToken` resolves with the token endpoint's successful reply.
 */
export function createBearer(transport, requestToken) {
  const { clock } = transport;
  let held = null;
  let renewal = null;

  async function renew() {
    const askedAt = clock.now();
    const { body } = await requestToken();
    const token = body.value('access_token');
    if (typeof token !== 'string' || !/^[!-~]+$/.test(token)) throw badReply(transport);
    const lifetime = (body.number('expires_in') ?? ASSUMED_LIFETIME_S) * 1000;
    held = { token, askedAt, until: askedAt + Math.max(lifetime - RENEW_EARLY_MS, lifetime / 2) };
    return token;
  }

  async function token() {
    if (held && clock.now() < held.until) return held.token;
    renewal ??= renew().finally(() => {
      renewal = null;
    });
    return renewal;
  }

  /** A refused token gets one new one. That is safe for a write too: a 401 applies nothing. */
  async function send(url, { method, json, headers, write, isRefusal = isUnauthorised }) {
    async function attempt() {
      const used = await token();
      const reply = await transport.send(url, {
        method,
        write,
        body: json && JSON.stringify(json),
        headers: {
          accept: 'application/json',
          authorization: `Bearer ${used}`,
          ...(json && { 'content-type': 'application/json' }),
          ...headers,
        },
      });
      if (held?.token !== used) return reply;
      // A token keeps the permissions it was issued with, so a 403 retires it too; but not a new
      // one, or a refused bulk action would flood the token service.
      const mayBeOutdated = reply.status === 403 && clock.now() - held.askedAt > REGRANT_AFTER_MS;
      if (isRefusal(reply) || mayBeOutdated) held = null;
      return reply;
    }
    const reply = await attempt();
    return isRefusal(reply) ? attempt() : reply;
  }

  return { token, send };
}

const isUnauthorised = (reply) => reply.status === 401;
