import assert from 'node:assert/strict';
import { test } from 'node:test';
import { splitStorm } from './storm.js';

function split(severities, recent) {
  const alerts = severities.map((severity) => ({ severity }));
  const { atOnce, bundled } = splitStorm(alerts, recent);
  return [atOnce, bundled].map((list) => list.map((alert) => alert.severity).join(' '));
}

test('the three most severe alerts of a burst go at once', () => {
  assert.deepEqual(split(['low', 'high', 'low', 'critical', 'medium'], []), [
    'critical high medium',
    'low low',
  ]);
});

test('recent pages use up the allowance', () => {
  assert.deepEqual(split(['high', 'high'], ['high', 'critical']), ['high', 'high']);
});

test('lesser noise never delays an alert, even after an earlier one like it', () => {
  const noise = Array(20).fill('medium');
  assert.deepEqual(split(['medium', 'critical'], ['critical', ...noise]), ['critical', 'medium']);
});
