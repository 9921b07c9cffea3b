import { randomUUID } from 'node:crypto';
import { isoTime } from '#core/clock.js';
import { createSavedMap } from './savedMap.js';

// Requests complete when they are next read rather than on a timer, so they follow a moved clock
// and carry on after a restart.

const FALCON_OUTCOMES = { containment_pending: 'contained', lift_containment_pending: 'normal' };
const OPEN_ACTION = ['Pending', 'InProgress'];
const OFFLINE_PATIENCE_MS = 3 * 24 * 3_600_000;
const GENERIC_FAILURE_HRESULT = -2147467259;

export function createFalconContainment({ hosts, clock, settings }) {
  function setStatus(id, status) {
    const now = clock.now();
    hosts.change(id, {
      record: { ...hosts.get(id).record, status, modified_timestamp: isoTime(now) },
      dueAt: now + settings.of('E1').containmentDelayMs,
    });
  }

  function device(id) {
    const host = hosts.get(id);
    if (!host) return null;
    const outcome = FALCON_OUTCOMES[host.record.status];
    if (outcome && host.online && host.dueAt <= clock.now()) setStatus(id, outcome);
    return hosts.get(id).record;
  }

  return { device, setStatus };
}

export const isOpenAction = (action) => OPEN_ACTION.includes(action.status);

export function createMachineActions({ hosts, journal, clock, settings }) {
  const actions = createSavedMap(journal, 'machine actions');

  function settle({ record, dueAt, outcome }) {
    if (!outcome) return record;
    const host = hosts.get(record.machineId);
    const status = host?.online ? outcome : 'TimeOut';
    const endsAt = host?.online
      ? Math.max(dueAt, host.dueAt)
      : Date.parse(record.creationDateTimeUtc) + OFFLINE_PATIENCE_MS;
    if (endsAt > clock.now()) return record;
    const ended = {
      ...record,
      status,
      lastUpdateDateTimeUtc: isoTime(endsAt),
      errorHResult: status === 'Failed' ? GENERIC_FAILURE_HRESULT : 0,
    };
    put(ended);
    return ended;
  }

  /** Stores an action that stays as given. */
  const put = (record) => actions.set(record.id, { record });

  function draft(machineId, fields) {
    const now = isoTime(clock.now());
    return {
      id: randomUUID(),
      status: 'Pending',
      scope: null,
      machineId,
      computerDnsName: hosts.get(machineId).record.computerDnsName ?? null,
      creationDateTimeUtc: now,
      lastUpdateDateTimeUtc: now,
      cancellationRequestor: null,
      cancellationComment: null,
      errorHResult: 0,
      troubleshootInfo: null,
      ...fields,
    };
  }

  function start(record) {
    const { containmentDelayMs, machineActionOutcome: outcome } = settings.of('E2');
    actions.set(record.id, { record, dueAt: clock.now() + containmentDelayMs, outcome });
  }

  return {
    put,
    draft,
    start,
    get: (id) => (actions.get(id) ? settle(actions.get(id)) : null),
    list: (machineId) =>
      actions
        .values()
        .filter(({ record }) => !machineId || record.machineId === machineId)
        .map(settle),
  };
}
