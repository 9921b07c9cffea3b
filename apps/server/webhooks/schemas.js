import { endpointSchema, WEBHOOK_EVENTS } from '#core/webhooks/endpointSchema.js';
import { idSchema, object, pageQuery } from '../http/schemas.js';
import { DELIVERY_STATES } from './deliveryLog.js';

const text = { type: 'string' };
const count = { type: 'integer' };
const time = { type: 'string', format: 'date-time' };
const orNull = (schema) => ({ ...schema, type: [schema.type, 'null'] });
const oneOf = (...choices) => ({ enum: choices });

// Without the defaults, or an edit would reset every field that it leaves out.
const { url, headers, ...shownOptions } = Object.fromEntries(
  Object.entries(endpointSchema.properties).map(([name, { default: _, ...rules }]) => [
    name,
    rules,
  ]),
);

export const endpointChanges = object({
  url,
  headers,
  ...shownOptions,
  state: oneOf('enabled', 'paused'),
});

// The format alone lets through leap seconds and offsets that Date.parse cannot read.
const timeInput = { ...time, pattern: 'T\\d\\d:\\d\\d:[0-5]\\d(\\.\\d+)?(Z|[+-]\\d\\d:\\d\\d)$' };
export const timeRange = { from: timeInput, to: timeInput };

export const deliveryFilter = object({
  endpointId: idSchema,
  state: oneOf(...DELIVERY_STATES),
  eventType: oneOf(...WEBHOOK_EVENTS, 'webhook.test'),
  alertId: idSchema,
  eventId: idSchema,
  ...timeRange,
  ...pageQuery,
});

const tally = { succeeded: count, failed: count };
export const hoursReply = object({
  items: { type: 'array', items: object({ hour: time, ...tally }) },
});
export const queuedReply = object({ queued: count });
export const secretReply = object({ secret: text, previousSecretExpiresAt: orNull(time) });

export const endpointReply = object({
  id: text,
  ...shownOptions,
  host: text,
  headerNames: { type: 'array', items: text },
  previousSecretExpiresAt: orNull(time),
  state: oneOf('enabled', 'paused', 'disabled'),
  disabledReason: oneOf('gone', 'failing', null),
  health: oneOf('untried', 'healthy', 'failing', 'down', 'throttled'),
  failingSince: orNull(time),
  throttledUntil: orNull(time),
  lastSuccessAt: orNull(time),
  lastFailureAt: orNull(time),
  lastError: orNull(text),
  backlog: count,
  oldestPendingAt: orNull(time),
  failedCount: count,
  last24h: object(tally),
  createdAt: time,
});
export const createdReply = object({ ...endpointReply.properties, secret: text });

export const deliveryReply = object({
  id: text,
  endpointId: text,
  endpointLabel: text,
  eventId: { ...text, description: 'The webhook-id header' },
  eventType: deliveryFilter.properties.eventType,
  alertId: orNull(text),
  sequence: orNull(count),
  state: deliveryFilter.properties.state,
  attemptCount: count,
  lastStatus: orNull(count),
  lastError: orNull(text),
  createdAt: time,
  nextAttemptAt: orNull(time),
  finishedAt: orNull(time),
});

export const deliveryDetailReply = object({
  ...deliveryReply.properties,
  request: object({
    method: text,
    host: text,
    headers: { type: 'object', additionalProperties: text },
    body: text,
  }),
  attempts: {
    type: 'array',
    items: object({
      number: count,
      at: time,
      durationMs: count,
      status: orNull(count),
      error: orNull(text),
      response: orNull(text),
    }),
  },
});
