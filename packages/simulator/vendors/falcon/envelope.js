import { randomUUID } from 'node:crypto';
import { hasContentType, jsonObjectOf } from '../../http/body.js';
import { json, jsonList, Refusal } from '../../http/reply.js';

function frame(pagination) {
  const traceId = randomUUID();
  return {
    meta: { query_time: 0.004, pagination, powered_by: 'simulator', trace_id: traceId },
    headers: { 'X-Cs-Traceid': traceId, 'X-Ratelimit-Limit': 6000, 'X-Ratelimit-Remaining': 5999 },
  };
}

export function envelope(status, fields, extraHeaders) {
  const { meta, headers } = frame();
  return json(status, { meta, ...fields }, { ...headers, ...extraHeaders });
}

/** `resources` are already JSON text. */
export function listEnvelope(resources, pagination) {
  const { meta, headers } = frame(pagination);
  return jsonList('resources', resources, { meta, errors: [] }, headers);
}

export const falconError = (status, message, headers) =>
  envelope(status, { resources: [], errors: [{ code: status, message }] }, headers);

export const refusal = (status, message) => new Refusal(falconError(status, message));

export function bodyOf(request) {
  if (!hasContentType(request, 'application/json')) throw refusal(415, 'unsupported media type');
  const body = jsonObjectOf(request);
  if (!body) throw refusal(400, 'invalid element in the request');
  return body;
}
