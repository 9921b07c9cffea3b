import { normaliseEmail } from '#core/accounts/rules.js';

export async function addMember(trx, ctx, { orgId, email, displayName, role }) {
  const member = {
    id: ctx.newId('mem'),
    orgId,
    email: normaliseEmail(email),
    displayName: displayName.trim(),
    role,
    createdAt: ctx.clock.now(),
  };
  await trx.insertInto('members').values(member).execute();
  return member;
}
