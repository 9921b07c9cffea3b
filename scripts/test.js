import { globSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { pipeline } from 'node:stream/promises';
import { run as runNodeTests } from 'node:test';
import { spec } from 'node:test/reporters';
import { fail } from './launcher.js';
import { hasLocalPostgres, startLocalPostgres } from './localPostgres.js';
import { ROOT, run } from './setup.js';

const FILE_TIMEOUT_MS = 15 * 60_000;
const skipped = new Map();

async function nodeSuite(patterns, concurrency) {
  const exclude = (path) => path.endsWith('node_modules');
  const files = globSync(patterns, { cwd: ROOT, exclude }).sort();
  let passed = true;
  const events = runNodeTests({ files, concurrency, timeout: FILE_TIMEOUT_MS });
  events.on('test:fail', () => (passed = false));
  events.on('test:pass', ({ skip }) => skip && skipped.set(skip, (skipped.get(skip) ?? 0) + 1));
  await pipeline(events.compose(spec), process.stdout, { end: false });
  return passed;
}

const cores = availableParallelism();
const SUITES = {
  core: () => nodeSuite(['packages/**/*.test.js', 'scripts/*.test.js'], cores),
  server: () => nodeSuite(['apps/server/**/*.test.js'], cores),
  app: () => run('npm', ['test', '--silent', '--workspace', 'apps/mobile']),
  // Each browser test file runs a server and a Chromium of its own.
  browser: () => nodeSuite(['e2e/**/*.test.js'], Math.ceil(cores / 2)),
};

const asked = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(SUITES);
const unknown = asked.find((name) => !(name in SUITES));
if (unknown) fail(`There is no suite "${unknown}". Choose from ${Object.keys(SUITES).join(', ')}.`);

process.on('SIGINT', () => process.exit(130));
if (asked.includes('server') && !process.env.SECOPS_TEST_POSTGRES_URL && hasLocalPostgres()) {
  process.env.SECOPS_TEST_POSTGRES_URL = (await startLocalPostgres()).url;
}

const failed = [];
for (const name of asked) {
  console.log(`\n== ${name} ==`);
  if (!(await SUITES[name]())) failed.push(name);
}

for (const [reason, count] of skipped) console.log(`Skipped ${count}: ${reason}`);
if (failed.length > 0) fail(`Failed suites: ${failed.join(', ')}`);

const mayBeSkipped = (reason) =>
  !process.env.SECOPS_SAMPLES_DIR && /SECOPS_SAMPLES_DIR/.test(reason);
if (process.env.SECOPS_TEST_SKIPS === 'refuse' && ![...skipped.keys()].every(mayBeSkipped)) {
  fail('Tests were skipped that must run here.');
}
console.log(`Passed suites: ${asked.join(', ')}`);
