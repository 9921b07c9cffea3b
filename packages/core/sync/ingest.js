import { addRevision, emptyChanges, ledgerEntry } from '../alerts/changes.js';
import { fingerprintOf } from '../alerts/content.js';
import { firstSight, isStaleRead, mergeAlert } from '../alerts/merge.js';
import { isOpen } from '../alerts/status.js';
import { timelineEntry } from '../alerts/timeline.js';
import { isoTime } from '../clock.js';

/**
 * The change set for alerts fresh from a vendor.
 * read: `{ connectionId, now, readAt, isBacklog(alert) }`; a backlog alert is stored unannounced.
 */
export async function ingestChanges(view, alerts, read) {
  const latest = latestOfEach(alerts);
  const ledger = await view.getLedger([...latest.keys()]);

  const differing = [];
  for (const incoming of latest.values()) {
    const seen = ledger.get(incoming.id);
    if (seen?.connectionId && seen.connectionId !== read.connectionId) continue;
    const fingerprint = fingerprintOf(incoming);
    if (seen?.fingerprint !== fingerprint) differing.push({ incoming, seen, fingerprint });
  }

  const seenIds = differing.filter(({ seen }) => seen).map(({ seen }) => seen.id);
  const storedById = seenIds.length > 0 ? await view.getAlerts(seenIds) : new Map();

  const changes = emptyChanges();
  for (const { incoming, seen, fingerprint } of differing) {
    const stored = storedById.get(incoming.id);
    if (!stored) {
      const fresh = firstSight(incoming, read);
      const entry = ledgerEntry(fresh.alert, fingerprint);
      const event = seen ? returnEvent(fresh.alert, seen, entry) : arrivalEvent(fresh.alert, read);
      changes.alerts.push(fresh);
      changes.ledger.push(entry);
      if (event) changes.events.push(event);
    } else if (isStaleRead(stored, incoming, read)) {
      if (seen.fingerprint) changes.ledger.push({ ...seen, fingerprint: null });
    } else {
      addRevision(changes, stored, mergeAlert(stored, incoming, read), { ...read, fingerprint });
    }
  }
  return changes;
}

// A record that changes mid-listing comes twice.
function latestOfEach(alerts) {
  const latest = new Map();
  for (const alert of alerts) {
    const other = latest.get(alert.id);
    if (!other || alert.updatedAt >= other.updatedAt) latest.set(alert.id, alert);
  }
  return latest;
}

function arrivalEvent(alert, { isBacklog }) {
  return isBacklog(alert) ? null : { type: 'alert.created', alert, notify: isOpen(alert.status) };
}

// The alert was pruned or evicted, so only the ledger knows how it stood.
function returnEvent(alert, seen, entry) {
  const notify = entry.open && (!seen.open || (entry.urgent && !seen.urgent));
  return notify || entry.open !== seen.open ? { type: 'alert.updated', alert, notify } : null;
}

/** The change set for alerts that the vendor neither lists nor finds by id any more. */
export async function vanishChanges(view, ids, { now, readAt }) {
  const [ledger, storedById] = [await view.getLedger(ids), await view.getAlerts(ids)];
  const changes = emptyChanges();
  const fingerprint = 'vanished';

  for (const seen of ledger.values()) {
    const stored = storedById.get(seen.id);
    if (stored && readAt < stored.memo.readAt) continue;
    if (!stored || !isOpen(stored.alert.status)) {
      changes.ledger.push({ ...seen, fingerprint, open: false });
      continue;
    }
    const alert = { ...stored.alert, status: 'resolved', vendorStatus: null };
    addRevision(
      changes,
      stored,
      { alert, memo: { ...stored.memo, holds: {} } },
      { now, fingerprint },
    );
    changes.timeline.push(timelineEntry(alert.id, 'vanished', isoTime(now)));
  }
  return changes;
}
