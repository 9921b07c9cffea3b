import assert from 'node:assert/strict';
import { test } from 'node:test';

import { makeSummary, nativeIds } from '../testing/summaries.js';
import { groupAlerts } from './group.js';

const members = (groups) => groups.map((group) => nativeIds(group.alerts));

test('a storm of 200 is one group, which wears its worst severity and latest time', () => {
  const storm = Array.from({ length: 200 }, (_, at) =>
    makeSummary({
      nativeId: `s${at}`,
      rule: 'Port sweep',
      minute: at,
      score: at === 77 ? 95 : 20,
      status: at < 50 ? 'acknowledged' : 'new',
    }),
  );
  const [group, ...others] = groupAlerts(storm, 'rule');
  assert.deepEqual(others, []);
  assert.equal(group.label, 'Port sweep');
  assert.equal(group.alerts.length, 200);
  assert.equal(group.worst.id, 'E1:s77');
  assert.equal(group.unacknowledged, 150);
  assert.equal(group.detectedAt, storm[199].detectedAt);
});

test('a group stands where its first alert stood', () => {
  const alerts = [
    { nativeId: 'a', host: 'one' },
    { nativeId: 'b', host: 'two' },
    { nativeId: 'c', host: 'one' },
  ].map(makeSummary);
  assert.deepEqual(members(groupAlerts(alerts, 'host')), [['a', 'c'], ['b']]);
});

test('machines that only share a name, and alerts with no machine, stay apart', () => {
  const alerts = [
    { nativeId: 'a', host: 'web-01' },
    { nativeId: 'b', host: 'web-01', source: 'E2' },
    { nativeId: 'c', hostName: 'web-01', hostId: 'E1:another-sensor' },
    { nativeId: 'd' },
    { nativeId: 'e' },
  ].map(makeSummary);
  assert.equal(groupAlerts(alerts, 'host').length, 5);
});

test('cloud alerts group by resource, and alerts with no rule by title', () => {
  const fields = { source: 'C2', title: 'Same', resourceId: 'i-0abc' };
  const alerts = ['a', 'b'].map((nativeId) => makeSummary({ nativeId, ...fields }));
  assert.deepEqual(members(groupAlerts(alerts, 'host')), [['a', 'b']]);
  assert.deepEqual(members(groupAlerts(alerts, 'rule')), [['a', 'b']]);
});
