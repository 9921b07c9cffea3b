import { normaliseEmail } from '#core/accounts/rules.js';
import { notFound } from '../http/ApiError.js';

export const listMembers = (db, orgId) =>
  db.selectFrom('members').selectAll().where('orgId', '=', orgId).orderBy('id').execute();

export const getMember = (db, orgId, id) =>
  db
    .selectFrom('members')
    .selectAll()
    .where('orgId', '=', orgId)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('member'));

export const findMemberByEmail = (db, email) =>
  db
    .selectFrom('members')
    .selectAll()
    .where('email', '=', normaliseEmail(email))
    .executeTakeFirst();

/** Enough ids to tell a server with no organisation, one and several apart. */
export async function firstOrganisationIds(db) {
  const rows = await db.selectFrom('organisations').select('id').limit(2).execute();
  return rows.map((row) => row.id);
}

/** A member as the actor or the target of an audit row. */
export const named = ({ id, displayName }) => ({ id, name: displayName });
