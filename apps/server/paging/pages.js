import { SEVERITIES } from '#core/alerts/severity.js';
import { isoTime } from '#core/clock.js';

export const PAGES_AT_ONCE = 100;

/** What a page says of its alert, or of the most severe one in its bundle. */
const HEADLINE = ['alertId', 'source', 'connectionId', 'severityRank', 'title'];

const kindOf = ({ kind, count }) => (count > 1 ? 'bundle' : kind);

export const describePage = (row) => ({
  id: row.id,
  kind: kindOf(row),
  alertId: row.alertId,
  source: row.source,
  connectionId: row.connectionId,
  severity: SEVERITIES[row.severityRank],
  title: row.title,
  count: row.count,
  createdAt: isoTime(row.createdAt),
});

/** A row for the pages table. It is sent at once unless `fields` say otherwise. */
export function newPage(ctx, member, fields) {
  const now = ctx.clock.now();
  return {
    id: ctx.newId('pag'),
    orgId: member.orgId,
    memberId: member.id,
    state: 'sent',
    alertId: null,
    source: null,
    connectionId: null,
    count: 1,
    createdAt: now,
    sendAt: now,
    ...fields,
  };
}

/** An audit record about a page. */
export const pageRecord = (action, page, detail) => ({
  action,
  targetId: page.alertId ?? page.connectionId,
  targetName: page.title,
  detail: {
    pageId: page.id,
    kind: kindOf(page),
    count: page.count,
    memberId: page.memberId,
    ...detail,
  },
});

/** What a device has not confirmed. A new device is spared what another had before it came. */
const selectWaiting = (db, device) =>
  db
    .selectFrom('pages')
    .selectAll()
    .where('memberId', '=', device.memberId)
    .where('state', '=', 'sent')
    .where((eb) => eb('deliveredAt', 'is', null).or('deliveredAt', '>=', device.createdAt))
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('pageReceipts')
            .select('pageId')
            .whereRef('pageId', '=', 'pages.id')
            .where('deviceId', '=', device.id),
        ),
      ),
    );

export async function listWaiting(db, device) {
  const query = selectWaiting(db, device).orderBy('severityRank').orderBy('id');
  return (await query.limit(PAGES_AT_ONCE).execute()).map(describePage);
}

/** Reads a page's count and headline afresh from the alerts that it still stands for. */
export async function refreshHeadline(trx, pageId) {
  const alerts = trx
    .selectFrom('pageSets')
    .innerJoin('pagedAlerts', 'pagedAlerts.setId', 'pageSets.setId')
    .where('pageId', '=', pageId);
  const { count } = await alerts.select((eb) => eb.fn.countAll().as('count')).executeTakeFirst();
  if (count === 0) return null;
  const mostSevere = alerts.select(HEADLINE).orderBy('severityRank').orderBy('alertId').limit(1);
  return trx
    .updateTable('pages')
    .set({ ...(await mostSevere.executeTakeFirst()), count })
    .where('id', '=', pageId)
    .returningAll()
    .executeTakeFirst();
}
