// Runs before anything is installed, so it imports only built-in modules.
import { spawn } from 'node:child_process';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import { fileURLToPath } from 'node:url';
import { fail } from './launcher.js';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

const WEB_BUILDS = { 'apps/mobile': 'the app', 'apps/portal': 'the portal' };
const NOT_BUILD_INPUT = /^(\..*|node_modules|dist|ios|android|testing|.*\.test\.js)$/;

// A surrounding `npm install -g` or `npm pack --dry-run` would pass its own settings down.
const OWN_NPM_SETTINGS = ['--prefix', ROOT, '--global=false', '--dry-run=false', '--json=false'];

/** Runs a command in the checkout and resolves to whether it succeeded. A signal ends both. */
export async function run(command, args, { stdio = 'inherit', env } = {}) {
  const child = spawn(command, args, {
    cwd: ROOT,
    stdio,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
  });
  const interrupt = () => {
    child.kill();
    process.exit(130);
  };
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, interrupt);
  const [code] = await once(child, 'exit');
  for (const signal of ['SIGINT', 'SIGTERM']) process.off(signal, interrupt);
  return code === 0;
}

// Progress goes to stderr, since stdout belongs to the command that was asked for.
async function step(title, args) {
  console.error(`${title}…`);
  const stdio = ['ignore', 2, 2];
  if (!(await run('npm', [...args, ...OWN_NPM_SETTINGS], { stdio }))) fail(`${title} failed.`);
}

const readPackages = (file) => JSON.parse(readFileSync(join(ROOT, file), 'utf8')).packages;

function isInstalled() {
  const record = 'node_modules/.package-lock.json';
  if (!existsSync(join(ROOT, record))) return false;
  const installed = readPackages(record);
  return Object.entries(readPackages('package-lock.json')).every(
    ([path, { version, optional, devOptional }]) =>
      !path.includes('node_modules/') ||
      optional ||
      devOptional ||
      (path in installed && installed[path].version === version),
  );
}

export async function install() {
  if (isInstalled()) return;
  await step('Installing packages (about a minute, once)', [
    'ci',
    '--ignore-scripts',
    '--include=dev',
  ]);
}

function* buildInputs(folder) {
  for (const entry of readdirSync(folder, { withFileTypes: true })) {
    if (NOT_BUILD_INPUT.test(entry.name)) continue;
    if (entry.isDirectory()) yield* buildInputs(join(folder, entry.name));
    else yield join(folder, entry.name);
  }
}

function digestOfInputs(workspace) {
  const hash = createHash('sha256');
  const sources = [workspace, 'packages/core'].flatMap((folder) => [
    ...buildInputs(join(ROOT, folder)),
  ]);
  for (const file of [join(ROOT, 'package-lock.json'), ...sources.sort()]) {
    hash.update(relative(ROOT, file)).update(readFileSync(file));
  }
  return hash.digest('hex');
}

/** Installs, and makes each web build whose sources have changed since it was last made. */
export async function build() {
  await install();
  const builds = Object.entries(WEB_BUILDS).map(async ([workspace, name]) => {
    const stamp = join(ROOT, workspace, 'dist', '.inputs');
    const digest = digestOfInputs(workspace);
    if (existsSync(stamp) && readFileSync(stamp, 'utf8') === digest) return;
    await step(`Building ${name}`, ['run', 'build', '--workspace', workspace]);
    writeFileSync(stamp, digest);
  });
  await Promise.all(builds);
}
