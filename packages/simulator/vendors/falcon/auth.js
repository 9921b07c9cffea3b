import { ACCOUNTS } from '#core/demo/accounts.js';
import { CREDENTIALS } from '../../credentials.js';
import { formOf } from '../../http/body.js';
import { json } from '../../http/reply.js';
import { refusal } from './envelope.js';

export const FALCON_CLOUDS = new Map([
  ['api.crowdstrike.com', 'us-1'],
  ['api.us-2.crowdstrike.com', 'us-2'],
  ['api.us-3.crowdstrike.com', 'us-3'],
  ['api.eu-1.crowdstrike.com', 'eu-1'],
  ['api.laggar.gcw.crowdstrike.com', 'us-gov-1'],
  ['api.us-gov-2.crowdstrike.mil', 'us-gov-2'],
]);

/** Any commercial cloud gives a token for a commercial tenant, and names the tenant's own cloud. */
export function issueToken(request, world) {
  const { secret, cloud, tokenLifetimeMs } = request.settings;
  const form = formOf(request);
  const clientId = form.get('client_id') ?? '';
  const asked = FALCON_CLOUDS.get(request.host);
  const knownHere = asked === cloud || ![asked, cloud].some((name) => name.includes('gov'));
  if (clientId !== CREDENTIALS.E1.clientId || !knownHere) {
    throw refusal(400, `Failed to generate access token for clientID=${clientId}.`);
  }
  const memberCid = form.get('member_cid')?.toLowerCase() ?? ACCOUNTS.falconCid;
  if (form.get('client_secret') !== secret || memberCid !== ACCOUNTS.falconCid) {
    throw refusal(403, 'Failed to issue access token - Not Authorized');
  }
  const token = {
    access_token: world.tokens.issue('E1', tokenLifetimeMs, {}),
    token_type: 'bearer',
    expires_in: Math.floor(tokenLifetimeMs / 1000) - 1,
  };
  return json(201, token, { 'X-Cs-Region': cloud });
}

export const needing = (scope, handle) => (request, world) => {
  const bearer = world.tokens.bearerOf(request);
  const rightCloud = FALCON_CLOUDS.get(request.host) === request.settings.cloud;
  if (bearer?.source !== 'E1' || bearer.expired || !rightCloud) {
    throw refusal(401, 'access denied, invalid bearer token');
  }
  if (!request.settings.permissions.includes(scope)) {
    throw refusal(403, 'access denied, scope not permitted');
  }
  return handle(request, world);
};
