import { STATUS_CODES } from 'node:http';
import { Refusal } from '../../http/reply.js';

const codeFor = (status) => STATUS_CODES[status]?.replaceAll(' ', '') ?? 'UnknownError';

/** The error side of one Microsoft API, given how it words `(status, code, message)`. */
export function microsoftErrors(toReply) {
  const error = (status, message) => toReply(status, codeFor(status), message);
  return {
    error,
    refusal: (status, code, message) => new Refusal(toReply(status, code, message)),
    throttled(retryAfterMs) {
      const reply = error(429, 'Too many requests.');
      return {
        ...reply,
        headers: { ...reply.headers, 'Retry-After': Math.ceil(retryAfterMs / 1000) },
      };
    },
  };
}
