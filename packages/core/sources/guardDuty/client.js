import { badReply, failureByStatus, lacking, refused, throttled } from '../http/failures.js';
import { segment } from '../http/urls.js';
import { SourceError } from '../SourceError.js';
import { apiHostOf, REGION } from './regions.js';
import { createSigner } from './signing.js';

const OPERATIONS = {
  ListFindings: { path: '/findings' },
  GetFindings: { path: '/findings/get' },
  ArchiveFindings: { path: '/findings/archive', write: true },
  UnarchiveFindings: { path: '/findings/unarchive', write: true },
};

const CLOCK_FAULT = /signature expired|not yet current|TooSkewed|RequestExpired/i;

/** The header names the error; the body's `__type` can disagree, and only stands in for it. */
function errorIn(reply) {
  const name = reply.header('x-amzn-errortype') ?? reply.body.text('__type') ?? '';
  return { name: name.replace(/:.*|^.*#/g, ''), said: reply.body.text('message') ?? '' };
}

const isClockFault = ({ name, said }) => CLOCK_FAULT.test(`${name} ${said}`);

/** Returns `call(operation, json)`, which resolves with a successful reply. */
export function createClient(transport, credentials) {
  const { region, detectorId } = credentials;
  if (!REGION.test(region)) throw refused('wrong_region', 'The region should look like us-east-1.');
  const host = apiHostOf(region);
  const sign = createSigner(credentials);
  let clockOffset = 0;

  return async function call(operation, json) {
    const { write = false } = OPERATIONS[operation];
    const path = `/detector/${segment(detectorId)}${OPERATIONS[operation].path}`;
    const body = JSON.stringify(json);
    async function attempt() {
      const headers = await sign({ host, path, body, time: transport.clock.now() + clockOffset });
      return transport.send(`https://${host}${path}`, { method: 'POST', headers, body, write });
    }

    let reply = await attempt();
    // A refused signature applies nothing, so a write can be signed again too.
    if (!reply.ok && reply.vendorTime && isClockFault(errorIn(reply))) {
      clockOffset = reply.vendorTime - transport.clock.now();
      reply = await attempt();
    }
    if (!reply.ok) throw failureOf(transport, reply, { operation, write, credentials });
    if (errorIn(reply).name) throw badReply(transport, { write });
    return reply;
  };
}

// By name first, since AWS uses 400 and 403 for all of these. The text of a signature error can
// repeat the request with its session token, so it is never quoted.
function failureOf(transport, reply, { operation, write, credentials }) {
  const { name, said } = errorIn(reply);
  if (isClockFault({ name, said })) {
    const message = 'AWS refused the request because this device’s clock is wrong.';
    return new SourceError('unreachable', message, { reason: 'clock_skew' });
  }
  if (/Throttl|TooManyRequests|RequestLimit/.test(name)) return throttled(transport, reply);
  if (/^ExpiredToken/.test(name)) {
    return refused('expired_token', 'The temporary AWS key has expired. Enter a new one.');
  }
  if (/Signature/.test(name)) return refused('wrong_secret', 'AWS refused the secret access key.');
  if (/UnrecognizedClient|InvalidClientTokenId|MissingAuthentication/.test(name)) {
    return unknownKey(credentials);
  }
  if (/detectorId/.test(said) && reply.status === 400) {
    const message = `This account has no such detector in ${credentials.region}.`;
    return refused('wrong_detector', `${message} Check the detector ID and the region.`);
  }
  if (reply.status === 401) return unknownKey(credentials);
  const memberOnly = write && /administrator|member|master/i.test(said);
  if (/^AccessDenied/.test(name) || reply.status === 403 || memberOnly) {
    const also = write ? ' In an organisation, only the administrator account can do this.' : '';
    const message = `The AWS key is not allowed guardduty:${operation}.${also}`;
    return lacking(message, { readsAlerts: !write });
  }
  return failureByStatus(transport, reply, { said, write });
}

function unknownKey({ accessKeyId, sessionToken, region }) {
  if (accessKeyId.startsWith('ASIA') && !sessionToken) {
    return refused('missing_session_token', 'This is a temporary key: add its session token.');
  }
  const what = sessionToken ? 'access key or its session token' : 'access key';
  return refused('wrong_key', `AWS does not know this ${what}, or ${region} is not enabled.`);
}
