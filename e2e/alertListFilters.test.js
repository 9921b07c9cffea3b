import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';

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

const NEWEST_FIRST = ['Port probe', 'Odd script', 'Stolen key', 'Ransom note'];

describe('narrowing the Alert List', { skip }, () => {
  let sandbox;
  const raised = {};

  before(async () => {
    sandbox = await startSandbox({ empty: true });
    const start = Date.now() - 10_000;
    const alerts = [
      ['E1', 'Ransom note', 'critical'],
      ['C2', 'Stolen key', 'high'],
      ['E2', 'Odd script', 'high'],
      ['C2', 'Port probe', 'low'],
    ];
    for (const [at, [source, title, severity]] of alerts.entries()) {
      const options = { title, severity, now: start + at * 2000 };
      [raised[title]] = await raiseAlerts(sandbox, source, 1, options);
    }
  });
  after(() => sandbox.stop());

  async function openList(t) {
    const page = await openPhone(t);
    await signInAs(page, sandbox, 'member');
    await assertListed(page, NEWEST_FIRST);
    return page;
  }

  async function choose(page, ...choices) {
    await page.getByTestId('alert-list-filters').click();
    for (const choice of choices) await page.getByTestId(`alert-list-filter-${choice}`).click();
    await page.getByTestId('alert-list-filters-show').click();
  }

  test('the order and combined filters outlive a restart, and the strip still counts everything', async (t) => {
    const page = await openList(t);
    await page.getByTestId('alert-list-order').click();
    await assertListed(page, ['Ransom note', 'Odd script', 'Stolen key', 'Port probe']);

    await page.getByTestId('alert-list-strip-high').click();
    await assertListed(page, ['Odd script', 'Stolen key']);
    await page.getByTestId('alert-list-filters').click();
    await page.getByRole('checkbox', { name: 'GuardDuty 1' }).click();
    await page.getByRole('button', { name: 'Show 1 alert' }).click();
    await assertListed(page, ['Stolen key']);

    await page.reload();
    await assertListed(page, ['Stolen key']);
    await page.getByText('1 alert · 3 open hidden').waitFor();
    await page.getByText('Most severe first').waitFor();
    await page.getByRole('checkbox', { name: '1 Critical, 1 new' }).waitFor();

    await page.getByRole('button', { name: 'Remove filter: GuardDuty' }).click();
    await assertListed(page, ['Odd script', 'Stolen key']);
  });

  test('search narrows the filter as it is typed, and says when it hides everything', async (t) => {
    const page = await openList(t);
    const search = page.getByTestId('alert-list-search');
    await search.pressSequentially(raised['Ransom note'].hostName.slice(2).toUpperCase());
    await assertListed(page, ['Ransom note']);

    await choose(page, 'C2');
    await page.getByText('4 open alerts are hidden by the search and filters.').waitFor();
    assert.equal(await page.getByText('No open alerts').count(), 0);
    await page.getByRole('button', { name: 'Show all open alerts' }).click();
    await assertListed(page, NEWEST_FIRST);
  });

  test('a saved view comes back in one tap after a restart', async (t) => {
    const page = await openList(t);
    await page.getByTestId('alert-list-filters').click();
    await page.getByTestId('alert-list-filter-C2').click();
    await page.getByTestId('alert-list-view-save').click();
    await page.getByText('Give the view a name.').waitFor();
    await page.getByTestId('alert-list-view-name').fill('AWS');
    await page.getByTestId('alert-list-view-save').click();
    await page.getByRole('button', { name: 'Reset' }).click();
    await page.getByRole('button', { name: 'Show 4 alerts' }).click();

    await page.reload();
    await assertListed(page, NEWEST_FIRST);
    await page.getByRole('checkbox', { name: 'AWS' }).click();
    await assertListed(page, ['Port probe', 'Stolen key']);

    await page.getByTestId('alert-list-filters').click();
    await page.getByRole('button', { name: 'Delete view AWS' }).click();
    await page.getByRole('checkbox', { name: 'AWS' }).waitFor({ state: 'detached' });
  });

  test("changes in a vendor's console move alerts in and out of the filters", async (t) => {
    const page = await openList(t);
    await sandbox.control('PATCH', vendorPath(raised['Odd script']), { action: 'close' });
    await assertListed(page, ['Port probe', 'Stolen key', 'Ransom note']);
    await choose(page, 'resolved');
    await alertRows(page, /Odd script.*Resolved/).waitFor();

    await choose(page, 'mine');
    await page.getByText('No alerts match').waitFor();
    const { items } = await sandbox.api('GET', '/members');
    const { email } = items.find(({ role }) => role === 'member');
    const change = { action: 'assign', assignee: email.toUpperCase() };
    await sandbox.control('PATCH', vendorPath(raised['Ransom note']), change);
    await assertListed(page, ['Ransom note']);
  });
});
