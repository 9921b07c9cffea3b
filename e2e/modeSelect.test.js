import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';

import {
  alertRows,
  assertAccessible,
  openPhone,
  skip,
  startSandbox,
  storedOnDevice,
} from './support/index.js';

describe('Mode Select', { skip }, () => {
  let sandbox;
  before(async () => (sandbox = await startSandbox({ empty: true })));
  after(() => sandbox.stop());

  for (const colorScheme of ['light', 'dark']) {
    test(`leads to sign-in and back, accessibly, in the ${colorScheme} theme`, async (t) => {
      const page = await openPhone(t, { colorScheme });
      await page.goto(`${sandbox.url}/app/`);
      await page.getByTestId('mode-select-personal').waitFor();
      await assertAccessible(page);

      await page.getByTestId('mode-select-org').click();
      await page.getByTestId('sign-in-sandbox-viewer').waitFor();
      await assertAccessible(page);

      await page.getByTestId('sign-in-back').click();
      await page.getByTestId('mode-select-demo').waitFor();
    });
  }

  test('Demo stores nothing and sends nothing, and works without a network', async (t) => {
    const page = await openPhone(t);
    const calls = [];
    page.on('websocket', (socket) => calls.push(socket.url()));
    page.on('request', (request) => {
      const isOwnFile =
        request.method() === 'GET' && request.url().startsWith(`${sandbox.url}/app/`);
      if (!isOwnFile) calls.push(request.url());
    });
    await page.goto(`${sandbox.url}/app/`);
    await page.getByTestId('mode-select-demo').click();
    await page.getByTestId('demo-banner').first().waitFor();

    await page.context().setOffline(true);
    await page.getByTestId('alert-list-strip-critical').click();
    await alertRows(page, /Falcon.*New/)
      .first()
      .click();
    await page.getByTestId('action-ack').click();
    await page.getByTestId('alert-detail-status').getByText('Acknowledged').waitFor();
    assert.deepEqual([calls, await storedOnDevice(page)], [[], '']);

    await page.context().setOffline(false);
    await page.reload();
    await page.getByTestId('mode-select-demo').waitFor();
  });
});
