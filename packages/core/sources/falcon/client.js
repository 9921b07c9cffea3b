import { createBearer } from '../http/bearer.js';
import {
  badReply,
  failureByStatus,
  lacking,
  refused,
  throttled,
  waitUntil,
} from '../http/failures.js';
import { cloudOf, formPost } from '../http/urls.js';
import { API_HOSTS } from './clouds.js';

const codeOf = (entry) => entry.number('code') ?? 500;
const errorsIn = (reply) => reply.body.blocks('errors');

// Falcon reports failures inside a 200 as well.
const isRefusal = (reply) =>
  reply.status === 401 || errorsIn(reply).some((entry) => codeOf(entry) === 401);

/** Returns `call(path, request)`, which resolves with a reply whose envelope reports no error. */
export function createClient(transport, { clientId, clientSecret, cloud, memberCid }) {
  const base = `https://${cloudOf(API_HOSTS, cloud)}`;
  // Another cloud may issue a token and then refuse every call, so its hint is kept until then.
  let homeCloud = null;

  const wrongCloud = () =>
    refused(
      'wrong_cloud',
      homeCloud
        ? `This Falcon tenant is in the ${homeCloud} cloud. Choose ${homeCloud} as the cloud.`
        : 'Falcon refused its own token. The tenant is probably in another cloud.',
    );

  const bearer = createBearer(transport, async () => {
    const reply = await transport.send(
      `${base}/oauth2/token`,
      formPost({ client_id: clientId, client_secret: clientSecret, member_cid: memberCid || null }),
    );
    const region = reply.header('x-cs-region')?.toLowerCase();
    const elsewhere = Object.hasOwn(API_HOSTS, region) && `https://${API_HOSTS[region]}` !== base;
    homeCloud = elsewhere ? region : null;
    if (reply.ok) return reply;
    if (reply.status === 0 || reply.status === 307 || reply.status === 308) throw wrongCloud();
    if ([400, 401, 403].includes(reply.status)) throw tokenRefusal(reply, memberCid);
    throw failure(reply, { status: reply.status === 404 ? 502 : reply.status });
  });

  function failure(reply, details) {
    const retryAt = Number(reply.header('x-ratelimit-retryafter'));
    if (details.status !== 429 || !retryAt) return failureByStatus(transport, reply, details);
    // A time and not a delay; documented as milliseconds, and read as seconds by the vendor's SDK.
    const time = retryAt > 1e12 ? retryAt : retryAt * 1000;
    return throttled(transport, reply, waitUntil(time, transport, reply));
  }

  /** `scope` is named if it is missing; `expect` lists error codes that the caller handles. */
  return async function call(path, { method, json, scope, write = false, expect = [] }) {
    const reply = await bearer.send(base + path, { method, json, write, isRefusal });
    const errors = errorsIn(reply);
    const unexpected = errors.find((entry) => !expect.includes(codeOf(entry)));
    if (!unexpected && (reply.ok || (errors.length > 0 && expect.includes(reply.status)))) {
      const { body } = reply;
      const resources = body.value('resources');
      const isEnvelope = body.block('meta').exists || resources !== undefined || errors.length > 0;
      if (!isEnvelope || !Array.isArray(resources ?? [])) throw badReply(transport, { write });
      return { ...reply, resources: resources ?? [], hadErrors: errors.length > 0 };
    }

    const inBody = unexpected && codeOf(unexpected) >= 400 ? codeOf(unexpected) : 500;
    const status = reply.ok ? inBody : reply.status;
    if (status === 401 || (status === 403 && homeCloud)) throw wrongCloud();
    if (status === 403) {
      const message = `The Falcon API client lacks the scope ${scope}.`;
      throw lacking(message, { readsAlerts: scope === 'Alerts: Read' });
    }
    throw failure(reply, { status, said: unexpected?.text('message'), write });
  };
}

// The vendor's own message repeats the client id, so it is never quoted.
function tokenRefusal(reply, memberCid) {
  if (reply.status === 400) {
    return refused('wrong_client', 'Falcon does not know this client ID. Check it and the cloud.');
  }
  if (errorsIn(reply).some((entry) => /authorization failed/i.test(entry.text('message')))) {
    return refused('ip_not_allowed', 'Falcon refused this address. Check the IP allowlist.');
  }
  const suspects = memberCid ? 'the client secret or the child CID' : 'the client secret';
  return refused('wrong_secret', `Falcon refused ${suspects}.`);
}
