import assert from 'node:assert/strict';

import { sourceOf } from '#core/sources/registry.js';
import { eventually } from '#core/testing/eventually.js';
import { generateRecords } from '#simulator/generate.js';

let raised = 0;

/** Makes a vendor raise `count` new alerts, and returns them normalised. Options are the generator's. */
export async function raiseAlerts(sandbox, source, count, options) {
  const records = generateRecords(source, count, { first: raised, ...options });
  raised += count;
  await sandbox.putAlerts(source, records);
  return records.map((record) => sourceOf(source).normalise(record));
}

export const vendorPath = ({ source, nativeId }) =>
  `/alerts/${source}/${encodeURIComponent(nativeId)}`;

/** The list's rows from top to bottom, as `{label, top}`. Recycled rows are not in page order. */
export async function rowsInOrder(page) {
  const rows = await page.getByTestId('alert-list-row').evaluateAll((elements) =>
    elements.map((element) => ({
      label: element.ariaLabel,
      top: Math.round(element.getBoundingClientRect().top),
    })),
  );
  return rows.sort((a, b) => a.top - b.top);
}

/** Waits until the list holds exactly the alerts with these titles, in this order. */
export function assertListed(page, titles) {
  return eventually(async () => {
    const labels = (await rowsInOrder(page)).map(({ label }) => label);
    assert.deepEqual(
      labels.map((label) => titles.find((title) => label.includes(`, ${title},`)) ?? label),
      titles,
    );
    return true;
  });
}
