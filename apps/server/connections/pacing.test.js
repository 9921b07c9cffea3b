import assert from 'node:assert/strict';
import { test } from 'node:test';
import { paced } from './pacing.js';

test('pages are cut small only while busy, and lose and repeat nothing', async () => {
  const page = { alerts: [...Array(100).keys()], unreadable: ['bad'], vendorTime: 7 };
  const busy = [true, true, false];
  const adapter = paced({ listAlerts: () => [page] }, () => busy.shift());
  const pages = await Array.fromAsync(adapter.listAlerts(null));
  assert.deepEqual(
    pages.map(({ alerts }) => alerts.length),
    [25, 25, 50],
  );
  assert.deepEqual(
    pages.flatMap(({ alerts }) => alerts),
    page.alerts,
  );
  assert.deepEqual(
    pages.flatMap(({ unreadable }) => unreadable),
    ['bad'],
  );
  assert.ok(pages.every(({ vendorTime }) => vendorTime === 7));
});
