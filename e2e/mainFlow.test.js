import assert from 'node:assert/strict';
import { test } from 'node:test';

import { Webhook } from 'standardwebhooks';

import { SOURCE_CODES } from '#core/alerts/ids.js';
import { eventually } from '#core/testing/eventually.js';
import { startReceiver } from '#server/webhooks/receiver.js';

import {
  alertRows,
  assertListed,
  openPhone,
  raiseAlerts,
  signInAs,
  skip,
  startSandbox,
  vendorPath,
} from './support/index.js';

test(
  'four vendors reach one list, an acknowledgement reaches the vendor, and a webhook is verified',
  { skip },
  async (t) => {
    const sandbox = await startSandbox({ empty: true });
    t.after(() => sandbox.stop());
    const receiver = await startReceiver();
    t.after(() => receiver.close());
    const { secret } = await sandbox.api('POST', '/webhooks', { url: receiver.url });
    receiver.trust(secret);

    const page = await openPhone(t);
    await signInAs(page, sandbox, 'member');
    await page.getByText('No open alerts').waitFor();

    const alerts = [];
    const start = Date.now() - 10_000;
    for (const [at, source] of SOURCE_CODES.entries()) {
      const options = { title: `Raised by ${source}`, severity: 'high', now: start + at * 2000 };
      alerts.push(...(await raiseAlerts(sandbox, source, 1, options)));
    }
    await assertListed(page, ['Raised by C2', 'Raised by C1', 'Raised by E2', 'Raised by E1']);

    await alertRows(page, 'Raised by E1').click();
    await page.getByRole('button', { name: 'Acknowledge', exact: true }).click();
    await eventually(
      async () => (await sandbox.control('GET', vendorPath(alerts[0]))).status === 'in_progress',
    );
    await page.getByTestId('nav-header-back').click();
    await alertRows(page, /Raised by E1.*Acknowledged/).waitFor();

    await eventually(() => receiver.deliveries.length >= alerts.length);
    const delivered = receiver.deliveries.map(({ body, headers, verified }) => {
      assert.equal(verified, true);
      return new Webhook(secret).verify(body, headers).id;
    });
    assert.deepEqual(delivered.sort(), alerts.map(({ id }) => id).sort());
  },
);
