/**
 * A write is what an analyst asked a vendor to change: `{ field, value, actor, at }`, where field
 * is status, assignee or comment.
 */

/** No vendor has "acknowledged": it is their in-progress state plus our own marker. */
export const vendorStatusFor = (status) => (status === 'acknowledged' ? 'in_progress' : status);

/** Whether a record fresh from the vendor has this value in this field. */
export function shows(incoming, field, value) {
  if (field === 'status') return incoming.status === vendorStatusFor(value);
  return incoming.assignee?.toLowerCase() === value?.toLowerCase();
}

export function applyWrite(alert, { field, value, actor, at }) {
  if (field === 'assignee') return { ...alert, assignee: value };
  if (field !== 'status') return alert;

  let { acknowledgement } = alert;
  if (value === 'new') acknowledgement = null;
  if (value === 'acknowledged' && alert.status !== value) acknowledgement = { by: actor, at };
  return { ...alert, status: value, acknowledgement };
}
