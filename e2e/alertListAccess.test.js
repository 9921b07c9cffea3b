import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';

import { eventually } from '#core/testing/eventually.js';

import {
  alertRows,
  assertAccessible,
  enterDemo,
  openPhone,
  rowsInOrder,
  skip,
  startSandbox,
} from './support/index.js';

const MIN_TARGET = 44;

/** The controls on screen that are too small for a thumb, or that run off its sides. */
const faultyControls = (page) =>
  page.locator('button, input, [role=checkbox], [role=radio], [role=tab]').evaluateAll(
    (controls, minimum) =>
      controls
        .filter((control) => {
          const { width, height, top, left, right } = control.getBoundingClientRect();
          if (width === 0 || top < 0 || top > innerHeight) return false;
          const scrollsSideways = control.closest('[role=group]')?.scrollWidth > innerWidth;
          const runsOff = !scrollsSideways && (left < 0 || right > innerWidth);
          return Math.round(Math.min(width, height)) < minimum || runsOff;
        })
        .map((control) => control.ariaLabel ?? control.textContent),
    MIN_TARGET,
  );

describe('the Alert List is usable by everyone', { skip }, () => {
  let sandbox;
  before(async () => (sandbox = await startSandbox({ empty: true })));
  after(() => sandbox.stop());

  for (const [name, options] of [
    ['in the light theme', { colorScheme: 'light' }],
    ['in the dark theme', { colorScheme: 'dark', width: 430 }],
    ['at 200% text', { textScale: 2 }],
  ]) {
    test(name, async (t) => {
      const page = await openPhone(t, options);
      async function check() {
        await assertAccessible(page);
        assert.deepEqual(await faultyControls(page), []);
      }
      await enterDemo(page, sandbox);
      await check();

      await page.getByTestId('alert-list-filters').click();
      await page.getByTestId('alert-list-grouping-host').click();
      await check();
      await page.getByTestId('alert-list-filters-show').click();

      await page.getByTestId('alert-list-strip-critical').click();
      await page.getByTestId('alert-list-select').click();
      await page.getByTestId('alert-list-select-all').click();
      await check();
    });
  }

  test("text follows the browser's font size", async (t) => {
    const page = await openPhone(t, { textScale: 2 });
    await enterDemo(page, sandbox);
    const count = page.getByTestId('alert-list-count');
    assert.equal(await count.evaluate((text) => getComputedStyle(text).fontSize), '26px');
  });

  test('a small phone shows several alerts at once', async (t) => {
    const page = await openPhone(t, { width: 360, height: 740 });
    await enterDemo(page, sandbox);
    const { y: tabsTop } = await page.getByRole('tablist').boundingBox();
    const readable = ({ top }) => top > 0 && top + 70 < tabsTop;
    await eventually(async () => (await rowsInOrder(page)).filter(readable).length >= 4);
  });

  test('a keyboard takes focus into a sheet and back out, and can select a row', async (t) => {
    const page = await openPhone(t);
    await enterDemo(page, sandbox);
    const hasFocus = (locator) => locator.evaluate((one) => one.contains(document.activeElement));
    const opener = page.getByTestId('alert-list-filters');

    await opener.press('Enter');
    await eventually(() => hasFocus(page.getByRole('dialog', { name: 'Filters' })));
    await page.keyboard.press('Escape');
    await eventually(() => hasFocus(opener));

    await page.getByTestId('alert-list-select').press('Enter');
    await alertRows(page).first().press('Space');
    await page.getByRole('heading', { name: '1 selected' }).waitFor();
  });
});
