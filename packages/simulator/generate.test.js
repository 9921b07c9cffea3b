import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SOURCE_CODES } from '#core/alerts/ids.js';
import { sourceOf } from '#core/sources/registry.js';
import { eventually } from '#core/testing/eventually.js';
import { generateRecords } from './generate.js';
import { seedScenario, startDrip } from './seed.js';
import { MINUTE, startHarness } from './testing/harness.js';

const now = Date.UTC(2027, 0, 6);
const distinct = (items, key) => new Set(items.map((item) => item[key])).size;

for (const source of SOURCE_CODES) {
  const alertsOf = (count, options) =>
    generateRecords(source, count, { now, ...options }).map((record) =>
      sourceOf(source).normalise(record),
    );

  test(`${source} records are repeatable, varied and about 4 KB`, () => {
    const records = generateRecords(source, 300, { now });
    assert.deepEqual(generateRecords(source, 100, { now, first: 200 }), records.slice(200));
    const bytes = JSON.stringify(records).length / records.length;
    assert.ok(bytes > 3500 && bytes < 5500, `${bytes} bytes`);

    const alerts = [...alertsOf(300), ...alertsOf(300, { seed: 2 })];
    assert.equal(distinct(alerts, 'id'), 600);
    assert.ok(distinct(alerts, 'title') >= 5);
    assert.ok(distinct(alerts, 'severity') >= 4);
  });

  test(`${source} records take the severity and the times they are given`, () => {
    const alerts = alertsOf(3, { severity: 'high', spanMs: 3 * MINUTE });
    assert.deepEqual(
      alerts.map((alert) => [alert.severity, now - Date.parse(alert.detectedAt)]),
      [
        ['high', 2 * MINUTE],
        ['high', MINUTE],
        ['high', 0],
      ],
    );
  });
}

test('the drip adds fresh alerts to the scenario until its limit or until stopped', async (t) => {
  const { control } = await startHarness(t);
  const total = () => SOURCE_CODES.flatMap(control.listAlerts).length;
  seedScenario(control, now);
  const seeded = total();

  const wakers = [];
  const clock = { now: () => now, sleep: () => new Promise((wake) => wakers.push(wake)) };
  async function tick() {
    (await eventually(() => wakers.shift()))();
    await new Promise(setImmediate);
  }
  startDrip(control, { clock, limit: 2 });
  await tick();
  await tick();
  assert.deepEqual([total() - seeded, wakers.length], [2, 0]);

  const stop = startDrip(control, { clock });
  await tick();
  stop();
  await tick();
  assert.deepEqual([total() - seeded, wakers.length], [3, 0]);
});
