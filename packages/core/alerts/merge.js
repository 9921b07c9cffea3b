import { isoTime } from '../clock.js';
import { isAtLeast, isUrgent, pagingSeverity } from './severity.js';
import { isOpen } from './status.js';
import { applyWrite, shows } from './writes.js';

/**
 * A stored alert is `{ alert, memo }`. The memo remembers how it was last read and written:
 *   readAt, vendorUpdatedAt  when that read began, and the vendor's time on it
 *   write                    an analyst's write that is on its way to the vendor
 *   holds                    field -> time until which an accepted write outranks lagging reads
 */

// Long enough for a lagging search index, short enough that a record misdated far ahead heals.
const OLDER_VERSION_DISTRUST_MS = 10 * 60_000;

const NO_TIME = isoTime(0);
const SEVERITY_FIELDS = ['severity', 'severityScore', 'severityRated', 'vendorSeverity'];
const EVIDENCE_FIELDS = [
  'description',
  'rule',
  'hostId',
  'hostName',
  'hosts',
  'resourceId',
  'resourceName',
  'resourceType',
  'cloudInstanceIds',
  'dnsNames',
  'user',
  'processChain',
  'tactics',
  'techniques',
  'indicators',
  'remediation',
  'deepLink',
];

export function firstSight(incoming, { connectionId, now, readAt }) {
  const alert = { ...incoming, connectionId };
  if (alert.detectedAt === NO_TIME) alert.detectedAt = isoTime(now);
  if (alert.updatedAt === NO_TIME) alert.updatedAt = alert.detectedAt;
  return { alert, memo: { readAt, vendorUpdatedAt: incoming.updatedAt } };
}

/** Whether what is stored is known to be newer than this read. */
export function isStaleRead({ memo }, incoming, { now, readAt }) {
  const age = now - memo.readAt;
  // The clock was set back, so the memo's times say nothing about order.
  if (age < 0) return false;
  if (readAt < memo.readAt) return true;
  return incoming.updatedAt < memo.vendorUpdatedAt && age < OLDER_VERSION_DISTRUST_MS;
}

/**
 * The stored alert after a read from the vendor. `actor` names whose write the read reveals, and
 * `notify` is set when the vendor reopened the alert or raised it to high or critical.
 */
export function mergeAlert({ alert: stored, memo }, incoming, { now, readAt }) {
  let alert = keepWhatIsMissing(stored, incoming);
  if (stored.status === 'acknowledged' && incoming.status === 'in_progress') {
    alert.status = 'acknowledged';
  }

  const holds = {};
  for (const [field, until] of Object.entries(memo.holds ?? {})) {
    if (now >= until || shows(incoming, field, stored[field])) continue;
    holds[field] = until;
    alert[field] = stored[field];
  }

  const ours = revealsWrite(stored, incoming, memo.write);
  if (ours) alert = applyWrite({ ...alert, [ours.field]: stored[ours.field] }, ours);

  const reopened = !isOpen(stored.status) && ours?.field !== 'status';
  const notify = isOpen(alert.status) && (reopened || hasEscalated(stored, alert));
  if (notify || alert.status === 'new') {
    alert.acknowledgement = null;
    if (alert.status === 'acknowledged') alert.status = 'in_progress';
  }

  return {
    alert,
    memo: { ...memo, holds, readAt, vendorUpdatedAt: incoming.updatedAt },
    actor: ours?.actor ?? null,
    notify,
  };
}

function keepWhatIsMissing(stored, incoming) {
  const alert = {
    ...incoming,
    connectionId: stored.connectionId,
    acknowledgement: stored.acknowledgement,
  };
  const lost = EVIDENCE_FIELDS.filter((field) => !incoming[field]?.length);
  if (stored.severityRated && !incoming.severityRated) lost.push(...SEVERITY_FIELDS);
  if (incoming.detectedAt === NO_TIME) lost.push('detectedAt');
  if (incoming.updatedAt === NO_TIME) lost.push('updatedAt');
  for (const field of lost) alert[field] = stored[field];
  return alert;
}

// A poll can see our write before the action that sent it has finished.
function revealsWrite(stored, incoming, write) {
  if (!write || write.field === 'comment') return null;
  const { field, value } = write;
  return shows(incoming, field, value) && !shows(incoming, field, stored[field]) ? write : null;
}

function hasEscalated(before, after) {
  return isUrgent(after) && !isAtLeast(pagingSeverity(before), pagingSeverity(after));
}
