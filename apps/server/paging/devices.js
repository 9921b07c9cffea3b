import { requireSession } from '../auth/sessionGuards.js';
import { ApiError } from '../http/ApiError.js';

/** Devices that can be paged. Each belongs to a session, and lasts only as long as it does. */
export const selectDevices = (db, orgId, now) =>
  db
    .selectFrom('devices')
    .innerJoin('sessions', 'sessions.id', 'devices.sessionId')
    .innerJoin('members', 'members.id', 'devices.memberId')
    .selectAll('devices')
    .select(['sessions.lastUsedAt', 'members.displayName'])
    .where('devices.orgId', '=', orgId)
    .where('sessions.expiresAt', '>', now);

export const noDevice = () =>
  new ApiError(409, 'no_device', 'No device is registered for pages. Sign in to the app.');

export function deviceOf(db, actor) {
  requireSession(actor);
  const query = db.selectFrom('devices').selectAll().where('sessionId', '=', actor.sessionId);
  return query.executeTakeFirstOrThrow(noDevice);
}
