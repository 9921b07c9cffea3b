import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';

import { eventually } from '#core/testing/eventually.js';

import {
  alertPath,
  confirmByTyping,
  machine,
  onTop,
  showing,
  stageAlert,
} from './support/incident.js';
import {
  alertRows,
  assertAccessible,
  assertListed,
  openPhone,
  skip,
  startSandbox,
  storedOnDevice,
} from './support/index.js';
import { backdateTrial, connect, fillConnection, startTrial } from './support/personal.js';

describe('Personal mode', { skip }, () => {
  let sandbox;
  let newest;
  before(async () => {
    sandbox = await startSandbox({ empty: true });
    const raise = (title, severity, minutesAgo) =>
      stageAlert(sandbox, 'E1', {
        title,
        severity,
        at: Date.now() - minutesAgo * 60_000,
        hosts: [machine(`${severity}-1`)],
      });
    [newest] = await Promise.all([
      raise('Odd script', 'low', 1),
      raise('Ransom note', 'critical', 20),
      raise('Memory dump', 'high', 40),
    ]);
  });
  after(() => sandbox.stop());

  async function onTrial(t, options) {
    const page = await openPhone(t, options);
    await startTrial(page, sandbox);
    return page;
  }
  const tap = (page, testId) => onTop(page, testId).click();
  const untilStored = (page, text) =>
    eventually(async () => (await storedOnDevice(page)).includes(text));

  test('acceptance 1: a fresh install has no sources, and a button to connect one', async (t) => {
    const page = await openPhone(t);
    await page.goto(`${sandbox.url}/app/`);
    await tap(page, 'mode-select-personal');
    await page.getByTestId('trial-start-screen').waitFor();
    await assertAccessible(page);
    await tap(page, 'trial-start-begin');
    await page.getByTestId('connections-screen').waitFor();
    await tap(page, 'nav-tab-alert-list');
    await showing(page, 'alert-list-empty', 'No sources connected');
    await tap(page, 'alert-list-empty-action');
    await page.getByRole('tab', { name: 'Connections', selected: true }).waitFor();
    await assertAccessible(page);
  });

  test('acceptance 2: a bad key is refused, and saved only after a confirmation', async (t) => {
    const page = await onTrial(t, { colorScheme: 'dark' });
    await fillConnection(page, sandbox, 'C2', { secretAccessKey: 'not-the-key' });
    await tap(page, 'connection-form-test');
    await showing(page, 'connection-form-outcome', /Keys refused.*secret/i);
    await assertAccessible(page);

    await tap(page, 'connection-form-save');
    await tap(page, 'question-back');
    assert.equal(await page.getByTestId('connections-row').count(), 0);
    assert.doesNotMatch(await storedOnDevice(page), /GuardDuty/);

    await tap(page, 'connection-form-save');
    await tap(page, 'question-confirm');
    await showing(page, 'connections-row', /GuardDuty.*Keys refused/);

    await tap(page, 'connections-row');
    await tap(page, 'connection-form-delete');
    await tap(page, 'question-confirm');
    await page.getByTestId('connections-row').waitFor({ state: 'detached' });
  });

  test('the form names missing fields, and asks before dropping what was typed', async (t) => {
    const page = await onTrial(t);
    await tap(page, 'connections-add-e1');
    await page.getByTestId('connection-form-client-id').fill('half');
    await tap(page, 'connection-form-save');
    await showing(page, 'connection-form-client-secret-error', 'Client secret is required');
    await tap(page, 'nav-header-back');
    await tap(page, 'question-confirm');
    await page.getByTestId('connection-form-screen').waitFor({ state: 'detached' });
  });

  test('acceptance 3: a valid key lists alerts with severities, newest first', async (t) => {
    const page = await onTrial(t);
    const { clientSecret } = await connect(page, sandbox, 'E1');
    await showing(page, 'connections-row', 'Connected');
    await tap(page, 'nav-tab-alert-list');
    await tap(page, 'alert-list-refresh');
    await assertListed(page, ['Odd script', 'Ransom note', 'Memory dump']);
    for (const row of [/^Low.*Odd script/, /^Critical.*Ransom note/, /^High.*Memory dump/])
      await alertRows(page, row).waitFor();
    assert.equal((await storedOnDevice(page)).includes(clientSecret), false);
  });

  test('acceptance 9: a switch to Organization removes keys and cached alerts', async (t) => {
    const page = await onTrial(t);
    await connect(page, sandbox, 'E1');
    await connect(page, sandbox, 'C2');
    await untilStored(page, 'Ransom note');
    await tap(page, 'nav-tab-settings');
    await tap(page, 'settings-switch-mode');
    await tap(page, 'settings-switch-confirm');
    await tap(page, 'mode-select-org');
    await page.getByTestId('sign-in-back').waitFor();
    assert.doesNotMatch(await storedOnDevice(page), /Ransom note|Falcon|GuardDuty/);

    // Keys left in the keychain would bring their connections back. The trial carries on.
    await tap(page, 'sign-in-back');
    await tap(page, 'mode-select-personal');
    await showing(page, 'alert-list-empty', 'No sources connected');
  });

  test('acceptance 10: an ended trial shows the paywall and no alerts, by link too', async (t) => {
    const page = await onTrial(t);
    await connect(page, sandbox, 'E1');
    await tap(page, 'nav-tab-alert-list');
    await alertRows(page, 'Memory dump').click();
    await tap(page, 'action-isolate');
    await confirmByTyping(page, 'high-1');
    await untilStored(page, '"containment":"contain');

    await backdateTrial(page, 8);
    await page.goto(`${sandbox.url}/app${alertPath(newest)}`);
    await showing(page, 'paywall-isolated', /high-1/i);
    await assertAccessible(page);
    assert.doesNotMatch(await page.locator('body').textContent(), /Odd script|Ransom note/);
    assert.equal(await page.getByRole('tab').count(), 0);

    await tap(page, 'paywall-settings');
    await tap(page, 'settings-subscription');
    await showing(page, 'subscription-state', 'Expired');
    await tap(page, 'subscription-choose');
    await showing(page, 'alert-detail', 'Odd script');
  });

  test('a plan is chosen, changed, cancelled and reactivated from Settings', async (t) => {
    const page = await onTrial(t);
    await tap(page, 'nav-tab-settings');
    await tap(page, 'settings-subscription');
    await showing(page, 'subscription-state', 'Free trial');
    await tap(page, 'subscription-choose');
    await tap(page, 'plan-choice-annual');
    await tap(page, 'subscription-choose');
    await showing(page, 'subscription-plan', 'Yearly');
    await assertAccessible(page);
    await tap(page, 'subscription-cancel');
    await tap(page, 'question-confirm');
    await showing(page, 'subscription-state', 'Cancelled');
    await tap(page, 'subscription-reactivate');
    await showing(page, 'subscription-state', 'Active');
  });
});
