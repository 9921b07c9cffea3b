import { isOpen } from '#core/alerts/status.js';
import { listMembers } from '../members/queries.js';
import { enqueue } from '../webhooks/outbox.js';
import { pageAlerts } from './pageAlerts.js';
import { newPage } from './pages.js';
import { storePages } from './send.js';
import { rankOf } from './storm.js';
import { withdrawAlerts, withdrawAlertsOf, withdrawOutages } from './withdraw.js';

const isHandled = ({ status }) => status === 'acknowledged' || !isOpen(status);

async function pageAdmins(trx, ctx, orgId, { id, source, label }) {
  const admins = (await listMembers(trx, orgId)).filter((member) => member.role === 'admin');
  const outage = {
    kind: 'source_down',
    source,
    connectionId: id,
    severityRank: rankOf('high'),
    title: `${label} has stopped syncing`,
  };
  const pages = admins.map((admin) => newPage(ctx, admin, outage));
  await storePages(trx, ctx, pages, admins);
}

/** Runs in the transaction that stores the change set, so no alert is ever stored unpaged. */
export async function pageOnChange(trx, ctx, orgId, changeSet) {
  const { alerts = [], events = [], connections = [], removeConnection } = changeSet;
  const notifying = events.filter((event) => event.notify);
  const failed = events.filter((event) => event.type === 'connection.failed');

  // A page for a changed alert, or for a changed outage, takes the place of the earlier one.
  await withdrawAlerts(trx, ctx, orgId, [
    ...alerts.filter(({ alert }) => isHandled(alert)).map(({ alert }) => alert.id),
    ...notifying.filter(({ type }) => type === 'alert.updated').map(({ alert }) => alert.id),
  ]);
  await withdrawOutages(trx, ctx, orgId, [
    ...connections.filter(({ lastSyncedAt }) => lastSyncedAt).map(({ id }) => id),
    ...failed.map(({ connection }) => connection.id),
    ...(removeConnection ? [removeConnection] : []),
  ]);
  if (removeConnection) await withdrawAlertsOf(trx, ctx, orgId, removeConnection);

  for (const { connection } of failed) await pageAdmins(trx, ctx, orgId, connection);
  if (notifying.length === 0) return;
  await enqueue(trx, ctx, orgId, await pageAlerts(trx, ctx, orgId, notifying));
}
