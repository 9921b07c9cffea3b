// Every stored change to an alert takes its organisation's next number. They are taken under the
// organisation's lock, so their order is commit order.

/** Counting from the time keeps a number that a phone got from another database out of range. */
export const firstChangeNumber = (now) => now * 1000;

export async function startCounter(trx, orgId, now) {
  const first = firstChangeNumber(now);
  await trx
    .insertInto('changeCounters')
    .values({ orgId, latest: first, forgotten: first })
    .execute();
}

export const readCounter = (db, orgId) =>
  db
    .selectFrom('changeCounters')
    .select(['latest', 'forgotten'])
    .where('orgId', '=', orgId)
    .executeTakeFirstOrThrow();

/** Takes the next `count` numbers, and returns the one before them. */
export async function takeChangeNumbers(trx, orgId, count) {
  const { latest } = await trx
    .updateTable('changeCounters')
    .set((row) => ({ latest: row('latest', '+', count) }))
    .where('orgId', '=', orgId)
    .returning('latest')
    .executeTakeFirstOrThrow();
  return latest - count;
}

/** Makes a client that is further behind than `changeNumber` reload its list. */
export async function forgetChangesUpTo(trx, orgId, changeNumber) {
  await trx
    .updateTable('changeCounters')
    .set({ forgotten: changeNumber })
    .where('orgId', '=', orgId)
    .where('forgotten', '<', changeNumber)
    .execute();
}
