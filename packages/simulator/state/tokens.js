import { createHmac, randomBytes } from 'node:crypto';

const encode = (value) => Buffer.from(JSON.stringify(value)).toString('base64url');

/** Access tokens and page tokens. Both are signed, not stored, and do not outlive the process. */
export function createTokens(clock) {
  const key = randomBytes(32);
  const generations = { E1: 0, E2: 0, C1: 0, C2: 0 };
  const sign = (content) => createHmac('sha256', key).update(content).digest('base64url');

  function seal(claims) {
    const content = `${encode({ typ: 'JWT', alg: 'HS256' })}.${encode(claims)}`;
    return `${content}.${sign(content)}`;
  }

  function open(token) {
    const [header, claims, signature, extra] = String(token).split('.');
    if (extra != null || signature !== sign(`${header}.${claims}`)) return null;
    return JSON.parse(Buffer.from(claims, 'base64url').toString());
  }

  function issue(source, lifetimeMs, claims) {
    const now = clock.now();
    return seal({
      ...claims,
      source,
      generation: generations[source],
      iat: Math.floor(now / 1000),
      exp: Math.ceil((now + lifetimeMs) / 1000),
    });
  }

  /** The claims of the request's bearer token plus `expired`, or null if it is not one of ours. */
  function bearerOf(request) {
    const claims = open(request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1]);
    if (!claims?.source) return null;
    const expired =
      claims.exp * 1000 <= clock.now() || claims.generation < generations[claims.source];
    return { ...claims, expired };
  }

  function expire(source) {
    generations[source] += 1;
  }

  return { seal, open, issue, bearerOf, expire };
}
