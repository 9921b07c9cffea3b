import assert from 'node:assert/strict';
import { test } from 'node:test';
import { makeAlert } from '../testing/alerts.js';
import { firstSight, isStaleRead, mergeAlert } from './merge.js';

const NOW = Date.parse('2027-01-01T01:00:00.000Z');
const LATER = '2027-01-01T00:30:00.000Z';
const READ = { now: NOW, readAt: NOW };
const MARKER = { by: 'Analyst', at: LATER };

function stored(fields, memo) {
  const first = firstSight(makeAlert(fields), {
    connectionId: 'c',
    now: NOW - 1000,
    readAt: NOW - 1000,
  });
  return { alert: first.alert, memo: { ...first.memo, ...memo } };
}
const acknowledged = (fields) =>
  stored({ status: 'acknowledged', acknowledgement: MARKER, ...fields });
const merge = (before, fields) => mergeAlert(before, makeAlert(fields), READ);

test("the vendor's in-progress state keeps an acknowledgement", () => {
  const { alert, notify } = merge(acknowledged(), { status: 'in_progress', occurrenceCount: 2 });
  assert.deepEqual([alert.status, alert.acknowledgement, notify], ['acknowledged', MARKER, false]);
});

test('a close at the vendor wins, and still shows who had acknowledged', () => {
  const { alert, notify } = merge(acknowledged(), { status: 'resolved' });
  assert.deepEqual([alert.status, alert.acknowledgement, notify], ['resolved', MARKER, false]);
});

test('a reopened alert loses its acknowledgement and notifies', () => {
  for (const status of ['new', 'in_progress']) {
    const { alert, notify } = merge(stored({ status: 'resolved', acknowledgement: MARKER }), {
      status,
    });
    assert.deepEqual([alert.status, alert.acknowledgement, notify], [status, null, true]);
  }
});

test('only a rise that reaches high or critical on an open alert notifies', () => {
  const cases = [
    [{ score: 25 }, { score: 55 }, false],
    [{ score: 55 }, { score: 70 }, true],
    [{ score: 70 }, { score: 89 }, false],
    [{ score: 70 }, { score: 90 }, true],
    [{ score: 90 }, { score: 70 }, false],
    [{ score: 55 }, { score: 60, vendorSeverity: 'High' }, true],
    [{ score: 55 }, { score: 95, status: 'resolved' }, false],
  ];
  for (const [before, after, notifies] of cases) {
    const { alert, notify } = merge(acknowledged(before), { status: 'in_progress', ...after });
    assert.equal(notify, notifies, JSON.stringify([before, after]));
    assert.equal(alert.acknowledgement === null, notifies);
  }
});

test('a thin record neither downgrades nor blanks what is stored', () => {
  const before = stored({
    score: 80,
    vendorSeverity: 'High',
    host: 'ws-1',
    description: 'Seen',
    assignee: 'a',
  });
  const { alert } = merge(before, { score: null });
  assert.deepEqual(alert, { ...before.alert, assignee: null });
});

test('a record with no time is dated by first sight, and keeps that date', () => {
  const timeless = {
    detectedAt: '1970-01-01T00:00:00.000Z',
    updatedAt: '1970-01-01T00:00:00.000Z',
  };
  const first = stored(timeless);
  assert.equal(Date.parse(first.alert.detectedAt), NOW - 1000);
  assert.deepEqual(merge(first, timeless).alert, first.alert);
});

test('a write that a poll sees first is credited to the analyst and pages nobody', () => {
  const write = { field: 'status', value: 'new', actor: 'Analyst', at: LATER };
  const { actor, notify } = merge(stored({ status: 'archived' }, { write }), { status: 'new' });
  assert.deepEqual([actor, notify], ['Analyst', false]);
});

test('an accepted write outranks lagging reads until its hold ends', () => {
  const held = (until) => stored({ status: 'resolved' }, { holds: { status: until } });
  assert.equal(merge(held(NOW + 1), { status: 'new' }).alert.status, 'resolved');
  assert.deepEqual(merge(held(NOW + 1), { status: 'resolved' }).memo.holds, {});

  const { alert, notify } = merge(held(NOW), { status: 'new' });
  assert.deepEqual([alert.status, notify], ['new', true]);
});

test('a read that began earlier, or shows an older version, is stale', () => {
  const before = stored({ updatedAt: LATER });
  const [same, older] = [makeAlert({ updatedAt: LATER }), makeAlert()];
  assert.equal(isStaleRead(before, same, READ), false);
  assert.equal(isStaleRead(before, same, { now: NOW, readAt: NOW - 2000 }), true);
  assert.equal(isStaleRead(before, older, READ), true);
});

test('neither a misdated record nor a clock set back freezes an alert', () => {
  const before = stored({ updatedAt: '2099-01-01T00:00:00.000Z' });
  const at = (now) => isStaleRead(before, makeAlert(), { now, readAt: now });
  assert.deepEqual([at(NOW + 3_600_000), at(NOW - 3_600_000)], [false, false]);
});
