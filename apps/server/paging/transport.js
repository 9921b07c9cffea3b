// How a committed page reaches a device: over its socket, again and again until it is confirmed.
// A push vendor would be called from here, and nothing else would change.
import { socketsIn } from '../realtime/localSockets.js';
import { memberRoom } from '../realtime/rooms.js';
import { repeat } from '../repeat.js';
import { listWaiting } from './pages.js';

export const RESEND_MS = 30_000;
const TOPIC = 'pages';

const offered = new WeakMap();

/** Once `trx` commits, every process offers these members' devices what waits for them. */
export function announcePages(trx, ctx, memberIds) {
  for (const memberId of new Set(memberIds)) ctx.bus.publish(TOPIC, memberId, trx);
}

/** Sends one member's sockets the waiting pages that they have not had, or with `again` all. */
async function offerPages({ db }, memberId, sockets, { again = false } = {}) {
  if (sockets.length === 0) return;
  const socketsOf = Map.groupBy(sockets, (socket) => socket.data.actor.sessionId);
  const devices = await db
    .selectFrom('devices')
    .selectAll()
    .where('memberId', '=', memberId)
    .execute();
  for (const device of devices.filter(({ sessionId }) => socketsOf.has(sessionId))) {
    const pages = await listWaiting(db, device);
    for (const socket of socketsOf.get(device.sessionId)) {
      for (const page of pages) {
        if (again || !offered.get(socket)?.has(page.id)) socket.emit('page', page);
      }
      offered.set(socket, new Set(pages.map((page) => page.id)));
    }
  }
}

export const offerOnConnect = (socket, ctx) => offerPages(ctx, socket.data.actor.id, [socket]);

/** Returns the function that stops it. */
export function startTransport(ctx) {
  const resending = repeat(ctx, 'Resending pages', RESEND_MS, async (signal) => {
    const byMember = Map.groupBy(ctx.io.sockets.sockets.values(), ({ data }) => data.actor.id);
    for (const [memberId, sockets] of byMember) {
      if (!signal.aborted) await offerPages(ctx, memberId, sockets, { again: true });
    }
  });
  const subscriptions = [
    ctx.bus.subscribe('reconnected', resending.wake),
    ctx.bus.subscribe(TOPIC, (memberId) =>
      offerPages(ctx, memberId, socketsIn(ctx.io, memberRoom(memberId))),
    ),
  ];
  return () => {
    for (const unsubscribe of subscriptions) unsubscribe();
    return resending.stop();
  };
}
