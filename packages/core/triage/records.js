import { isoTime } from '../clock.js';
import { ActionError } from './ActionError.js';
import { hasRole } from './permissions.js';

export function requireMember(actor) {
  if (!hasRole(actor.role, 'member')) {
    throw new ActionError('not_allowed', 'Viewers can read alerts but cannot act on them.');
  }
}

/** The ActionRecord's id. A request id is the caller's own, so it cannot reach another's record. */
export function recordIdFor(actor, request, newId) {
  return request.requestId ? `${request.requestId}:${actor.id}` : newId();
}

export function pendingRecord({ id, actor, action, targetId, targetName, now, detail }) {
  return {
    id,
    actor: actor.name,
    actorId: actor.id,
    action,
    targetId,
    targetName,
    result: 'pending',
    error: null,
    at: isoTime(now),
    detail,
  };
}

export const settleRecord = (record, error) => ({
  ...record,
  result: error ? 'failed' : 'ok',
  error: error ?? null,
});

/** Refuses a request id that was first used for something else. */
export function requireSameRequest(record, action, targetId) {
  if (record.action !== action || record.targetId !== targetId) {
    throw new ActionError('conflict', 'That requestId was already used for another action.');
  }
}
