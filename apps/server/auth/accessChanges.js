import { socketsIn } from '../realtime/localSockets.js';
import { memberRoom } from '../realtime/rooms.js';
import { authenticate } from './authenticate.js';

const TOPIC = 'access';

/** Once `trx` commits, every process checks this member's sockets again. */
export const announceAccessChange = (trx, ctx, memberId) => ctx.bus.publish(TOPIC, memberId, trx);

/** Closes a socket whose token no longer works, and tells one whose member has changed. */
export async function recheckSocket(socket, ctx) {
  const actor = await authenticate(ctx, socket.handshake.auth.token);
  if (!actor) {
    socket.emit('signedOut', {});
    socket.disconnect(true);
    return;
  }
  const { role, name } = socket.data.actor;
  socket.data.actor = actor;
  if (actor.role !== role || actor.name !== name) {
    socket.emit('profile', { role: actor.role, displayName: actor.name });
  }
}

/** Returns the function that stops following. */
export const followAccessChanges = (ctx) =>
  ctx.bus.subscribe(TOPIC, (memberId) =>
    Promise.all(socketsIn(ctx.io, memberRoom(memberId)).map((each) => recheckSocket(each, ctx))),
  );
