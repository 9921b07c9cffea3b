import { assembleHost, openRecord } from '../records/assemble.js';
import { fieldsOf } from '../records/fields.js';
import { osOf } from './evidence.js';

// Defender lifts an isolation by itself after this long, and may leave no record of doing so.
const ISOLATION_LASTS_MS = 7 * 24 * 60 * 60_000;

const FAILURES = new Map([
  ['failed', 'Defender reports that the request failed.'],
  ['timeout', 'Defender gave up: the machine did not connect in time.'],
  ['cancelled', 'The request was cancelled in Defender.'],
]);

/** A machine action, reduced to what containment needs. An unknown status counts as open. */
export function readAction(record) {
  const action = fieldsOf(record);
  const status = action.text('status')?.toLowerCase();
  const createdAt = Date.parse(action.time('creationDateTimeUtc')) || 0;
  const unfinished = FAILURES.has(status) ? 'failed' : 'open';
  return {
    id: action.text('id'),
    machineId: action.text('machineId'),
    type: action.text('type')?.toLowerCase(),
    isPartial: /^selective$/i.test(action.text('scope')),
    state: status === 'succeeded' ? 'succeeded' : unfinished,
    message: FAILURES.get(status) ?? null,
    createdAt,
    updatedAt: Date.parse(action.time('lastUpdateDateTimeUtc', 'lastUpdateTimeUtc')) || createdAt,
  };
}

/**
 * A machine has no field for its isolation, so that is worked out from its actions. They can
 * finish out of order: of the finished ones, the last to finish decides, not the last requested.
 */
export function isolationFrom(actions, now) {
  const inState = (state) =>
    actions.filter((action) => action.state === state && /^(un)?isolate$/.test(action.type));
  const open = inState('open').sort((a, b) => b.createdAt - a.createdAt);
  const [last] = inState('succeeded').sort(
    (a, b) => b.updatedAt - a.updatedAt || b.createdAt - a.createdAt,
  );
  const isolation = { open, last, containment: 'normal', containmentNote: null };
  if (open.length > 0) {
    isolation.containment = open[0].type === 'isolate' ? 'containing' : 'releasing';
  } else if (last?.type === 'isolate') {
    isolation.containment = 'contained';
    if (now - last.updatedAt > ISOLATION_LASTS_MS) {
      isolation.containmentNote = 'Isolated over 7 days ago: Defender may have lifted it since.';
    } else if (last.isPartial) {
      isolation.containmentNote = 'Isolated selectively: some programs can still connect.';
    }
  }
  return isolation;
}

export function normaliseHost(record, { containment, containmentNote } = isolationFrom([])) {
  const { fields: machine, nativeId } = openRecord(record, 'id');
  const os = osOf(machine);
  return assembleHost('E2', nativeId, {
    hostname: machine.text('computerDnsName'),
    os,
    role: os?.includes('Server') ? 'Server' : null,
    containment,
    containmentNote,
    lastSeenAt: machine.time('lastSeen'),
  });
}
