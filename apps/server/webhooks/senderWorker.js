// The thread that signs and sends. senderThread.js is its other half.
import { parentPort, workerData } from 'node:worker_threads';
import { createAddressGuard } from './addressGuard.js';
import { gatheringPoster } from './gatheringPoster.js';
import { createSender } from './sender.js';

const { allow, timeoutMs } = workerData;
const guard = createAddressGuard(allow);
const answer = gatheringPoster(parentPort, setImmediate);

/** One endpoint: its senders (the last is current), and two lines of jobs that wait for a slot. */
class Channel {
  senders = new Set();
  lines = [0, 1].map(() => ({ waiting: [], inFlight: 0 }));
  failures = 0;

  configure({ target, concurrency }) {
    this.recall();
    const previous = this.sender;
    const forget = () => this.senders.delete(previous);
    previous?.close().then(forget, forget);
    this.sender = createSender({ target, guard, timeoutMs });
    this.senders.add(this.sender);
    this.concurrency = concurrency;
  }

  send(job) {
    // Handed over before the main thread heard of the last failure, so it must decide again.
    if (job.failures < this.failures) return answer([job.ticket, null]);
    const line = this.lines[job.urgent];
    job.receivedAt = performance.now();
    line.waiting.push(job);
    if (line.inFlight < this.concurrency) this.work(line);
  }

  async work(line) {
    line.inFlight++;
    while (line.waiting.length > 0 && line.inFlight <= this.concurrency) {
      const { ticket, delivery, now, receivedAt } = line.waiting.shift();
      const result = await this.sender.send(
        delivery,
        now + Math.floor(performance.now() - receivedAt),
      );
      answer([ticket, result]);
      if (result.error) {
        this.failures++;
        this.recall();
      }
    }
    line.inFlight--;
  }

  recall() {
    for (const { waiting } of this.lines) {
      for (const { ticket } of waiting.splice(0)) answer([ticket, null]);
    }
  }

  close() {
    this.recall();
    for (const sender of this.senders) sender.destroy();
  }
}

const channels = new Map();

parentPort.on('message', (commands) => {
  for (const [id, command, input] of commands) {
    if (!channels.has(id)) channels.set(id, new Channel());
    channels.get(id)[command](input);
    if (command === 'close') channels.delete(id);
  }
});
