import { buildRecord } from '#core/demo/records/build.js';
import { hexFor, randomFrom } from '#core/demo/records/madeUp.js';
import { ROUTINE_EVENTS } from './routineEvents.js';

const RECORD_BYTES = 4000;
const SEVERITY_SHARES = { info: 2, low: 6, medium: 7, high: 4, critical: 1 };
const SEVERITIES = Object.entries(SEVERITY_SHARES).flatMap(([name, share]) =>
  Array(share).fill(name),
);
const TEAMS = ['fin', 'eng', 'ops', 'hr', 'sales', 'legal', 'mkt', 'support'];
const SURNAMES = [
  'adeyemi',
  'berg',
  'costa',
  'dubois',
  'haddad',
  'ito',
  'kowalski',
  'mehta',
  'novak',
  'reyes',
];
const NAMES = [
  'atlas',
  'beacon',
  'cargo',
  'delta',
  'ember',
  'fjord',
  'garnet',
  'harbor',
  'indigo',
  'juniper',
];
const SITES = ['cdn', 'files', 'static', 'update', 'pool', 'mirror'];

function hostNumbered(number, source) {
  const team = TEAMS[number % TEAMS.length];
  const serial = String(1000 + number);
  const addresses = { ip: `192.0.2.${100 + (number % 150)}`, externalIp: '198.51.100.10' };
  if (source === 'C2') {
    const instanceId = `i-0${hexFor(serial, 16)}`;
    return { name: `${team}-app-${serial}`, os: 'Ubuntu 24.04', instanceId, ...addresses };
  }
  const kind =
    source === 'C1'
      ? { name: `${team}-vm-${serial}`, os: 'Windows Server 2022', role: 'Server' }
      : { name: `${team}-lt-${serial}`, os: 'Windows 11', role: 'Workstation' };
  return { ...kind, domain: 'corp.larkfield.example', ...addresses };
}

// Real records carry bulk that the product never shows. Each vendor has a free-form place for it.
const ADD_BULK = {
  E1: (alert, ids) => (alert.child_process_ids = ids),
  E2: (alert, ids) => (alert.additionalData = { relatedEventIds: ids }),
  C1: (alert, ids) => {
    const rows = ids.map((id) => [id]);
    alert.properties.supportingEvidence = { type: 'tabularEvidences', columns: ['Event'], rows };
  },
  C2: (finding, ids) => (finding.service.additionalInfo.relatedEventIds = ids),
};
const BULK_ID_LENGTH = 48;

function withBulk(source, record, key) {
  const count = Math.floor((RECORD_BYTES - JSON.stringify(record).length) / (BULK_ID_LENGTH + 4));
  const ids = Array.from({ length: count }, (_, index) =>
    hexFor(`${key}+${index}`, BULK_ID_LENGTH),
  );
  if (ids.length > 0) ADD_BULK[source](record, ids);
  return record;
}

/**
 * Native records of about 4 KB. Record number N of a seed always has the same id and content, so a
 * second batch needs another `seed`, or `first` set to where the last one ended.
 *
 * They are spread over the `spanMs` before `now`, oldest first. `severity` (info to critical),
 * `status` (new, in_progress, resolved, dismissed) and `title` replace the drawn or usual ones.
 */
export function generateRecords(source, count, options = {}) {
  const { seed = 1, now = Date.now(), spanMs = 0, first = 0, hostCount = 200 } = options;
  const templates = ROUTINE_EVENTS[source];
  if (!templates) throw new Error(`There is no source "${source}".`);

  return Array.from({ length: count }, (_, index) => {
    const key = `${source} ${seed} ${first + index}`;
    const random = randomFrom(`draws ${key}`);
    const below = (limit) => Math.floor(random() * limit);
    const pick = (choices) => choices[below(choices.length)];
    const event = pick(templates)({
      host: hostNumbered(below(hostCount), source),
      user: `${pick('abdejkmnrst')}.${pick(SURNAMES)}`,
      ip: `203.0.113.${100 + below(150)}`,
      domain: `${pick(SITES)}.${pick(NAMES)}-${pick(SITES)}.example`,
      name: pick(NAMES),
    });
    const drawnSeverity = pick(SEVERITIES);
    const record = buildRecord(source, {
      ...event,
      key,
      at: now - Math.floor((spanMs * (count - 1 - index)) / count),
      title: options.title ?? event.title,
      severity: options.severity ?? drawnSeverity,
      status: options.status,
      blocked: random() < 0.4,
    });
    return withBulk(source, record, key);
  });
}
