import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';

import { startReceiver } from '#server/webhooks/receiver.js';

import { alertPath, machine, onTop, openAlertAs, stageAlert, showing } from './support/incident.js';
import { openPhone, signInAs, skip, startSandbox, vendorPath } from './support/index.js';

describe('Alert Detail', { skip }, () => {
  let sandbox;
  before(async () => (sandbox = await startSandbox({ empty: true })));
  after(() => sandbox.stop());
  const raise = (source, event) => stageAlert(sandbox, source, event);
  const textOf = (page, testId) => onTop(page, testId).innerText();

  test('the first screen says what ran, as whom, where and whether it was blocked', async (t) => {
    const alert = await raise('E1', {
      title: 'Credentials read from memory',
      score: 65,
      user: 'svc-backup',
      hosts: [machine('fin-db-1')],
      chain: [
        ['C:\\Windows\\System32\\cmd.exe', 'cmd.exe /c start.bat'],
        ['C:\\Temp\\dump.exe', 'dump.exe --lsass'],
      ],
      tactic: 'Credential Access',
      technique: ['T1003', 'OS Credential Dumping'],
    });
    const page = await openPhone(t, { height: 640 });
    await openAlertAs(page, sandbox, 'member', alert);

    const bar = await page.getByTestId('action-status').boundingBox();
    const answers = {
      outcome: /Not blocked/,
      command: /dump\.exe --lsass/,
      user: /svc-backup/,
      host: /FIN-DB-1/,
    };
    for (const [part, answer] of Object.entries(answers)) {
      assert.match(await textOf(page, `alert-detail-${part}`), answer);
      const { y, height } = await page.getByTestId(`alert-detail-${part}`).boundingBox();
      assert.ok(y + height <= bar.y, `${part} is above the action bar`);
    }
    const isolate = await page.getByTestId('action-isolate').boundingBox();
    assert.ok(isolate.y + isolate.height <= 640);

    assert.match(await textOf(page, 'alert-detail-reason'), /65\/100 is Medium\. Falcon says High/);
    assert.match(await textOf(page, 'alert-detail-processes'), /start\.bat[^]*--lsass/);
    assert.match(await textOf(page, 'alert-detail-mitre'), /Credential Access[^]*T1003/);
  });

  test('an unrated alert says so, and hostile text stays text', async (t) => {
    const alert = await raise('E2', {
      title: 'Opened invoice\u202Efdp.exe',
      severity: undefined,
      description: '<img src=x onerror=alert(1)> see https://evil.example {{title}} $t(retry)',
      remediation: ['Reset the password.'],
      raw: { alertWebUrl: 'https://security.microsoft.com.evil.example/a', incidentWebUrl: null },
    });
    const page = await openPhone(t);
    await openAlertAs(page, sandbox, 'member', alert);

    assert.equal(await textOf(page, 'alert-detail-title'), 'Opened invoice[U+202E]fdp.exe');
    assert.match(await textOf(page, 'alert-detail-severity'), /Unrated/);
    assert.match(await textOf(page, 'alert-detail-reason'), /ranked as Medium/);
    assert.ok((await textOf(page, 'alert-detail-description')).includes(alert.description));
    assert.match(await textOf(page, 'alert-detail-remediation'), /Reset the password/);
    assert.equal(await page.getByTestId('alert-detail').locator('a, img').count(), 0);
    assert.doesNotMatch(alert.deepLink ?? '', /evil/);
  });

  test('an indicator copies on tap and leads to the other alerts that carry it', async (t) => {
    const ip = '203.0.113.77';
    await raise('C2', { title: 'Instance calls a known server', ip, port: 443 });
    const alert = await raise('E2', { title: 'Beacon', ip, hosts: [machine('hr-lt-4')] });
    const page = await openPhone(t, { permissions: ['clipboard-read', 'clipboard-write'] });
    await openAlertAs(page, sandbox, 'viewer', alert);

    const indicator = page.getByTestId('indicator').filter({ hasText: ip });
    await indicator.getByTestId('indicator-copy').click();
    await showing(page, 'toast', 'Copied');
    assert.equal(await page.evaluate(() => navigator.clipboard.readText()), ip);

    await indicator.getByText('In 1 other alert').click();
    await page.getByTestId('indicator-sheet').getByTestId('related-alert').click();
    await showing(page, 'alert-detail-title', 'Instance calls a known server');
  });

  test('one machine is linked across vendors, on the alert, its host and its resource', async (t) => {
    const build = machine('build-7', { instanceId: 'i-0b1d0000000000007' });
    await raise('C2', { title: 'Same instance', hosts: [build] });
    await raise('E2', { title: 'Same DNS name', hosts: [machine('build-7')] });
    await raise('E2', {
      title: 'Lookalike',
      hosts: [machine('build-7', { domain: 'lab.example' })],
    });
    const alert = await raise('E1', { title: 'Miner started', hosts: [build] });
    const page = await openPhone(t);
    await openAlertAs(page, sandbox, 'viewer', alert);

    await showing(page, 'related-instance', 'Same instance');
    await showing(page, 'related-dns', /Possibly the same.*Same DNS name/);
    assert.equal(await page.getByTestId('related-alert').count(), 2);

    await page.getByTestId('alert-detail-host').click();
    const host = page.getByTestId('host-detail');
    await host.getByTestId('related-host').getByText('Miner started').waitFor();
    await host.getByTestId('related-instance').getByTestId('related-alert').click();
    await showing(page, 'alert-detail-title', 'Same instance');

    await onTop(page, 'alert-detail-resource').click();
    const resource = page.getByTestId('resource-detail');
    await resource.getByTestId('related-resource').getByText('Same instance').waitFor();
    await resource.getByTestId('related-instance').getByText('Miner started').waitFor();
  });

  test('raw fields cost nothing until opened, and a search reaches the last of thousands', async (t) => {
    const events = Array.from({ length: 3000 }, (_, index) => `event-${index}`);
    const alert = await raise('E1', { title: 'Huge record', raw: { events } });
    const page = await openPhone(t);
    await openAlertAs(page, sandbox, 'viewer', alert);
    const fields = page.getByTestId('raw-field');
    assert.equal(await fields.count(), 0);

    await page.getByTestId('raw-toggle').click();
    await page.getByTestId('raw-more').waitFor();
    assert.equal(await fields.count(), 25);
    await page.getByTestId('raw-search').fill('EVENT-2999');
    await showing(page, 'raw-field', 'events[2999]');
    assert.equal(await fields.count(), 1);
  });

  test('changes in the console arrive live, and offline the alert is marked stale', async (t) => {
    const alert = await raise('E1', { title: 'Worked on elsewhere' });
    const page = await openPhone(t);
    await openAlertAs(page, sandbox, 'member', alert);

    await sandbox.control('PATCH', vendorPath(alert), { action: 'comment', body: 'Our own test.' });
    await showing(page, 'timeline-comment', 'Our own test.');
    await sandbox.control('PATCH', vendorPath(alert), { action: 'close' });
    await showing(page, 'alert-detail-status', 'Resolved');
    await showing(page, 'timeline-event', /Resolved.*In Falcon/);

    await page.context().setOffline(true);
    await showing(page, 'stale-notice', 'Offline');
    assert.equal(await textOf(page, 'alert-detail-title'), alert.title);
    await page.context().setOffline(false);
    await page.getByTestId('stale-notice').waitFor({ state: 'detached' });
  });

  test('a link opens a closed alert that the list hides, and explains an unknown one', async (t) => {
    const at = Date.now() - 60 * 86_400_000;
    const closed = await raise('C1', { title: 'Long closed', status: 'dismissed', at });
    const page = await openPhone(t);
    await signInAs(page, sandbox, 'member', { path: alertPath({ id: 'E1:never' }) });
    await showing(page, 'alert-detail-error', 'Alert not found');

    await page.goto(`${sandbox.url}/app${alertPath(closed)}`);
    await page.getByTestId('alert-detail').waitFor();
    assert.match(await textOf(page, 'alert-detail-status'), /Dismissed/);
  });

  test("an admin sees the alert's webhook deliveries, and a member does not", async (t) => {
    const receiver = await startReceiver();
    t.after(() => receiver.close());
    const endpoint = { url: receiver.url, label: 'Case system' };
    receiver.trust((await sandbox.api('POST', '/webhooks', endpoint)).secret);
    const alert = await raise('E1', { title: 'Sent on' });

    const admin = await openPhone(t);
    await openAlertAs(admin, sandbox, 'admin', alert);
    await showing(admin, 'delivery', /Case system.*Delivered.*1 attempt/);

    const member = await openPhone(t);
    await openAlertAs(member, sandbox, 'member', alert);
    assert.equal(await member.getByTestId('alert-detail-deliveries').count(), 0);
  });
});
