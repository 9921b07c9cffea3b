import { setTimeout as delay } from 'node:timers/promises';

/** Retries `check` until it returns something truthy without throwing, and returns that. */
export async function eventually(check, { timeoutMs = 30_000, everyMs = 20 } = {}) {
  const deadline = Date.now() + timeoutMs;
  for (;;) {
    try {
      const value = await check();
      if (value) return value;
      if (Date.now() > deadline) throw new Error(`Still not true: ${check}`);
    } catch (error) {
      if (Date.now() > deadline) throw error;
    }
    await delay(everyMs);
  }
}
