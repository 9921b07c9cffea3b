import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const BROWSER_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

export const ROOT = join(import.meta.dirname, '../..');
export const APP_DIR = process.env.SECOPS_APP_DIR ?? join(ROOT, 'apps/mobile/dist');

const onPath = (process.env.PATH ?? '')
  .split(delimiter)
  .flatMap((folder) => BROWSER_NAMES.map((name) => join(folder, name)));

export const CHROMIUM = process.env.SECOPS_CHROMIUM ?? onPath.find((path) => existsSync(path));

function whatIsMissing() {
  if (!CHROMIUM) return 'needs Chromium on PATH or in SECOPS_CHROMIUM';
  if (!existsSync(join(APP_DIR, 'index.html'))) {
    return "needs the app's web build: npm run build -w apps/mobile";
  }
  return false;
}

/** For node:test's `skip` option: false, or why browser tests cannot run here. */
export const skip = whatIsMissing();
