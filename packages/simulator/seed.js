import { randomUUID } from 'node:crypto';
import { SOURCE_CODES } from '#core/alerts/ids.js';
import { systemClock } from '#core/clock.js';
import { buildScenario } from '#core/demo/scenario.js';
import { generateRecords } from './generate.js';

// Mostly quiet, so that the scenario's intrusion stays at the top of the list.
const DRIP_SEVERITIES = ['medium', 'low', 'high', 'low', 'info', 'medium', 'low'];

export function seedScenario(control, now = Date.now()) {
  const { records, hosts } = buildScenario(now);
  for (const [source, list] of Object.entries(hosts)) control.putHosts(source, list);
  for (const [source, list] of Object.entries(records)) control.putAlerts(source, list);
}

/** Adds a routine alert every `everyMs`, from each source in turn, up to `limit`. Returns `stop`. */
export function startDrip(control, options = {}) {
  const { clock = systemClock, everyMs = 20_000, limit = 200, onError = console.error } = options;
  // A seed of its own keeps the ids fresh after a restart on the same state.
  const seed = randomUUID();
  const stopping = new AbortController();

  async function drip() {
    for (let first = 0; first < limit; first += 1) {
      await clock.sleep(everyMs, stopping.signal);
      if (stopping.signal.aborted) return;
      const source = SOURCE_CODES[first % SOURCE_CODES.length];
      const severity = DRIP_SEVERITIES[first % DRIP_SEVERITIES.length];
      control.putAlerts(
        source,
        generateRecords(source, 1, { seed, first, severity, now: clock.now() }),
      );
    }
  }

  drip().catch(onError);
  return () => stopping.abort();
}
