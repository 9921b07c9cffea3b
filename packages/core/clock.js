/** `sleep` resolves early, without an error, when its signal aborts. */
export const systemClock = {
  now: () => Date.now(),
  sleep: (ms, signal) =>
    new Promise((resolve) => {
      if (signal?.aborted) return resolve();
      const timer = setTimeout(wake, ms);
      signal?.addEventListener('abort', wake);
      function wake() {
        clearTimeout(timer);
        signal?.removeEventListener('abort', wake);
        resolve();
      }
    }),
};

export const isoTime = (ms) => new Date(ms).toISOString();
