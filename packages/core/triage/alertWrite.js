import { addRevision, emptyChanges } from '../alerts/changes.js';
import { fingerprintOf } from '../alerts/content.js';
import { isStaleRead, mergeAlert } from '../alerts/merge.js';
import { isOpen } from '../alerts/status.js';
import { isSameText, signComment, timelineEntry } from '../alerts/timeline.js';
import { applyWrite, shows, vendorStatusFor } from '../alerts/writes.js';
import { sourceOf } from '../sources/registry.js';
import { ActionError } from './ActionError.js';
import { settleRecord } from './records.js';

// How long a write that the vendor accepted outranks reads that do not show it yet.
const HOLD_MS = 2 * 60_000;

const STATUS_BY_ACTION = { ack: 'acknowledged', archive: 'archived', unarchive: 'new' };

const countComments = (alert, text) =>
  alert.vendorComments.filter((comment) => isSameText(comment.body, text)).length;

/** What the request changes on this alert, as `{ field, value, before }`, or why it cannot. */
export function planWrite(alert, request, actor) {
  const source = sourceOf(alert.source);
  const { action } = request;
  if (!source.actions.includes(action)) {
    throw new ActionError(
      'invalid',
      `${source.name} alerts allow only ${source.actions.join(', ')}.`,
    );
  }
  if (action === 'assign')
    return { field: 'assignee', value: request.assignee, before: alert.assignee };
  if (action === 'comment') {
    const before = countComments(alert, signComment(actor.name, request.body));
    return { field: 'comment', value: request.body, before };
  }

  const value = STATUS_BY_ACTION[action] ?? request.status;
  if (action === 'status' && !source.statuses.includes(value)) {
    throw new ActionError('invalid', `${source.name} statuses are ${source.statuses.join(', ')}.`);
  }
  // From a list that is out of date, this would quietly reopen it at the vendor.
  if ((action === 'ack' || request.onlyIfOpen) && !isOpen(alert.status)) {
    throw new ActionError('conflict', `This alert is already ${alert.status}.`);
  }
  return { field: 'status', value, before: alert.status };
}

export function vendorChange({ field, value, actor }) {
  if (field === 'comment') return { comment: signComment(actor, value) };
  return { [field]: field === 'status' ? vendorStatusFor(value) : value };
}

export function isVisibleIn(incoming, write) {
  if (!incoming) return false;
  const { field, value, before } = write;
  if (field === 'comment') return countComments(incoming, vendorChange(write).comment) > before;
  if (shows(incoming, field, value)) return true;
  // A vendor may answer an e-mail address with the user's full name.
  return (
    field === 'assignee' && Boolean(value && incoming.assignee) && !shows(incoming, field, before)
  );
}

/**
 * The change set that ends an action.
 * outcome: `{ error, incoming, readAt }`, where incoming is the alert as read back, if it could be.
 */
export function settleChanges(stored, record, { error, incoming, readAt }, now) {
  const { write } = record.detail;
  const changes = { ...emptyChanges(), actions: [settleRecord(record, error)] };
  if (!stored) return changes;

  const read = { now, readAt };
  const isFresh = incoming && !isStaleRead(stored, incoming, read);
  const next = isFresh ? mergeAlert(stored, incoming, read) : { ...stored };
  const holds = { ...next.memo.holds };

  if (!error && write.field === 'comment') {
    const fields = { id: record.id, actor: write.actor, body: write.value };
    changes.timeline.push(timelineEntry(stored.alert.id, 'comment', write.at, fields));
  } else if (!error) {
    const isConfirmed = isVisibleIn(incoming, write);
    // A later read has been stored since ours, and the vendor had moved on by then.
    const isOvertaken =
      isConfirmed &&
      !isFresh &&
      !shows(incoming, write.field, stored.alert[write.field]) &&
      stored.memo.readAt > readAt;
    const keepsVendorSpelling =
      write.field === 'assignee' && isConfirmed && isFresh && !holds.assignee;
    if (!isOvertaken && !keepsVendorSpelling && !next.notify)
      next.alert = applyWrite(next.alert, write);
    if (isConfirmed) delete holds[write.field];
    else holds[write.field] = now + HOLD_MS;
    next.actor = write.actor;
  }

  const { write: claim, ...memo } = next.memo;
  next.memo = { ...memo, holds, readAt: Math.max(memo.readAt, readAt) };
  if (claim && claim.recordId !== record.id) next.memo.write = claim;
  addRevision(changes, stored, next, {
    now,
    fingerprint: isFresh ? fingerprintOf(incoming) : null,
  });
  return changes;
}
