/**
 * A record's leaves in order, as `{path, value, searchText}`. It keeps its own stack, since a
 * record can nest deeper than the call stack allows.
 */
export function listRawFields(raw) {
  const fields = [];
  const waiting = Object.entries(raw).reverse();
  while (waiting.length > 0) {
    const [path, node] = waiting.pop();
    const keys = node && typeof node === 'object' ? Object.keys(node) : [];
    for (const key of keys.reverse()) {
      waiting.push([Array.isArray(node) ? `${path}[${key}]` : `${path}.${key}`, node[key]]);
    }
    if (keys.length > 0) continue;
    const value = typeof node === 'string' && node !== '' ? node : JSON.stringify(node);
    fields.push({ path, value, searchText: `${path} ${value}`.toLowerCase() });
  }
  return fields;
}

/** The fields whose path or value holds every word of the query. */
export function searchRawFields(fields, query) {
  const words = query.toLowerCase().split(/\s+/).filter(Boolean);
  return fields.filter(({ searchText }) => words.every((word) => searchText.includes(word)));
}
