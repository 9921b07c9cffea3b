import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';

import {
  assertAccessible,
  enterDemo,
  openPhone,
  raiseAlerts,
  signInAs,
  skip,
  startSandbox,
  storedOnDevice,
} from './support/index.js';

const inboxRows = (page, hasText) => page.getByTestId('inbox-row').filter({ hasText });
const inboxTab = (page, label) =>
  page.getByTestId('nav-tab-inbox').and(page.getByLabel(label, { exact: true }));

async function sendTestPage(page) {
  await page.getByTestId('nav-tab-settings').click();
  await page.getByTestId('settings-test-page').click();
  await page.getByTestId('toast').filter({ hasText: 'Test page' }).waitFor();
}

describe('pages', { skip }, () => {
  let sandbox;
  before(async () => (sandbox = await startSandbox({ empty: true })));
  after(() => sandbox.stop());

  test('a test page and a new alert reach the Inbox, outlast a reload, and open', async (t) => {
    const page = await openPhone(t);
    await signInAs(page, sandbox, 'member');
    await page.getByTestId('nav-tab-inbox').click();
    await page.getByTestId('inbox-empty').waitFor();
    await assertAccessible(page);

    await sendTestPage(page);
    await assertAccessible(page);
    const [alert] = await raiseAlerts(sandbox, 'E1', 1, { severity: 'critical', status: 'new' });
    await inboxTab(page, 'Inbox, 2').click();
    await inboxRows(page, alert.title).waitFor();
    await assertAccessible(page);

    await page.reload();
    await inboxRows(page, alert.title).click();
    await page.getByTestId('alert-detail-title').filter({ hasText: alert.title }).waitFor();
    await page.getByTestId('nav-header-back').filter({ visible: true }).click();
    await inboxTab(page, 'Inbox, 1').waitFor();
    await page.getByTestId('inbox-read-all').click();
    await inboxTab(page, 'Inbox').waitFor();
    assert.equal(await inboxRows(page).count(), 2);
  });

  test("Demo's pages are in memory only, and read in the dark at 200% text", async (t) => {
    const page = await openPhone(t, { colorScheme: 'dark', textScale: 2 });
    await enterDemo(page, sandbox);
    await sendTestPage(page);
    await page.getByTestId('nav-tab-inbox').click();
    await inboxRows(page, 'Pages reach this device').waitFor();
    await assertAccessible(page);
    assert.doesNotMatch(await storedOnDevice(page), /receivedAt|pushToken/);
  });
});
