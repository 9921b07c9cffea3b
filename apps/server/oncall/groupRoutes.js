import { nameSchema } from '#core/accounts/rules.js';
import { SOURCE_CODES } from '#core/alerts/ids.js';
import { SEVERITIES } from '#core/alerts/severity.js';
import { ApiError, invalid } from '../http/ApiError.js';
import { route, routeById, wholeList } from '../http/route.js';
import { idSchema, object } from '../http/schemas.js';
import { changeAs } from '../members/changes.js';
import { getGroup, readTeam, saveGroup } from './groups.js';

const ruleSchema = object(
  { source: { enum: SOURCE_CODES }, minSeverity: { enum: SEVERITIES, default: 'info' } },
  ['source'],
);
const groupFields = {
  name: nameSchema,
  everyone: { type: 'boolean', description: 'All members, now and later' },
  memberIds: { type: 'array', items: idSchema, uniqueItems: true, maxItems: 5000 },
  sources: { type: 'array', items: ruleSchema, maxItems: SOURCE_CODES.length },
};

async function checkAndSave(trx, orgId, given) {
  const group = { ...given, name: given.name.trim() };
  const { members, groups } = await readTeam(trx, orgId);
  const known = new Set(members.map((member) => member.id));
  if (!group.memberIds.every((id) => known.has(id))) {
    throw invalid('memberIds names someone who is not a member.');
  }
  if (new Set(group.sources.map((rule) => rule.source)).size < group.sources.length) {
    throw invalid('sources names a source twice.');
  }
  const sameName = ({ name }) => name.toLowerCase() === group.name.toLowerCase();
  if (groups.some((other) => other.id !== group.id && sameName(other))) {
    throw new ApiError(409, 'name_taken', 'Another group has that name.');
  }
  await saveGroup(trx, orgId, group);
  return getGroup(trx, orgId, group.id);
}

const settingsOf = ({ everyone, memberIds, sources }) => ({ everyone, memberIds, sources });

export function groupRoutes(app, ctx) {
  app.get('/groups', route('admin', 'List groups'), async ({ actor }) =>
    wholeList((await readTeam(ctx.db, actor.orgId)).groups),
  );

  app.get('/groups/:id', routeById('admin', 'Read a group'), ({ actor, params }) =>
    getGroup(ctx.db, actor.orgId, params.id),
  );

  app.post(
    '/groups',
    route('admin', 'Create a group', { body: object(groupFields, ['name', 'sources']) }),
    ({ actor, body }, reply) =>
      changeAs(ctx, actor, async (trx, record) => {
        const defaults = { id: ctx.newId('grp'), everyone: false, memberIds: [] };
        const group = await checkAndSave(trx, actor.orgId, { ...defaults, ...body });
        await record('group_create', group, settingsOf(group));
        reply.code(201);
        return group;
      }),
  );

  app.patch(
    '/groups/:id',
    routeById('admin', 'Change a group', { body: object(groupFields) }),
    ({ actor, params, body }) =>
      changeAs(ctx, actor, async (trx, record) => {
        const stored = await getGroup(trx, actor.orgId, params.id);
        // Naming members makes it a chosen list, unless the request also says otherwise.
        const everyone = body.everyone ?? (stored.everyone && !body.memberIds);
        const group = await checkAndSave(trx, actor.orgId, { ...stored, ...body, everyone });
        await record('group_update', group, settingsOf(group));
        return group;
      }),
  );

  app.delete(
    '/groups/:id',
    routeById('admin', 'Delete a group, with its rotas and blocks'),
    ({ actor, params }, reply) =>
      changeAs(ctx, actor, async (trx, record) => {
        const group = await getGroup(trx, actor.orgId, params.id);
        await trx.deleteFrom('pagingGroups').where('id', '=', group.id).execute();
        await record('group_delete', group);
        reply.code(204);
      }),
  );
}
