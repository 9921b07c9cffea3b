import { alertSchema, hostSchema } from '#core/alerts/schema.js';
import { ORDERS } from '#core/alerts/sort.js';
import { notFound } from '../http/ApiError.js';
import { idParams, object, pageOf, pageQuery } from '../http/schemas.js';
import { filterQuery } from './filters.js';
import { countOpenAlerts, listAlerts, readAlertJson } from './listAlerts.js';
import { listChanges } from './listChanges.js';

const changeNumber = { type: 'integer', minimum: 0, maximum: Number.MAX_SAFE_INTEGER };
const array = (items) => ({ type: 'array', items });
const tally = { type: 'object', additionalProperties: { type: 'integer' } };
const { status, ...openFilterQuery } = filterQuery;

const forViewers = (schema, reply) => ({
  config: { access: 'viewer', replies: { 200: reply } },
  schema,
});

const sendJson = (reply, text) => reply.type('application/json; charset=utf-8').send(text);

// The items are stored as JSON, so a page is joined and never parsed.
const sendItems = (reply, { items, ...rest }) =>
  sendJson(reply, `{"items":[${items.join()}],${JSON.stringify(rest).slice(1)}`);

export function alertReadRoutes(app, ctx) {
  app.get(
    '/alerts',
    forViewers(
      {
        summary: 'List alerts: open ones, newest first, unless told otherwise',
        querystring: object({
          ...pageQuery,
          view: { enum: ['full', 'summary'], default: 'full' },
          order: { enum: ORDERS, default: 'newest' },
          status,
          ...openFilterQuery,
        }),
      },
      pageOf(alertSchema, { changeNumber }),
    ),
    async ({ actor, query, socket }, reply) =>
      sendItems(reply, await listAlerts(ctx, actor.orgId, query, () => socket.destroyed)),
  );

  app.get(
    '/alerts/counts',
    forViewers(
      { summary: 'Count open alerts', querystring: object(openFilterQuery) },
      object({
        total: { type: 'integer' },
        severity: tally,
        status: tally,
        source: tally,
        connectionId: tally,
      }),
    ),
    ({ actor, query }) => countOpenAlerts(ctx, actor.orgId, query),
  );

  app.get(
    '/alerts/changes',
    forViewers(
      {
        summary: 'Catch up from a change number',
        querystring: object({ after: changeNumber, limit: pageQuery.limit }, ['after']),
      },
      object({
        items: array({ type: 'object', description: 'An alert summary' }),
        removed: array({ type: 'string' }),
        changeNumber,
        more: { type: 'boolean' },
        reset: { type: 'boolean', description: 'The number is unknown here: reload the list' },
      }),
    ),
    async ({ actor, query }, reply) => sendItems(reply, await listChanges(ctx, actor.orgId, query)),
  );

  app.get(
    '/alerts/:id',
    forViewers({ summary: 'Read an alert', params: idParams }, alertSchema),
    async ({ actor, params }, reply) => {
      const json = await readAlertJson(ctx.db, actor.orgId, params.id);
      if (!json) throw notFound('alert');
      return sendJson(reply, json);
    },
  );

  app.get(
    '/alerts/:id/detail',
    forViewers(
      { summary: 'Read an alert with its timeline and known hosts', params: idParams },
      object({ alert: alertSchema, timeline: array({ type: 'object' }), hosts: array(hostSchema) }),
    ),
    async ({ actor, params }) => {
      const detail = await ctx.orgs.engineFor(actor.orgId).alertDetail(params.id);
      if (!detail) throw notFound('alert');
      return detail;
    },
  );
}
