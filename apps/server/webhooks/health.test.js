import assert from 'node:assert/strict';
import { test } from 'node:test';
import { healthWord, trackHealth, UNTRIED } from './health.js';
import { DAY, HOUR, MINUTE } from './retryPolicy.js';

const OK = { error: null, status: 200, connected: true };
const REFUSED = { error: 'refused', status: 500, connected: true };
const UNREACHABLE = { error: 'unreachable', status: null, connected: false };

function start() {
  const health = trackHealth(UNTRIED);
  const events = new Map();
  function attempt(id, result, now, pauseMs = 0) {
    const event = events.get(id) ?? { eventId: id, attempts: 0, queuedAt: now };
    events.set(id, { ...event, attempts: event.attempts + 1 });
    return health.observe(event, result, pauseMs, now);
  }
  return { health, attempt, word: (now = 0) => healthWord(health.snapshot(), now) };
}

test('ten different events failing in a row mean down, and one success ends it', () => {
  const { attempt, word } = start();
  assert.equal(word(), 'untried');
  for (let id = 1; id <= 9; id++) attempt(id, REFUSED, id);
  assert.equal(word(), 'failing');
  attempt(10, REFUSED, 10);
  assert.equal(word(), 'down');
  assert.equal(attempt(11, OK, 11).recovered, true);
  assert.equal(word(), 'healthy');
});

test('one refused event never means down, but a minute without a connection does', () => {
  const refusing = start();
  for (let hour = 0; hour < 24; hour++) refusing.attempt(1, REFUSED, hour * HOUR);
  assert.equal(refusing.word(), 'failing');

  const dead = start();
  dead.attempt(1, UNREACHABLE, 0);
  dead.attempt(1, UNREACHABLE, MINUTE);
  assert.equal(dead.word(), 'down');
});

test('events that fail while others get through do not count against the endpoint', () => {
  const { attempt, word } = start();
  for (let id = 1; id <= 20; id++) attempt(id, REFUSED, id);
  attempt(21, OK, 21);
  for (let id = 1; id <= 20; id++) attempt(id, REFUSED, HOUR);
  assert.equal(word(), 'healthy');
  assert.equal(attempt(22, OK, 2 * HOUR).recovered, false);
});

test('probes slow to one a minute, unless the receiver names a time', () => {
  const { health, attempt, word } = start();
  const gaps = [];
  for (let now = 0; gaps.length < 7; now = health.nextProbeAt()) {
    attempt(gaps.length, REFUSED, now);
    gaps.push((health.nextProbeAt() - now) / 1000);
  }
  assert.deepEqual(gaps, [5, 5, 10, 20, 40, 60, 60]);
  attempt(8, { ...REFUSED, status: 429 }, HOUR, 2000);
  assert.equal(health.nextProbeAt(), HOUR + 2000);
  assert.equal(word(HOUR), 'throttled');
});

test('five days of failing disable an endpoint; a blip long after one failure does not', () => {
  const { attempt } = start();
  attempt(1, REFUSED, 0);
  attempt(2, REFUSED, 4 * DAY);
  assert.equal(attempt(2, REFUSED, 5 * DAY - 1).disable, null);
  assert.equal(attempt(3, UNREACHABLE, 6 * DAY).disable, null);
  assert.equal(attempt(3, UNREACHABLE, 6 * DAY + HOUR).disable, 'failing');
});
