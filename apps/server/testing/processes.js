import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { cleanUp } from './cleanUp.js';
import { TEST_ENV } from './startTestServer.js';

const CLI = fileURLToPath(new URL('../cli/main.js', import.meta.url));
const SERVER = fileURLToPath(new URL('./serverProcess.js', import.meta.url));

const inherited = Object.fromEntries(
  Object.entries(process.env).filter(([name]) => !/^(SECOPS_|NODE_TEST_)/.test(name)),
);

function startProcess(t, args, { env, cwd, nodeOptions = [], wrapper = [] }) {
  const [command, ...rest] = [...wrapper, process.execPath, ...nodeOptions, ...args];
  const child = spawn(command, rest, { cwd, env: { ...inherited, ...env } });
  const output = { stdout: '', stderr: '' };
  for (const name of Object.keys(output)) {
    child[name].setEncoding('utf8').on('data', (text) => (output[name] += text));
  }
  const exited = once(child, 'close').then(([code, signal]) => ({ code, signal, ...output }));

  function stop(signal = 'SIGTERM') {
    child.kill(signal);
    return exited;
  }

  /** The first match of `pattern` on stdout. Rejects if the process ends without one. */
  const printed = (pattern) =>
    new Promise((resolve, reject) => {
      const look = () => pattern.test(output.stdout) && resolve(output.stdout.match(pattern));
      child.stdout.on('data', look);
      look();
      exited.then(({ stderr }) => reject(new Error(`The process ended: ${stderr}`)));
    });

  const kill = () => stop('SIGKILL');
  cleanUp(t, kill);
  return { child, output, exited, printed, stop, kill };
}

/** `secops-alerts ARGS` as a process: `{ child, output, exited, printed, stop, kill }`. */
export const startCli = (t, args, options = {}) => startProcess(t, [CLI, ...args], options);

/** Runs `secops-alerts ARGS` to its end: `{ code, stdout, stderr }`. */
export const runCli = (t, args, options) => startCli(t, args, options).exited;

/** A server process on `storage` that can be killed, with its `url`. It reaches only the simulator. */
export async function spawnServer(t, { storage, env, settings = {}, simulatorUrl, ...options }) {
  const started = startProcess(t, [SERVER, simulatorUrl ?? '', JSON.stringify(settings)], {
    ...options,
    env: { ...TEST_ENV, ...storage.env, ...env },
  });
  const [, url] = await started.printed(/Listening on (\S+)\n/);
  return { ...started, url };
}
