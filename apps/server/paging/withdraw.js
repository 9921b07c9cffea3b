import { pageRecord, refreshHeadline } from './pages.js';

const IDS_AT_ONCE = 500;

async function dropPage(trx, ctx, id) {
  const page = await trx
    .updateTable('pages')
    .set({ state: 'dropped' })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();
  if (page?.deliveredAt === null) await ctx.audit(trx, page.orgId, pageRecord('page_drop', page));
}

async function withdraw(trx, ctx, orgId, matches) {
  const selected = (query) => query.where('pagedAlerts.orgId', '=', orgId).where(matches);
  const affected = await trx
    .selectFrom('pagedAlerts')
    .innerJoin('pageSets', 'pageSets.setId', 'pagedAlerts.setId')
    .select('pageId')
    .distinct()
    .$call(selected)
    .execute();
  if (affected.length === 0) return;
  await trx.deleteFrom('pagedAlerts').$call(selected).execute();
  for (const { pageId } of affected) {
    if (!(await refreshHeadline(trx, pageId))) await dropPage(trx, ctx, pageId);
  }
}

/** Takes alerts off their pages and bundles. A page with none left is not delivered any more. */
export async function withdrawAlerts(trx, ctx, orgId, alertIds) {
  for (let start = 0; start < alertIds.length; start += IDS_AT_ONCE) {
    const ids = alertIds.slice(start, start + IDS_AT_ONCE);
    await withdraw(trx, ctx, orgId, (eb) => eb('alertId', 'in', ids));
  }
}

export const withdrawAlertsOf = (trx, ctx, orgId, connectionId) =>
  withdraw(trx, ctx, orgId, (eb) => eb('connectionId', '=', connectionId));

/** Drops the pages that say these connections have stopped syncing. */
export async function withdrawOutages(trx, ctx, orgId, connectionIds) {
  if (connectionIds.length === 0) return;
  const pages = await trx
    .selectFrom('pages')
    .select('id')
    .where((eb) => eb.and({ orgId, kind: 'source_down', state: 'sent' }))
    .where('connectionId', 'in', connectionIds)
    .execute();
  for (const { id } of pages) await dropPage(trx, ctx, id);
}
