export async function createOrganisation(trx, ctx, { name }) {
  const organisation = { id: ctx.newId('org'), name, createdAt: ctx.clock.now() };
  await trx.insertInto('organisations').values(organisation).execute();
  for (const feature of ctx.features) {
    await feature.onOrganisationCreated?.(trx, ctx, organisation.id);
  }
  return organisation;
}
