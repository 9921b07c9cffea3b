import { SourceError } from '../SourceError.js';

export const refused = (reason, message) => new SourceError('auth_failed', message, { reason });

/** Without leave to read alerts a connection is of no use; any other 403 fails only its action. */
export const lacking = (message, { readsAlerts }) =>
  new SourceError(readsAlerts ? 'auth_failed' : 'forbidden', message, {
    reason: 'missing_permission',
  });

/** A reply that claims success and is not what the API sends. It must never pass for "no alerts". */
export const badReply = ({ vendor }, { write = false } = {}) =>
  new SourceError('unreachable', `${vendor} sent a reply that could not be read.`, {
    reason: 'bad_reply',
    mayHaveApplied: write,
  });

export function throttled(transport, reply, retryAfterMs = retryAfterOf(transport, reply)) {
  return new SourceError('throttled', `${transport.vendor} is limiting requests for now.`, {
    reason: 'rate_limit',
    retryAfterMs,
  });
}

/** Milliseconds from the vendor's now until `time`; the device's clock is only a fallback. */
export const waitUntil = (time, { clock }, reply) =>
  Math.max(0, time - (reply.vendorTime ?? clock.now()));

function retryAfterOf(transport, reply) {
  const hint = reply.header('retry-after')?.trim();
  if (/^\d+(\.\d+)?$/.test(hint)) return Math.round(Number(hint) * 1000);
  const time = Date.parse(hint);
  return time ? waitUntil(time, transport, reply) : null;
}

/** The failure for a status that means the same at every vendor. `said` is the vendor's message. */
export function failureByStatus(transport, reply, { status = reply.status, said, write = false }) {
  const { vendor } = transport;
  if (status === 429) return throttled(transport, reply);
  if (status === 404) {
    return new SourceError('not_found', `${vendor} has no such record.`, { reason: 'not_found' });
  }
  if (status >= 400 && status < 500 && status !== 408) {
    const message = `${vendor} refused the request (HTTP ${status}).${transport.quote(said)}`;
    return new SourceError('rejected', message, { reason: 'bad_request' });
  }
  // A browser reports a redirect that it did not follow as status 0.
  if (status < 400) {
    const message = `${vendor} answered with a redirect, which is not followed.`;
    return new SourceError('unreachable', message, { reason: 'redirect' });
  }
  return new SourceError('unreachable', `${vendor} has a fault of its own (HTTP ${status}).`, {
    reason: 'vendor_fault',
    mayHaveApplied: write,
  });
}

/** For `.catch`: gives `fallback` in place of a failure of one of these kinds. */
export const tolerate = (kinds, fallback) => (error) => {
  if (error instanceof SourceError && kinds.includes(error.kind)) return fallback;
  throw error;
};

export const unsupportedChange = (vendor) =>
  new SourceError('rejected', `${vendor} cannot make this change.`, { reason: 'unsupported' });
