import { setMaxListeners } from 'node:events';
import { systemClock } from '#core/clock.js';
import { createControl } from './control/control.js';
import { createFaults } from './control/faults.js';
import { createControlRoutes } from './control/routes.js';
import { CREDENTIALS } from './credentials.js';
import { createRequestLog } from './http/requestLog.js';
import { listen } from './http/server.js';
import { createWorld } from './state/world.js';
import { createDispatcher } from './vendors/dispatch.js';

/** Serves `https://HOST/path` of all four vendors at `${url}/HOST/path`. See README.md. */
export async function startSimulator({ port = 0, clock = systemClock, stateFile } = {}) {
  const world = createWorld({ clock, stateFile });
  const parts = { world, faults: createFaults(clock), log: createRequestLog(clock) };
  const control = createControl(parts);
  const answerControl = createControlRoutes(control);
  const closing = new AbortController();
  setMaxListeners(0, closing.signal);
  const answerVendor = createDispatcher({ ...parts, closing: closing.signal });

  const server = await listen({
    port,
    clock,
    answer: (request) => (request.host === '_control' ? answerControl : answerVendor)(request),
  }).catch((error) => {
    world.close();
    throw error;
  });

  let closed;
  return {
    url: server.url,
    credentials: structuredClone(CREDENTIALS),
    control,
    close() {
      closing.abort();
      return (closed ??= server.close().then(world.close));
    },
  };
}
