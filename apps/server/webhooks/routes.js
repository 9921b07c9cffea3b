import { endpointSchema } from '#core/webhooks/endpointSchema.js';
import { idParams, object, pageOf, pageQuery } from '../http/schemas.js';
import { listDeliveries, readDelivery } from './deliveryLog.js';
import { describeEndpoint, findEndpoint, listEndpoints } from './endpoints.js';
import { createEndpoint, deleteEndpoint, rotateSecret, updateEndpoint } from './manage.js';
import { backfill, replayDelivery, replayFailed } from './resend.js';
import { CHART_DAYS } from './retention.js';
import * as schemas from './schemas.js';
import { sendTestEvent } from './sendTestEvent.js';
import { figuresOf, hourlyAttempts } from './statistics.js';

const NO_CONTENT = { description: 'Done', type: 'null' };

export function routes(app, ctx) {
  const { db, clock } = ctx;

  function route(line, { status = 200, reply: shape, ...schema }, handle) {
    const [method, url] = line.split(' ');
    app.route({
      method,
      url,
      schema: { ...(url.includes(':id') && { params: idParams }), ...schema },
      config: { access: 'admin', replies: { [status]: shape } },
      // Where every field is optional, so is the body.
      preValidation: async (request) => void (request.body ??= {}),
      async handler({ actor, params, query, body }, reply) {
        const result = await handle({ actor, orgId: actor.orgId, id: params.id, query, body });
        return reply.code(status).send(result);
      },
    });
  }

  const describe = async (endpoint) => ({
    ...describeEndpoint(endpoint, clock.now()),
    ...(await figuresOf(db, endpoint.id, clock.now())),
  });
  const read = async (orgId, id) => describe(await findEndpoint(db, orgId, id));

  route(
    'GET /webhooks',
    { summary: 'List endpoints, with health and backlog', reply: pageOf(schemas.endpointReply) },
    async ({ orgId }) => ({
      items: await Promise.all((await listEndpoints(db, orgId)).map(describe)),
      nextCursor: null,
    }),
  );
  route(
    'POST /webhooks',
    { summary: 'Add an endpoint', body: endpointSchema, status: 201, reply: schemas.createdReply },
    async ({ actor, orgId, body }) => {
      const { id, secret } = await createEndpoint(ctx, actor, body);
      return { ...(await read(orgId, id)), secret };
    },
  );
  route(
    'GET /webhooks/:id',
    { summary: 'Read an endpoint', reply: schemas.endpointReply },
    ({ orgId, id }) => read(orgId, id),
  );
  route(
    'PATCH /webhooks/:id',
    {
      summary: 'Edit, pause or enable an endpoint',
      body: schemas.endpointChanges,
      reply: schemas.endpointReply,
    },
    async ({ actor, orgId, id, body }) => {
      await updateEndpoint(ctx, actor, id, body);
      return read(orgId, id);
    },
  );
  route(
    'DELETE /webhooks/:id',
    { summary: 'Delete an endpoint and its deliveries', status: 204, reply: NO_CONTENT },
    ({ actor, id }) => deleteEndpoint(ctx, actor, id),
  );
  route(
    'POST /webhooks/:id/rotate',
    {
      summary: 'Replace the signing secret',
      body: object({ immediate: { type: 'boolean', default: false } }),
      reply: schemas.secretReply,
    },
    ({ actor, id, body }) => rotateSecret(ctx, actor, id, body),
  );
  route(
    'POST /webhooks/:id/test',
    { summary: 'Send a test event and wait for the answer', reply: schemas.deliveryDetailReply },
    async ({ actor, orgId, id }) => readDelivery(ctx, orgId, await sendTestEvent(ctx, actor, id)),
  );
  route(
    'GET /webhooks/:id/stats',
    {
      summary: 'Successful and failed attempts in each hour',
      querystring: object({
        hours: { type: 'integer', minimum: 1, maximum: CHART_DAYS * 24, default: 24 },
      }),
      reply: schemas.hoursReply,
    },
    async ({ orgId, id, query }) => {
      await findEndpoint(db, orgId, id);
      return { items: await hourlyAttempts(db, id, query.hours, clock.now()) };
    },
  );
  route(
    'POST /webhooks/:id/replay',
    {
      summary: 'Send failed deliveries again',
      body: object(schemas.timeRange),
      reply: schemas.queuedReply,
    },
    async ({ actor, id, body }) => ({ queued: await replayFailed(ctx, actor, id, body) }),
  );
  route(
    'POST /webhooks/:id/backfill',
    { summary: 'Send the alerts that are open now', reply: schemas.queuedReply },
    async ({ actor, id }) => ({ queued: await backfill(ctx, actor, id) }),
  );

  const deliveries = pageOf(schemas.deliveryReply);
  route(
    'GET /webhooks/deliveries',
    {
      summary: 'The delivery log, newest first',
      querystring: schemas.deliveryFilter,
      reply: deliveries,
    },
    ({ orgId, query }) => listDeliveries(db, orgId, query),
  );
  route(
    'GET /webhooks/deliveries/:id',
    { summary: 'A delivery, with its request and responses', reply: schemas.deliveryDetailReply },
    ({ orgId, id }) => readDelivery(ctx, orgId, id),
  );
  route(
    'POST /webhooks/deliveries/:id/replay',
    { summary: 'Send one delivery again', reply: schemas.deliveryDetailReply },
    async ({ actor, orgId, id }) => {
      await replayDelivery(ctx, actor, id);
      return readDelivery(ctx, orgId, id);
    },
  );
  route(
    'GET /alerts/:id/deliveries',
    { summary: "An alert's webhook deliveries", querystring: object(pageQuery), reply: deliveries },
    ({ orgId, id, query }) => listDeliveries(db, orgId, { ...query, alertId: id }),
  );
}
