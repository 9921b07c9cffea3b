export function timelineEntry(alertId, kind, at, fields) {
  return {
    id: `${kind}:${at}:${alertId}`,
    alertId,
    kind,
    at,
    actor: null,
    from: null,
    to: null,
    body: null,
    syncedToSource: true,
    ...fields,
  };
}

/** Vendors show a comment under the API client's name, so the analyst's goes in the text. */
export const signComment = (author, body) => `${author}: ${body}`;

export const isSameText = (one, other) => squeeze(one) === squeeze(other);
const squeeze = (text) => text.replace(/\s+/g, ' ').trim();

/** Stored entries, the detection and the vendor's comments, oldest first, with none of ours twice. */
export function mergeTimeline(alert, entries) {
  const unechoed = entries
    .filter((entry) => entry.kind === 'comment')
    .map((entry) => signComment(entry.actor, entry.body));

  const vendorComments = alert.vendorComments.flatMap(({ author, body, at }, index) => {
    const ours = unechoed.findIndex((text) => isSameText(text, body));
    if (ours >= 0) {
      unechoed.splice(ours, 1);
      return [];
    }
    const fields = { id: `vendor-comment:${index}`, actor: author, body };
    return timelineEntry(alert.id, 'comment', at ?? alert.detectedAt, fields);
  });

  const later = [...entries, ...vendorComments].sort((a, b) => Date.parse(a.at) - Date.parse(b.at));
  return [timelineEntry(alert.id, 'detected', alert.detectedAt), ...later];
}
