import { isoTime } from '#core/clock.js';
import { ApiError, notFound } from '../http/ApiError.js';
import { route, routeById, wholeList } from '../http/route.js';
import { changeAs } from '../members/changes.js';
import { getMember } from '../members/queries.js';
import { enrolmentRoutes } from './enrolmentRoutes.js';
import { listMethods } from './methods.js';
import { requireRecentSignIn, requireSession } from './sessionGuards.js';
import { availableMethods, findProvider } from './ssoProviders.js';

const describeMethod = ({ id, kind, name, createdAt, lastUsedAt }) => ({
  id,
  kind,
  name,
  createdAt: isoTime(createdAt),
  lastUsedAt: lastUsedAt && isoTime(lastUsedAt),
});

/** A signed-in member's own ways to sign in. */
export function accountRoutes(app, ctx) {
  app.get('/me/methods', route('viewer', 'List my sign-in methods'), async ({ actor }) => {
    requireSession(actor);
    return {
      ...wholeList((await listMethods(ctx.db, actor.id)).map(describeMethod)),
      available: availableMethods(ctx, await findProvider(ctx, actor.orgId)),
    };
  });

  app.delete(
    '/me/methods/:id',
    routeById('viewer', 'Remove one of my sign-in methods'),
    async ({ actor, params }, reply) => {
      await requireRecentSignIn(ctx, actor);
      const provider = await findProvider(ctx, actor.orgId);
      const works = ({ kind, name }) => kind !== 'sso' || name === provider?.issuer;
      await changeAs(ctx, actor, async (trx, record) => {
        const methods = await listMethods(trx, actor.id);
        const method = methods.find(({ id }) => id === params.id);
        if (!method) throw notFound('sign-in method');
        if (!methods.some((other) => other !== method && works(other))) {
          throw new ApiError(409, 'last_sign_in_method', 'Add another way to sign in first.');
        }
        await trx.deleteFrom('signInMethods').where('id', '=', method.id).execute();
        await record('method_remove', actor, { kind: method.kind, name: method.name });
      });
      reply.code(204);
    },
  );

  enrolmentRoutes(app, ctx, {
    base: '/me',
    access: 'viewer',
    identifiedBy: {},
    async identify({ actor }) {
      await requireRecentSignIn(ctx, actor);
      const { id, orgId, email, displayName } = await getMember(ctx.db, actor.orgId, actor.id);
      return { memberId: id, sessionId: actor.sessionId, orgId, email, displayName };
    },
    finish: (trx, reply) => void reply.code(204),
  });
}
