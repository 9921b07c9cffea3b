import { isoTime } from '#core/clock.js';
import { hashToken, newToken } from '../auth/tokens.js';
import { ApiError } from '../http/ApiError.js';
import { firstOrganisationIds } from './queries.js';

const DAY_MS = 24 * 60 * 60_000;
const KINDS = {
  setup: { page: 'setup', lifeMs: DAY_MS },
  invite: { page: 'join', lifeMs: 7 * DAY_MS },
  recovery: { page: 'join', lifeMs: DAY_MS },
};

export const invalidLink = () =>
  new ApiError(400, 'invalid_link', 'This link has been used or has expired. Ask for a new one.');

export const alreadyMember = () =>
  new ApiError(409, 'already_member', 'That e-mail address already has an account.');

export const describeInvitation = ({ id, kind, email, role, createdAt, expiresAt }) => ({
  id,
  kind,
  email,
  role,
  createdAt: isoTime(createdAt),
  expiresAt: isoTime(expiresAt),
});

/** A one-time link, which replaces any earlier one to the same person. */
export async function createInvitation(db, ctx, fields) {
  const { page, lifeMs } = KINDS[fields.kind];
  const token = newToken('soi');
  const createdAt = ctx.clock.now();
  const row = {
    ...fields,
    id: ctx.newId('inv'),
    tokenHash: hashToken(token),
    createdAt,
    expiresAt: createdAt + lifeMs,
  };
  if (row.orgId) {
    const earlier = db.deleteFrom('invitations').where('orgId', '=', row.orgId);
    await earlier.where('email', '=', row.email).execute();
  }
  await db.insertInto('invitations').values(row).execute();
  // A browser never sends the fragment, so the token stays out of proxy logs and Referer headers.
  const url = `${ctx.settings.publicUrl}/portal/#/${page}?token=${token}`;
  return { ...describeInvitation(row), url };
}

/** The link that creates the organisation, or null if there is one already. */
export async function createSetupLink(ctx) {
  if ((await firstOrganisationIds(ctx.db)).length > 0) return null;
  return (await createInvitation(ctx.db, ctx, { kind: 'setup', role: 'admin' })).url;
}

export const createRecovery = (db, ctx, { id, orgId, email, role }, createdBy = null) =>
  createInvitation(db, ctx, { kind: 'recovery', orgId, email, role, memberId: id, createdBy });

export const openInvitation = ({ db, clock }, token) =>
  db
    .selectFrom('invitations')
    .leftJoin('organisations', 'organisations.id', 'invitations.orgId')
    .leftJoin('members', 'members.id', 'invitations.memberId')
    .selectAll('invitations')
    .select(['organisations.name as orgName', 'members.displayName'])
    .where('tokenHash', '=', hashToken(token))
    .where('expiresAt', '>', clock.now())
    .executeTakeFirstOrThrow(invalidLink);

/** Uses the link up. Using a set-up link uses up all of them, since each start prints one. */
export async function claimInvitation(trx, ctx, { id, kind }) {
  const claimed = await trx
    .deleteFrom('invitations')
    .where(kind === 'setup' ? 'kind' : 'id', '=', kind === 'setup' ? kind : id)
    .returningAll()
    .execute();
  const invitation = claimed.find((row) => row.id === id && row.expiresAt > ctx.clock.now());
  if (!invitation) throw invalidLink();
  return invitation;
}
