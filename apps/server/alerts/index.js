import { orgRoom } from '../realtime/rooms.js';
import { alertActionRoutes } from './actionRoutes.js';
import { alertReadRoutes } from './readRoutes.js';
import { startRetention } from './retention.js';

// Broadcasts from other processes are lost while PostgreSQL is away, and their listener may take
// this long to come back.
const REMIND_AFTER_MS = 5000;

async function remindPhones({ db, io }) {
  for (const { orgId, latest } of await db.selectFrom('changeCounters').selectAll().execute()) {
    io.local.to(orgRoom(orgId)).emit('alerts', { changeNumber: latest });
  }
}

export const alertsFeature = {
  routes(app, ctx) {
    alertReadRoutes(app, ctx);
    alertActionRoutes(app, ctx);
  },

  start(ctx) {
    const stopping = new AbortController();
    const stopRetention = startRetention(ctx);
    const unsubscribe = ctx.bus.subscribe('reconnected', async () => {
      await remindPhones(ctx);
      await ctx.clock.sleep(REMIND_AFTER_MS, stopping.signal);
      if (!stopping.signal.aborted) await remindPhones(ctx);
    });
    return () => {
      unsubscribe();
      stopping.abort();
      return stopRetention();
    };
  },
};
