import { generateRecords } from '../../../simulator/generate.js';
import { startSimulator } from '../../../simulator/index.js';
import { createMovableClock } from '../../testing/movableClock.js';
import { viaGateway } from '../gateway.js';
import { sourceOf } from '../registry.js';

export const HOUR = 3_600_000;

/** One source's adapter, talking HTTP to a simulator of its own that stops with the test. */
export async function startVendor(t, code, settings) {
  const clock = createMovableClock();
  const sim = await startSimulator({ clock });
  t.after(() => sim.close());
  const { control } = sim;
  const source = sourceOf(code);
  const gateway = viaGateway(fetch, sim.url);
  if (settings) control.configure(code, settings);
  let made = 0;

  const connect = ({ credentials, ...options } = {}) =>
    source.createAdapter({
      credentials: { ...sim.credentials[code], ...credentials },
      fetch: gateway,
      clock,
      ...options,
    });

  /** Stores records at the vendor, an hour old unless told otherwise, and returns them as Alerts. */
  function put(count, { edit = (record) => record, ...options } = {}) {
    const first = (made += count) - count;
    const records = generateRecords(code, count, { now: clock.now() - HOUR, first, ...options });
    const edited = records.map(edit);
    control.putAlerts(code, edited);
    return edited.map((record) => source.normalise(record));
  }

  /** An adapter whose JSON replies pass through `change(body, url)`, for what no fault produces. */
  const connectThrough = (change) =>
    connect({
      async fetch(url, init) {
        const reply = await gateway(url, init);
        const body = await reply.json();
        return Response.json(change(body, url) ?? body, { status: reply.status });
      },
    });

  return {
    adapter: connect(),
    credentials: sim.credentials[code],
    clock,
    control,
    gateway,
    connect,
    connectThrough,
    put,
    fault: (fault) => control.addFault({ source: code, ...fault }),
    requests: (route) => control.requests({ source: code, route }),
  };
}

export async function listAll(adapter, since = null) {
  const pages = await Array.fromAsync(adapter.listAlerts(since));
  return pages.flatMap((page) => page.alerts);
}

export const idsOf = (alerts) => alerts.map((alert) => alert.id).sort();

export const readBack = async (adapter, ref) => (await adapter.getAlerts([ref]))[0];
