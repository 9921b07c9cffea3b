import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { isoTime } from '#core/clock.js';
import { expandRota } from './rota.js';

const readable = (blocks) =>
  blocks.map(({ memberId, startsAt, endsAt }) => [
    memberId,
    isoTime(startsAt).slice(5, 16),
    isoTime(endsAt).slice(5, 16),
  ]);

test('members take turns by the week, and handover stays at 09:00 when the clocks change', () => {
  const blocks = expandRota({
    timeZone: 'Europe/London',
    startsOn: '2027-03-24',
    weeks: 3,
    handovers: [{ weekday: 1, time: '09:00', memberIds: ['a', 'b'] }],
  });
  assert.deepEqual(readable(blocks), [
    ['a', '03-22T09:00', '03-29T08:00'],
    ['b', '03-29T08:00', '04-05T08:00'],
    ['a', '04-05T08:00', '04-12T08:00'],
  ]);
});

test('a handover to nobody leaves the time until the next one uncovered', () => {
  const blocks = expandRota({
    timeZone: 'America/New_York',
    startsOn: '2027-11-01',
    weeks: 2,
    handovers: [
      { weekday: 5, time: '17:00', memberIds: [] },
      { weekday: 1, time: '09:00', memberIds: ['a'] },
    ],
  });
  assert.deepEqual(readable(blocks), [
    ['a', '11-01T13:00', '11-05T21:00'],
    ['a', '11-08T14:00', '11-12T22:00'],
  ]);
});

test('shifts meet exactly, also with handovers in skipped and repeated hours', () => {
  const handover = fc.record({
    weekday: fc.constantFrom(1, 6, 7),
    time: fc.constantFrom('00:00', '00:30', '01:00', '01:30', '02:00', '02:30', '03:00', '23:30'),
    memberIds: fc.constant(['a', 'b']),
  });
  const zone = fc.constantFrom(
    'Europe/London',
    'America/New_York',
    'America/Santiago',
    'Australia/Lord_Howe',
  );
  const property = fc.property(
    zone,
    fc.array(handover, { minLength: 1 }),
    (timeZone, handovers) => {
      const blocks = expandRota({ timeZone, startsOn: '2027-01-04', weeks: 52, handovers });
      for (const [index, block] of blocks.entries()) {
        assert.ok(block.endsAt > block.startsAt);
        if (index > 0) assert.equal(block.startsAt, blocks[index - 1].endsAt);
      }
      assert.equal(blocks.at(-1).endsAt - blocks[0].startsAt, 52 * 7 * 86_400_000);
    },
  );
  fc.assert(property, { numRuns: 40 });
});
