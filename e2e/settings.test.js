import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';

import { eventually } from '#core/testing/eventually.js';

import {
  alertRows,
  assertAccessible,
  enterDemo,
  openPhone,
  signInAs,
  skip,
  startSandbox,
  storedOnDevice,
} from './support/index.js';

const EMAIL = 'member@sandbox.example';

describe('Settings', { skip }, () => {
  let sandbox;
  before(async () => (sandbox = await startSandbox()));
  after(() => sandbox.stop());

  async function openAsMember(t, options) {
    const page = await openPhone(t, options);
    await signInAs(page, sandbox, 'member');
    await alertRows(page).first().waitFor();
    await page.getByTestId('nav-tab-settings').click();
    await page.getByTestId('settings').getByText(EMAIL).waitFor();
    return page;
  }

  for (const [look, options] of [
    ['the light theme', { colorScheme: 'light' }],
    ['the dark theme at 200% text', { colorScheme: 'dark', textScale: 2 }],
  ]) {
    test(`signing out warns of lost pages and forgets the member, in ${look}`, async (t) => {
      const page = await openAsMember(t, options);
      await assertAccessible(page);
      assert.ok((await storedOnDevice(page)).includes(EMAIL));

      await page.getByTestId('settings-sign-out').click();
      await page.getByText('this device gets no more pages').waitFor();
      await page.getByTestId('settings-sign-out-confirm').click({ trial: true });
      await assertAccessible(page);
      await page.getByTestId('settings-sign-out-confirm').click();
      await page.getByTestId('sign-in-sandbox-member').waitFor();
      await eventually(async () => !/sandbox\.example|E1:/.test(await storedOnDevice(page)));
    });
  }

  test('the theme and the opt-out outlive a mode switch and a restart', async (t) => {
    const page = await openAsMember(t, { colorScheme: 'light' });
    const ground = () =>
      page.getByTestId('settings').evaluate((node) => getComputedStyle(node).backgroundColor);
    const light = await ground();
    await page.getByTestId('settings-theme-dark').click();
    await page.getByTestId('settings-crash-reports').click();
    await eventually(async () => (await ground()) !== light);

    await page.getByTestId('settings-switch-mode').click();
    await page.getByTestId('settings-switch-confirm').click();
    await page.getByTestId('mode-select-demo').waitFor();
    await eventually(async () => !(await storedOnDevice(page)).includes(EMAIL));

    await enterDemo(page, sandbox);
    await page.getByTestId('nav-tab-settings').click();
    await page.getByRole('radio', { name: 'Dark', checked: true }).waitFor();
    await page.getByRole('checkbox', { name: /Send crash reports/, checked: false }).waitFor();
    assert.notEqual(await ground(), light);
  });

  test('Personal leads to the subscription, and its switch says what is erased', async (t) => {
    const page = await openPhone(t);
    await page.goto(`${sandbox.url}/app/`);
    await page.getByTestId('mode-select-personal').click();
    await page.getByTestId('trial-start-begin').click();
    await page.getByTestId('nav-tab-settings').click();
    await page.getByTestId('settings-subscription').waitFor();
    await assertAccessible(page);

    await page.getByTestId('settings-subscription').click();
    await page.getByRole('heading', { name: 'Subscription', level: 1 }).waitFor();
    await page.getByTestId('nav-header-back').click();
    await page.getByTestId('settings-switch-mode').click();
    await page.getByText('comments kept only on this device').waitFor();
    await page.getByTestId('settings-switch-confirm').click();
    await page.getByTestId('mode-select-org').waitFor();
  });

  test('Demo has no sign-out or subscription, and can be left', async (t) => {
    const page = await openPhone(t);
    await enterDemo(page, sandbox);
    await page.getByTestId('nav-tab-settings').click();
    await page.getByTestId('settings-switch-mode').waitFor();
    assert.equal(await page.getByTestId(/^settings-(sign-out|subscription)$/).count(), 0);
    await assertAccessible(page);

    await page.getByTestId('settings-switch-mode').click();
    await page.getByTestId('settings-switch-confirm').click();
    await page.getByTestId('mode-select-personal').waitFor();
  });
});
