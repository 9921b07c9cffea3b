import { buildRecord } from '#core/demo/records/build.js';
import { sourceOf } from '#core/sources/registry.js';
import { eventually } from '#core/testing/eventually.js';
import { ACTIONS } from '#core/triage/requests.js';

import { signInAs } from './app.js';

export const machine = (name, fields) => ({
  name,
  os: 'Windows Server 2022',
  role: 'Server',
  domain: 'corp.example',
  ip: '192.0.2.10',
  ...fields,
});

const USUAL = {
  E1: {},
  E2: {},
  C1: { type: 'VM_Suspicious', resource: { kind: 'Virtual Machine', group: 'prod', name: 'vm-1' } },
  C2: { type: 'Backdoor:EC2/C&CActivity.B!DNS' },
};

/**
 * Raises an alert at a simulated vendor and resolves with it once the server has it.
 * `event` is as for `buildRecord`; `raw` adds to or overrides the native record's fields.
 */
export async function stageAlert(sandbox, source, { raw, ...event }) {
  const usual = { key: event.title, at: Date.now(), severity: 'high', ...USUAL[source] };
  const hosts = [machine('app-1', { instanceId: source === 'C2' ? 'i-0aaaa1111' : undefined })];
  const record = { ...buildRecord(source, { ...usual, hosts, ...event }), ...raw };
  await sandbox.putAlerts(source, [record]);
  const { id } = sourceOf(source).normalise(record);
  return eventually(() => sandbox.api('GET', alertPath({ id })));
}

export const alertPath = ({ id }) => `/alerts/${encodeURIComponent(id)}`;

/** Signs in by way of the alert's link, and waits for its details. */
export async function openAlertAs(page, sandbox, role, alert) {
  await signInAs(page, sandbox, role, { path: alertPath(alert) });
  await page.getByTestId('alert-detail').waitFor();
}

/** Screens stay mounted under the one on top, which comes last in the page. */
export const onTop = (page, testId) => page.getByTestId(testId).last();

export const showing = (page, testId, text) =>
  page.getByTestId(testId).filter({ hasText: text }).last().waitFor();

export async function confirmByTyping(page, name) {
  await page.getByTestId('confirm-typed').fill(name);
  await page.getByTestId('confirm-submit').click();
}

export const offeredActions = (page) =>
  page.getByTestId(/^action-/).evaluateAll((buttons) => buttons.map((b) => b.dataset.testid));

/** What analysts did to an alert or a host, newest first. */
export async function auditOf(sandbox, targetId) {
  const query = new URLSearchParams({ targetId, action: ACTIONS });
  const { items } = await sandbox.api('GET', `/audit?${query}`);
  return items.map(({ action, result }) => `${action} ${result}`);
}
