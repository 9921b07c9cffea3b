import { Worker } from 'node:worker_threads';
import { gatheringPoster } from './gatheringPoster.js';

const RESTART_MS = 1000;

/**
 * Runs the senders on a thread of their own, so that requests keep flowing while this one waits for
 * the disk, and a storm of deliveries takes less time from the API. The thread decides nothing: at
 * any failure it gives back, unsent, whatever it has not begun.
 */
export function createSenderThread({ settings, log }) {
  let thread = null;
  let counter = 0;

  function start() {
    const worker = new Worker(new URL('./senderWorker.js', import.meta.url), {
      execArgv: [],
      workerData: {
        allow: settings.webhookAllow,
        timeoutMs: settings.webhookTimeoutSeconds * 1000,
      },
    });
    const jobs = new Map();
    worker.on('message', (answers) => {
      for (const [ticket, result] of answers) {
        jobs.get(ticket)(result);
        jobs.delete(ticket);
      }
    });
    worker.on('error', (err) => log.error({ err }, 'The webhook thread failed'));
    worker.on('exit', () => {
      thread = null;
      setTimeout(() => jobs.forEach((finish) => finish(null)), RESTART_MS).unref();
    });
    return { worker, jobs, post: gatheringPoster(worker, queueMicrotask) };
  }

  /** One endpoint's way to the thread. `configure` it with `{ target, concurrency }` first. */
  function openChannel() {
    const id = ++counter;
    let configuration;
    let joined = null;
    let failures = 0;

    function join() {
      thread ??= start();
      if (joined !== thread) failures = 0;
      joined = thread;
      joined.post([id, 'configure', configuration]);
    }

    return {
      configure(next) {
        configuration = next;
        join();
      },
      /** Resolves to the sender's result, or to null if the delivery was given back. */
      send({ eventId, eventType, sequence, body }, urgent, now) {
        if (joined !== thread) join();
        const ticket = ++counter;
        const delivery = { eventId, eventType, sequence, body };
        joined.post([id, 'send', { ticket, delivery, urgent, now, failures }]);
        return new Promise((resolve) =>
          joined.jobs.set(ticket, (result) => {
            if (result?.error) failures++;
            resolve(result);
          }),
        );
      },
      /** Takes back the deliveries that have not begun. */
      recall: () => joined.post([id, 'recall']),
      close: () => joined.post([id, 'close']),
    };
  }

  return { openChannel, stop: async () => thread?.worker.terminate() };
}
