import { hashToken, newToken } from './tokens.js';

export const SESSION_PREFIX = 'sos';
const SESSION_MS = 30 * 24 * 60 * 60 * 1000;

export async function createSession(db, ctx, member) {
  const id = ctx.newId('ses');
  const token = newToken(SESSION_PREFIX);
  const createdAt = ctx.clock.now();
  await db
    .insertInto('sessions')
    .values({
      id,
      orgId: member.orgId,
      memberId: member.id,
      tokenHash: hashToken(token),
      createdAt,
      expiresAt: createdAt + SESSION_MS,
    })
    .execute();
  return { id, token };
}
