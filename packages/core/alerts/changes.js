import { isoTime } from '../clock.js';
import { hasSameContent } from './content.js';
import { isUrgent } from './severity.js';
import { isOpen } from './status.js';
import { timelineEntry } from './timeline.js';

const TIMELINE_KINDS = { status: 'status', assignee: 'assign', severity: 'severity' };

export const emptyChanges = () => ({ alerts: [], ledger: [], timeline: [], events: [] });

/** A null fingerprint makes the next sweep read the alert again. */
export function ledgerEntry(alert, fingerprint) {
  const { id, connectionId, status } = alert;
  return { id, connectionId, fingerprint, open: isOpen(status), urgent: isUrgent(alert) };
}

/** Adds a stored alert's next version to a change set, with its timeline entries and event. */
export function addRevision(changes, stored, next, { now, fingerprint }) {
  const { memo, actor = null, notify = false } = next;
  const before = stored.alert;
  const changed = !hasSameContent(before, next.alert);
  const at = isoTime(now);

  // Some vendors change a record without moving any time on it.
  const vendorTimeMoved = memo.vendorUpdatedAt !== stored.memo.vendorUpdatedAt;
  const updatedAt = vendorTimeMoved ? next.alert.updatedAt : changed ? at : before.updatedAt;
  const alert = { ...next.alert, updatedAt };

  const isHeld = Object.keys(memo.holds ?? {}).length > 0;
  changes.alerts.push({ alert, memo });
  changes.ledger.push(ledgerEntry(alert, isHeld ? null : fingerprint));
  if (changed) changes.events.push({ type: 'alert.updated', alert, notify });

  for (const [field, kind] of Object.entries(TIMELINE_KINDS)) {
    if (before[field] === alert[field]) continue;
    changes.timeline.push(
      timelineEntry(alert.id, kind, at, {
        id: `${kind}:${at}:${alert[field]}:${alert.id}`,
        actor: field === 'severity' ? null : actor,
        from: before[field],
        to: alert[field],
      }),
    );
  }
  return alert;
}
