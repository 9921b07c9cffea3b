import { passkeysWork } from './passkeys.js';

const boundTo = ({ orgId }) => `sso ${orgId}`;
export const sealedProviders = {
  table: 'ssoProviders',
  column: 'clientSecret',
  key: ['orgId'],
  boundTo,
};

const fromRow = ({ vault }, row) => ({
  ...row,
  clientSecret: vault.open(row.clientSecret, boundTo(row)),
  domains: JSON.parse(row.domains),
});

export async function findProvider(ctx, orgId) {
  const query = ctx.db.selectFrom('ssoProviders').selectAll().where('orgId', '=', orgId);
  const row = await query.executeTakeFirst();
  return row ? fromRow(ctx, row) : null;
}

/** Chosen by the address's domain alone, so the answer is the same with or without an account. */
export async function providerForEmail(ctx, email) {
  const rows = await ctx.db.selectFrom('ssoProviders').selectAll().orderBy('orgId').execute();
  const providers = rows.map((row) => fromRow(ctx, row));
  return (
    providers.find(({ domains }) => domains.includes(email.split('@')[1])) ??
    providers.find(({ domains }) => domains.length === 0)
  );
}

export async function saveProvider(trx, { vault }, provider) {
  const row = {
    ...provider,
    clientSecret: vault.seal(provider.clientSecret, boundTo(provider)),
    domains: JSON.stringify(provider.domains),
  };
  await trx
    .insertInto('ssoProviders')
    .values(row)
    .onConflict((conflict) => conflict.column('orgId').doUpdateSet(row))
    .execute();
}

/** The kinds of sign-in on offer, best first. */
export const availableMethods = ({ settings }, provider) =>
  [passkeysWork(settings) && 'passkey', provider && 'sso', 'password'].filter(Boolean);
