import { SOURCE_CODES } from '../alerts/ids.js';
import { SEVERITIES } from '../alerts/severity.js';

export const WEBHOOK_EVENTS = [
  'alert.created',
  'alert.updated',
  'connection.failed',
  'host.containment_changed',
  'page.created',
];
export const WEBHOOK_FORMATS = ['alert', 'ocsf', 'chat'];

const setOf = (items, maxItems) => ({ type: 'array', items, maxItems, uniqueItems: true });

/** What an admin may set on a webhook endpoint. */
export const endpointSchema = {
  type: 'object',
  required: ['url'],
  additionalProperties: false,
  properties: {
    url: {
      title: 'URL',
      description: 'An https address. It is stored encrypted and never shown again.',
      type: 'string',
      minLength: 1,
      maxLength: 4096,
    },
    label: {
      title: 'Name',
      description: 'Shown in lists and the audit trail. The host name, if left out.',
      type: 'string',
      minLength: 1,
      maxLength: 100,
      pattern: '^[^\\u0000-\\u001f]*$',
    },
    events: {
      title: 'Events',
      ...setOf({ type: 'string', enum: WEBHOOK_EVENTS }, WEBHOOK_EVENTS.length),
      minItems: 1,
      default: ['alert.created'],
    },
    format: { title: 'Format', type: 'string', enum: WEBHOOK_FORMATS, default: 'alert' },
    includeRaw: { title: "Include the vendor's raw record", type: 'boolean', default: true },
    minSeverity: { title: 'Minimum severity', type: 'string', enum: SEVERITIES, default: 'info' },
    sources: {
      title: 'Sources',
      description: 'None means all.',
      ...setOf({ type: 'string', enum: SOURCE_CODES }, SOURCE_CODES.length),
      default: [],
    },
    connectionIds: {
      title: 'Connections',
      description: 'None means all.',
      ...setOf({ type: 'string', pattern: '^[\\w-]{1,100}$' }, 200),
      default: [],
    },
    headers: {
      title: 'Extra headers',
      description: 'For receivers that want a token. Values are encrypted and never shown again.',
      type: 'object',
      maxProperties: 20,
      propertyNames: { pattern: "^[\\w!#$%&'*+.^`|~-]{1,100}$" },
      additionalProperties: { type: 'string', pattern: '^[ -~]+$', maxLength: 4096 },
      default: {},
    },
    concurrency: {
      title: 'Requests at once',
      type: 'integer',
      minimum: 1,
      maximum: 256,
      default: 32,
    },
  },
};
