import { alertSchema, hostSchema } from '#core/alerts/schema.js';
import { ActionError } from '#core/triage/ActionError.js';
import { ACTIONS } from '#core/triage/requests.js';
import { recordSchema } from '../audit/schema.js';
import { object } from '../http/schemas.js';

const orNull = (schema) => ({ ...schema, type: ['object', 'null'] });

export const actionOutcomeSchema = object({
  record: recordSchema,
  alert: orNull(alertSchema),
  host: orNull(hostSchema),
});

/** Route config for an action, so that a viewer's attempt is audited under its own name. */
export const forActing = (reply) => ({
  access: 'member',
  actionOf: ({ body }) => (ACTIONS.includes(body?.action) ? body.action : null),
  replies: { 200: reply },
});

/** Runs `act(engine)` and answers with its outcome. A refusal is audited too. */
export async function answerAction(ctx, { actor, params, body }, reply, act) {
  try {
    const outcome = await act(ctx.orgs.engineFor(actor.orgId));
    if (outcome.record?.result !== 'failed') return outcome;
    const error = { code: 'vendor_failed', message: outcome.record.error };
    return reply.code(502).send({ error, ...outcome });
  } catch (error) {
    if (error instanceof ActionError) {
      await ctx.audit(ctx.db, actor.orgId, {
        actor,
        action: body.action,
        targetId: params.id,
        result: 'failed',
        error: error.message,
        detail: { refused: true },
      });
    }
    throw error;
  }
}
