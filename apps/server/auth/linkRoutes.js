import { emailSchema, nameSchema, normaliseEmail } from '#core/accounts/rules.js';
import { invalid } from '../http/ApiError.js';
import { route } from '../http/route.js';
import { object } from '../http/schemas.js';
import { invalidLink, openInvitation } from '../members/invitations.js';
import { enrolmentRoutes } from './enrolmentRoutes.js';
import { signIn } from './sessions.js';
import { availableMethods, findProvider } from './ssoProviders.js';
import { tokenSchema } from './tickets.js';

/** What someone with a set-up, invitation or recovery link can do. */
export function linkRoutes(app, ctx) {
  async function describeLink(token) {
    const { kind, orgId, orgName, newOrgName, email, role, displayName } = await openInvitation(
      ctx,
      token,
    );
    const methods = availableMethods(ctx, await findProvider(ctx, orgId));
    return { kind, orgName: orgName ?? newOrgName, email, role, displayName, methods };
  }

  app.post(
    '/invitations/open',
    route('public', 'Read what a link is for', { body: object({ token: tokenSchema }, ['token']) }),
    ({ body }) => describeLink(body.token),
  );

  const setupFields = { token: tokenSchema, orgName: nameSchema, email: emailSchema };
  app.post(
    '/setup',
    route('public', 'Name the organisation and its first admin', {
      body: object(setupFields, Object.keys(setupFields)),
    }),
    async ({ body: { token, orgName, email } }) => {
      const { id, kind } = await openInvitation(ctx, token);
      if (kind !== 'setup') throw invalidLink();
      await ctx.db
        .updateTable('invitations')
        .set({ newOrgName: orgName.trim(), email: normaliseEmail(email) })
        .where('id', '=', id)
        .execute();
      return describeLink(token);
    },
  );

  enrolmentRoutes(app, ctx, {
    base: '/invitations',
    access: 'public',
    identifiedBy: { token: tokenSchema, displayName: nameSchema },
    async identify({ body: { token, displayName } }) {
      const { id, kind, orgId, email } = await openInvitation(ctx, token);
      if (!email) throw invalid('Name the organisation first.');
      return { invitation: { id, kind }, orgId, email, displayName };
    },
    finish: (trx, { request }, { member, kind }) =>
      signIn(trx, ctx, member, { client: 'portal', method: kind, address: request.ip }),
  });
}
