import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import {
  alertRows,
  launchBrowser,
  newPhone,
  signInAs,
  startSandbox,
} from '../e2e/support/index.js';
import { ROOT } from './setup.js';

const FOLDER = join(ROOT, 'docs', 'images');
const PHONE = { width: 390, height: 800, deviceScaleFactor: 1.5 };
const STORY_ALERT = 'Credentials dumped from LSASS';

async function shoot(page, name) {
  // Fonts, icons and the guard against double taps all settle within this.
  await page.waitForTimeout(1000);
  await page.screenshot({ path: join(FOLDER, `${name}.png`) });
}

async function openList(browser, sandbox, colorScheme) {
  const page = await newPhone(browser, { ...PHONE, colorScheme });
  await signInAs(page, sandbox, 'member');
  await alertRows(page).first().waitFor();
  return page;
}

async function openStoryAlert(page) {
  await page.getByTestId('alert-list-search').fill(STORY_ALERT);
  await alertRows(page, STORY_ALERT).first().click();
  await page.getByTestId('action-isolate').waitFor();
}

mkdirSync(FOLDER, { recursive: true });
const sandbox = await startSandbox();
const browser = await launchBrowser();
try {
  const light = await openList(browser, sandbox, 'light');
  await shoot(light, 'list');
  await openStoryAlert(light);
  await shoot(light, 'detail');

  const dark = await openList(browser, sandbox, 'dark');
  await openStoryAlert(dark);
  await dark.getByTestId('action-isolate').click();
  await dark.getByTestId('confirm-typed').waitFor();
  await shoot(dark, 'isolate');
} finally {
  await browser.close();
  await sandbox.stop();
}
