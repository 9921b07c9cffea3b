import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';

import { eventually } from '#core/testing/eventually.js';

import {
  alertRows,
  openPhone,
  raiseAlerts,
  signInAs,
  skip,
  startSandbox,
  storedOnDevice,
  vendorPath,
} from './support/index.js';

describe("the phone's link to its server", { skip }, () => {
  let sandbox;
  before(async () => (sandbox = await startSandbox({ empty: true })));
  after(() => sandbox.stop());

  const onServer = ({ id }) =>
    eventually(() => sandbox.api('GET', `/alerts/${encodeURIComponent(id)}`));
  const cached = (page, text, key) =>
    eventually(async () => (await storedOnDevice(page, key)).includes(text));

  async function openListWith(t, title) {
    const page = await openPhone(t);
    await signInAs(page, sandbox, 'member');
    const [alert] = await raiseAlerts(sandbox, 'E1', 1, { title });
    await alertRows(page, title).waitFor();
    return { page, alert };
  }

  test('a server silent for 10 s gives the reason, a retry and the cached list', async (t) => {
    const { page } = await openListWith(t, 'Seen before the silence');
    // A first save counts only once its head and its format, which are written last, are down.
    await cached(page, 'Seen before the silence', 'secops.cache.head');
    await cached(page, '1', 'secops.cache.format');

    await page.routeWebSocket(/socket\.io/, () => {});
    await page.route(/\/(alerts(\/changes)?\?|me$|connections$)/, () => {});
    await page.reload();
    await alertRows(page, 'Seen before the silence').waitFor();
    const notice = page.getByTestId('alert-list-link-notice');
    await notice.getByText('The server did not answer in time.').waitFor();
    await notice.getByText(/stale/).waitFor();

    await page.unrouteAll({ behavior: 'ignoreErrors' });
    await notice.getByRole('button', { name: 'Retry' }).click();
    await notice.waitFor({ state: 'detached' });
  });

  test('offline, an opened alert stays readable, and the list catches up by number', async (t) => {
    const { page, alert } = await openListWith(t, 'Opened earlier');
    await alertRows(page, 'Opened earlier').click();
    await cached(page, '"timeline"');
    await page.getByTestId('nav-header-back').click();

    await page.context().setOffline(true);
    await alertRows(page, 'Opened earlier').click();
    await page.getByTestId('alert-detail').getByText(alert.description.slice(0, 30)).waitFor();
    await page.getByTestId('nav-header-back').click();

    await sandbox.control('PATCH', vendorPath(alert), { action: 'close' });
    await onServer((await raiseAlerts(sandbox, 'E2', 1, { title: 'Raised meanwhile' }))[0]);
    const asked = [];
    page.on('request', (request) => asked.push(new URL(request.url()).pathname));
    await page.context().setOffline(false);
    await alertRows(page, 'Raised meanwhile').waitFor();
    await alertRows(page, 'Opened earlier').waitFor({ state: 'detached' });
    assert.ok(asked.includes('/alerts/changes') && !asked.includes('/alerts'), String(asked));
  });

  test('with the socket down, alerts still arrive without a pull', async (t) => {
    const page = await openPhone(t);
    await page.clock.install();
    await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
    await signInAs(page, sandbox, 'member');
    await page.getByRole('button', { name: 'just now. Show sources' }).waitFor();

    await onServer((await raiseAlerts(sandbox, 'E1', 1, { title: 'Polled for' }))[0]);
    await page.clock.fastForward(15_000);
    await alertRows(page, 'Polled for').waitFor();
  });

  test('an action whose reply is lost is sent again, and reaches the vendor once', async (t) => {
    const { page } = await openListWith(t, 'Lost reply');
    await alertRows(page, 'Lost reply').click();
    await sandbox.control('DELETE', '/requests');
    const loseReply = async (route) => {
      await route.fetch();
      await route.abort();
    };
    await page.route('**/actions', loseReply, { times: 1 });
    const answered = page.waitForResponse('**/actions');
    await page.getByTestId('action-ack').click();

    assert.equal((await (await answered).json()).record.result, 'ok');
    assert.equal((await sandbox.control('GET', '/requests?source=E1&route=write')).length, 1);
    assert.equal(await page.getByTestId('action-failure').count(), 0);
  });

  test('the socket comes back by itself after the server restarts', async (t) => {
    const { page } = await openListWith(t, 'Before the restart');
    await sandbox.halt();
    await page.getByText('The server could not be reached.').waitFor();
    await sandbox.resume();
    await raiseAlerts(sandbox, 'E1', 1, { title: 'After the restart' });
    await page.getByRole('button', { name: 'Live. Show sources' }).waitFor();
    await alertRows(page, 'After the restart').waitFor();
  });
});
