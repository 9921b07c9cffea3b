import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { makeSummary, nativeIds } from '../testing/summaries.js';
import { SEVERITIES } from './severity.js';
import { newestFirst } from './sort.js';
import { isOpen, STATUSES } from './status.js';
import { createSummaryIndex } from './summaryIndex.js';

test('a refresh updates an alert in place', () => {
  const index = createSummaryIndex();
  index.apply({
    items: [makeSummary({ nativeId: 'a' }), makeSummary({ nativeId: 'b', minute: 1 })],
  });
  index.apply({ items: [makeSummary({ nativeId: 'a', status: 'resolved' })] });
  assert.deepEqual(nativeIds(index.all()), ['b', 'a']);
  assert.equal(index.get('E1:a').status, 'resolved');
});

test('a poll with nothing changed keeps every row, the list and the counts', () => {
  const fetchRows = () => [
    makeSummary({ nativeId: 'a', indicators: [{ type: 'ip', value: '192.0.2.1' }] }),
    makeSummary({ nativeId: 'b', host: 'ws-1' }),
  ];
  const index = createSummaryIndex();
  index.replace(fetchRows());
  const [list, counts] = [index.all(), index.counts()];

  assert.equal(index.apply({ items: fetchRows(), removed: ['E1:never-held'] }), false);
  assert.equal(index.replace(fetchRows()), false);
  assert.equal(index.all(), list);
  assert.equal(index.counts(), counts);
});

test('a change leaves the earlier list and the other rows untouched', () => {
  const index = createSummaryIndex();
  index.replace([makeSummary({ nativeId: 'a' }), makeSummary({ nativeId: 'b' })]);
  const before = index.all();
  index.apply({ items: [makeSummary({ nativeId: 'b', dnsNames: ['ws.example.com'] })] });
  assert.deepEqual(before[1].dnsNames, []);
  assert.deepEqual(index.all()[1].dnsNames, ['ws.example.com']);
  assert.equal(index.all()[0], before[0]);
});

test('after any changes, order and counts equal those worked out from scratch', () => {
  const nativeId = fc.nat(120).map(String);
  const summary = fc
    .record({
      nativeId,
      minute: fc.nat(5),
      score: fc.nat(100),
      status: fc.constantFrom(...STATUSES),
    })
    .map(makeSummary);
  const step = fc.record({
    items: fc.array(summary, { maxLength: 100, size: 'max' }),
    removed: fc.array(nativeId.map((id) => `E1:${id}`)),
    replacing: fc.boolean(),
  });

  const property = fc.property(fc.array(step), (steps) => {
    const index = createSummaryIndex();
    const model = new Map();
    for (const { items, removed, replacing } of steps) {
      if (replacing) model.clear();
      for (const item of items) model.set(item.id, item);
      if (replacing) {
        index.replace(items);
      } else {
        for (const id of removed) model.delete(id);
        index.apply({ items, removed });
      }
    }
    const expected = [...model.values()].sort(newestFirst);
    assert.deepEqual(index.all(), expected);
    for (const severity of SEVERITIES) {
      const open = expected.filter((one) => one.severity === severity && isOpen(one.status));
      const fresh = open.filter((one) => one.status === 'new');
      assert.equal(index.counts().open[severity], open.length);
      assert.equal(index.counts().unacknowledged[severity], fresh.length);
    }
  });
  fc.assert(property, { seed: 1 });
});
