// How a committed page reaches a device: over its socket, again and again until it is confirmed.
// A push vendor would be called from here, and nothing else would change.
import { socketsIn } from '../realtime/localSockets.js';
import { memberRoom } from '../realtime/rooms.js';
import { repeat } from '../repeat.js';
import { findDevice } from './devices.js';
import { listWaiting } from './pages.js';

export const RESEND_MS = 30_000;
const TOPIC = 'pages';

const offered = new WeakMap();

/** Once `trx` commits, every process offers these members' devices what waits for them. */
export function announcePages(trx, ctx, memberIds) {
  for (const memberId of new Set(memberIds)) ctx.bus.publish(TOPIC, memberId, trx);
}

/** Sends a socket the waiting pages that it has not had, or with `again` all of them. */
export async function offerPages(socket, { db }, { again = false } = {}) {
  const { sessionId } = socket.data.actor;
  const device = sessionId && (await findDevice(db, sessionId));
  if (!device) return;
  const pages = await listWaiting(db, device);
  for (const page of pages) {
    if (again || !offered.get(socket)?.has(page.id)) socket.emit('page', page);
  }
  offered.set(socket, new Set(pages.map((page) => page.id)));
}

/** Returns the function that stops it. */
export function startTransport(ctx) {
  const resending = repeat(ctx, 'Resending pages', RESEND_MS, async (signal) => {
    for (const socket of [...ctx.io.sockets.sockets.values()]) {
      if (!signal.aborted) await offerPages(socket, ctx, { again: true });
    }
  });
  const subscriptions = [
    ctx.bus.subscribe('reconnected', resending.wake),
    ctx.bus.subscribe(TOPIC, (memberId) =>
      Promise.all(socketsIn(ctx.io, memberRoom(memberId)).map((each) => offerPages(each, ctx))),
    ),
  ];
  return () => {
    for (const unsubscribe of subscriptions) unsubscribe();
    return resending.stop();
  };
}
