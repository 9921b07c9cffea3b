import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { systemClock } from '#core/clock.js';
import { createAlertTable } from './alertTable.js';
import { openJournal } from './journal.js';

const tableOf = (fieldsOf) =>
  createAlertTable({
    shape: { idOf: ({ id }) => id, updatedField: 'updated', fieldsOf },
    journal: openJournal(),
    clock: systemClock,
  });
const since = (value) => ({ all: [{ field: 'updated', op: 'ge', value }] });

test('paging agrees with a plain filter and sort after any changes', () => {
  const id = fc.nat(150).map(String);
  const record = fc.record({ id, updated: fc.nat(20), created: fc.nat(20) });
  const round = fc.record({
    put: fc.array(record, { maxLength: 120, size: 'max' }),
    remove: fc.array(id),
    least: fc.nat(20),
    sort: fc.record({ field: fc.constantFrom('updated', 'created'), descending: fc.boolean() }),
    limit: fc.integer({ min: 1, max: 30 }),
  });
  fc.assert(
    fc.property(fc.array(round), (rounds) => {
      const table = tableOf((fields) => fields);
      const model = new Map();
      for (const { put, remove, least, sort, limit } of rounds) {
        table.put(put);
        put.forEach((item) => model.set(item.id, item));
        remove.forEach((gone) => assert.equal(table.remove(gone), model.delete(gone)));

        const expected = [...model.values()]
          .filter(({ updated }) => updated >= least)
          .sort((a, b) => a[sort.field] - b[sort.field] || (a.id < b.id ? -1 : 1));
        const listed = [];
        let after = null;
        do {
          const page = table.page({ filter: since(least), sort, after, limit });
          listed.push(...page.rows.map((row) => row.fields));
          after = page.next;
        } while (after);
        assert.deepEqual(listed, sort.descending ? expected.reverse() : expected);
        assert.equal(table.count(since(least)), expected.length);
      }
    }),
    { seed: 1 },
  );
});

test('an idle poll or a deep page looks at a handful of 100,000 rows', () => {
  let looks = 0;
  const counting = { get: (fields, name) => ((looks += 1), fields[name]) };
  const table = tableOf((fields) => new Proxy(fields, counting));
  table.put(Array.from({ length: 100_000 }, (_, n) => ({ id: `a${n}`, updated: n, created: n })));
  const poll = (field, least, after) =>
    table.page({ filter: since(least), sort: { field }, after, limit: 10 });
  poll('created', 0);

  looks = 0;
  table.put([{ id: 'a5', updated: 200_000, created: 5 }]);
  assert.equal(poll('updated', 150_000).rows.length, 1);
  assert.equal(poll('created', 150_000).rows.length, 1);
  assert.equal(table.count(since(150_000)), 1);
  assert.equal(poll('updated', 0, [90_000, 'a90000']).rows[0].id, 'a90001');
  assert.ok(looks < 500, `${looks} fields were read`);
});
