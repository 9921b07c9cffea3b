import { insertMany } from '../db/insertMany.js';
import { changeOrganisation } from '../members/changes.js';
import { listMembers } from '../members/queries.js';
import { pageRecord, refreshHeadline } from './pages.js';
import { BUNDLE_WAIT_MS } from './storm.js';
import { announcePages } from './transport.js';

async function dispatch(trx, ctx, pages, members) {
  if (pages.length === 0) return;
  const names = new Map(members.map((member) => [member.id, member.displayName]));
  const records = pages.map((page) =>
    pageRecord('page', page, { recipient: names.get(page.memberId) }),
  );
  await ctx.audit(trx, pages[0].orgId, records);
  announcePages(
    trx,
    ctx,
    pages.map((page) => page.memberId),
  );
}

/** Stores one organisation's new pages, and sends those that are not held. */
export async function storePages(trx, ctx, pages, members) {
  await insertMany(trx, 'pages', pages);
  const sent = pages.filter((page) => page.state === 'sent');
  await dispatch(trx, ctx, sent, members);
}

/** Sends every bundle whose wait is over. Any process may, and one does. */
export async function releaseBundles(ctx) {
  const now = ctx.clock.now();
  // A longer wait than any we set means that the clock went back.
  const isDue = (eb) =>
    eb('state', '=', 'held').and(
      eb('sendAt', '<=', now).or('sendAt', '>', now + 2 * BUNDLE_WAIT_MS),
    );
  const waiting = await ctx.db
    .selectFrom('pages')
    .select('orgId')
    .distinct()
    .where(isDue)
    .execute();

  for (const { orgId } of waiting) {
    await changeOrganisation(ctx, orgId, async (trx) => {
      const due = await trx
        .updateTable('pages')
        .set({ state: 'sent', sendAt: now })
        .where('orgId', '=', orgId)
        .where(isDue)
        .returning('id')
        .execute();
      const bundles = [];
      for (const { id } of due) bundles.push(await refreshHeadline(trx, id));
      await dispatch(trx, ctx, bundles, await listMembers(trx, orgId));
    });
  }
}
