import { isoTime } from '#core/clock.js';
import { readTeam } from './groups.js';

/** Blocks that end after `now`, soonest first. */
export const selectBlocks = (db, orgId, now) =>
  db
    .selectFrom('onCallBlocks as block')
    .innerJoin('members', 'members.id', 'block.memberId')
    .innerJoin('pagingGroups', 'pagingGroups.id', 'block.groupId')
    .selectAll('block')
    .select(['members.displayName', 'pagingGroups.name as groupName'])
    .where('block.orgId', '=', orgId)
    .where('endsAt', '>', now)
    .orderBy('startsAt')
    .orderBy('block.id');

export const describeBlock = (row) => ({
  id: row.id,
  groupId: row.groupId,
  groupName: row.groupName,
  userId: row.memberId,
  displayName: row.displayName,
  startsAt: isoTime(row.startsAt),
  endsAt: isoTime(row.endsAt),
  rotaId: row.rotaId,
});

/** The team, where each group also has the `blocks` running at `now` and their `onCallIds`. */
export async function readTeamAt(db, orgId, now) {
  const { members, groups } = await readTeam(db, orgId);
  const running = await selectBlocks(db, orgId, now).where('startsAt', '<=', now).execute();
  return {
    members,
    groups: groups.map((group) => {
      const blocks = running.filter((block) => block.groupId === group.id);
      return { ...group, blocks, onCallIds: [...new Set(blocks.map((block) => block.memberId))] };
    }),
  };
}
