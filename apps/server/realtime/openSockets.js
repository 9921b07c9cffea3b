import { Server } from 'socket.io';
import { recheckSocket } from '../auth/accessChanges.js';
import { authenticate } from '../auth/authenticate.js';
import { LIMITS } from '../limits.js';
import { repeat } from '../repeat.js';
import { shareThroughPostgres } from './postgresAdapter.js';
import { memberRoom, orgRoom } from './rooms.js';

// Catches a session that expired, or whose revocation this process did not hear of.
const RECHECK_MS = 60_000;

const refusal = (code) => Object.assign(new Error(code), { data: { code } });

async function identify(ctx, socket) {
  const { token } = socket.handshake.auth;
  return typeof token === 'string' ? authenticate(ctx, token) : null;
}

/** Socket.IO on the HTTP server. Each socket joins its organisation's and its member's room. */
export async function openSockets(ctx, httpServer, turnAway) {
  const io = new Server({
    transports: ['websocket'],
    serveClient: false,
    connectTimeout: 10_000,
    maxHttpBufferSize: LIMITS.socketMessageBytes,
    allowRequest(request, decide) {
      const reason = turnAway(request);
      decide(reason, !reason);
    },
  });
  if (ctx.engine === 'postgres') await shareThroughPostgres(io, ctx);
  io.attach(httpServer);

  io.use(async (socket, next) => {
    try {
      socket.data.actor = await identify(ctx, socket);
    } catch (err) {
      ctx.log.error({ err }, 'Could not check a socket');
      return next(refusal('unavailable'));
    }
    return next(socket.data.actor ? undefined : refusal('unauthenticated'));
  });

  io.on('connection', (socket) => {
    const { id, orgId } = socket.data.actor;
    socket.join([orgRoom(orgId), memberRoom(id)]);
    for (const feature of ctx.features) {
      (async () => feature.onSocket?.(socket, ctx))().catch((err) => {
        ctx.log.error({ err }, 'Could not set up a socket');
        socket.conn.close();
      });
    }
  });

  const recheck = repeat(ctx, 'Checking sockets', RECHECK_MS, async (signal) => {
    for (const socket of [...io.sockets.sockets.values()]) {
      if (signal.aborted) return;
      await recheckSocket(socket, ctx);
    }
  });
  const unsubscribe = ctx.bus.subscribe('reconnected', recheck.wake);

  ctx.onClose(async () => {
    unsubscribe();
    await recheck.stop();
    await io.sockets.adapter.close();
  });
  return io;
}
