import { repeat } from '../repeat.js';
import { deviceRoutes } from './deviceRoutes.js';
import { pageOnChange } from './onChange.js';
import { pageRoutes } from './pageRoutes.js';
import { releaseBundles } from './send.js';
import { offerOnConnect, startTransport } from './transport.js';

const HOUR_MS = 60 * 60_000;
// As long as a session can go unused, so a page outwaits any device that could still ask for it.
const KEEP_PAGES_MS = 30 * 24 * HOUR_MS;

async function prunePages({ db, clock }) {
  await db
    .deleteFrom('pages')
    .where('state', 'in', ['sent', 'dropped'])
    .where('sendAt', '<', clock.now() - KEEP_PAGES_MS)
    .execute();
  const pagesOfSet = (eb) =>
    eb.selectFrom('pageSets').select('pageId').whereRef('setId', '=', 'pagedAlerts.setId');
  await db
    .deleteFrom('pagedAlerts')
    .where((eb) => eb.not(eb.exists(pagesOfSet)))
    .execute();
}

export const paging = {
  onChange: pageOnChange,
  onSocket: offerOnConnect,

  routes(app, ctx) {
    deviceRoutes(app, ctx);
    pageRoutes(app, ctx);
  },

  start(ctx) {
    const stops = [
      startTransport(ctx),
      repeat(ctx, 'Sending bundles', 1000, () => releaseBundles(ctx)).stop,
      repeat(ctx, 'Pruning pages', HOUR_MS, () => prunePages(ctx)).stop,
    ];
    return () => Promise.all(stops.map((stop) => stop()));
  },
};
