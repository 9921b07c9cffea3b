export async function readMeta(db, name) {
  const row = await db
    .selectFrom('meta')
    .select('value')
    .where('name', '=', name)
    .executeTakeFirst();
  return row?.value ?? null;
}

/** Sets a value unless one is there, and returns the one that stands. */
export async function claimMeta(db, name, value) {
  const standing = await readMeta(db, name);
  if (standing !== null) return standing;
  await db
    .insertInto('meta')
    .values({ name, value })
    .onConflict((conflict) => conflict.column('name').doNothing())
    .execute();
  return readMeta(db, name);
}

export async function writeMeta(db, name, value) {
  await db
    .insertInto('meta')
    .values({ name, value })
    .onConflict((conflict) => conflict.column('name').doUpdateSet({ value }))
    .execute();
}
