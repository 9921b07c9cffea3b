// Every npm script starts here: on a new enough Node, with what it needs installed and built.
import { join } from 'node:path';
import { fail, launch } from './launcher.js';
import { build, install, ROOT, run } from './setup.js';

const [task, ...args] = process.argv.slice(2);

async function runTools(...commands) {
  await install();
  for (const [tool, ...toolArgs] of commands) {
    if (!(await run(join(ROOT, 'node_modules/.bin', tool), toolArgs))) fail(`${tool} failed.`);
  }
}

const afterBuild = (script) => () => build().then(() => import(script));

const TASKS = {
  build,
  async cli() {
    await (['sandbox', 'serve'].includes(args[0]) ? build() : install());
    await import('../apps/server/cli/main.js');
  },
  test: afterBuild('./test.js'),
  bench: afterBuild('../bench/run.js'),
  screenshots: afterBuild('./screenshots.js'),
  lint: () => runTools(['eslint', '.', '--max-warnings=0'], ['prettier', '--check', '.']),
  format: () => runTools(['prettier', '--write', '--log-level=warn', '.']),
  async bundle() {
    await install();
    if (!(await run('npm', ['run', 'bundle', '--workspace', 'apps/mobile']))) fail('expo failed.');
  },
};

await launch(() => {
  // What follows reads the command line as its own.
  process.argv.splice(2, 1);
  return TASKS[task]();
});
