import { SOURCE_CODES } from '#core/alerts/ids.js';
import { insertMany } from '../db/insertMany.js';
import { invalid, notFound } from '../http/ApiError.js';
import { listMembers } from '../members/queries.js';

/** The organisation's `members`, and its `groups`, each with the ids of who is in it. */
export async function readTeam(db, orgId) {
  const members = await listMembers(db, orgId);
  const rowsOf = (table) => db.selectFrom(table).selectAll().where('orgId', '=', orgId);
  const links = await rowsOf('groupMembers').orderBy('memberId').execute();
  const linksOf = Map.groupBy(links, (link) => link.groupId);
  const rows = await rowsOf('pagingGroups').orderBy('id').execute();
  const groups = rows.map(({ id, name, everyone, sources }) => ({
    id,
    name,
    everyone: Boolean(everyone),
    memberIds: everyone
      ? members.map((member) => member.id)
      : (linksOf.get(id) ?? []).map((link) => link.memberId),
    sources: JSON.parse(sources),
  }));
  return { members, groups };
}

export async function getGroup(db, orgId, id) {
  const group = (await readTeam(db, orgId)).groups.find((each) => each.id === id);
  if (!group) throw notFound('group');
  return group;
}

export function requireInGroup(group, memberIds) {
  if (!memberIds.every((id) => group.memberIds.includes(id))) {
    throw invalid(`Only members of ${group.name} can be on call for it.`);
  }
}

/** Creates or replaces a group. Whoever has left it loses their shifts in it. */
export async function saveGroup(trx, orgId, { id, name, everyone, memberIds, sources }) {
  const row = { id, orgId, name, everyone: Number(everyone), sources: JSON.stringify(sources) };
  await insertMany(trx, 'pagingGroups', [row], { key: ['id'] });
  await trx.deleteFrom('groupMembers').where('groupId', '=', id).execute();
  if (everyone) return;

  const links = memberIds.map((memberId) => ({ orgId, groupId: id, memberId }));
  await insertMany(trx, 'groupMembers', links);
  const staying = trx.selectFrom('groupMembers').select('memberId').where('groupId', '=', id);
  await trx
    .deleteFrom('onCallBlocks')
    .where('groupId', '=', id)
    .where('memberId', 'not in', staying)
    .execute();
}

export const createFirstGroup = (trx, ctx, orgId) =>
  saveGroup(trx, orgId, {
    id: ctx.newId('grp'),
    name: 'Everyone',
    everyone: true,
    sources: SOURCE_CODES.map((source) => ({ source, minSeverity: 'info' })),
  });
