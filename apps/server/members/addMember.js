export async function addMember(trx, ctx, { orgId, email, displayName, role }) {
  const member = {
    id: ctx.newId('mem'),
    orgId,
    email: email.trim().toLowerCase(),
    displayName,
    role,
    createdAt: ctx.clock.now(),
  };
  await trx.insertInto('members').values(member).execute();
  return member;
}
