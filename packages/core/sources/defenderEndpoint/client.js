import { createEntraBearer, rolesIn } from '../entra/token.js';
import { badReply, failureByStatus, lacking, refused } from '../http/failures.js';
import { nextLinkOf } from '../http/urls.js';
import { SourceError } from '../SourceError.js';

export const READ_ALERTS = 'SecurityAlert.Read.All';

/** A client for Graph or for the machines API: each has its own token, and they fail apart. */
export function createClient(transport, credentials, { login, host, audience = host }) {
  const bearer = createEntraBearer(transport, credentials, { login, audience });

  /** `target` is a path or a checked link; `permission` is named if it turns out to be missing. */
  async function call(target, { permission, ...request }) {
    const url = target.startsWith('/') ? `https://${host}${target}` : target;
    const reply = await bearer.send(url, request);
    const error = reply.body.block('error');
    if (reply.ok && !error.exists) return reply;
    if (reply.ok) throw badReply(transport, request);
    throw failureOf(reply, error, { permission, write: request.write });
  }

  function failureOf(reply, error, { permission, write }) {
    const said = error.text('message');
    const code = error.text('code');
    if (reply.status === 401) {
      return refused('token_refused', 'Defender refused a new token. Check the tenant and cloud.');
    }
    if (reply.status === 403) {
      const readsAlerts = permission === READ_ALERTS;
      if (/not provisioned/i.test(said)) {
        const kind = readsAlerts ? 'auth_failed' : 'forbidden';
        const message = 'This tenant does not have Defender for Endpoint.';
        return new SourceError(kind, message, { reason: 'not_provisioned' });
      }
      if (code === 'DisabledFeature' || code === 'DisallowedOperation') {
        const message = `Defender does not allow this here.${transport.quote(said)}`;
        return new SourceError('forbidden', message, { reason: 'not_allowed' });
      }
      const message = `The app registration lacks ${permission}, or admin consent for it.`;
      return lacking(message, { readsAlerts });
    }
    if (code === 'ActiveRequestAlreadyExists' || /already in progress/i.test(said)) {
      const message = 'Defender is still working on an earlier request for this machine.';
      return new SourceError('rejected', message, { reason: 'already_in_progress' });
    }
    return failureByStatus(transport, reply, { said, write });
  }

  /** One page of a collection. */
  async function list(target, permission) {
    const reply = await call(target, { permission });
    const records = reply.body.value('value');
    if (!Array.isArray(records)) throw badReply(transport);
    const next = nextLinkOf(transport, reply, '@odata.nextLink', [host, audience]);
    return { records, next, vendorTime: reply.vendorTime };
  }

  return { call, list, roles: async () => rolesIn(await bearer.token()) };
}
