import { randomUUID } from 'node:crypto';
import { isoTime } from '#core/clock.js';
import { ACCOUNTS } from '#core/demo/accounts.js';
import { CREDENTIALS } from '../../credentials.js';
import { formOf } from '../../http/body.js';
import { json, Refusal } from '../../http/reply.js';
import { microsoftErrors } from './errors.js';

export const AUDIENCES = {
  graph: 'https://graph.microsoft.com',
  machines: 'https://api.securitycenter.microsoft.com',
  resourceManager: 'https://management.azure.com',
};
export const GUID = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i;

const HOME_HOST = 'login.microsoftonline.com';
const HOSTS = [HOME_HOST, 'login.microsoftonline.us', 'login.chinacloudapi.cn'];
const DOMAIN = /^[a-z\d-]+(\.[a-z\d-]+)+$/i;
const ROLE_PREFIXES = { [AUDIENCES.graph]: 'SecurityAlert.', [AUDIENCES.machines]: 'Machine.' };

const appOf = (form) =>
  ['E2', 'C1'].find(
    (source) => CREDENTIALS[source].clientId === form.get('client_id')?.toLowerCase(),
  );

function sourceOf(request) {
  const form = formOf(request);
  return appOf(form) ?? (form.get('scope')?.startsWith('https://management.') ? 'C1' : 'E2');
}

function issueToken(request, world) {
  const { source, settings } = request;
  const refusal = (status, error, code, description) =>
    new Refusal(
      json(status, {
        error,
        error_description: `AADSTS${code}: ${description}`,
        error_codes: [code],
        timestamp: isoTime(world.now(source)).replace('T', ' ').replace(/\.\d+/, ''),
        trace_id: randomUUID(),
        correlation_id: randomUUID(),
        error_uri: `https://${request.host}/error?code=${code}`,
      }),
    );

  const [tenant] = request.params;
  if (!GUID.test(tenant) && !DOMAIN.test(tenant)) {
    throw refusal(
      400,
      'invalid_request',
      900023,
      `Tenant '${tenant}' is neither a GUID nor a domain.`,
    );
  }
  if (tenant.toLowerCase() !== ACCOUNTS.tenantId || request.host !== HOME_HOST) {
    throw refusal(400, 'invalid_request', 90002, `Tenant '${tenant}' not found.`);
  }
  const form = formOf(request);
  const missing = ['grant_type', 'client_id', 'scope'].find((name) => !form.get(name));
  if (missing) {
    throw refusal(400, 'invalid_request', 900144, `The request body must contain '${missing}'.`);
  }
  if (form.get('grant_type') !== 'client_credentials') {
    throw refusal(400, 'unsupported_grant_type', 70003, 'The grant type is not supported.');
  }
  if (!appOf(form)) {
    const description = `Application '${form.get('client_id')}' was not found in the directory.`;
    throw refusal(400, 'unauthorized_client', 700016, description);
  }
  if (form.get('client_secret') !== settings.secret) {
    throw refusal(401, 'invalid_client', 7000215, 'Invalid client secret provided.');
  }
  if (settings.secretExpired) {
    throw refusal(401, 'invalid_client', 7000222, 'The provided client secret keys are expired.');
  }
  const audience = form.get('scope').match(/^(\S+)\/\.default$/)?.[1];
  if (!audience) throw refusal(400, 'invalid_scope', 70011, 'The provided scope is not valid.');
  // The machine API's own host name gets a token too, which that API then turns down.
  if (![...Object.values(AUDIENCES), 'https://api.security.microsoft.com'].includes(audience)) {
    throw refusal(
      400,
      'invalid_resource',
      500011,
      `Resource ${audience} was not found in the tenant.`,
    );
  }

  const prefix = ROLE_PREFIXES[audience];
  const roles = settings.permissions.filter((role) => prefix && role.startsWith(prefix));
  const seconds = Math.floor(settings.tokenLifetimeMs / 1000) - 1;
  return json(200, {
    token_type: 'Bearer',
    expires_in: seconds,
    ext_expires_in: seconds,
    access_token: world.tokens.issue(source, settings.tokenLifetimeMs, {
      aud: audience,
      tid: ACCOUNTS.tenantId,
      appid: CREDENTIALS[source].clientId,
      roles: roles.length > 0 ? roles : undefined,
    }),
  });
}

const { error, throttled } = microsoftErrors((status, code, message) =>
  json(status, {
    error: status < 429 ? 'invalid_request' : 'temporarily_unavailable',
    error_description: message,
    error_codes: [],
  }),
);

export const entra = {
  serves: (host) => HOSTS.includes(host),
  sourceOf,
  routes: [
    {
      name: 'token',
      method: 'POST',
      path: /^\/([^/]+)\/oauth2\/v2\.0\/token$/,
      handle: issueToken,
    },
  ],
  error,
  throttled,
};
