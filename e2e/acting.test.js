import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';

import {
  auditOf,
  confirmByTyping,
  offeredActions,
  onTop,
  openAlertAs,
  stageAlert,
  showing,
} from './support/incident.js';
import {
  alertRows,
  enterDemo,
  openPhone,
  signInAs,
  skip,
  startSandbox,
  vendorPath,
} from './support/index.js';

describe('acting on an alert', { skip }, () => {
  let sandbox;
  before(async () => (sandbox = await startSandbox({ empty: true })));
  after(() => sandbox.stop());
  const raise = (source, event) => stageAlert(sandbox, source, event);
  const atVendor = (alert) => sandbox.control('GET', vendorPath(alert));

  test('acceptance 5: a viewer gets no action buttons, whatever the source', async (t) => {
    const sources = ['E1', 'E2', 'C1', 'C2'];
    await Promise.all(sources.map((source) => raise(source, { title: `Read only ${source}` })));
    const page = await openPhone(t);
    await signInAs(page, sandbox, 'viewer');

    for (const source of sources) {
      await alertRows(page, `Read only ${source}`).click();
      await page.getByTestId('alert-detail').waitFor();
      assert.deepEqual(await offeredActions(page), []);
      await onTop(page, 'nav-header-back').click();
      await page.getByTestId('alert-detail').waitFor({ state: 'detached' });
    }
    await alertRows(page, 'Read only E1').click();
    await page.getByTestId('alert-detail-host').click();
    await page.getByTestId('host-detail-containment').waitFor();
    assert.deepEqual(await offeredActions(page), []);
  });

  test('acceptance 6: an archived finding leaves the open list', async (t) => {
    const title = `Instance is querying a domain ${'that has a very long story '.repeat(9)}`.trim();
    const finding = await raise('C2', { title });
    const page = await openPhone(t);
    await signInAs(page, sandbox, 'member');
    await alertRows(page, 'Instance is querying').click();
    await page.getByTestId('action-archive').click();
    assert.deepEqual(await offeredActions(page), ['action-archive']);

    await confirmByTyping(page, 'Instance');
    await page.getByTestId('confirm-typed-error').waitFor();
    assert.deepEqual(await auditOf(sandbox, finding.id), []);

    await confirmByTyping(page, 'instance is querying');
    await showing(page, 'alert-detail-status', 'Archived');
    assert.equal((await atVendor(finding)).service.archived, true);
    assert.deepEqual(await offeredActions(page), ['action-unarchive']);

    await onTop(page, 'nav-header-back').click();
    await page.getByTestId('alert-detail').waitFor({ state: 'detached' });
    await alertRows(page, 'Instance is querying').waitFor({ state: 'detached' });
  });

  test('acceptance 7: a comment is refused offline, and its draft is kept', async (t) => {
    const alert = await raise('E1', { title: 'Commented on in a tunnel' });
    const page = await openPhone(t);
    await openAlertAs(page, sandbox, 'member', alert);

    await page.context().setOffline(true);
    await page.getByTestId('action-comment').click();
    await page.getByTestId('comment-text').fill('Calling the owner.');
    await page.getByTestId('comment-submit').click();
    await showing(page, 'action-failure', 'No connection, action not sent');
    await page.getByTestId('sheet-close').click();

    await page.context().setOffline(false);
    await page.reload();
    await page.getByTestId('timeline-draft').click();
    assert.deepEqual(await auditOf(sandbox, alert.id), []);
    assert.equal(await page.getByTestId('comment-text').inputValue(), 'Calling the owner.');

    await page.getByTestId('comment-submit').click();
    await showing(page, 'timeline-comment', 'Calling the owner.');
    await page.getByTestId('timeline-draft').waitFor({ state: 'detached' });
    assert.equal(await page.getByTestId('timeline-comment').count(), 1);
    assert.match((await atVendor(alert)).comments[0].value, /^.+: Calling the owner\.$/);
  });

  test('acceptance 11: a Defender for Cloud alert offers only Set status', async (t) => {
    const alert = await raise('C1', { title: 'Unusual sign-in to a VM' });
    const page = await openPhone(t);
    await openAlertAs(page, sandbox, 'admin', alert);
    assert.deepEqual(await offeredActions(page), ['action-status']);

    await page.getByTestId('action-status').click();
    await page.getByTestId('status-choice-dismissed').click();
    await showing(page, 'alert-detail-status', 'Dismissed');
    assert.equal((await atVendor(alert)).properties.status, 'Dismissed');
  });

  test('a double tap acknowledges once, and the alert is assigned to a member', async (t) => {
    const alert = await raise('E2', { title: 'Taken in a hurry' });
    const page = await openPhone(t);
    await openAlertAs(page, sandbox, 'member', alert);

    await page.getByTestId('action-ack').dblclick();
    await showing(page, 'alert-detail-status', 'Acknowledged');
    await page.getByTestId('action-assign').click();
    await page.getByTestId('assign-member').filter({ hasText: '(me)' }).click();
    await showing(page, 'alert-detail-assignee', '@');

    assert.deepEqual(await auditOf(sandbox, alert.id), ['assign ok', 'ack ok']);
    assert.match((await atVendor(alert)).assignedTo, /@/);
  });

  test('a refusal by the vendor stays on screen, and the audit log filters to it', async (t) => {
    const alert = await raise('E1', { title: 'Refused by the vendor' });
    const page = await openPhone(t);
    await openAlertAs(page, sandbox, 'admin', alert);
    const refusal = { source: 'E1', route: 'write', type: 'status', status: 403 };
    await sandbox.control('POST', '/faults', refusal);

    await page.getByTestId('action-ack').click();
    await showing(page, 'action-failure', 'Acknowledge failed');
    await onTop(page, 'nav-header-back').click();
    await page.getByTestId('alert-detail').waitFor({ state: 'detached' });
    await alertRows(page, alert.title).click();
    await showing(page, 'action-failure', 'Acknowledge failed');
    await page.getByTestId('action-ack').click();
    await showing(page, 'alert-detail-status', 'Acknowledged');
    assert.equal(await page.getByTestId('action-failure').count(), 0);

    await onTop(page, 'nav-header-back').click();
    await page.getByTestId('nav-tab-audit-log').click();
    await showing(page, 'audit-row', /OK.*Refused by the vendor/);
    await page.getByTestId('audit-filter-result').click();
    await page.getByRole('radio', { name: 'Failed' }).click();
    await showing(page, 'audit-row', /Failed.*Refused by the vendor/);
    assert.equal(await page.getByTestId('audit-row').count(), 1);
    await page.getByTestId('audit-filter-group').click();
    await page.getByRole('radio', { name: 'Comments' }).click();
    await showing(page, 'audit-empty', 'No actions match');
  });

  test('without an organisation the assignee is typed', async (t) => {
    const page = await openPhone(t);
    await enterDemo(page, sandbox);
    await alertRows(page, ', Falcon').first().click();
    await page.getByTestId('action-assign').click();
    await page.getByTestId('assign-name').fill(' ');
    await page.getByTestId('assign-submit').click();
    await page.getByTestId('assign-name-error').waitFor();
    await page.getByTestId('assign-name').fill('Noor Haddad');
    await page.getByTestId('assign-submit').click();
    await showing(page, 'alert-detail-assignee', 'Noor Haddad');
  });
});
