import { emailSchema, normaliseEmail } from '#core/accounts/rules.js';
import { ROLES } from '#core/triage/permissions.js';
import { notFound } from '../http/ApiError.js';
import { route, routeById, wholeList } from '../http/route.js';
import { object } from '../http/schemas.js';
import {
  alreadyMember,
  createInvitation,
  createRecovery,
  describeInvitation,
} from './invitations.js';
import { changeAs } from './changes.js';
import { findMemberByEmail, getMember, named } from './queries.js';

export function invitationRoutes(app, ctx) {
  app.get('/invitations', route('admin', 'List unused links'), async ({ actor }) => {
    const rows = await ctx.db
      .selectFrom('invitations')
      .selectAll()
      .where('orgId', '=', actor.orgId)
      .where('expiresAt', '>', ctx.clock.now())
      .orderBy('id')
      .execute();
    return wholeList(rows.map(describeInvitation));
  });

  app.post(
    '/invitations',
    route('admin', 'Make an invitation link, shown once', {
      body: object({ email: emailSchema, role: { enum: ROLES } }, ['email', 'role']),
    }),
    ({ actor, body }, reply) =>
      changeAs(ctx, actor, async (trx, record) => {
        const email = normaliseEmail(body.email);
        if (await findMemberByEmail(trx, email)) throw alreadyMember();
        const invitation = await createInvitation(trx, ctx, {
          kind: 'invite',
          orgId: actor.orgId,
          email,
          role: body.role,
          createdBy: actor.id,
        });
        await record('invitation_create', { id: invitation.id, name: email }, { role: body.role });
        reply.code(201);
        return invitation;
      }),
  );

  app.delete('/invitations/:id', routeById('admin', 'Revoke a link'), ({ actor, params }, reply) =>
    changeAs(ctx, actor, async (trx, record) => {
      const { id, email } = await trx
        .deleteFrom('invitations')
        .where('orgId', '=', actor.orgId)
        .where('id', '=', params.id)
        .returningAll()
        .executeTakeFirstOrThrow(() => notFound('invitation'));
      await record('invitation_revoke', { id, name: email });
      reply.code(204);
    }),
  );

  app.post(
    '/members/:id/recovery',
    routeById('admin', "Make a link that replaces a member's sign-in methods"),
    ({ actor, params }, reply) =>
      changeAs(ctx, actor, async (trx, record) => {
        const member = await getMember(trx, actor.orgId, params.id);
        await record('recovery_create', named(member));
        reply.code(201);
        return createRecovery(trx, ctx, member, actor.id);
      }),
  );
}
