import { jsonObjectOf } from './body.js';

const KEPT_REQUESTS = 5000;
const KEPT_BODY_BYTES = 16 * 1024;

/** The latest vendor requests. Headers and form bodies hold secrets, so they are left out. */
export function createRequestLog(clock) {
  let entries = [];
  return {
    /** Returns the entry, whose `status` stays null unless the caller fills it in. */
    add(request) {
      const { source, route, method, host, path, query, body } = request;
      const entry = {
        at: clock.now(),
        source,
        route,
        method,
        host,
        path,
        query: Object.fromEntries(query),
        body: route !== 'token' && body.length <= KEPT_BODY_BYTES ? jsonObjectOf(request) : null,
        status: null,
      };
      if (entries.push(entry) > KEPT_REQUESTS) entries.shift();
      return entry;
    },
    list: ({ source, route } = {}) =>
      entries
        .filter(
          (entry) => (!source || entry.source === source) && (!route || entry.route === route),
        )
        .map((entry) => ({ ...entry })),
    clear() {
      entries = [];
    },
  };
}
