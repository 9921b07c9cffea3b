import assert from 'node:assert/strict';
import { test } from 'node:test';

import { makeSummary, nativeIds } from '../testing/summaries.js';
import { inOrder, newestFirst } from './sort.js';

test('alerts that share a time keep one order, however they arrive', () => {
  const alerts = ['b', 'c', 'a'].map((nativeId) => makeSummary({ nativeId }));
  alerts.push(makeSummary({ nativeId: 'z', minute: 1 }));
  assert.deepEqual(nativeIds([...alerts].sort(newestFirst)), ['z', 'a', 'b', 'c']);
  assert.deepEqual(nativeIds(alerts.reverse().sort(newestFirst)), ['z', 'a', 'b', 'c']);
});

test('most severe first goes by band, and newest first within one', () => {
  const alerts = [
    makeSummary({ nativeId: 'low', score: 20, minute: 4 }),
    makeSummary({ nativeId: 'newer-high', score: 70, minute: 3 }),
    makeSummary({ nativeId: 'older-high', score: 89, minute: 2 }),
    makeSummary({ nativeId: 'critical', score: 90, minute: 1 }),
  ];
  const expected = ['critical', 'newer-high', 'older-high', 'low'];
  assert.deepEqual(nativeIds(inOrder(alerts, 'severity')), expected);
  assert.equal(inOrder(alerts, 'newest'), alerts);
});
