import { sql } from 'kysely';
import { invalid } from '../http/ApiError.js';
import { decodeCursor, toPage } from '../http/cursor.js';
import { toRecord } from './rows.js';

function readTime(name, text) {
  const time = Date.parse(text);
  if (Number.isNaN(time)) throw invalid(`${name} must be a time such as 2027-01-31T08:00:00Z.`);
  return time;
}

/** One page of the trail, newest first. `from` is inclusive and `to` is not. */
export async function listAudit(db, orgId, filter) {
  const { action, result, actor, targetId, from, to, limit } = filter;
  let query = db.selectFrom('audit').selectAll().where('orgId', '=', orgId);
  for (const [column, value] of Object.entries({ result, actor, targetId })) {
    if (value) query = query.where(column, '=', value);
  }
  // The literal lets the planner use the small index of rows that did not succeed.
  if (result && result !== 'ok') query = query.where(sql`result <> 'ok'`);
  if (from) query = query.where('at', '>=', readTime('from', from));
  if (to) query = query.where('at', '<', readTime('to', to));
  const after = decodeCursor(filter.cursor, ['number', 'string']);
  if (after) query = query.where(sql`(at, id) < (${sql.join(after)})`);

  const newest = (rows) =>
    rows
      .orderBy('at', 'desc')
      .orderBy('id', 'desc')
      .limit(limit + 1);
  if (action) {
    // The index is in time order only within one action, so each gives its own page to merge.
    const pages = [...new Set(action.split(','))].map((one) =>
      db.selectFrom(newest(query.where('action', '=', one)).as('page')).selectAll(),
    );
    query = pages.reduce((all, page) => all.unionAll(page));
  }
  const found = await newest(query).execute();
  const { rows, nextCursor } = toPage(found, limit, ({ at, id }) => [at, id]);
  return { items: rows.map(toRecord), nextCursor };
}
