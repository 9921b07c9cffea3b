import { randomUUID } from 'node:crypto';
import { generateRecords } from '../../simulator/generate.js';
import { startSimulator } from '../../simulator/index.js';
import { createEngine } from '../engine.js';
import { viaGateway } from '../sources/gateway.js';
import { SOURCES } from '../sources/registry.js';
import { createMemoryStore } from '../store/memoryStore.js';
import { createMovableClock } from './movableClock.js';

export const MINUTE = 60_000;
export const DAY = 24 * 60 * MINUTE;
export const ANALYST = { id: 'member-1', name: 'First Analyst', role: 'member' };
export const COLLEAGUE = { id: 'member-2', name: 'Second Analyst', role: 'member' };

/**
 * The real engine and adapters, talking HTTP to the simulator. Each source gets a connection whose
 * id is its code. `deviceSkewMs` sets the engine's clock apart from the vendors'.
 */
export async function startRig({ deviceSkewMs = 0, timeoutMs, ...engineOptions } = {}) {
  const clock = createMovableClock();
  const deviceClock = { ...clock, now: () => clock.now() + deviceSkewMs };
  const sim = await startSimulator({ clock });
  const events = [];
  const commits = [];
  const store = createMemoryStore({
    onCommit(changes) {
      commits.push(changes);
      events.push(...(changes.events ?? []));
    },
  });
  const connect = (source, id = source) => store.addConnection({ id, source, label: id });
  for (const source of Object.keys(SOURCES)) connect(source);

  const calls = new AbortController();
  function startEngine() {
    const adapters = new Map();
    const adapterFor = async ({ id, source }) => {
      const options = {
        fetch: viaGateway(fetch, sim.url),
        clock: deviceClock,
        signal: calls.signal,
        timeoutMs,
      };
      if (!adapters.has(id)) {
        adapters.set(
          id,
          SOURCES[source].createAdapter({ credentials: sim.credentials[source], ...options }),
        );
      }
      return adapters.get(id);
    };
    const onError = (error) => rig.errors.push(error);
    return createEngine({
      store,
      adapterFor,
      clock: deviceClock,
      newId: randomUUID,
      onError,
      pollMs: 30_000,
      ...engineOptions,
    });
  }

  let generated = 0;
  const rig = {
    clock,
    store,
    events,
    commits,
    connect,
    vendor: sim.control,
    errors: [],
    engine: startEngine(),

    /** Raises alerts at the vendor, and returns them normalised. */
    raise(source, count = 1, { ageMs = 0, ...options } = {}) {
      const records = generateRecords(source, count, {
        seed: 1,
        first: generated,
        now: clock.now() - ageMs,
        severity: 'medium',
        ...options,
      });
      generated += count;
      sim.control.putAlerts(source, records);
      return records.map((record) => SOURCES[source].normalise(record));
    },

    /** Finishes the first import with one alert at the vendor, and returns it. */
    async importOne(source, options) {
      const [alert] = rig.raise(source, 1, { ageMs: DAY, ...options });
      await rig.engine.poll(source);
      return alert;
    },

    pollAfter(ms, connectionId, options) {
      clock.advance(ms);
      return rig.engine.poll(connectionId, options);
    },

    /** A second engine on the same store, as another server would be. */
    startEngine,
    async restart() {
      await rig.engine.stop();
      rig.engine = startEngine();
    },

    stored: (id) => store.tables.alerts.get(id)?.alert,
    atVendor: ({ source, nativeId }) =>
      SOURCES[source].normalise(sim.control.getAlert(source, nativeId)),
    connection: (id) => store.tables.connections.get(id),
    eventsOf: (type) => events.filter((event) => event.type === type),
    announced: () =>
      rig
        .eventsOf('alert.created')
        .map(({ alert }) => alert.id)
        .sort(),

    async close() {
      await rig.engine.stop();
      calls.abort();
      await sim.close();
    },
  };
  return rig;
}

export async function rigFor(t, options) {
  const rig = await startRig(options);
  t.after(rig.close);
  return rig;
}

export const idsOf = (alerts) => alerts.map((alert) => alert.id).sort();
