import { pagingSeverity, SEVERITIES } from '#core/alerts/severity.js';
import { isoTime } from '#core/clock.js';
import { insertMany } from '../db/insertMany.js';
import { readTeamAt } from '../oncall/blocks.js';
import { recipientsOf } from '../oncall/routing.js';
import { newPage } from './pages.js';
import { storePages } from './send.js';
import { BUNDLE_WAIT_MS, rankOf, splitStorm, STORM_WINDOW_MS } from './storm.js';

const headlineOf = ({ alert, severity }) => ({
  alertId: alert.id,
  source: alert.source,
  connectionId: alert.connectionId,
  severityRank: rankOf(severity),
  title: alert.title.slice(0, 300).toWellFormed(),
});

const listRecent = (trx, orgId, now) =>
  trx
    .selectFrom('pages')
    .select(['id', 'memberId', 'state', 'severityRank'])
    .where('orgId', '=', orgId)
    .where('kind', '=', 'alert')
    .where('state', 'in', ['sent', 'held'])
    .where('sendAt', '>', now - STORM_WINDOW_MS)
    .execute();

/** One member's new pages. Each call's `pageIds` gains the page or bundle that it goes on. */
function planFor(ctx, member, calls, recent) {
  const sent = recent.filter((page) => page.state === 'sent');
  const severities = sent.map((page) => SEVERITIES[page.severityRank]);
  const { atOnce, bundled } = splitStorm(calls, severities);
  const pages = [];
  function addPage(call, fields) {
    pages.push(newPage(ctx, member, { kind: 'alert', ...headlineOf(call), ...fields }));
    return pages.at(-1);
  }

  for (const call of atOnce) call.pageIds.push(addPage(call).id);
  // Joining a bundle never puts it off, so a storm that does not end is still reported.
  let bundle = recent.find((page) => page.state === 'held');
  for (const call of bundled) {
    bundle ??= addPage(call, { state: 'held', sendAt: ctx.clock.now() + BUNDLE_WAIT_MS });
    call.pageIds.push(bundle.id);
  }
  return pages;
}

async function storeSets(trx, ctx, orgId, calls) {
  const links = [];
  const alerts = [];
  for (const set of Map.groupBy(calls, (call) => call.pageIds.join()).values()) {
    const setId = ctx.newId('set');
    for (const pageId of set[0].pageIds) links.push({ orgId, pageId, setId });
    for (const call of set) alerts.push({ orgId, setId, ...headlineOf(call) });
  }
  await insertMany(trx, 'pageSets', links);
  await insertMany(trx, 'pagedAlerts', alerts);
}

/** Pages whoever should hear of these alert events. Returns a `page.created` event for each. */
export async function pageAlerts(trx, ctx, orgId, events) {
  const now = ctx.clock.now();
  const { members, groups } = await readTeamAt(trx, orgId, now);
  const people = new Map(
    members.map(({ id, displayName, email }) => [id, { id, displayName, email }]),
  );
  const calls = events.flatMap(({ type, alert }) => {
    const severity = pagingSeverity(alert);
    const memberIds = recipientsOf(groups, alert.source, severity);
    return memberIds.size > 0 ? { type, alert, severity, memberIds, pageIds: [] } : [];
  });

  const recentOf = Map.groupBy(await listRecent(trx, orgId, now), (page) => page.memberId);
  const pages = members.flatMap((member) => {
    const own = calls.filter((call) => call.memberIds.has(member.id));
    return planFor(ctx, member, own, recentOf.get(member.id) ?? []);
  });
  await storePages(trx, ctx, pages, members);
  await storeSets(trx, ctx, orgId, calls);

  const createdAt = isoTime(now);
  return calls.map(({ type, alert, memberIds }) => ({
    type: 'page.created',
    alert,
    page: {
      id: ctx.newId('pag'),
      reason: type === 'alert.created' ? 'new' : 'changed',
      recipients: [...memberIds].map((id) => people.get(id)),
      createdAt,
    },
  }));
}
