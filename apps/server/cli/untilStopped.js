const SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];
const SHUTDOWN_MS = 25_000;

/**
 * Starts something that has a `close`, and closes it on a signal. Ctrl-C reaches the process once
 * from the terminal and again from each launcher, so a repeat does not cut the shutdown short.
 */
export async function untilStopped(start) {
  const stopping = new AbortController();
  const stopped = new Promise((resolve) => stopping.signal.addEventListener('abort', resolve));
  for (const signal of SIGNALS) process.on(signal, () => stopping.abort());
  // The reader of our output may go first.
  for (const stream of [process.stdout, process.stderr]) stream.on('error', () => {});

  stopped.then(() =>
    setTimeout(() => {
      console.error('secops-alerts: work was still running, and resumes at the next start.');
      process.exit(1);
    }, SHUTDOWN_MS),
  );
  const running = await start(stopping.signal);
  await stopped;
  await running.close();
  process.exit(0);
}
