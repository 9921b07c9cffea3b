import { openContext } from './context.js';
import { buildApp } from './http/buildApp.js';
import { doorPolicy, secureTransport } from './http/transport.js';
import { OperatorError } from './OperatorError.js';
import { openSockets } from './realtime/openSockets.js';

// How long requests in flight get to finish at shutdown.
const DRAIN_MS = 10_000;

async function listen(app, { host, port }) {
  await app.ready();
  try {
    await app.listen({ host, port, listenTextResolver: (address) => `Listening at ${address}` });
  } catch (error) {
    throw new OperatorError(
      error.code === 'EADDRINUSE'
        ? `Port ${port} on ${host} is already in use. Stop what holds it, or choose another port.`
        : `Cannot listen on ${host} port ${port}: ${error.message}`,
    );
  }
}

async function drain(app, io) {
  // Closing the transports, and not the sockets, makes the phones reconnect by themselves.
  io.engine.close();
  const idle = setInterval(() => app.server.closeIdleConnections(), 50);
  const deadline = setTimeout(() => app.server.closeAllConnections(), DRAIN_MS);
  await app.close();
  clearInterval(idle);
  clearTimeout(deadline);
}

/**
 * Starts the whole server and resolves once it is listening and working.
 * `options` may replace the `clock`, the `log` and the `fetch` that vendors are called with.
 */
export async function createServer(settings, options = {}) {
  const certificate = secureTransport(settings);
  const ctx = await openContext({ ...settings }, { ...options, serving: true });
  const stops = [];
  let closing;
  const close = () => (closing ??= ctx.close());

  try {
    const turnAway = doorPolicy(settings);
    const { app, routes } = await buildApp(ctx, { certificate, turnAway });
    ctx.io = await openSockets(ctx, app.server, turnAway);
    ctx.onClose(async () => {
      ctx.ready = false;
      await drain(app, ctx.io);
      const results = await Promise.allSettled(stops.map(async (stop) => stop?.()));
      for (const { reason: err } of results) if (err) ctx.log.error({ err }, 'A stop failed');
    });

    await listen(app, settings);
    const { address, family, port } = app.server.address();
    const scheme = certificate ? 'https' : 'http';
    ctx.settings.publicUrl ??= `${scheme}://localhost:${port}`;
    for (const feature of ctx.features) stops.push(await feature.start?.(ctx));
    ctx.ready = true;
    ctx.log.info({ processId: ctx.processId, engine: ctx.engine }, 'Ready');

    const url = `${scheme}://${family === 'IPv6' ? `[${address}]` : address}:${port}`;
    return { ctx, app, routes, url, close };
  } catch (error) {
    await close();
    throw error;
  }
}
