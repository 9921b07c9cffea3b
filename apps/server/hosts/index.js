import { hostSchema } from '#core/alerts/schema.js';
import { SourceError } from '#core/sources/SourceError.js';
import { actionRequestSchema } from '#core/triage/requests.js';
import { actionOutcomeSchema, answerAction, forActing } from '../alerts/acting.js';
import { ApiError, notFound } from '../http/ApiError.js';
import { idParams, idSchema, object } from '../http/schemas.js';

async function findConnectionId(db, orgId, hostId) {
  const from = (table, column) =>
    db
      .selectFrom(table)
      .select('connectionId')
      .where((row) => row.and({ orgId, [column]: hostId }))
      .limit(1)
      .executeTakeFirst();
  const row = (await from('hosts', 'id')) ?? (await from('alerts', 'hostId'));
  if (!row) throw notFound('host');
  return row.connectionId;
}

async function readHost(ctx, { actor, params, query }) {
  const connectionId =
    query.connectionId ?? (await findConnectionId(ctx.db, actor.orgId, params.id));
  try {
    return await ctx.orgs.engineFor(actor.orgId).readHost(connectionId, params.id);
  } catch (error) {
    if (!(error instanceof SourceError)) throw error;
    throw error.kind === 'not_found'
      ? new ApiError(404, 'not_found', error.message)
      : new ApiError(502, 'vendor_failed', error.message);
  }
}

export const hostsFeature = {
  routes(app, ctx) {
    app.get(
      '/hosts/:id',
      {
        config: {
          access: 'viewer',
          replies: { 200: object({ host: hostSchema, stale: { type: 'boolean' } }) },
        },
        schema: {
          summary: 'Read a host from its vendor, or its last known state if that fails',
          params: idParams,
          querystring: object({ connectionId: idSchema }),
        },
      },
      (request) => readHost(ctx, request),
    );

    app.post(
      '/hosts/:id/actions',
      {
        config: forActing(actionOutcomeSchema),
        schema: {
          summary: 'Isolate or release a host',
          params: idParams,
          body: actionRequestSchema,
        },
      },
      (request, reply) =>
        answerAction(ctx, request, reply, (engine) =>
          engine.actOnHost(request.actor, request.params.id, request.body),
        ),
    );
  },
};
