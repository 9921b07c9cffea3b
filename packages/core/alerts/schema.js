import { SOURCE_CODES } from './ids.js';
import { SEVERITIES } from './severity.js';
import { STATUSES } from './status.js';

export const INDICATOR_TYPES = [
  'ip',
  'domain',
  'url',
  'sha256',
  'sha1',
  'md5',
  'file',
  'registry',
  'email',
  'access_key',
];
export const CONTAINMENT_STATES = ['normal', 'containing', 'contained', 'releasing', 'failed'];

const ISO_TIME = '^\\d{4}-\\d\\d-\\d\\dT\\d\\d:\\d\\d:\\d\\d\\.\\d{3}Z$';

const text = (description) => ({ type: 'string', minLength: 1, description });
const time = (description) => ({ type: 'string', pattern: ISO_TIME, description });
const list = (items, description) => ({ type: 'array', items, description });
const orNull = (schema) => ({ ...schema, type: [schema.type, 'null'] });
const maybeText = (description) => orNull(text(description));
const shape = (properties) => ({
  type: 'object',
  properties,
  required: Object.keys(properties),
  additionalProperties: false,
});

export const alertSchema = {
  title: 'Alert',
  ...shape({
    id: text('source:nativeId'),
    source: { enum: SOURCE_CODES },
    nativeId: text("The vendor's id"),
    connectionId: maybeText('The connection that first saw the alert'),
    title: text(),
    description: maybeText(),
    rule: maybeText('The detector or finding type that fired'),
    severity: { enum: SEVERITIES },
    severityScore: { type: 'integer', minimum: 0, maximum: 100 },
    severityRated: { type: 'boolean', description: 'False when the vendor gave no severity' },
    vendorSeverity: maybeText("The vendor's own word"),
    status: { enum: STATUSES },
    vendorStatus: maybeText("The vendor's own word"),
    acknowledgement: orNull(shape({ by: text(), at: time() })),
    assignee: maybeText(),
    hostId: maybeText('The id of the first of hosts'),
    hostName: maybeText('May be set where there is no host to isolate'),
    hosts: list(
      shape({ id: text('source:nativeId'), hostname: maybeText(), os: maybeText() }),
      'Hosts that the source can isolate, the main one first',
    ),
    resourceId: maybeText(),
    resourceName: maybeText(),
    resourceType: maybeText(),
    cloudInstanceIds: list(text(), 'Lower-case ids of the cloud machines involved'),
    dnsNames: list(text(), 'Lower-case full DNS names of the machines involved'),
    user: maybeText(),
    outcome: { enum: ['blocked', 'partly_blocked', 'not_blocked', null] },
    outcomeText: maybeText("The vendor's account of what its sensor did"),
    processChain: list(
      shape({
        name: maybeText(),
        commandLine: maybeText(),
        path: maybeText(),
        pid: maybeText(),
        user: maybeText(),
        sha256: maybeText(),
      }),
      'Oldest ancestor first',
    ),
    tactics: list(text()),
    techniques: list(shape({ id: maybeText(), name: maybeText() })),
    indicators: list(shape({ type: { enum: INDICATOR_TYPES }, value: text() })),
    remediation: list(text(), 'Lines, numbered or bulleted as the vendor wrote them'),
    facts: list(shape({ label: text(), value: text() }), 'Other details worth showing'),
    occurrenceCount: { type: 'integer', minimum: 1 },
    vendorComments: list(shape({ author: maybeText(), body: text(), at: orNull(time()) })),
    detectedAt: time(),
    updatedAt: time(),
    deepLink: maybeText("An https URL on the vendor's own console"),
    raw: { type: 'object', additionalProperties: true, description: "The vendor's record" },
    rawCut: { type: 'boolean', description: 'True when raw was too large to keep whole' },
  }),
};

export const hostSchema = {
  title: 'Host',
  ...shape({
    id: text('source:nativeId'),
    source: { enum: SOURCE_CODES },
    nativeId: text("The vendor's id"),
    connectionId: maybeText(),
    hostname: text(),
    os: maybeText(),
    role: maybeText('Workstation, Server, Domain Controller and the like'),
    containment: { enum: CONTAINMENT_STATES },
    containmentUncertain: {
      type: 'boolean',
      description: 'True when the vendor cannot say, so both isolate and release are offered',
    },
    containmentNote: maybeText('Why the state is failed or uncertain'),
    lastSeenAt: orNull(time()),
  }),
};
