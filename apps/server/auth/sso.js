// OpenID Connect, as a confidential client. The provider returns the browser to this server, which
// passes the result on to a fixed address of the client that began. That client must then present
// the result together with its ticket, so neither is any use to someone who has only one.
import * as oidc from 'openid-client';
import { isLoopbackHost } from '#core/accounts/serverAddress.js';
import { ApiError } from '../http/ApiError.js';
import { findProvider } from './ssoProviders.js';
import { issueTicket, peekTicket, spendTicket } from './tickets.js';
import { hashToken } from './tokens.js';

// Under the 10 s after which the app gives up on the server.
const PROVIDER_TIMEOUT_SECONDS = 8;

const RETURN_ADDRESSES = {
  phone: () => 'secopsalerts://sso?result=',
  web: (publicUrl) => `${publicUrl}/app/sso#result=`,
  portal: (publicUrl) => `${publicUrl}/portal/#/sso?result=`,
};

export const redirectUri = ({ settings }) => `${settings.publicUrl}/auth/sso/return`;

const unavailable = (message) => new ApiError(400, 'sso_unavailable', message);
export const ssoNotSetUp = () => unavailable('Single sign-on is not set up for this address.');

const sendSecret =
  (secret) =>
  (server, ...rest) => {
    const inBody = server.token_endpoint_auth_methods_supported?.includes('client_secret_post');
    return (inBody ? oidc.ClientSecretPost : oidc.ClientSecretBasic)(secret)(server, ...rest);
  };

/** Reads the provider's configuration. Plain http passes only when both ends are on loopback. */
export async function discover({ settings, log }, { issuer, clientId, clientSecret }) {
  const url = new URL(issuer);
  const local = [url, new URL(settings.publicUrl)].every((each) => isLoopbackHost(each.hostname));
  if (url.protocol !== 'https:' && !local)
    throw unavailable('The issuer must start with https://.');
  try {
    return await oidc.discovery(url, clientId, undefined, sendSecret(clientSecret), {
      timeout: PROVIDER_TIMEOUT_SECONDS,
      execute: [oidc.enableNonRepudiationChecks, ...(local ? [oidc.allowInsecureRequests] : [])],
    });
  } catch (err) {
    log.warn({ err }, 'Could not read the identity provider');
    throw unavailable(`No OpenID Connect provider answers as ${issuer}.`);
  }
}

/** `purpose` is `{ client, enrolee? }`, and comes back from finishSso. */
export async function beginSso(ctx, provider, email, purpose) {
  if (!provider) throw ssoNotSetUp();
  const config = await discover(ctx, provider);
  const verifier = oidc.randomPKCECodeVerifier();
  const nonce = oidc.randomNonce();
  const { orgId, issuer } = provider;
  const ticket = await issueTicket(ctx, 'sso', { orgId, issuer, verifier, nonce, purpose });
  const url = oidc.buildAuthorizationUrl(config, {
    redirect_uri: redirectUri(ctx),
    scope: 'openid',
    login_hint: email,
    state: hashToken(ticket),
    nonce,
    code_challenge: await oidc.calculatePKCECodeChallenge(verifier),
    code_challenge_method: 'S256',
  });
  return { ticket, url: url.href };
}

/** Where to send a browser that has come back from the provider with this query. */
export async function returnAddress(ctx, query) {
  const { purpose } = await peekTicket(ctx, 'sso', query.get('state') ?? '');
  const result = Buffer.from(query.toString()).toString('base64url');
  return RETURN_ADDRESSES[purpose.client](ctx.settings.publicUrl) + result;
}

/** `{ orgId, purpose, method }`. The method is the proven identity, or null if nothing was proven. */
export async function finishSso(ctx, ticket, result) {
  const { orgId, issuer, verifier, nonce, purpose } = await spendTicket(ctx, 'sso', ticket);
  const provider = await findProvider(ctx, orgId);
  if (provider?.issuer !== issuer) throw ssoNotSetUp();
  const config = await discover(ctx, provider);
  const returned = new URL(redirectUri(ctx));
  returned.search = Buffer.from(result, 'base64url').toString();
  try {
    const tokens = await oidc.authorizationCodeGrant(config, returned, {
      pkceCodeVerifier: verifier,
      expectedState: hashToken(ticket),
      expectedNonce: nonce,
    });
    const { iss, sub } = tokens.claims();
    const method = { kind: 'sso', key: [orgId, iss, sub], name: issuer, secret: { iss, sub } };
    return { orgId, purpose, method };
  } catch (err) {
    ctx.log.warn({ err, refusal: err.error }, 'Single sign-on failed');
    return { orgId, purpose, method: null };
  }
}
