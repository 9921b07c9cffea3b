import { nameSchema } from '#core/accounts/rules.js';
import { SOURCE_CODES } from '#core/alerts/ids.js';
import { idParams, object, pageOf } from '../http/schemas.js';
import { checkCredentials } from './credentials.js';
import {
  createConnection,
  deleteConnection,
  listConnections,
  readConnection,
  testConnection,
  testCredentials,
  updateConnection,
} from './queries.js';

const source = { enum: SOURCE_CODES };
const maybeText = { type: ['string', 'null'] };
const credentials = {
  type: 'object',
  description: "The source's credential fields. Secrets are never given back.",
  maxProperties: 20,
  additionalProperties: maybeText,
};
const status = { enum: ['untested', 'ok', 'auth_failed', 'unreachable'] };
const problem = {
  ...object({ kind: { type: 'string' }, reason: maybeText, message: { type: 'string' } }),
  type: ['object', 'null'],
};
const connection = object({
  id: { type: 'string' },
  source,
  label: { type: 'string' },
  region: maybeText,
  status,
  lastCheckedAt: maybeText,
  lastSyncedAt: maybeText,
  problem,
  retryAt: maybeText,
  unreadableCount: { type: 'integer' },
  credentials,
});
const testResult = object({
  ok: { type: 'boolean' },
  status,
  problem,
  warnings: { type: 'array', items: { type: 'string' } },
});

const forAdmins = (schema, replies) => ({ config: { access: 'admin', replies }, schema });

export function connectionRoutes(app, ctx) {
  app.get(
    '/connections',
    {
      config: { access: 'viewer', replies: { 200: pageOf(connection) } },
      schema: { summary: 'List connections and their health' },
    },
    async ({ actor }) => ({ items: await listConnections(ctx.db, actor.orgId), nextCursor: null }),
  );

  app.post(
    '/connections',
    forAdmins(
      {
        summary: 'Connect a source',
        body: object({ source, label: nameSchema, credentials }, ['source', 'credentials']),
      },
      { 201: connection },
    ),
    async ({ actor, body }, reply) =>
      reply.code(201).send(await createConnection(ctx, actor, body)),
  );

  app.post(
    '/connections/test',
    forAdmins(
      {
        summary: 'Try credentials without saving them',
        body: object({ source, credentials }, ['source', 'credentials']),
      },
      { 200: testResult },
    ),
    ({ body }) =>
      testCredentials(ctx, body.source, checkCredentials(body.source, body.credentials)),
  );

  app.get(
    '/connections/:id',
    forAdmins({ summary: 'Read a connection', params: idParams }, { 200: connection }),
    ({ actor, params }) => readConnection(ctx, actor.orgId, params.id),
  );

  app.patch(
    '/connections/:id',
    forAdmins(
      {
        summary: 'Rename a connection or change its credentials',
        params: idParams,
        body: { ...object({ label: nameSchema, credentials }), minProperties: 1 },
      },
      { 200: connection },
    ),
    ({ actor, params, body }) => updateConnection(ctx, actor, params.id, body),
  );

  app.delete(
    '/connections/:id',
    forAdmins(
      { summary: 'Remove a connection and its alerts', params: idParams },
      { 204: { description: 'Removed', type: 'null' } },
    ),
    async ({ actor, params }, reply) => {
      await deleteConnection(ctx, actor, params.id);
      return reply.code(204).send();
    },
  );

  app.post(
    '/connections/:id/test',
    forAdmins(
      {
        summary: "Try a connection's credentials, or an edit of them",
        params: idParams,
        body: { ...object({ credentials }), type: ['object', 'null'] },
      },
      { 200: testResult },
    ),
    ({ actor, params, body }) => testConnection(ctx, actor.orgId, params.id, body?.credentials),
  );
}
