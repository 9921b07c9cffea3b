// An enrolee is someone adding a way to sign in: `{ orgId, email, displayName }`, with either the
// `invitation` that they opened, or the `memberId` and `sessionId` that they are signed in with.
// Nothing is created until the method is proven, so an abandoned link can be opened again.
import { lockOrganisation } from '../db/lockOrganisation.js';
import { addMember } from '../members/addMember.js';
import { createOrganisation } from '../members/createOrganisation.js';
import { alreadyMember, claimInvitation, invalidLink } from '../members/invitations.js';
import { findMemberByEmail, firstOrganisationIds, getMember, named } from '../members/queries.js';
import { forgetGuesses } from './attempts.js';
import { saveMethod } from './methods.js';
import { endSessions } from './sessions.js';
import { ticketExpired } from './tickets.js';

const record = (trx, ctx, member, action, detail) =>
  ctx.audit(trx, member.orgId, {
    actor: named(member),
    action,
    targetId: member.id,
    targetName: member.email,
    detail,
  });

const BY_LINK = {
  async setup(trx, ctx, { newOrgName, role }, { email, displayName }) {
    if ((await firstOrganisationIds(trx)).length > 0) throw invalidLink();
    const { id: orgId } = await createOrganisation(trx, ctx, { name: newOrgName });
    const member = await addMember(trx, ctx, { orgId, email, displayName, role });
    await record(trx, ctx, member, 'setup', { organisation: newOrgName });
    return member;
  },

  async invite(trx, ctx, { id, orgId, email, role }, { displayName }) {
    if (await findMemberByEmail(trx, email)) throw alreadyMember();
    const member = await addMember(trx, ctx, { orgId, email, displayName, role });
    await record(trx, ctx, member, 'member_join', { role, invitationId: id });
    return member;
  },

  async recovery(trx, ctx, { id, orgId, memberId }) {
    const member = await getMember(trx, orgId, memberId);
    await trx.deleteFrom('signInMethods').where('memberId', '=', memberId).execute();
    await endSessions(trx, ctx, memberId);
    await record(trx, ctx, member, 'recovery_use', { invitationId: id });
    return member;
  },
};

async function admit(trx, ctx, enrolee) {
  if (enrolee.invitation) {
    const invitation = await claimInvitation(trx, ctx, enrolee.invitation);
    return BY_LINK[invitation.kind](trx, ctx, invitation, enrolee);
  }
  const session = trx.selectFrom('sessions').select('id').where('id', '=', enrolee.sessionId);
  await session.executeTakeFirstOrThrow(ticketExpired);
  return getMember(trx, enrolee.orgId, enrolee.memberId);
}

/** Gives the enrolee a proven method, making their account if it is new. Returns the member. */
export async function enrol(trx, ctx, enrolee, method) {
  if (enrolee.orgId) await lockOrganisation(trx, ctx, enrolee.orgId);
  const member = await admit(trx, ctx, enrolee);
  const { replaced } = await saveMethod(trx, ctx, member, method);
  await record(trx, ctx, member, 'method_add', { kind: method.kind, name: method.name });
  if (method.kind === 'password') {
    await forgetGuesses(trx, member.email);
    if (replaced) await endSessions(trx, ctx, member.id, { except: enrolee.sessionId });
  }
  return member;
}
