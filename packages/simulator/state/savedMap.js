/** A map of JSON values that writes every change through to the journal. */
export function createSavedMap(journal, collection) {
  const values = new Map();
  for (const [key, json] of journal.takeSaved(collection)) values.set(key, JSON.parse(json));

  return {
    get: (key) => values.get(key),
    values: () => [...values.values()],
    set(key, value) {
      const json = JSON.stringify(value);
      journal.write(collection, [[key, json]]);
      values.set(key, JSON.parse(json));
    },
    delete(key) {
      journal.write(collection, [[key, null]]);
      return values.delete(key);
    },
  };
}
