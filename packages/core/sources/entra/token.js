import { createBearer } from '../http/bearer.js';
import { failureByStatus, refused } from '../http/failures.js';
import { formPost, segment } from '../http/urls.js';

const GUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;
const WRONG_SECRET = 7000215;

const WRONG_TENANT = [
  'wrong_tenant',
  'Microsoft Entra does not know this tenant. Check the tenant ID and the cloud.',
];
const REFUSALS = new Map([
  [
    WRONG_SECRET,
    ['wrong_secret', 'Microsoft Entra refused the client secret. Paste its Value, not its ID.'],
  ],
  [
    7000222,
    ['expired_secret', 'The client secret has expired. Create a new one in the app registration.'],
  ],
  [700016, ['wrong_client', 'This tenant has no app with this client ID. Check both IDs.']],
  [90002, WRONG_TENANT],
  [900023, WRONG_TENANT],
  [500011, ['not_provisioned', 'This tenant lacks the service. Check its licence and the cloud.']],
  [70011, ['wrong_cloud', 'Microsoft Entra does not know this service. Check the cloud.']],
]);

/** A bearer for one API, by Microsoft Entra's client-credentials grant. */
export function createEntraBearer(transport, credentials, { login, audience }) {
  const { tenantId, clientId, clientSecret } = credentials;
  return createBearer(transport, async () => {
    const reply = await transport.send(
      `https://${login}/${segment(tenantId)}/oauth2/v2.0/token`,
      formPost({
        grant_type: 'client_credentials',
        client_id: clientId,
        client_secret: clientSecret,
        scope: `https://${audience}/.default`,
      }),
    );
    if (reply.ok) return reply;
    if ([400, 401, 403].includes(reply.status)) throw refusalOf(reply.body, clientSecret);
    throw failureByStatus(transport, reply, { status: reply.status === 404 ? 502 : reply.status });
  });
}

// Goes by the numbers: the description changes, and repeats the ids.
function refusalOf(body, clientSecret) {
  const codes = body.list('error_codes').map(Number).filter(Number.isInteger);
  if (codes.includes(WRONG_SECRET) && GUID.test(clientSecret)) {
    return refused('secret_id', 'This looks like the secret’s ID. Paste its Value instead.');
  }
  const known = codes.find((code) => REFUSALS.has(code));
  if (known) return refused(...REFUSALS.get(known));
  const code = codes.length > 0 ? ` (AADSTS${codes[0]})` : '';
  return refused('bad_credentials', `Microsoft Entra refused the credentials${code}.`);
}

/** The permissions that a token carries, or null if it cannot be decoded. */
export function rolesIn(token) {
  try {
    const claims = JSON.parse(atob(token.split('.')[1].replace(/-/g, '+').replace(/_/g, '/')));
    return Array.isArray(claims.roles) ? claims.roles : [];
  } catch {
    return null;
  }
}
