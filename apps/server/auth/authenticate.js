import { hasRole } from '#core/triage/permissions.js';
import { SESSION_PREFIX, sessionExpiry } from './sessionLife.js';
import { hashToken } from './tokens.js';

const NOTE_USE_EVERY_MS = 5 * 60_000;

/** A key never outranks the member who made it. */
export const roleOfKey = ({ role, memberRole }) => (hasRole(memberRole, role) ? role : memberRole);

/** The actor behind a session token or an API key, or null. */
export async function authenticate({ db, clock, log }, token) {
  const isSession = token.startsWith(`${SESSION_PREFIX}_`);
  const table = isSession ? 'sessions' : 'apiKeys';
  const row = await db
    .selectFrom(`${table} as token`)
    .innerJoin('members', 'members.id', 'token.memberId')
    .selectAll('token')
    .select(['members.displayName', 'members.role as memberRole'])
    .where('token.tokenHash', '=', hashToken(token))
    .executeTakeFirst();
  const now = clock.now();
  if (!row || (isSession && row.expiresAt <= now)) return null;

  if (now - (row.lastUsedAt ?? 0) >= NOTE_USE_EVERY_MS) {
    // A database that cannot be written to must still serve reads.
    await db
      .updateTable(table)
      .set({ lastUsedAt: now, ...(isSession && { expiresAt: sessionExpiry(row, now) }) })
      .where('id', '=', row.id)
      .execute()
      .catch((err) => log.warn({ err }, 'Could not note the use of a token'));
  }

  const actor = { id: row.memberId, name: row.displayName, orgId: row.orgId };
  return isSession
    ? { ...actor, role: row.memberRole, sessionId: row.id }
    : { ...actor, role: roleOfKey(row), apiKeyId: row.id };
}
