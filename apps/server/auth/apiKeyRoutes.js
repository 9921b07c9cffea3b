import { nameSchema } from '#core/accounts/rules.js';
import { isoTime } from '#core/clock.js';
import { ROLES } from '#core/triage/permissions.js';
import { notFound } from '../http/ApiError.js';
import { route, routeById, wholeList } from '../http/route.js';
import { object } from '../http/schemas.js';
import { changeAs } from '../members/changes.js';
import { announceAccessChange } from './accessChanges.js';
import { createApiKey } from './apiKeys.js';
import { roleOfKey } from './authenticate.js';

const selectKeys = (db, orgId) =>
  db
    .selectFrom('apiKeys')
    .innerJoin('members', 'members.id', 'apiKeys.memberId')
    .selectAll('apiKeys')
    .select(['members.displayName', 'members.role as memberRole'])
    .where('apiKeys.orgId', '=', orgId)
    .orderBy('apiKeys.id');

const describeKey = (row) => ({
  id: row.id,
  name: row.label,
  role: roleOfKey(row),
  memberId: row.memberId,
  memberName: row.displayName,
  createdAt: isoTime(row.createdAt),
  lastUsedAt: row.lastUsedAt && isoTime(row.lastUsedAt),
});

const getKey = (db, orgId, id) =>
  selectKeys(db, orgId)
    .where('apiKeys.id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('API key'));

export function apiKeyRoutes(app, ctx) {
  app.get('/api-keys', route('admin', 'List API keys'), async ({ actor }) =>
    wholeList((await selectKeys(ctx.db, actor.orgId).execute()).map(describeKey)),
  );

  app.post(
    '/api-keys',
    route('admin', 'Make an API key, shown once', {
      body: object({ name: nameSchema, role: { enum: ROLES } }, ['name', 'role']),
    }),
    ({ actor, body: { name, role } }, reply) =>
      changeAs(ctx, actor, async (trx, record) => {
        const { id, token } = await createApiKey(trx, ctx, actor, { label: name.trim(), role });
        const key = describeKey(await getKey(trx, actor.orgId, id));
        await record('api_key_create', key, { role });
        reply.code(201);
        return { ...key, key: token };
      }),
  );

  app.delete('/api-keys/:id', routeById('admin', 'Revoke an API key'), ({ actor, params }, reply) =>
    changeAs(ctx, actor, async (trx, record) => {
      const key = describeKey(await getKey(trx, actor.orgId, params.id));
      await trx.deleteFrom('apiKeys').where('id', '=', key.id).execute();
      await record('api_key_revoke', key);
      announceAccessChange(trx, ctx, key.memberId);
      reply.code(204);
    }),
  );
}
