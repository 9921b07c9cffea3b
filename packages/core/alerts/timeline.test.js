import assert from 'node:assert/strict';
import { test } from 'node:test';
import { makeAlert } from '../testing/alerts.js';
import { mergeTimeline, timelineEntry } from './timeline.js';

const at = (minute) => `2027-01-01T00:0${minute}:00.000Z`;

test('vendor comments join the timeline in order, without the echo of our own', () => {
  const alert = makeAlert({
    vendorComments: [
      { author: 'console@example.com', body: 'Looking', at: at(1) },
      { author: 'API Action', body: 'Analyst: Seen\r\ntwice', at: at(3) },
      { author: 'API Action', body: 'Analyst: Seen\r\ntwice', at: at(4) },
    ],
  });
  const ours = timelineEntry(alert.id, 'comment', at(2), { actor: 'Analyst', body: 'Seen\ntwice' });

  assert.deepEqual(
    mergeTimeline(alert, [ours]).map((entry) => [entry.kind, entry.actor, entry.at]),
    [
      ['detected', null, at(0)],
      ['comment', 'console@example.com', at(1)],
      ['comment', 'Analyst', at(2)],
      ['comment', 'API Action', at(4)],
    ],
  );
});
