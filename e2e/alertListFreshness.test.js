import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';

import { eventually } from '#core/testing/eventually.js';

import {
  alertRows,
  assertAccessible,
  openPhone,
  raiseAlerts,
  signInAs,
  skip,
  startSandbox,
} from './support/index.js';

describe('how fresh the Alert List is', { skip }, () => {
  let sandbox;
  before(async () => (sandbox = await startSandbox({ empty: true })));
  after(() => sandbox.stop());

  async function openList(t) {
    const page = await openPhone(t);
    await signInAs(page, sandbox, 'member');
    await page.getByRole('button', { name: 'Live. Show sources' }).waitFor();
    return page;
  }

  test('"No open alerts" is not said while a source is down', async (t) => {
    const page = await openList(t);
    await page.getByText('No open alerts').waitFor();

    const outage = { type: 'status', status: 503, source: 'C2', times: 'always' };
    await sandbox.control('POST', '/faults', outage);
    await page
      .getByTestId('alert-list-source-notice')
      .getByText(/unreachable/)
      .waitFor();
    await page.getByText('Alerts may be missing').waitFor();
    assert.equal(await page.getByText('No open alerts').count(), 0);
    await assertAccessible(page);

    await page.getByRole('button', { name: '1 down. Show sources' }).click();
    await page
      .getByTestId('alert-list-source-C2')
      .getByText('Unreachable', { exact: true })
      .waitFor();
    await page.getByTestId('alert-list-source-E1').getByText('Syncing normally').waitFor();
    await page.getByTestId('sheet-close').click();

    await sandbox.control('DELETE', '/faults');
    await page.getByText('No open alerts').waitFor();
  });

  test('offline, the list stays readable, is marked stale and then catches up', async (t) => {
    const page = await openList(t);
    await raiseAlerts(sandbox, 'E1', 1, { title: 'Before the tunnel' });
    await alertRows(page, 'Before the tunnel').waitFor();

    await page.context().setOffline(true);
    const notice = page.getByTestId('alert-list-link-notice');
    await notice.getByText(/This list is stale\. Last synced/).waitFor();
    await page.getByRole('button', { name: 'Offline. Show sources' }).waitFor();
    assert.equal(await alertRows(page, 'Before the tunnel').count(), 1);

    await raiseAlerts(sandbox, 'E1', 1, { title: 'In the tunnel' });
    await page.context().setOffline(false);
    await alertRows(page, 'In the tunnel').waitFor();
    await notice.waitFor({ state: 'detached' });
  });

  test('with the socket down, the refresh button brings new alerts', async (t) => {
    const page = await openPhone(t);
    await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
    await signInAs(page, sandbox, 'member');
    await page.getByRole('button', { name: 'just now. Show sources' }).waitFor();

    const [alert] = await raiseAlerts(sandbox, 'E2', 1, { title: 'Pulled by hand' });
    await eventually(() => sandbox.api('GET', `/alerts/${encodeURIComponent(alert.id)}`));
    await page.getByTestId('alert-list-refresh').click();
    await alertRows(page, 'Pulled by hand').waitFor();
  });

  test('a server that does not answer gives the reason and a retry', async (t) => {
    const page = await openList(t);
    await page.route('**/alerts/changes*', (route) => route.abort());
    await page.getByTestId('alert-list-refresh').click();
    const notice = page.getByTestId('alert-list-link-notice');
    await notice.getByText(/server/).waitFor();
    await page.getByRole('button', { name: 'Stale. Show sources' }).waitFor();

    const retried = page.waitForRequest('**/alerts/changes*');
    await notice.getByRole('button', { name: 'Retry' }).click();
    await retried;
    await page.unrouteAll();
    await page.getByTestId('alert-list-refresh').click();
    await notice.waitFor({ state: 'detached' });
  });

  test('refused keys are named above the list', async (t) => {
    const page = await openList(t);
    const refusal = { type: 'status', status: 403, source: 'E1', route: 'list', times: 'always' };
    await sandbox.control('POST', '/faults', refusal);
    await page
      .getByTestId('alert-list-source-notice')
      .getByText(/Falcon.*keys refused/)
      .waitFor();
  });
});
