import { hasRole } from '#core/triage/permissions.js';
import { SESSION_PREFIX } from './sessions.js';
import { hashToken } from './tokens.js';

/** The actor behind a session token or an API key, or null. */
export async function authenticate({ db, clock }, token) {
  const isSession = token.startsWith(`${SESSION_PREFIX}_`);
  const row = await db
    .selectFrom(isSession ? 'sessions as token' : 'apiKeys as token')
    .innerJoin('members', 'members.id', 'token.memberId')
    .selectAll('token')
    .select(['members.displayName', 'members.role as memberRole'])
    .where('token.tokenHash', '=', hashToken(token))
    .where('token.revokedAt', 'is', null)
    .where('members.removedAt', 'is', null)
    .executeTakeFirst();
  if (!row || (row.expiresAt !== null && row.expiresAt <= clock.now())) return null;

  const actor = { id: row.memberId, name: row.displayName, orgId: row.orgId };
  if (isSession) return { ...actor, role: row.memberRole, sessionId: row.id };
  // A key never outranks the member who made it.
  const role = hasRole(row.memberRole, row.role) ? row.role : row.memberRole;
  return { ...actor, role, apiKeyId: row.id };
}
