import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isUrgent, rateSeverity } from './severity.js';

test('scores fall into their bands at each edge', () => {
  const edges = {
    0: 'info',
    9: 'info',
    10: 'low',
    39: 'low',
    40: 'medium',
    69: 'medium',
    70: 'high',
    89: 'high',
    90: 'critical',
    100: 'critical',
  };
  for (const [score, band] of Object.entries(edges))
    assert.equal(rateSeverity(Number(score)).severity, band);
});

test('a missing score is medium and marked unrated', () => {
  for (const score of [null, undefined, NaN]) {
    assert.deepEqual(rateSeverity(score), {
      severity: 'medium',
      severityScore: 55,
      severityRated: false,
    });
  }
});

test('an alert is urgent when either our band or the vendor says high', () => {
  assert.equal(isUrgent({ severity: 'medium', vendorSeverity: 'High' }), true);
  assert.equal(isUrgent({ severity: 'high', vendorSeverity: null }), true);
  assert.equal(isUrgent({ severity: 'medium', vendorSeverity: 'Medium' }), false);
});
