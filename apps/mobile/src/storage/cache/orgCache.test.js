import { summarise } from '@secops/core/alerts/summary.js';
import { makeAlert } from '@secops/core/testing/alerts.js';

import { disk } from '../disk';
import { keyValue } from '../keyValue';
import { damageShard, diskContents, resetDevice, watchWrites } from '../testing/device';
import { FORMAT_KEY, upgradeCache } from './format';
import { MAX_VALUE_SIZE, ORG_LIMITS } from './limits';
import { openOrgCache } from './orgCache';

const row = (nativeId, fields) => summarise(makeAlert({ nativeId, ...fields }));
const minute = (index) => new Date(Date.UTC(2027, 0, 1, 0, index)).toISOString();
const manyRows = (count) =>
  Array.from({ length: count }, (_, index) => row(`a${index}`, { detectedAt: minute(index) }));
const idsOf = (summaries) => summaries.map(({ nativeId, id }) => nativeId ?? id).sort();

async function open(limits) {
  const cache = await openOrgCache({ ...ORG_LIMITS, ...limits });
  await cache.readHead();
  await cache.load();
  return cache;
}

async function saved(items, limits) {
  const cache = await open(limits);
  cache.apply({ items });
  cache.setState({ changeNumber: 7 });
  await cache.save();
  return cache;
}

beforeEach(resetDevice);

test('rows and the change number come back after a restart', async () => {
  await saved(manyRows(300));
  const cache = await open();
  expect(idsOf(cache.summaries())).toEqual(idsOf(manyRows(300)));
  expect(cache.state().changeNumber).toBe(7);
});

test('one changed alert rewrites one shard, and an unchanged one none', async () => {
  const cache = await saved(manyRows(1000));
  const writes = watchWrites();
  expect(cache.apply({ items: manyRows(1000) })).toEqual({ items: [], removed: [] });
  await cache.save();
  expect(writes.names).toEqual([]);

  cache.apply({ items: [row('a3', { detectedAt: minute(3), assignee: 'ana@example.com' })] });
  await cache.save();
  expect(writes.names).toEqual([expect.stringMatching(/^secops\.cache\.rows\.\d+$/)]);
});

test('at 10,000 alerts the head alone has the first rows of both orders and the counts', async () => {
  await saved([...manyRows(9999), row('buried', { score: 95, detectedAt: minute(-1) })]);
  const read = jest.spyOn(disk, 'read');
  const head = await (await openOrgCache()).readHead();
  expect(read.mock.calls.flat(2)).toEqual(
    ['format', 'head', 'state.0'].map((name) => `secops.cache.${name}`),
  );
  read.mockRestore();

  expect(head.items.length).toBeLessThanOrEqual(40);
  expect(idsOf(head.items)).toEqual(expect.arrayContaining(['E1:a9998', 'E1:buried']));
  expect(head.openCounts).toMatchObject({ critical: 1, medium: 9999 });
  const sizes = Object.values(await diskContents()).map((text) => text.length);
  expect(Math.max(...sizes)).toBeLessThan(MAX_VALUE_SIZE);
});

test('closed alerts are evicted first, and then the least severe open ones', async () => {
  const closed = row('closed', { score: 99, status: 'resolved' });
  const falconHigh = row('falcon-high', { score: 60, vendorSeverity: 'High' });
  const cache = await saved([closed, row('medium', { score: 69 }), falconHigh], { rows: 3 });

  expect(cache.apply({ items: [row('critical', { score: 95 })] }).removed).toEqual(['E1:closed']);
  expect(cache.state().truncated).toBe(false);

  expect(cache.apply({ items: [row('high', { score: 80 })] }).removed).toEqual(['E1:medium']);
  await cache.save();
  expect((await (await openOrgCache()).readHead()).truncated).toBe(true);
});

test('an old alert that has just been closed outlasts other closed ones', async () => {
  const past = (day) => `2020-01-${day}T00:00:00.000Z`;
  const closed = [11, 12, 13].map((day) =>
    row(`c${day}`, { status: 'resolved', updatedAt: past(day) }),
  );
  const cache = await saved([...closed, row('old', { updatedAt: past(10) })], { closedRows: 3 });
  cache.apply({ items: [row('old', { updatedAt: past(10), status: 'archived' })] });
  expect(idsOf(cache.summaries())).toEqual(['E1:c13', 'E1:old']);
});

test.each([
  ['is cut short', () => damageShard('rows', 'E1:a5')],
  ['is missing', () => disk.remove(['secops.cache.rows.3'])],
  ['holds something else', () => disk.write([['secops.cache.rows.3', '[["E1:x",{"size":1}]]']])],
])('a shard that %s costs a re-sync, and the other shards are still shown', async (_, damage) => {
  await saved(manyRows(300));
  await damage();
  const cache = await open();
  expect(cache.state().changeNumber).toBe(null);
  expect(cache.summaries().length).toBeGreaterThan(280);
});

test('after a failed write the change number on disk is not ahead of the rows', async () => {
  const cache = await saved([]);
  const writes = watchWrites(5);
  cache.apply({ items: manyRows(50) });
  cache.setState({ changeNumber: 57 });
  await expect(cache.save()).rejects.toThrow('full');
  expect((await open()).state().changeNumber).toBe(7);

  writes.room = Infinity;
  await cache.save();
  const reopened = await open();
  expect([reopened.state().changeNumber, reopened.summaries().length]).toEqual([57, 50]);
});

test('keeps the details opened last, apart from the rows, and cuts an oversized raw', async () => {
  const cache = await saved([row('c')], { details: 2 });
  const raw = { id: 'c', blob: 'x'.repeat(MAX_VALUE_SIZE) };
  for (const nativeId of ['a', 'b', 'c']) {
    cache.keepDetail({ alert: makeAlert({ nativeId, raw }), timeline: [], hosts: [] });
  }
  await cache.save();

  const reopened = await open();
  expect(await reopened.readDetail('E1:a')).toBe(null);
  expect((await reopened.readDetail('E1:c')).alert).toMatchObject({
    raw: { id: 'c' },
    rawCut: true,
  });
});

test('an older format is migrated step by step, and a newer one is dropped', async () => {
  await saved(manyRows(3));
  const steps = [];
  const migrations = { 1: async () => steps.push(1), 2: async () => steps.push(2) };
  expect(await upgradeCache(3, migrations)).toBe(true);
  expect([steps, await keyValue.get(FORMAT_KEY)]).toEqual([[1, 2], 3]);

  expect((await open()).summaries()).toEqual([]);
  expect(await diskContents()).toEqual({});
});
