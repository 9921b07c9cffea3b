// This file runs on Node 20, where better-sqlite3 crashes, so it imports only built-in modules.
import { spawn, spawnSync } from 'node:child_process';
import { existsSync, writeFileSync } from 'node:fs';
import { constants, homedir } from 'node:os';
import { delimiter, join } from 'node:path';

const OLDEST = { major: 22, minor: 13 };
const FETCHED_VERSION = '24.16.0';
const RELAUNCHED = 'SECOPS_RELAUNCHED';

/** Runs `main` on a Node that is new enough, starting this script again on another if need be. */
export async function launch(main) {
  const [major, minor] = process.versions.node.split('.').map(Number);
  if (major < OLDEST.major || (major === OLDEST.major && minor < OLDEST.minor)) {
    return relaunch(fetchNode());
  }
  if (process.env[RELAUNCHED]) {
    delete process.env[RELAUNCHED];
    // The channel closes only when the launcher was killed outright, and its fate is ours.
    process.on('disconnect', () => process.kill(process.pid, 'SIGKILL'));
    process.channel?.unref();
  }
  return main();
}

export function fail(message) {
  console.error(message);
  process.exit(1);
}

function fetchNode() {
  const cache = process.env.XDG_CACHE_HOME || join(homedir(), '.cache');
  const prefix = join(cache, 'secops-alerts', `node-${FETCHED_VERSION}`);
  const marker = join(prefix, '.installed');
  if (existsSync(marker)) return join(prefix, 'bin');

  const advice = `Node ${process.versions.node} is too old: install Node 24 (or ${OLDEST.major}.${OLDEST.minor} and later).`;
  if (spawnSync('micromamba', ['--version']).status !== 0) fail(advice);

  console.error(
    `Node ${process.versions.node} is too old. Installing ${FETCHED_VERSION} into ${prefix}…`,
  );
  const options = ['--yes', '--quiet', '--prefix', prefix, '--channel', 'conda-forge'];
  const { status } = spawnSync('micromamba', ['create', ...options, `nodejs=${FETCHED_VERSION}`], {
    stdio: ['ignore', 2, 2],
  });
  if (status !== 0) fail(advice);
  writeFileSync(marker, '');
  return join(prefix, 'bin');
}

function relaunch(binFolder) {
  const child = spawn(join(binFolder, 'node'), [...process.execArgv, ...process.argv.slice(1)], {
    stdio: ['inherit', 'inherit', 'inherit', 'ipc'],
    env: { ...process.env, [RELAUNCHED]: '1', PATH: binFolder + delimiter + process.env.PATH },
  });
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'])
    process.on(signal, () => child.kill(signal));
  child.on('exit', (code, signal) => process.exit(code ?? 128 + constants.signals[signal]));
}
