import { createEntraBearer } from '../entra/token.js';
import { badReply, failureByStatus, lacking, refused } from '../http/failures.js';
import { cloudOf, nextLinkOf } from '../http/urls.js';
import { CLOUDS } from './clouds.js';

const API_VERSION = '2022-01-01';

const WRONG_SUBSCRIPTION = ['wrong_subscription', 'Azure does not know this subscription ID.'];
const NOT_REGISTERED = [
  'not_registered',
  'The subscription has not registered the Microsoft.Security resource provider.',
];
// Mistakes in the set-up, which Azure reports as 400, 401 or 404. They are not outages.
const SETUP_FAULTS = new Map([
  ['SubscriptionNotFound', WRONG_SUBSCRIPTION],
  ['InvalidSubscriptionId', WRONG_SUBSCRIPTION],
  ['SubscriptionNotRegistered', NOT_REGISTERED],
  ['MissingSubscriptionRegistration', NOT_REGISTERED],
  ['InvalidAuthenticationTokenTenant', ['wrong_tenant', 'The subscription is in another tenant.']],
]);

/** A client for Azure Resource Manager. */
export function createClient(transport, credentials) {
  const { login, arm } = cloudOf(CLOUDS, credentials.cloud);
  const bearer = createEntraBearer(transport, credentials, { login, audience: arm });

  /** `target` is a path or a checked link. */
  async function call(target, { write = false } = {}) {
    const isPath = target.startsWith('/');
    const url = isPath ? `https://${arm}${target}?api-version=${API_VERSION}` : target;
    const reply = await bearer.send(url, { method: write ? 'POST' : 'GET', write });
    const error = reply.body.block('error');
    if (reply.ok && !error.exists) return reply;
    if (reply.ok) throw badReply(transport, { write });

    const fault = SETUP_FAULTS.get(error.text('code')?.replace(/ /g, ''));
    if (fault) throw refused(...fault);
    if (reply.status === 401) {
      throw refused('token_refused', 'Azure refused a new token. Check the tenant and the cloud.');
    }
    if (reply.status === 403) {
      const role = write ? 'Security Admin' : 'Security Reader';
      const action = /Microsoft\.Security\/[a-z/]+\/(action|read)/i.exec(
        error.text('message'),
      )?.[0];
      const message = `The app lacks the ${role} role on the subscription`;
      throw lacking(`${message}${action ? ` (${action})` : ''}.`, { readsAlerts: !write });
    }
    throw failureByStatus(transport, reply, { said: error.text('message'), write });
  }

  async function list(target) {
    const reply = await call(target);
    const records = reply.body.value('value');
    if (!Array.isArray(records)) throw badReply(transport);
    const next = nextLinkOf(transport, reply, 'nextLink', [arm]);
    return { records, next, vendorTime: reply.vendorTime };
  }

  return { call, list };
}
