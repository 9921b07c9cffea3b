import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { openPhone } from './browser.js';
import { ROOT, skip as appSkip } from './requirements.js';

export const PORTAL_DIR = process.env.SECOPS_PORTAL_DIR ?? join(ROOT, 'apps/portal/dist');

const isBuilt = existsSync(join(PORTAL_DIR, 'index.html'));

/** For node:test's `skip` option: false, or why the portal's tests cannot run here. */
export const skip = isBuilt ? appSkip : "needs the portal's build: npm run build -w apps/portal";

/** A desktop browser for the length of test `t`. */
export const openDesktop = (t, options) =>
  openPhone(t, { width: 1280, height: 900, hasTouch: false, ...options });

/** The portal at `hashPath`, such as `/members`, signed in as the sandbox's admin. */
export async function openPortal(t, sandbox, hashPath = '/', options = {}) {
  const page = await openDesktop(t, options);
  await page.goto(`${sandbox.url}/portal/`);
  await page.getByRole('button', { name: 'Sign in as the sandbox admin' }).click();
  await page.getByRole('menuitem', { name: 'Members' }).waitFor();
  await page.goto(`${sandbox.url}/portal/#${hashPath.replace(/^#/, '')}`);
  return page;
}
