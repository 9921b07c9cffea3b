import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, MINUTE, nextAttemptAt, pauseFor } from './retryPolicy.js';

function attemptTimes(random) {
  const times = [];
  for (let now = 0; now !== null;) {
    const step = times.push(now) - 1;
    now = nextAttemptAt({ step, deadline: DAY, startedAt: now, now }, random);
  }
  return times;
}

test('retries back off, and the last is at 24 hours whatever the jitter', () => {
  const times = attemptTimes(() => 0.5);
  assert.deepEqual(
    times.slice(1, -1).map((time, index) => (time - times[index]) / 1000),
    [5, 30, 120, 600, 1800, 3600, 7200, 14400, 28800],
  );
  for (const random of [0, 0.5, 1]) assert.equal(attemptTimes(() => random).at(-1), DAY);
  assert.deepEqual([attemptTimes(() => 0)[1], attemptTimes(() => 1)[1]], [4000, 6000]);
});

test('Retry-After is read as seconds or a date, is capped, and may be junk', () => {
  const now = Date.UTC(2027, 0, 6, 12);
  const pauses = [
    ['30', 30_000],
    [' 2.5 ', 2500],
    ['0', 1000],
    ['9'.repeat(400), 15 * MINUTE],
    ['Wed, 06 Jan 2027 12:02:00 GMT', 2 * MINUTE],
    ['Wednesday, 06-Jan-27 12:02:00 GMT', 2 * MINUTE],
    ['Wed Jan  6 12:02:00 2027', 2 * MINUTE],
    ['Tue, 05 Jan 2027 12:00:00 GMT', 1000],
    ['Fri, 31 Dec 9999 23:59:59 GMT', 15 * MINUTE],
    ...['', '-1', 'soon 5', '1,2', 'Wed 99:99:99'].map((junk) => [junk, 10_000]),
  ];
  for (const [retryAfter, expected] of pauses) {
    assert.equal(pauseFor({ status: 429, retryAfter }, now), expected, retryAfter);
    assert.equal(pauseFor({ status: 503, retryAfter }, now), expected, retryAfter);
  }
});

test('only 429, and 503 with Retry-After, pause an endpoint', () => {
  assert.equal(pauseFor({ status: 429, retryAfter: null }, 0), 10_000);
  assert.equal(pauseFor({ status: 503, retryAfter: null }, 0), 0);
  assert.equal(pauseFor({ status: 500, retryAfter: '30' }, 0), 0);
});
