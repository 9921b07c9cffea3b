import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { APP_DIR, ROOT } from './requirements.js';

const START_TIMEOUT_MS = 120_000;

/** Runs `secops-alerts sandbox` as a process of its own, on a free port and a throw-away folder. */
export async function startSandbox({ empty = false, env = {} } = {}) {
  const folder = await mkdtemp(join(tmpdir(), 'secops-e2e-'));
  const readyFile = join(folder, 'ready.json');
  let child;
  let output = '';

  async function start(port) {
    await rm(readyFile, { force: true });
    const args = ['--port', port, '--data', join(folder, 'data'), '--ready-file', readyFile];
    if (empty) args.push('--empty');
    child = spawn(process.execPath, [join(ROOT, 'scripts/secops-alerts.js'), 'sandbox', ...args], {
      env: { ...process.env, SECOPS_APP_DIR: APP_DIR, ...env },
      stdio: ['ignore', 'pipe', 'pipe'],
    });
    for (const stream of [child.stdout, child.stderr])
      stream.on('data', (text) => (output += text));

    const deadline = Date.now() + START_TIMEOUT_MS;
    while (isRunning(child) && Date.now() < deadline) {
      const ready = await readFile(readyFile, 'utf8')
        .then(JSON.parse)
        .catch(() => null);
      if (ready) return Object.assign(sandbox, ready);
      await sleep(50);
    }
    await sandbox.stop();
    throw new Error(`The sandbox did not start:\n${output}`);
  }

  async function halt() {
    if (!isRunning(child)) return;
    child.kill('SIGTERM');
    await once(child, 'exit');
  }

  const sandbox = {
    /** The server's API as an admin. Resolves with the JSON reply, and throws unless it is a 2xx. */
    api: (method, path, body) =>
      call(method, sandbox.url + path, body, { authorization: `Bearer ${sandbox.apiKey}` }),
    /** The simulator's control API; `path` follows `/_control`. */
    control: (method, path, body) => call(method, `${sandbox.simulatorUrl}/_control${path}`, body),
    putAlerts: (source, records) => sandbox.control('POST', `/alerts/${source}`, records),
    output: () => output,
    /** Takes the server down and keeps its data; `resume` brings it back on the same port. */
    halt,
    resume: () => start(new URL(sandbox.url).port),
    async stop() {
      await halt();
      await rm(folder, { recursive: true, force: true });
    },
  };
  return start('0');
}

const isRunning = (child) => child.exitCode === null && child.signalCode === null;

async function call(method, url, body, headers = {}) {
  const response = await fetch(url, {
    method,
    headers: body === undefined ? headers : { ...headers, 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${url}: ${response.status} ${text}`);
  return text ? JSON.parse(text) : null;
}
