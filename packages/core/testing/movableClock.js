import { systemClock } from '../clock.js';

/** Runs at real speed, and `advance` jumps it forward, waking every sleeper that falls due. */
export function createMovableClock(start = Date.now()) {
  let offset = start - Date.now();
  const naps = new Set();
  const now = () => Date.now() + offset;

  async function sleep(ms, signal) {
    const due = now() + ms;
    while (now() < due && !signal?.aborted) {
      const nap = new AbortController();
      const interrupt = () => nap.abort();
      naps.add(interrupt);
      signal?.addEventListener('abort', interrupt);
      await systemClock.sleep(due - now(), nap.signal);
      signal?.removeEventListener('abort', interrupt);
      naps.delete(interrupt);
    }
  }

  function advance(ms) {
    offset += ms;
    for (const interrupt of naps) interrupt();
  }

  return { now, sleep, advance };
}
