import { normalise as defenderCloud } from '#core/sources/defenderCloud/normalise.js';
import { normalise as defenderEndpoint } from '#core/sources/defenderEndpoint/normalise.js';
import { normalise as falcon } from '#core/sources/falcon/normalise.js';
import { normalise as guardDuty } from '#core/sources/guardDuty/normalise.js';
import { UnreadableRecord } from '#core/sources/records/assemble.js';
import { fieldsOf } from '#core/sources/records/fields.js';
import { listedObjects, parseDocument } from './normalizeInput.js';

/**
 * `marks` are fields that only that vendor's records have. The registry is not used, because
 * loading its adapters and the AWS signer would double the command's start-up time.
 */
export const FORMATS = {
  E1: { name: 'CrowdStrike Falcon', normalise: falcon, marks: ['composite_id', 'cid'] },
  E2: {
    name: 'Microsoft Defender for Endpoint',
    normalise: defenderEndpoint,
    marks: ['serviceSource', 'lastUpdateDateTime', 'providerAlertId', 'alertWebUrl'],
  },
  C1: {
    name: 'Microsoft Defender for Cloud',
    normalise: defenderCloud,
    marks: ['properties', 'alertDisplayName', 'systemAlertId'],
  },
  C2: { name: 'Amazon GuardDuty', normalise: guardDuty, marks: ['arn', 'accountId', 'resource'] },
};

// Near relatives that have an id, and so would pass for an alert with most of it missing.
const NOT_ALERTS = [
  ['ProductArn', 'a Security Hub finding; export it from GuardDuty'],
  ['alertCreationTime', 'from the older /api/alerts; export it from Graph security/alerts_v2'],
  ['hostStates', 'from the retired Graph security/alerts; export it from security/alerts_v2'],
  ['computerDnsName', 'a machine or a machine action, not an alert'],
  ['creationDateTimeUtc', 'a machine action, not an alert'],
  ['severityScore', 'an Alert that is already normalised'],
  ['detail-type', 'an EventBridge event that holds no GuardDuty finding'],
];

const ENVELOPE_KEYS = ['resources', 'value', 'findings'];
const DEEPEST_WRAPPING = 4;

const has = (fields, key) => fields.value(key) !== undefined;
const isFrom = (source, fields) => FORMATS[source].marks.some((key) => has(fields, key));
const sourceOfRecord = (fields) => Object.keys(FORMATS).find((code) => isFrom(code, fields));

/** Yields `{ alert }` for each good record of a document and `{ problem, place }` for each bad. */
export function* alertsIn(source, document) {
  if (document.problem) {
    yield* salvage(source, document);
    return;
  }
  let lines;
  for (const { record, index, problem } of unwrap(document.value)) {
    const result = problem ? { problem } : read(source, record);
    if (result.problem && index === undefined) result.place = `line ${document.line}`;
    else if (result.problem) {
      lines ??= listedObjects(document).map(({ line }) => line);
      const line = (fieldsOf(record).exists && lines[index.ofObjects]) || document.line;
      result.place = `line ${line}, record ${index.ofAll + 1}`;
    }
    yield result;
  }
}

/** From a list that does not parse as a whole, the records that do. */
function* salvage(source, document) {
  let explained = false;
  for (const { line, text } of listedObjects(document)) {
    const listed = parseDocument(text, line);
    explained ||= Boolean(listed.problem);
    if (listed.problem) yield { problem: listed.problem, place: `line ${line}` };
    else yield* alertsIn(source, listed);
  }
  if (!explained) yield { problem: document.problem, place: `line ${document.line}` };
}

/** The records inside arrays, API envelopes and EventBridge events. */
function* unwrap(value, outerIndex, depth = 0) {
  const fields = fieldsOf(value);
  const isWrapper = depth < DEEPEST_WRAPPING && !has(fields, 'composite_id');
  if (isWrapper && fields.text('detail-type') === 'GuardDuty Finding') {
    yield { record: fields.value('detail'), index: outerIndex };
    return;
  }
  const list = isWrapper && (Array.isArray(value) ? value : listIn(fields));
  if (!list) {
    yield { record: value, index: outerIndex };
    return;
  }
  for (const error of fields.blocks('errors')) {
    const problem = `the reply reports error ${error.number('code') ?? 'entries'}`;
    yield { problem: `${problem}, so it may be incomplete`, index: outerIndex };
  }
  let ofObjects = 0;
  for (const [ofAll, item] of list.entries()) {
    yield* unwrap(item, outerIndex ?? { ofAll, ofObjects }, depth + 1);
    if (fieldsOf(item).exists) ofObjects++;
  }
}

function listIn(fields) {
  if (has(fields, 'id') || has(fields, 'name')) return null;
  const list = ENVELOPE_KEYS.map((key) => fields.value(key)).find(Array.isArray);
  // Falcon sends null, or nothing, for no results.
  return list ?? (fields.block('meta').exists ? [] : null);
}

function read(source, record) {
  const fields = fieldsOf(record);
  if (source === 'C1' && has(fields.block('properties'), 'reportedSeverity')) {
    return { problem: 'this is from an old API version; export it with api-version=2022-01-01' };
  }
  if (!isFrom(source, fields)) {
    const relative = NOT_ALERTS.find(([key]) => has(fields, key));
    if (relative) return { problem: `this is ${relative[1]}` };
    const actual = sourceOfRecord(fields);
    if (actual) {
      return {
        problem: `this record is from ${FORMATS[actual].name}: use ${actual}, not ${source}`,
      };
    }
  }
  try {
    return { alert: FORMATS[source].normalise(record) };
  } catch (error) {
    if (!(error instanceof UnreadableRecord)) throw error;
    return { problem: error.message };
  }
}
