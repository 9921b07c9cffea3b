import { createSavedMap } from './savedMap.js';

/** One source's machines, each `{record, online, dueAt}`. Nothing completes before `dueAt`. */
export function createHosts(journal, source, idField) {
  const hosts = createSavedMap(journal, `hosts ${source}`);
  const change = (id, values) =>
    hosts.set(id, { online: true, dueAt: 0, ...hosts.get(id), ...values });
  const put = (record) => change(record[idField], { record });

  return {
    get: hosts.get,
    values: hosts.values,
    remove: hosts.delete,
    change,
    put,
    addIfUnknown(record) {
      if (!hosts.get(record[idField])) put(record);
    },
  };
}
