import { isoTime } from '#core/clock.js';
import { insertMany } from '../db/insertMany.js';
import { newId } from '../ids.js';

// Both columns are indexed, and PostgreSQL refuses an index entry over about 2,700 bytes.
const MAX_ACTOR_LENGTH = 400;
const MAX_TARGET_LENGTH = 800;

export const toRecord = (row) => ({
  id: row.id,
  actor: row.actor,
  actorId: row.actorId,
  action: row.action,
  targetId: row.targetId,
  targetName: row.targetName,
  result: row.result,
  error: row.error,
  at: isoTime(row.at),
  detail: JSON.parse(row.detail),
});

function toRow(orgId, record, now) {
  const { actor = 'System', at = now } = record;
  return {
    orgId,
    id: record.id ?? newId('aud'),
    at: typeof at === 'string' ? Date.parse(at) : at,
    actor: (actor.name ?? actor).slice(0, MAX_ACTOR_LENGTH),
    actorId: record.actorId ?? actor.id,
    action: record.action,
    targetId: record.targetId?.slice(0, MAX_TARGET_LENGTH),
    targetName: record.targetName,
    result: record.result ?? 'ok',
    error: record.error,
    detail: record.detail ? JSON.stringify(record.detail) : null,
  };
}

/**
 * Appends ActionRecords. Only `action` is required, and `actor` may be an Actor or a name. A record
 * whose id is already there settles that row if it is pending, and is otherwise ignored.
 */
export function appendAudit(db, orgId, records, now) {
  return insertMany(
    db,
    'audit',
    records.map((record) => toRow(orgId, record, now)),
    {
      key: ['orgId', 'id'],
      update: ['targetName', 'result', 'error', 'detail'],
      where: `audit.result = 'pending'`,
    },
  );
}
