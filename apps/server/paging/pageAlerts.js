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

/** One member's new `pages`, and the `links` that put each alert on a page or in their bundle. */
function planFor(ctx, member, calls, recent) {
  const sent = recent.filter((page) => page.state === 'sent');
  const severities = sent.map((page) => SEVERITIES[page.severityRank]);
  const { atOnce, bundled } = splitStorm(calls, severities);
  const pageFor = (call, fields) =>
    newPage(ctx, member, { kind: 'alert', ...headlineOf(call), ...fields });
  const link = (page, call) => ({ orgId: member.orgId, pageId: page.id, ...headlineOf(call) });

  const pages = atOnce.map((call) => pageFor(call));
  const links = atOnce.map((call, index) => link(pages[index], call));
  if (bundled.length === 0) return { pages, links };

  // Joining a bundle never puts it off, so a storm that does not end is still reported.
  let bundle = recent.find((page) => page.state === 'held');
  if (!bundle) {
    bundle = pageFor(bundled[0], { state: 'held', sendAt: ctx.clock.now() + BUNDLE_WAIT_MS });
    pages.push(bundle);
  }
  return { pages, links: links.concat(bundled.map((call) => link(bundle, call))) };
}

/** Pages whoever should hear of these alert events. Returns a `page.created` event for each. */
export async function pageAlerts(trx, ctx, orgId, events) {
  const now = ctx.clock.now();
  const { members, groups } = await readTeamAt(trx, orgId, now);
  const people = new Map(
    members.map(({ id, displayName, email }) => [id, { id, displayName, email }]),
  );
  const calls = events.map(({ type, alert }) => {
    const severity = pagingSeverity(alert);
    return { type, alert, severity, memberIds: recipientsOf(groups, alert.source, severity) };
  });

  const recentOf = Map.groupBy(await listRecent(trx, orgId, now), (page) => page.memberId);
  const plans = members.map((member) => {
    const own = calls.filter((call) => call.memberIds.includes(member.id));
    return planFor(ctx, member, own, recentOf.get(member.id) ?? []);
  });
  const all = (key) => plans.flatMap((plan) => plan[key]);
  await storePages(trx, ctx, all('pages'), members);
  await insertMany(trx, 'pageAlerts', all('links'));

  return calls
    .filter((call) => call.memberIds.length > 0)
    .map(({ type, alert, memberIds }) => ({
      type: 'page.created',
      alert,
      page: {
        id: ctx.newId('pag'),
        reason: type === 'alert.created' ? 'new' : 'changed',
        recipients: memberIds.map((id) => people.get(id)),
        createdAt: isoTime(now),
      },
    }));
}
