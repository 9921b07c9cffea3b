import { ActionError } from '#core/triage/ActionError.js';
import { explainDatabaseFailure } from '../db/failures.js';
import { LIMITS } from '../limits.js';
import { ApiError } from './ApiError.js';

const ACTION_STATUSES = { invalid: 400, not_allowed: 403, not_found: 404, conflict: 409 };
const CLIENT_CODES = { 403: 'not_allowed', 404: 'not_found', 429: 'rate_limited' };

const FRAMEWORK_REFUSALS = {
  FST_ERR_CTP_BODY_TOO_LARGE: [413, 'too_large', `The body is over ${LIMITS.bodyBytes} bytes.`],
  FST_ERR_CTP_INVALID_MEDIA_TYPE: [415, 'invalid', 'Send the body as application/json.'],
  FST_ERR_CTP_INVALID_JSON_BODY: [400, 'invalid', 'The body is not valid JSON.'],
  FST_ERR_BAD_URL: [400, 'invalid', 'The path is not correctly URL-encoded.'],
  FST_ERR_MAX_PARAM_LENGTH: [414, 'too_large', `An id is over ${LIMITS.idLength} characters.`],
};

function toApiError(error, log) {
  if (error instanceof ApiError) return error;
  if (error instanceof ActionError) {
    return new ApiError(ACTION_STATUSES[error.code], error.code, error.message);
  }
  if (error.code in FRAMEWORK_REFUSALS) return new ApiError(...FRAMEWORK_REFUSALS[error.code]);
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return new ApiError(
      error.statusCode,
      CLIENT_CODES[error.statusCode] ?? 'invalid',
      error.message,
    );
  }
  const failure = explainDatabaseFailure(error);
  log.error({ err: error }, failure?.message ?? 'A request failed');
  return failure
    ? new ApiError(503, failure.code, failure.message)
    : new ApiError(500, 'internal', 'Something went wrong on the server. Its log has the cause.');
}

export function sendError(error, request, reply) {
  const { status, code, message, extra } = toApiError(error, request.log);
  if (status === 401) reply.header('www-authenticate', 'Bearer');
  return reply
    .code(status)
    .type('application/json')
    .send(JSON.stringify({ error: { code, message, ...extra } }));
}
