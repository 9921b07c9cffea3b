import { generateKeyPairSync, randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import Provider from 'oidc-provider';
import { cleanUp } from '../../testing/cleanUp.js';

const LIFETIMES = ['Interaction', 'Session', 'Grant', 'AccessToken', 'IdToken'];
const signingKey = generateKeyPairSync('rsa', { modulusLength: 2048 }).privateKey;

/**
 * A real OpenID provider on loopback. It shows no form: it signs in whoever `signInAs(subject)`
 * last named, or refuses if that was null. Every subject claims the e-mail address `claimedEmail`.
 */
export async function startIdentityProvider(t, redirectUri, { claimedEmail } = {}) {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  cleanUp(t, () => server.close().closeAllConnections());

  const issuer = `http://127.0.0.1:${server.address().port}`;
  const settings = { issuer, clientId: 'alerts', clientSecret: randomBytes(24).toString('hex') };
  const provider = new Provider(issuer, {
    clients: [
      {
        client_id: settings.clientId,
        client_secret: settings.clientSecret,
        redirect_uris: [redirectUri],
      },
    ],
    claims: { openid: ['sub', 'email'] },
    cookies: { keys: [randomBytes(16).toString('hex')] },
    features: { devInteractions: { enabled: false } },
    findAccount: (_, sub) => ({ accountId: sub, claims: () => ({ sub, email: claimedEmail }) }),
    jwks: { keys: [signingKey.export({ format: 'jwk' })] },
    pkce: { required: () => true },
    ttl: Object.fromEntries(LIFETIMES.map((name) => [name, 600])),
  });

  let accountId = null;
  async function decide() {
    if (accountId === null) return { error: 'access_denied' };
    const grant = new provider.Grant({ accountId, clientId: settings.clientId });
    grant.addOIDCScope('openid');
    return { login: { accountId }, consent: { grantId: await grant.save() } };
  }
  const handle = provider.callback();
  server.on('request', async (request, response) => {
    if (!request.url.startsWith('/interaction/')) return handle(request, response);
    return provider.interactionFinished(request, response, await decide());
  });

  const signInAs = (subject) => void (accountId = subject);

  /** Follows `url` as a browser would, and returns where our server finally sends it. */
  async function visit(url, subject) {
    signInAs(subject);
    const cookies = new Map();
    for (let next = url; ;) {
      const headers = { cookie: [...cookies].map((pair) => pair.join('=')).join('; ') };
      const response = await fetch(next, { redirect: 'manual', headers });
      const location = response.headers.get('location');
      if (!location) throw new Error(`${next} answered ${await response.text()}`);
      if (next.startsWith(redirectUri)) return location;
      for (const line of response.headers.getSetCookie()) {
        cookies.set(...line.split(';')[0].split('='));
      }
      next = new URL(location, next).href;
    }
  }

  return { settings, signInAs, visit };
}
