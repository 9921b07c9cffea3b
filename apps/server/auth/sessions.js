import { isoTime } from '#core/clock.js';
import { named } from '../members/queries.js';
import { announceAccessChange } from './accessChanges.js';
import { SESSION_PREFIX, sessionExpiry } from './sessionLife.js';
import { hashToken, newToken } from './tokens.js';

export async function createSession(db, ctx, member, { client = 'phone', method, address } = {}) {
  const token = newToken(SESSION_PREFIX);
  const now = ctx.clock.now();
  const row = {
    id: ctx.newId('ses'),
    orgId: member.orgId,
    memberId: member.id,
    tokenHash: hashToken(token),
    client,
    method,
    address,
    createdAt: now,
    lastUsedAt: now,
    expiresAt: sessionExpiry({ client, createdAt: now }, now),
  };
  await db.insertInto('sessions').values(row).execute();
  return { id: row.id, token, expiresAt: row.expiresAt };
}

/** The last step of every sign-in. `how` is `{ client, method, address }`. */
export async function signIn(trx, ctx, member, how) {
  const { id, token, expiresAt } = await createSession(trx, ctx, member, how);
  await ctx.audit(trx, member.orgId, {
    actor: named(member),
    action: 'sign_in',
    targetId: member.id,
    targetName: member.email,
    detail: { ...how, sessionId: id },
  });
  return { token, expiresAt: isoTime(expiresAt) };
}

/** Ends a member's sessions, or `only` one, or all `except` one. Their devices go with them. */
export async function endSessions(trx, ctx, memberId, { only, except } = {}) {
  await trx
    .deleteFrom('sessions')
    .where('memberId', '=', memberId)
    .$if(Boolean(only), (query) => query.where('id', '=', only))
    .$if(Boolean(except), (query) => query.where('id', '!=', except))
    .execute();
  announceAccessChange(trx, ctx, memberId);
}
