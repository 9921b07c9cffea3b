export const SOURCE_CODES = ['E1', 'E2', 'C1', 'C2'];

/** The id of an Alert or a Host. */
export const joinId = (source, nativeId) => `${source}:${nativeId}`;

// Falcon's own ids hold colons, so only the first one separates.
export function splitId(id) {
  const colon = id.indexOf(':');
  return { source: id.slice(0, colon), nativeId: id.slice(colon + 1) };
}
