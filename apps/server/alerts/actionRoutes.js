import { actionRequestSchema, BULK_ACTIONS } from '#core/triage/requests.js';
import { idParams, idSchema, object } from '../http/schemas.js';
import { LIMITS } from '../limits.js';
import { actionOutcomeSchema, answerAction, forActing } from './acting.js';

const { status, requestId } = actionRequestSchema.properties;

const bulkRequest = object(
  {
    ids: { type: 'array', items: idSchema, minItems: 1, maxItems: LIMITS.bulkAlerts },
    action: { enum: BULK_ACTIONS },
    status,
    requestId,
  },
  ['ids', 'action'],
);
const bulkResult = object({
  alertId: { type: 'string' },
  ok: { type: 'boolean' },
  error: { type: ['string', 'null'] },
});

export function alertActionRoutes(app, ctx) {
  app.post(
    '/alerts/:id/actions',
    {
      config: forActing(actionOutcomeSchema),
      schema: { summary: 'Act on an alert', params: idParams, body: actionRequestSchema },
    },
    (request, reply) => {
      const { actor, params, body } = request;
      return answerAction(ctx, request, reply, (engine) => engine.act(actor, params.id, body));
    },
  );

  app.post(
    '/alerts/actions',
    {
      config: forActing(object({ results: { type: 'array', items: bulkResult } })),
      schema: { summary: 'Acknowledge many alerts, or set their status', body: bulkRequest },
    },
    (request, reply) => {
      const { ids, ...action } = request.body;
      return answerAction(ctx, request, reply, (engine) =>
        engine.actOnMany(request.actor, ids, action),
      );
    },
  );
}
