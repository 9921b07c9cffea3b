import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { after, before, describe, test } from 'node:test';

import { Webhook } from 'standardwebhooks';

import { eventually } from '#core/testing/eventually.js';
import { startReceiver } from '#server/webhooks/receiver.js';

import { assertAccessible, raiseAlerts, startSandbox } from './support/index.js';
import { openPortal, skip } from './support/portal.js';

const button = (scope, name) => scope.getByRole('button', { name, exact: true });
const link = (scope, name) => scope.getByRole('link', { name, exact: true });
const rows = (page, name) => page.getByRole('region', { name }).locator('tbody tr');

async function confirm(page, name, fill) {
  await button(page, name).click();
  const dialog = page.getByRole('dialog');
  await fill?.(dialog);
  await button(dialog, name).click();
}

async function takeSecret(page) {
  const secret = await page.getByRole('textbox', { name: 'Signing secret' }).inputValue();
  await button(page, 'Done').click();
  return secret;
}

/** Contrast can be judged only once fades have ended. */
async function assertSettledAndAccessible(page) {
  await page.waitForFunction(() => document.getAnimations().length === 0);
  await assertAccessible(page);
}

describe('webhooks and the audit trail in the portal', { skip }, () => {
  let sandbox;
  before(async () => (sandbox = await startSandbox({ empty: true })));
  after(() => sandbox.stop());

  async function listen(t, respond) {
    const receiver = await startReceiver({ respond });
    t.after(receiver.close);
    return receiver;
  }

  test('an admin adds, tests, edits, pauses, rotates and deletes an endpoint', async (t) => {
    const { url, deliveries } = await listen(t);
    const page = await openPortal(t, sandbox, '/webhooks');
    async function sendTest() {
      const count = deliveries.length;
      await button(page, 'Send test event').click();
      const delivery = await eventually(() => deliveries[count]);
      await page.getByText('The test event was delivered (204).').waitFor();
      return delivery;
    }
    const verify = (secret, { body, headers }) => new Webhook(secret).verify(body, headers);

    await link(page, 'Add endpoint').click();
    await page.getByLabel('URL').fill('siem');
    await page.getByLabel('Name', { exact: true }).fill('SIEM');
    await page.getByLabel('alert.updated').check();
    await page.getByLabel('High', { exact: true }).check();
    await page.getByRole('checkbox', { name: 'CrowdStrike Falcon' }).first().check();
    await page.getByLabel('OCSF').check();
    await page.getByLabel('raw record').uncheck();
    await button(page, 'Add').click();
    await page.getByLabel('Header name').fill('x-token');
    await page.getByLabel('Header value').fill('sesame');
    await button(page, 'Add endpoint').click();
    await page.getByText('full address').waitFor();
    await assertSettledAndAccessible(page);
    await page.getByLabel('URL').fill(url);
    await button(page, 'Add endpoint').click();
    const secret = await takeSecret(page);

    const first = await sendTest();
    assert.equal(verify(secret, first).class_uid, 2004);
    assert.equal(first.headers['x-token'], 'sesame');
    assert.doesNotMatch(await page.content(), /whsec_|sesame/);
    await page.getByRole('img', { name: '1 succeeded and 0 failed' }).waitFor();
    await assertSettledAndAccessible(page);

    await link(page, 'Edit').click();
    await page.getByLabel('Name', { exact: true }).fill('Main SIEM');
    await button(page, 'Save').click();
    await page.getByRole('heading', { name: 'Main SIEM' }).waitFor();
    await button(page, 'Pause').click();
    await page.getByText('Events wait in the backlog').waitFor();
    assert.partialDeepStrictEqual((await sandbox.api('GET', '/webhooks')).items, [
      {
        label: 'Main SIEM',
        state: 'paused',
        events: ['alert.created', 'alert.updated'],
        minSeverity: 'high',
        sources: ['E1'],
        includeRaw: false,
        headerNames: ['x-token'],
      },
    ]);
    await button(page, 'Enable').click();

    await link(page, 'Edit').click();
    await page.getByLabel('Keep the saved headers').uncheck();
    await button(page, 'Save').click();
    await confirm(page, 'Rotate secret', (dialog) => dialog.getByLabel('at once').check());
    const rotated = await takeSecret(page);
    const second = await sendTest();
    assert.equal(verify(rotated, second).class_uid, 2004);
    assert.throws(() => verify(secret, second), /signature/);
    assert.equal(second.headers['x-token'], undefined);

    await confirm(page, 'Delete');
    await page.getByText('No endpoints yet.').waitFor();
  });

  test('a disabled endpoint is flagged, read about and replayed', async (t) => {
    await raiseAlerts(sandbox, 'E1', 3);
    await eventually(async () => (await sandbox.api('GET', '/alerts')).items.length === 3);
    const refusal = '<b>Gone</b> for good';
    let gone = true;
    const accepted = new Set();
    const { url } = await listen(t, ({ id }, response) => {
      if (gone) return void response.writeHead(410).end(refusal);
      accepted.add(id);
      return 204;
    });
    const { id } = await sandbox.api('POST', '/webhooks', {
      url,
      label: 'Archive',
      concurrency: 1,
    });
    t.after(() => sandbox.api('DELETE', `/webhooks/${id}`));
    const log = async (state) =>
      (await sandbox.api('GET', `/webhooks/deliveries?endpointId=${id}&state=${state}`)).items;

    const page = await openPortal(t, sandbox, `/webhooks/${id}/show`, { colorScheme: 'dark' });
    await confirm(page, 'Send open alerts');
    await page.getByText('Queued 3 deliveries.').waitFor();
    await eventually(async () => (await log('pending')).length === 0);
    const failed = await log('failed');
    assert.equal(failed.length, 3);
    const refused = failed.find(({ lastStatus }) => lastStatus === 410);

    await page.getByRole('menuitem', { name: 'Webhooks' }).click();
    await link(page, 'Open').waitFor();
    assert.match(await page.getByRole('main').innerText(), /Archive is disabled\s+It answered 410/);
    await assertSettledAndAccessible(page);

    await page.getByRole('menuitem', { name: 'Deliveries' }).click();
    await page.getByLabel('State').selectOption('Failed');
    await page.getByLabel('Event id').fill(refused.eventId);
    await button(page, 'Apply filters').click();
    await eventually(async () => (await rows(page, 'Deliveries').count()) === 1);
    await assertSettledAndAccessible(page);
    await link(page, 'alert.created').click();
    assert.equal(await page.getByLabel('Response 1').textContent(), refusal);
    assert.equal(
      JSON.parse(await page.getByLabel('Request body').textContent()).id,
      refused.alertId,
    );
    await assertSettledAndAccessible(page);

    gone = false;
    await link(page, 'Archive').click();
    await button(page, 'Enable').click();
    await button(page, 'Pause').waitFor();
    await page.goBack();
    await button(page, 'Replay').click();
    await page.getByRole('heading', { name: 'Attempt 2: 204' }).waitFor();

    await link(page, 'Archive').click();
    await confirm(page, 'Replay failed', (dialog) =>
      dialog.getByLabel('To', { exact: true }).fill('2020-01-01T00:00'),
    );
    await page.getByText('There was nothing to send.').waitFor();
    await confirm(page, 'Replay failed', (dialog) =>
      dialog.getByLabel('From').fill('2020-01-01T00:00'),
    );
    await page.getByText('Queued 2 deliveries.').waitFor();
    await eventually(() => failed.every(({ eventId }) => accepted.has(eventId)));
  });

  test('the audit trail is filtered, and exported as filtered', async (t) => {
    const { url } = await listen(t);
    const { id } = await sandbox.api('POST', '/webhooks', { url, label: 'Short-lived' });
    await sandbox.api('DELETE', `/webhooks/${id}`);

    const page = await openPortal(t, sandbox, '/audit');
    await page.getByLabel('Action', { exact: true }).selectOption('Delete endpoint');
    await page.getByLabel('Target id').fill(id);
    await button(page, 'Apply filters').click();
    await eventually(async () => (await rows(page, 'Audit records').count()) === 1);
    assert.match(await rows(page, 'Audit records').innerText(), /Delete endpoint\s+Short-lived/);
    await assertSettledAndAccessible(page);

    const [download] = await Promise.all([
      page.waitForEvent('download'),
      button(page, 'Export CSV').click(),
    ]);
    assert.equal(download.suggestedFilename(), 'audit.csv');
    const [, ...lines] = (await readFile(await download.path(), 'utf8')).trim().split('\n');
    assert.equal(lines.length, 1);
    assert.match(lines[0], /webhook_delete.*Short-lived/);
  });
});
