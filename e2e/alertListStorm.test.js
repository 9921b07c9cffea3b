import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';

import { eventually } from '#core/testing/eventually.js';

import {
  alertRows,
  openPhone,
  raiseAlerts,
  rowsInOrder,
  signInAs,
  skip,
  startSandbox,
  vendorPath,
} from './support/index.js';

const STORM = 200;

describe('the Alert List in a storm', { skip }, () => {
  let sandbox;
  let storm;

  before(async () => {
    sandbox = await startSandbox({ empty: true });
    const options = { severity: 'medium', hostCount: 1, spanMs: 20_000 };
    storm = await raiseAlerts(sandbox, 'E1', STORM, options);
  });
  after(() => sandbox.stop());

  async function openList(t) {
    const page = await openPhone(t);
    await signInAs(page, sandbox, 'member');
    await page.getByText(/^2\d\d open alerts$/).waitFor();
    return page;
  }

  // Where rows are on screen and what they are, without their ages, which move on.
  async function onScreen(page) {
    const rows = (await rowsInOrder(page)).filter(({ top }) => top > 200 && top < 600);
    return rows.map(({ label, top }) => `${top} ${label.replace(/just now|\d+ min ago/, '')}`);
  }

  async function scrollDown(page, steps) {
    await page.mouse.move(180, 400);
    for (let step = 0; step < steps; step += 1) {
      await page.mouse.wheel(0, 500);
      await page.evaluate(() => new Promise(requestAnimationFrame));
    }
    let last;
    return eventually(
      async () => {
        const [before, now] = [last, await onScreen(page)];
        last = now;
        return now.length > 2 && String(before) === String(now) && now;
      },
      { everyMs: 300 },
    );
  }

  test('arrivals wait behind a pill while scrolled, and Back returns to the same row', async (t) => {
    const page = await openList(t);
    const place = await scrollDown(page, 24);
    assert.ok((await alertRows(page).count()) < 40, 'only the rows in view are mounted');

    await raiseAlerts(sandbox, 'E2', 2, { severity: 'low' });
    await raiseAlerts(sandbox, 'C2', 1, { severity: 'critical', title: 'Late critical' });
    const pill = page.getByRole('button', { name: '3 new, 1 critical' });
    await pill.waitFor();
    assert.deepEqual(await onScreen(page), place);

    await page.mouse.click(180, Number.parseInt(place[1]) + 20);
    await page.getByTestId('nav-header-back').click();
    await page.getByTestId('nav-header-back').waitFor({ state: 'detached' });
    assert.deepEqual(await onScreen(page), place);

    await pill.click();
    await eventually(async () => (await onScreen(page)).some((row) => /Late critical/.test(row)));
    assert.equal(await page.getByTestId('alert-list-arrivals').count(), 0);
  });

  test('an alert that closes above the rows in view does not move them', async (t) => {
    const page = await openList(t);
    const [top] = await raiseAlerts(sandbox, 'E2', 1, { severity: 'high', title: 'Soon closed' });
    await alertRows(page, 'Soon closed').waitFor();
    const place = await scrollDown(page, 4);

    await sandbox.control('PATCH', vendorPath(top), { action: 'close' });
    await page.getByRole('checkbox', { name: '0 High, 0 new', exact: true }).waitFor();
    await eventually(async () => String(await onScreen(page)) === String(place));
  });

  test('200 alerts are one row, and are acknowledged in three taps, each audited', async (t) => {
    const page = await openList(t);
    await page.getByTestId('alert-list-filters').click();
    await page.getByTestId('alert-list-grouping-host').click();
    await page.getByTestId('alert-list-filters-show').click();
    const group = page.getByLabel(`${storm[0].hostName}, ${STORM} alerts`);
    await group.click();
    await alertRows(page, storm[0].hostName).first().waitFor();
    await group.click();
    await alertRows(page, storm[0].hostName).first().waitFor({ state: 'hidden' });

    await page.getByTestId('alert-list-select').click();
    await group.click();
    await page.getByTestId('alert-list-bulk-ack').click();
    await page.getByText(`${STORM} alerts are now acknowledged`).waitFor({ timeout: 120_000 });

    const atVendor = await sandbox.control('GET', '/alerts/E1');
    assert.equal(atVendor.filter(({ status }) => status === 'in_progress').length, STORM);
    const { items } = await sandbox.api('GET', '/audit?action=ack&result=ok&limit=500');
    assert.deepEqual(
      items.map(({ targetId }) => targetId).sort(),
      storm.map(({ id }) => id).sort(),
    );
  });

  test('a bulk status change lists what the vendor refused, and a second try finishes it', async (t) => {
    const page = await openList(t);
    await raiseAlerts(sandbox, 'E2', 3, { title: 'Part refused' });
    await page.getByTestId('alert-list-search').fill('part refused');
    await page.getByText(/^3 alerts/).waitFor();
    await sandbox.control('POST', '/faults', { type: 'status', status: 403, route: 'write' });

    async function setInProgress() {
      await page.getByTestId('alert-list-bulk-status').click();
      await page.getByTestId('alert-list-bulk-status-in_progress').click();
    }
    await page.getByTestId('alert-list-select').click();
    await page.getByTestId('alert-list-select-all').click();
    await setInProgress();

    const report = page.getByTestId('alert-list-bulk-report');
    await report.getByText('1 alert was not changed').waitFor();
    await report.getByText('2 alerts are now in progress').waitFor();
    await report.getByText('Part refused').waitFor();
    await report.getByRole('button', { name: 'Done' }).click();

    await setInProgress();
    await page.getByText('1 alert is now in progress').waitFor();
    await eventually(async () => (await alertRows(page, 'In progress').count()) === 3);
  });
});
