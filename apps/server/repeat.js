import { systemClock } from '#core/clock.js';

/**
 * Runs `round(signal)` now and again `everyMs` after each run ends; rounds never overlap, and one
 * that throws is logged. `wake` brings the next round forward, and `stop` waits for the last.
 */
export function repeat({ log, clock = systemClock }, name, everyMs, round) {
  const stopping = new AbortController();
  let nap;

  async function run() {
    while (!stopping.signal.aborted) {
      nap = new AbortController();
      try {
        await round(stopping.signal);
      } catch (err) {
        log.error({ err }, `${name} failed`);
      }
      await clock.sleep(everyMs, nap.signal);
    }
  }

  const running = run();
  return {
    wake: () => nap.abort(),
    async stop() {
      stopping.abort();
      nap.abort();
      await running;
    },
  };
}
