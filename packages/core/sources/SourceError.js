/**
 * A vendor call that failed. The message is safe to show and to log: it holds no credential.
 *
 * kind: auth_failed | forbidden | throttled | unreachable | not_found | rejected
 * reason: a finer, stable code such as wrong_cloud or expired_secret
 * retryAfterMs: the vendor's hint, when throttled
 * mayHaveApplied: a write was sent and no verdict came back
 */
export class SourceError extends Error {
  constructor(kind, message, { reason = null, retryAfterMs = null, mayHaveApplied = false } = {}) {
    super(message);
    this.name = 'SourceError';
    Object.assign(this, { kind, reason, retryAfterMs, mayHaveApplied });
  }
}
