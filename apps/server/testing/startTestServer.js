import { createMovableClock } from '#core/testing/movableClock.js';
import { openContext } from '../context.js';
import { createServer } from '../createServer.js';
import { openLog } from '../log.js';
import { readSettings } from '../settings.js';
import { cleanUp } from './cleanUp.js';
import { apiClient } from './client.js';
import { createStorage } from './engines.js';
import { vendorFetch } from './vendorFetch.js';

export const TEST_ENV = {
  SECOPS_PORT: '0',
  SECOPS_POLL_SECONDS: '1',
  SECOPS_WEBHOOK_ALLOW: '127.0.0.0/8',
  SECOPS_REQUESTS_PER_MINUTE: '0',
};

async function prepare(t, { engine, env, settings, simulatorUrl, ...options }) {
  const storage = options.storage ?? (await createStorage(t, engine));
  const clock = options.clock ?? createMovableClock();
  const logs = [];
  const log = openLog(options.logLevel ?? 'debug', {
    write(line) {
      logs.push(JSON.parse(line));
      if (logs.at(-1).level === 'error' && !options.expectErrors) process.stderr.write(line);
    },
  });
  return {
    parts: { storage, clock, logs },
    settings: { ...readSettings({ ...TEST_ENV, ...storage.env, ...env }), ...settings },
    options: { fetch: vendorFetch(simulatorUrl), ...options, clock, log },
  };
}

/**
 * The real server in this process, on a free port, stopped when the test ends.
 *
 * engine or storage   a new database, or one that another server used
 * env, settings       SECOPS_* variables, and parsed settings to lay over them
 * simulatorUrl        where vendor calls go
 * clock, extraFeatures, logLevel
 * expectErrors        keeps logged errors off stderr; `logs` has every line either way
 */
export async function startTestServer(t, given = {}) {
  const { parts, settings, options } = await prepare(t, given);
  const server = await createServer(settings, options);
  cleanUp(t, server.close);
  return { ...server, ...parts, anonymous: apiClient(server.url) };
}

/** The database and services with no listener and no timed work, as a command has them. */
export async function openTestContext(t, given = {}) {
  const { parts, settings, options } = await prepare(t, given);
  const ctx = await openContext(settings, options);
  cleanUp(t, ctx.close);
  return { ctx, ...parts, close: ctx.close };
}
