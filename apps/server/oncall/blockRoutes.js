import { invalid, notFound } from '../http/ApiError.js';
import { decodeCursor, toPage } from '../http/cursor.js';
import { route, routeById } from '../http/route.js';
import { idSchema, object, pageQuery } from '../http/schemas.js';
import { changeAs } from '../members/changes.js';
import { describeBlock, selectBlocks } from './blocks.js';
import { getGroup, requireInGroup } from './groups.js';

const instant = { type: 'string', format: 'date-time' };
const blockFields = { groupId: idSchema, userId: idSchema, startsAt: instant, endsAt: instant };

async function getBlock(db, orgId, id) {
  const query = selectBlocks(db, orgId, 0).where('block.id', '=', id);
  return describeBlock(await query.executeTakeFirstOrThrow(() => notFound('block')));
}

const recordBlock = (record, action, { id, displayName, groupName, startsAt, endsAt }) =>
  record(action, { id, name: displayName }, { groupName, startsAt, endsAt });

export function blockRoutes(app, ctx) {
  app.get(
    '/oncall/blocks',
    route('admin', 'List on-call blocks that have not ended', {
      querystring: object({ groupId: idSchema, userId: idSchema, ...pageQuery }),
    }),
    async ({ actor, query: { groupId, userId, limit, cursor } }) => {
      const after = decodeCursor(cursor, ['number', 'string']);
      let query = selectBlocks(ctx.db, actor.orgId, ctx.clock.now()).limit(limit + 1);
      if (groupId) query = query.where('groupId', '=', groupId);
      if (userId) query = query.where('memberId', '=', userId);
      if (after) {
        query = query.where((eb) =>
          eb(eb.refTuple('startsAt', 'block.id'), '>', eb.tuple(...after)),
        );
      }
      const page = toPage(await query.execute(), limit, (row) => [row.startsAt, row.id]);
      return { items: page.rows.map(describeBlock), nextCursor: page.nextCursor };
    },
  );

  app.post(
    '/oncall/blocks',
    route('admin', 'Put a member on call', { body: object(blockFields, Object.keys(blockFields)) }),
    ({ actor, body: { groupId, userId, ...times } }, reply) =>
      changeAs(ctx, actor, async (trx, record) => {
        const { orgId } = actor;
        requireInGroup(await getGroup(trx, orgId, groupId), [userId]);
        const [startsAt, endsAt] = [times.startsAt, times.endsAt].map(Date.parse);
        if (!(endsAt > Math.max(startsAt, ctx.clock.now()))) {
          throw invalid('A block must end after it starts, and in the future.');
        }
        const row = { id: ctx.newId('blk'), orgId, groupId, memberId: userId, startsAt, endsAt };
        await trx.insertInto('onCallBlocks').values(row).execute();
        const block = await getBlock(trx, orgId, row.id);
        await recordBlock(record, 'block_create', block);
        reply.code(201);
        return block;
      }),
  );

  app.delete(
    '/oncall/blocks/:id',
    routeById('admin', 'Delete a block'),
    ({ actor, params }, reply) =>
      changeAs(ctx, actor, async (trx, record) => {
        const block = await getBlock(trx, actor.orgId, params.id);
        await trx.deleteFrom('onCallBlocks').where('id', '=', block.id).execute();
        await recordBlock(record, 'block_delete', block);
        reply.code(204);
      }),
  );
}
