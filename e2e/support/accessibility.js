import assert from 'node:assert/strict';

import axe from 'axe-core';

/** Fails on any violation of axe's default rules in what is on screen now. */
export async function assertAccessible(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run());
  const found = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 240)} ${failureSummary}`),
  );
  assert.deepEqual(found, []);
}
