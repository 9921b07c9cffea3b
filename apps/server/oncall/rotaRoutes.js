import { IANAZone } from 'luxon';
import { isoTime } from '#core/clock.js';
import { insertMany } from '../db/insertMany.js';
import { invalid, notFound } from '../http/ApiError.js';
import { route, routeById, wholeList } from '../http/route.js';
import { idSchema, object } from '../http/schemas.js';
import { changeAs } from '../members/changes.js';
import { getGroup, requireInGroup } from './groups.js';
import { expandRota } from './rota.js';

const handoverSchema = object(
  {
    weekday: { type: 'integer', minimum: 1, maximum: 7, description: 'Monday is 1' },
    time: { type: 'string', pattern: '^([01]\\d|2[0-3]):[0-5]\\d$' },
    memberIds: { type: 'array', items: idSchema, maxItems: 104, description: 'In turn, by week' },
  },
  ['weekday', 'time', 'memberIds'],
);
const rotaSchema = object(
  {
    groupId: idSchema,
    timeZone: { type: 'string', maxLength: 100 },
    startsOn: { type: 'string', format: 'date', description: 'Any day of the first week' },
    weeks: { type: 'integer', minimum: 1, maximum: 104, default: 26 },
    handovers: { type: 'array', items: handoverSchema, minItems: 1, maxItems: 28 },
  },
  ['groupId', 'timeZone', 'startsOn', 'handovers'],
);

const selectRotas = (db, orgId) =>
  db
    .selectFrom('rotas')
    .innerJoin('pagingGroups', 'pagingGroups.id', 'rotas.groupId')
    .selectAll('rotas')
    .select('pagingGroups.name as groupName')
    .where('rotas.orgId', '=', orgId);

const describeRota = ({ id, groupId, groupName, pattern, endsAt }) => ({
  id,
  groupId,
  groupName,
  ...JSON.parse(pattern),
  endsAt: isoTime(endsAt),
});

function shiftsToCome(pattern, now) {
  const { timeZone, handovers } = pattern;
  if (!IANAZone.isValidZone(timeZone)) throw invalid('timeZone must be a name like Europe/London.');
  if (new Set(handovers.map(({ weekday, time }) => weekday + time)).size < handovers.length) {
    throw invalid('Two handovers are at the same time.');
  }
  const shifts = expandRota(pattern).filter((shift) => shift.endsAt > now);
  if (shifts.length === 0) throw invalid('This rota puts nobody on call in the future.');
  return shifts;
}

export function rotaRoutes(app, ctx) {
  app.get('/oncall/rotas', route('admin', 'List rotas'), async ({ actor }) => {
    const rows = await selectRotas(ctx.db, actor.orgId).orderBy('rotas.id').execute();
    return wholeList(rows.map(describeRota));
  });

  app.post(
    '/oncall/rotas',
    route('admin', 'Enter a weekly rota as on-call blocks', { body: rotaSchema }),
    async ({ actor, body: { groupId, ...pattern } }, reply) => {
      const { orgId } = actor;
      const shifts = shiftsToCome(pattern, ctx.clock.now());
      const id = ctx.newId('rot');
      const { endsAt } = shifts.at(-1);
      const row = { id, orgId, groupId, pattern: JSON.stringify(pattern), endsAt };
      const owner = { orgId, groupId, rotaId: id };
      const blocks = shifts.map((shift) => ({ id: ctx.newId('blk'), ...owner, ...shift }));
      const memberIds = pattern.handovers.flatMap((handover) => handover.memberIds);

      return changeAs(ctx, actor, async (trx, record) => {
        const group = await getGroup(trx, orgId, groupId);
        requireInGroup(group, memberIds);
        await trx.insertInto('rotas').values(row).execute();
        await insertMany(trx, 'onCallBlocks', blocks);
        await record('rota_create', { id, name: group.name }, pattern);
        reply.code(201);
        return describeRota({ ...row, groupName: group.name });
      });
    },
  );

  app.delete(
    '/oncall/rotas/:id',
    routeById('admin', 'Delete a rota and its blocks'),
    ({ actor, params }, reply) =>
      changeAs(ctx, actor, async (trx, record) => {
        const { id, groupName } = await selectRotas(trx, actor.orgId)
          .where('rotas.id', '=', params.id)
          .executeTakeFirstOrThrow(() => notFound('rota'));
        await trx.deleteFrom('rotas').where('id', '=', id).execute();
        await record('rota_delete', { id, name: groupName });
        reply.code(204);
      }),
  );
}
