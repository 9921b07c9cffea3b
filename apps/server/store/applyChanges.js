import { hash } from 'node:crypto';
import { insertMany } from '../db/insertMany.js';
import { toListRow } from './alertRows.js';
import { forgetChangesUpTo, takeChangeNumbers } from './changeCounter.js';

const BY_ID = { key: ['orgId', 'id'] };

// Past this many removals, reloading the list costs a phone less than hearing of each.
const MAX_LISTED_REMOVALS = 2000;

const jsonOrNull = (value) => (value == null ? null : JSON.stringify(value));

async function writeAlerts(trx, orgId, alerts, now) {
  const after = await takeChangeNumbers(trx, orgId, alerts.length);
  const rows = alerts.map(({ alert }, index) =>
    toListRow(orgId, alert, { changeNumber: after + index + 1, now }),
  );
  const bodies = alerts.map(({ alert, memo }) => ({
    orgId,
    id: alert.id,
    memo: jsonOrNull(memo),
    body: JSON.stringify(alert),
  }));
  await insertMany(trx, 'alerts', rows, BY_ID);
  await insertMany(trx, 'alertBodies', bodies, BY_ID);
  return { after, changeNumber: after + rows.length, summaries: rows.map((row) => row.summary) };
}

async function patchConnection(trx, orgId, { id, ...patch }) {
  const isIt = (row) => row.and({ orgId, id });
  const row = await trx.selectFrom('connections').select('state').where(isIt).executeTakeFirst();
  if (!row) return;
  const state = JSON.stringify({ ...JSON.parse(row.state), ...patch });
  await trx.updateTable('connections').set({ state }).where(isIt).execute();
}

async function removeConnection(trx, orgId, connectionId, now) {
  const isIts = (row) => row.and({ orgId, connectionId });
  const itsAlerts = trx.selectFrom('alerts').select('id').where(isIts);
  const removed = await itsAlerts.limit(MAX_LISTED_REMOVALS + 1).execute();
  const after = await takeChangeNumbers(trx, orgId, removed.length);
  const changeNumber = after + removed.length;

  if (removed.length > MAX_LISTED_REMOVALS) {
    await forgetChangesUpTo(trx, orgId, changeNumber);
  } else {
    const removals = removed.map(({ id: alertId }, index) => {
      return { orgId, changeNumber: after + index + 1, alertId, at: now };
    });
    await insertMany(trx, 'alertRemovals', removals);
  }

  const inOrg = (table) => trx.deleteFrom(table).where('orgId', '=', orgId);
  await inOrg('alertBodies').where('id', 'in', itsAlerts).execute();
  await trx.deleteFrom('alerts').where(isIts).execute();
  await trx.deleteFrom('hosts').where(isIts).execute();
  await inOrg('connections').where('id', '=', connectionId).execute();
  const orphaned = { connectionId: null, fingerprint: null };
  await trx.updateTable('ledger').set(orphaned).where(isIts).execute();
  return { changeNumber };
}

/**
 * Writes a change set. Returns how the alert list moved, as `{ changeNumber }` with `after` and the
 * `summaries` (JSON text) when those tell all of it, or null if it did not move.
 */
export async function applyChanges(trx, ctx, orgId, changes) {
  const { alerts = [], ledger = [], timeline = [], hosts = [], actions = [] } = changes;
  const now = ctx.clock.now();
  const moved = alerts.length > 0 ? await writeAlerts(trx, orgId, alerts, now) : null;

  const ledgerRows = ledger.map(({ id, connectionId, fingerprint, open, urgent }) => {
    return { orgId, id, connectionId, fingerprint, isOpen: +open, isUrgent: +urgent };
  });
  await insertMany(trx, 'ledger', ledgerRows, BY_ID);

  const timelineRows = timeline.map((entry) => ({
    orgId,
    alertId: entry.alertId,
    // An entry's id can be longer than an index allows.
    idHash: hash('sha256', entry.id, 'base64url'),
    position: ctx.newId('pos'),
    entry: JSON.stringify(entry),
  }));
  await insertMany(trx, 'timeline', timelineRows, {
    key: ['orgId', 'alertId', 'idHash'],
    update: [],
  });

  const hostRows = hosts.map(({ host, tracking }) => ({
    orgId,
    id: host.id,
    connectionId: host.connectionId,
    tracking: jsonOrNull(tracking),
    body: JSON.stringify(host),
  }));
  await insertMany(trx, 'hosts', hostRows, BY_ID);

  await ctx.audit(trx, orgId, actions);
  for (const patch of changes.connections ?? []) await patchConnection(trx, orgId, patch);
  if (changes.removeConnection) return removeConnection(trx, orgId, changes.removeConnection, now);
  return moved;
}
