import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';

import { splitId } from '#core/alerts/ids.js';

import {
  auditOf,
  confirmByTyping,
  machine,
  offeredActions,
  onTop,
  openAlertAs,
  stageAlert,
  showing,
} from './support/incident.js';
import { openPhone, skip, startSandbox } from './support/index.js';

describe('isolating and releasing a host', { skip }, () => {
  let sandbox;
  before(async () => (sandbox = await startSandbox({ empty: true })));
  after(() => sandbox.stop());
  const raise = (source, event) => stageAlert(sandbox, source, event);
  const hostPath = (hostId) => `/hosts/${splitId(hostId).source}/${splitId(hostId).nativeId}`;
  const setHost = (hostId, flag, value) =>
    sandbox.control('PUT', `${hostPath(hostId)}/${flag}`, value);
  const machineActions = (hostId) =>
    sandbox.control('GET', `/machine-actions?hostId=${splitId(hostId).nativeId}`);

  test('acceptance 4: a host goes from containing to contained, with an ok record', async (t) => {
    const hosts = [machine('dc-9', { role: 'Domain Controller' })];
    const alert = await raise('E1', { title: 'Directory database copied', hosts });
    // The host sleeps until the test has seen the state in between.
    await setHost(alert.hostId, 'online', false);
    const page = await openPhone(t);
    await openAlertAs(page, sandbox, 'admin', alert);

    await page.getByTestId('action-isolate').click();
    await showing(page, 'confirm-sheet', /DC-9.*domain controller.*Server 2022.*Last seen.*Falcon/);
    assert.match(await page.getByTestId('confirm-reason').inputValue(), /Directory database/);
    await confirmByTyping(page, 'dc-9');
    await showing(page, 'alert-detail-containment', 'Containing');
    await showing(page, 'timeline-event', 'Isolation of DC-9 requested');
    assert.deepEqual(await auditOf(sandbox, alert.hostId), ['isolate pending']);

    await setHost(alert.hostId, 'online', true);
    await showing(page, 'alert-detail-containment', 'Contained');
    await showing(page, 'timeline-event', 'DC-9 is isolated');
    assert.equal((await sandbox.control('GET', hostPath(alert.hostId))).status, 'contained');
    assert.deepEqual(await auditOf(sandbox, alert.hostId), ['isolate ok']);

    await onTop(page, 'nav-header-back').click();
    await page.getByTestId('nav-tab-audit-log').click();
    await showing(page, 'audit-row', /Isolate host.*OK.*DC-9/);
  });

  test("of several hosts only the chosen one is isolated, after Defender's warning", async (t) => {
    const hosts = [machine('hv-1'), machine('hv-2')];
    const alert = await raise('E2', { title: 'Lateral movement', hosts });
    const page = await openPhone(t);
    await openAlertAs(page, sandbox, 'member', alert);

    await page.getByTestId('action-isolate').click();
    await page.getByTestId('host-choice-row').filter({ hasText: 'hv-2' }).click();
    await showing(page, 'confirm-warning', /VPN.*Hyper-V/);
    await confirmByTyping(page, 'hv-1.corp.example');
    await page.getByTestId('confirm-typed-error').waitFor();
    await page.getByTestId('confirm-reason').fill('Source of the spread');
    await confirmByTyping(page, 'hv-2.corp.example');
    await showing(page, 'alert-detail-host', /hv-2.*Contained/);

    const [first, second] = await Promise.all(alert.hosts.map(({ id }) => machineActions(id)));
    assert.deepEqual(first, []);
    assert.equal(second.length, 1);
    assert.match(second[0].requestorComment, /: Source of the spread$/);
  });

  test('a host isolated in the console meanwhile is noticed, and released from its page', async (t) => {
    const alert = await raise('E1', { title: 'Someone was faster', hosts: [machine('web-3')] });
    const page = await openPhone(t);
    await openAlertAs(page, sandbox, 'member', alert);
    await page.getByTestId('alert-detail-host').click();
    await showing(page, 'host-detail-containment', 'Not contained');

    await setHost(alert.hostId, 'contained', true);
    await onTop(page, 'action-isolate').click();
    await showing(page, 'confirm-needless', 'already isolated');
    assert.ok(await page.getByTestId('confirm-submit').isDisabled());
    await page.getByTestId('sheet-close').click();
    assert.deepEqual(await offeredActions(page.getByTestId('host-detail')), ['action-release']);

    await onTop(page, 'action-release').click();
    await confirmByTyping(page, 'web-3');
    await showing(page, 'host-detail-containment', 'Not contained');
    assert.deepEqual(await auditOf(sandbox, alert.hostId), ['release ok']);
  });

  test("a failure at the vendor stays in view after the host's true state is read", async (t) => {
    const alert = await raise('E2', { title: 'Stubborn host', hosts: [machine('old-1')] });
    await sandbox.control('PATCH', '/settings/E2', { machineActionOutcome: 'Failed' });
    t.after(() => sandbox.control('PATCH', '/settings/E2', { machineActionOutcome: null }));
    const page = await openPhone(t);
    await openAlertAs(page, sandbox, 'member', alert);

    await page.getByTestId('action-isolate').click();
    await confirmByTyping(page, 'old-1.corp.example');
    await showing(page, 'alert-detail-containment', 'Request failed');
    await page.getByTestId('alert-detail-host').click();
    const host = page.getByTestId('host-detail');
    await showing(page, 'host-detail-containment', 'Not contained');
    assert.match(
      await host.getByTestId('action-failure').innerText(),
      /Isolation failed · old-1.*\n.*fail/i,
    );
    assert.ok(await host.getByTestId('action-isolate').isEnabled());
    assert.deepEqual(await auditOf(sandbox, alert.hostId), ['isolate failed']);
  });

  test('backing out of the confirmation sends nothing, and offline it does not open', async (t) => {
    const alert = await raise('E1', { title: 'Second thoughts', hosts: [machine('pay-1')] });
    const page = await openPhone(t);
    await openAlertAs(page, sandbox, 'member', alert);

    await page.getByTestId('action-isolate').click();
    await page.getByTestId('confirm-typed').fill('pay-1');
    await page.getByTestId('sheet-close').click();
    await page.context().setOffline(true);
    await page.getByTestId('action-isolate').click();
    await showing(page, 'action-failure', 'No connection, action not sent');

    assert.equal(await page.getByTestId('confirm-sheet').count(), 0);
    assert.deepEqual(await auditOf(sandbox, alert.hostId), []);
    assert.equal((await sandbox.control('GET', hostPath(alert.hostId))).status, 'normal');
  });
});
