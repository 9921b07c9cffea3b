import { readCounter } from '../store/changeCounter.js';

/** What happened after a change number, oldest first. Items are summaries, as JSON text. */
export function listChanges({ snapshot }, orgId, { after, limit }) {
  return snapshot(async (db) => {
    const { latest, forgotten } = await readCounter(db, orgId);
    if (after < forgotten || after > latest) {
      return { items: [], removed: [], changeNumber: latest, more: false, reset: true };
    }

    const read = (table, columns) =>
      db
        .selectFrom(table)
        .select(['changeNumber', ...columns])
        .where('orgId', '=', orgId)
        .where('changeNumber', '>', after)
        .orderBy('changeNumber')
        .limit(limit + 1)
        .execute();
    const stored = await read('alerts', ['id', 'summary']);
    const removals = await read('alertRemovals', ['alertId as id']);
    const changes = [...stored, ...removals].sort((a, b) => a.changeNumber - b.changeNumber);

    const more = changes.length > limit;
    // An alert that was removed and then came back counts by its last change.
    const lastOfEach = [...new Map(changes.slice(0, limit).map((row) => [row.id, row])).values()];
    return {
      items: lastOfEach.map((row) => row.summary).filter(Boolean),
      removed: lastOfEach.filter((row) => !row.summary).map((row) => row.id),
      changeNumber: more ? changes[limit - 1].changeNumber : latest,
      more,
      reset: false,
    };
  });
}
