import { LIMITS } from '../limits.js';
import { SourceError } from '../SourceError.js';

const RESTARTS_WITHOUT_NEWS = 3;
const SPARE_PAGES = 20;
const PAUSES = 3;
const LONGEST_PAUSE_MS = 10_000;

/**
 * Pages through a listing and yields each record once (again only if it changed meanwhile).
 * It ends only when the vendor said that there is no more; anything else is overcome or thrown.
 *
 * `readPage({ bound, token, size })` resolves with `{ alerts, unreadable, vendorTime }` and:
 *   next   the vendor's token or link for the following page, if any
 *   bound  a filter value from which a new query loses nothing, if the order allows one
 *   again  true to make that new query now, in place of following `next`
 * A token that repeats, expires or leads nowhere is dropped for a new query from the last bound.
 */
export async function* walkListing(transport, { pageSize, readPage }) {
  const versions = new Map();
  const tokens = new Set();
  let position = { bound: null, token: null, size: pageSize };
  let bound = null;
  let fruitfulPages = 0;
  let idlePages = 0;
  let restarts = 0;
  let pauses = 0;

  const isNews = (key, version) => versions.get(key) !== version && versions.set(key, version);

  function requery(size = position.size) {
    tokens.clear();
    idlePages = 0;
    position = { bound, token: null, size };
  }

  function restart(cause) {
    if (++restarts > RESTARTS_WITHOUT_NEWS) throw cause;
    requery();
  }

  async function overcome(error) {
    if (!(error instanceof SourceError)) throw error;
    if (error.reason === 'too_large' && position.size > 1) {
      requery(Math.ceil(position.size / 10));
    } else if (position.token && ['not_found', 'rejected'].includes(error.kind)) {
      restart(endless(transport));
    } else {
      // A long listing would never finish if each throttle sent it back to its first page.
      const pause = error.retryAfterMs ?? 1000 * 2 ** pauses;
      const worthWaiting = fruitfulPages > 0 && pauses++ < PAUSES && pause <= LONGEST_PAUSE_MS;
      if (error.kind !== 'throttled' || !worthWaiting) throw error;
      await transport.clock.sleep(pause, transport.signal);
    }
  }

  for (let pages = 0; pages < LIMITS.pagesPerListing; pages++) {
    const page = await readPage(position).catch(overcome);
    if (!page) continue;

    const { next, again, bound: reached, ...content } = page;
    const known = versions.size;
    yield {
      ...content,
      alerts: page.alerts.filter((alert) => isNews(alert.id, alert.updatedAt + alert.status)),
      unreadable: page.unreadable.filter((record) => isNews(record.key, true)),
    };
    if (versions.size > known) {
      fruitfulPages++;
      [idlePages, restarts, pauses] = [0, 0, 0];
    } else {
      idlePages++;
    }

    bound = reached ?? bound;
    if (again) {
      // Moving the bound is progress, even over records that were seen before.
      if (bound > position.bound) requery();
      else restart(endless(transport));
    } else if (!next) {
      return;
    } else if (tokens.has(next) || idlePages > fruitfulPages + SPARE_PAGES) {
      restart(endless(transport));
    } else {
      tokens.add(next);
      position = { ...position, token: next };
    }
  }
  const message = `${transport.vendor} listed over ${LIMITS.pagesPerListing} pages without an end.`;
  throw new SourceError('unreachable', message, { reason: 'too_many_pages' });
}

const endless = ({ vendor }) =>
  new SourceError('unreachable', `${vendor}’s list of alerts could not be read to its end.`, {
    reason: 'broken_paging',
  });

/** The alerts' `field` times in milliseconds, without those that had none. */
export const timesOf = (alerts, field) =>
  alerts.map((alert) => Date.parse(alert[field])).filter((time) => time > 0);

export async function idsIn(pages) {
  const ids = new Set();
  for await (const { alerts } of pages) for (const { id } of alerts) ids.add(id);
  return [...ids];
}

/** Those of `ids` that a listing holds. It stops reading once it has them all. */
export async function findIn(pages, ids) {
  const wanted = new Set(ids);
  const found = [];
  for await (const { alerts } of pages) {
    found.push(...alerts.filter((alert) => wanted.delete(alert.id)));
    if (wanted.size === 0) break;
  }
  return found;
}
