// A member's ways to sign in. `key` is what names one at sign-in: the member's id for a password,
// the credential id for a passkey, and organisation, issuer and subject for single sign-on.
import { ApiError } from '../http/ApiError.js';
import { hashToken } from './tokens.js';

export const sealedMethods = { table: 'signInMethods', column: 'secret', boundTo: (row) => row.id };

const lookupOf = (kind, key) => hashToken(JSON.stringify([kind, key]));

export const listMethods = (db, memberId) =>
  db
    .selectFrom('signInMethods')
    .selectAll()
    .where('memberId', '=', memberId)
    .orderBy('id')
    .execute();

export const secretOf = ({ vault }, row) => JSON.parse(vault.open(row.secret, row.id));

/** `{ id, counter, secret, member }`, or null. */
export async function findMethod(ctx, kind, key) {
  const row = await ctx.db
    .selectFrom('signInMethods')
    .innerJoin('members', 'members.id', 'signInMethods.memberId')
    .selectAll('signInMethods')
    .select(['members.email', 'members.displayName'])
    .where('lookup', '=', lookupOf(kind, key))
    .executeTakeFirst();
  if (!row) return null;
  const { id, counter, memberId, orgId, email, displayName } = row;
  const member = { id: memberId, orgId, email, displayName };
  return { id, counter, secret: secretOf(ctx, row), member };
}

/** Adds a method, or replaces the member's own of the same key. */
export async function saveMethod(trx, ctx, member, method) {
  const { kind, key = member.id, name, secret, counter = 0 } = method;
  const id = ctx.newId('way');
  const lookup = lookupOf(kind, key);
  const { numDeletedRows } = await trx
    .deleteFrom('signInMethods')
    .where((eb) => eb.and({ lookup, memberId: member.id }))
    .executeTakeFirst();
  await trx
    .insertInto('signInMethods')
    .values({
      id,
      orgId: member.orgId,
      memberId: member.id,
      kind,
      name,
      lookup,
      secret: ctx.vault.seal(JSON.stringify(secret), id),
      counter,
      createdAt: ctx.clock.now(),
    })
    .onConflict((conflict) => conflict.column('lookup').doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(
      () => new ApiError(409, 'conflict', 'That identity already belongs to another member.'),
    );
  return { replaced: numDeletedRows > 0 };
}

/** Notes a use. False if the method is gone, or if `counter` is given and is not a new highest. */
export async function noteUse(trx, ctx, id, counter) {
  const { numUpdatedRows } = await trx
    .updateTable('signInMethods')
    .set({ lastUsedAt: ctx.clock.now(), counter })
    .where('id', '=', id)
    .$if(counter !== undefined, (query) => query.where('counter', '<', counter))
    .executeTakeFirst();
  return numUpdatedRows > 0;
}
