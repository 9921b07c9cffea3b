import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';

import { alertPath, machine, onTop, openAlertAs, stageAlert, showing } from './support/incident.js';
import {
  alertRows,
  assertAccessible,
  enterDemo,
  openPhone,
  skip,
  startSandbox,
} from './support/index.js';

describe('access to the detail screens and their sheets', { skip }, () => {
  let sandbox;
  let alert;
  let finding;

  before(async () => {
    sandbox = await startSandbox({ empty: true });
    const ip = '203.0.113.9';
    finding = await stageAlert(sandbox, 'C2', { title: 'Known server', ip, port: 443 });
    alert = await stageAlert(sandbox, 'E2', {
      title: 'Suspicious remote execution on two servers that share an administrator account',
      description: 'A remote shell was opened. '.repeat(30),
      remediation: ['Reset the password.'],
      hosts: [machine('app-1'), machine('app-2')],
      user: 'adm-ops',
      chain: [['C:\\Windows\\System32\\cmd.exe', 'cmd.exe /c whoami /all']],
      technique: ['T1021'],
      ip,
    });
    await sandbox.api('POST', `${alertPath(alert)}/actions`, { action: 'comment', body: 'On it.' });
  });
  after(() => sandbox.stop());

  async function checkSheet(page, opener, ready) {
    await onTop(page, opener).click();
    await onTop(page, ready).click({ trial: true });
    await assertAccessible(page);
    await page.getByTestId('sheet-close').click();
  }

  for (const colorScheme of ['light', 'dark']) {
    test(`axe finds nothing on an alert, its sheets and its host in ${colorScheme}`, async (t) => {
      const page = await openPhone(t, { colorScheme });
      await openAlertAs(page, sandbox, 'admin', alert);
      await page.getByTestId('raw-toggle').click();
      await showing(page, 'alert-detail-deliveries', 'No webhook');
      await assertAccessible(page);

      await checkSheet(page, 'indicator-shared', 'related-alert');
      await checkSheet(page, 'action-status', 'status-choice-resolved');
      await checkSheet(page, 'action-assign', 'assign-member');
      await checkSheet(page, 'action-comment', 'comment-submit');
      await checkSheet(page, 'action-isolate', 'host-choice-row');

      await onTop(page, 'alert-detail-host').click();
      await page.getByTestId('host-detail-containment').waitFor();
      await assertAccessible(page);
      await checkSheet(page, 'action-isolate', 'confirm-submit');
    });

    test(`axe finds nothing on a finding, its resource and the audit log in ${colorScheme}`, async (t) => {
      const page = await openPhone(t, { colorScheme });
      await openAlertAs(page, sandbox, 'admin', finding);
      await checkSheet(page, 'action-archive', 'confirm-submit');
      await page.getByTestId('alert-detail-resource').click();
      await page.getByTestId('related-resource').waitFor();
      await assertAccessible(page);

      await page.goto(`${sandbox.url}/app/audit`);
      await showing(page, 'audit-row', 'On it.');
      await assertAccessible(page);
      await checkSheet(page, 'audit-filter-group', 'sheet-close');
    });

    test(`axe finds nothing on a bulk close or a typed assignee in ${colorScheme}`, async (t) => {
      const page = await openPhone(t, { colorScheme });
      await enterDemo(page, sandbox);
      await page.getByTestId('alert-list-select').click();
      await alertRows(page).first().click();
      await page.getByTestId('alert-list-bulk-status').click();
      await checkSheet(page, 'alert-list-bulk-status-resolved', 'confirm-submit');

      await enterDemo(page, sandbox);
      await alertRows(page, ', Falcon').first().click();
      await checkSheet(page, 'action-assign', 'assign-submit');
    });
  }

  test('at 200% text nothing spills sideways, and Isolate needs no scrolling', async (t) => {
    const [width, height] = [360, 640];
    const page = await openPhone(t, { width, height, textScale: 2 });
    await openAlertAs(page, sandbox, 'member', alert);

    const isolate = await page.getByTestId('action-isolate').boundingBox();
    assert.ok(isolate.y + isolate.height <= height);
    const spilling = await page
      .getByTestId('alert-detail')
      .locator('*')
      .evaluateAll(
        (elements, edge) =>
          elements.filter((e) => e.getBoundingClientRect().right > edge).map((e) => e.textContent),
        width,
      );
    assert.deepEqual(spilling, []);
  });
});
