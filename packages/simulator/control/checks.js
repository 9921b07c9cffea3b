import { Ajv } from 'ajv';
import { SOURCE_CODES } from '#core/alerts/ids.js';
import { isObject } from '../http/body.js';
import { DEFAULT_SETTINGS } from '../state/settings.js';
import { FALCON_CLOUDS } from '../vendors/falcon/auth.js';

/** A control call that cannot be carried out. Over HTTP it is answered with `status`. */
export class ControlError extends Error {
  constructor(message, status = 400) {
    super(message);
    this.status = status;
  }
}

const ajv = new Ajv({ allowUnionTypes: true, strictRequired: false });

function checker(name, schema) {
  let validate;
  return (value) => {
    validate ??= ajv.compile({ type: 'object', additionalProperties: false, ...schema });
    if (validate(value)) return;
    const [{ instancePath, message, params }] = validate.errors;
    const detail = params.additionalProperty ?? params.allowedValues?.join(', ');
    throw new ControlError(
      `${name}${instancePath.replaceAll('/', '.')} ${message}${detail ? `: ${detail}` : ''}.`,
    );
  };
}

const requires = (key, value, ...required) => ({
  if: { required: [key], properties: { [key]: { const: value } } },
  then: { required },
});
const count = (minimum) => ({ type: 'integer', minimum });
const orNull = (schema) => ({ ...schema, nullable: true });
const text = { type: 'string', minLength: 1 };

export function checkSource(source, allowed = SOURCE_CODES) {
  if (!allowed.includes(source)) {
    throw new ControlError(`The source must be one of ${allowed.join(', ')}, not "${source}".`);
  }
}

export function checkRecords(records, idField, idOf = (record) => record[idField]) {
  if (!Array.isArray(records)) throw new ControlError('Expected a JSON array of native records.');
  records.forEach((record, index) => {
    if (!isObject(record)) throw new ControlError(`Record ${index} is not an object.`);
    const id = idOf(record);
    if (typeof id !== 'string' || !id)
      throw new ControlError(`Record ${index} has no "${idField}".`);
  });
}

export const checkFault = checker('fault', {
  required: ['type'],
  properties: {
    type: {
      enum: [
        'status',
        'throttle',
        'delay',
        'hang',
        'drop',
        'garbage',
        'errorIn200',
        'repeatToken',
        'expiredToken',
        'noop',
        'unreadable',
        'callback',
      ],
    },
    source: { enum: SOURCE_CODES },
    route: { enum: ['token', 'list', 'get', 'write', 'host', 'contain', 'action', 'detector'] },
    skip: count(0),
    times: { anyOf: [count(1), { const: 'always' }] },
    forMs: count(1),
    when: { enum: ['before', 'after'] },
    status: { type: 'integer', minimum: 200, maximum: 599 },
    message: text,
    body: {},
    headers: {
      type: 'object',
      propertyNames: { pattern: '^[\\w-]+$' },
      additionalProperties: { type: ['string', 'number'], pattern: '^[ -~]*$' },
    },
    retryAfterMs: count(0),
    ms: count(0),
    run: {},
    records: { type: 'array' },
  },
  allOf: [requires('type', 'status', 'status'), requires('type', 'delay', 'ms')],
});

export const checkChange = checker('change', {
  required: ['action'],
  properties: {
    action: text,
    assignee: orNull(text),
    body: text,
    author: text,
    fields: { type: 'object' },
  },
  allOf: [requires('action', 'comment', 'body'), requires('action', 'assign', 'assignee')],
});

const checkSettingValues = checker('settings', {
  properties: {
    secret: orNull(text),
    secretExpired: orNull({ type: 'boolean' }),
    sessionToken: orNull(text),
    permissions: orNull({ type: 'array', items: text }),
    tokenLifetimeMs: orNull(count(1000)),
    pageSize: orNull(count(1)),
    readLagMs: orNull(count(0)),
    clockSkewMs: orNull({ type: 'integer', minimum: -1e12, maximum: 1e12 }),
    containmentDelayMs: orNull(count(0)),
    machineActionOutcome: { enum: ['Succeeded', 'Failed', 'TimeOut', 'Cancelled', null] },
    cloud: { enum: [...FALCON_CLOUDS.values(), null] },
  },
});

const NOT_GRANTED_BY_DEFAULT = { E2: ['SecurityAlert.Read.All', 'Machine.ReadWrite.All'] };

export function checkSettings(source, values) {
  checkSource(source);
  checkSettingValues(values);
  const defaults = DEFAULT_SETTINGS[source];
  const foreign = Object.keys(values).find((name) => !(name in defaults));
  if (foreign) throw new ControlError(`${source} has no setting "${foreign}".`);
  const known = [...defaults.permissions, ...(NOT_GRANTED_BY_DEFAULT[source] ?? [])];
  const unknown = values.permissions?.find((name) => !known.includes(name));
  if (unknown) {
    throw new ControlError(
      `${source} has no permission "${unknown}". It has: ${known.join(', ')}.`,
    );
  }
}
