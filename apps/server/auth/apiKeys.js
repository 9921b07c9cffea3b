import { hashToken, newToken } from './tokens.js';

export async function createApiKey(db, ctx, member, { label, role }) {
  const id = ctx.newId('key');
  const token = newToken('sok');
  await db
    .insertInto('apiKeys')
    .values({
      id,
      orgId: member.orgId,
      memberId: member.id,
      label,
      role,
      tokenHash: hashToken(token),
      createdAt: ctx.clock.now(),
    })
    .execute();
  return { id, token };
}
