import { createLocalAdapter } from '@secops/core/demo/localAdapter.js';
import { systemClock } from '@secops/core/clock.js';
import { createEngine } from '@secops/core/engine.js';
import { makeAlert } from '@secops/core/testing/alerts.js';
import { storeContract } from '@secops/core/testing/storeContract.js';
import { randomUUID } from 'expo-crypto';

import { disk } from '../disk';
import { damageShard, diskContents, resetDevice, watchWrites } from '../testing/device';
import { PERSONAL_LIMITS } from './limits';
import { openPersonalStore } from './personalStore';

const CONNECTION = { id: 'falcon', source: 'E1', label: 'Falcon' };
const ACTOR = { id: 'me', name: 'Me', role: 'admin' };

async function open({ limits, ...options } = {}) {
  const store = await openPersonalStore({ limits: { ...PERSONAL_LIMITS, ...limits }, ...options });
  await store.readHead();
  await store.load();
  return store;
}

beforeEach(resetDevice);

describe('as a store', () =>
  storeContract({
    test,
    async makeStore() {
      const store = await open();
      return { store, addConnection: store.addConnection };
    },
  }));

describe('as a store that is restarted before every read', () =>
  storeContract({
    test,
    async makeStore() {
      const writer = await open();
      const read = async (work) => (await open()).read(work);
      return { store: { read, update: writer.update }, addConnection: writer.addConnection };
    },
  }));

describe('under the engine', () => {
  let vendor;
  const alert = (nativeId, fields) =>
    makeAlert({ nativeId, score: 80, updatedAt: new Date().toISOString(), ...fields });
  const setVendor = (alerts) =>
    (vendor = createLocalAdapter({ account: 'lab', alerts, hosts: [], clock: systemClock }));
  const idsOf = (alerts) => alerts.map(({ id }) => id).sort();

  async function start(options) {
    const store = await open(options);
    if (store.tables.connections.size === 0) await store.addConnection(CONNECTION);
    const adapterFor = async () => vendor;
    const engine = createEngine({ store, adapterFor, newId: randomUUID, importDays: 7 });
    return { store, engine, poll: (asked) => engine.poll(CONNECTION.id, asked) };
  }

  async function imported(alerts, options) {
    setVendor(alerts);
    const app = await start(options);
    await app.poll();
    return app;
  }

  test('a poll with nothing changed writes only the cursor and moves no row', async () => {
    const onCommit = jest.fn();
    const { poll } = await imported([alert('a'), alert('b')], { onCommit });
    const writes = watchWrites();
    onCommit.mockClear();
    await poll({ sweep: true });
    expect(writes.names).toEqual(['secops.cache.connections.0']);
    expect(onCommit.mock.calls.map(([, rows]) => rows)).toEqual([{ items: [], removed: [] }]);
  });

  test('whichever write a crash falls on, the new and the reopened alert are announced', async () => {
    let crashed = true;
    let room = 0;
    for (; crashed; room += 1) {
      await resetDevice();
      const onSaved = jest.fn();
      const first = await imported([alert('reopened', { status: 'resolved' })], { onSaved });
      setVendor([alert('reopened'), alert('new'), alert('low', { score: 20 })]);
      const writes = watchWrites(room);
      await first.poll();
      crashed = onSaved.mock.calls.some(([error]) => error);
      writes.room = Infinity;

      const { store, poll } = await start();
      await poll();
      expect(idsOf(store.takeNotices().alerts)).toEqual(['E1:new', 'E1:reopened']);
      expect(store.summaries().map(({ status }) => status)).toEqual(['new', 'new', 'new']);
    }
    expect(room).toBeGreaterThan(10);
  });

  test('a large import is whole on disk when the poll ends, without a save for each page', async () => {
    const writes = watchWrites();
    await imported(Array.from({ length: 1000 }, (_, index) => alert(`a${index}`)));
    expect(writes.names.filter((name) => name === 'secops.cache.rows.0')).toHaveLength(2);
    expect((await open()).summaries()).toHaveLength(1000);
  });

  test('a notice that was confirmed is not given again after a restart', async () => {
    const { store, poll } = await imported([]);
    setVendor([alert('new')]);
    await poll();
    await store.takeNotices().confirm();
    const restarted = await start();
    await restarted.poll({ sweep: true });
    expect(restarted.store.takeNotices().alerts).toEqual([]);
  });

  test('on a full disk an alert is still shown and acted on, and is saved later', async () => {
    const onSaved = jest.fn();
    const { store, engine, poll } = await imported([], { onSaved });
    const writes = watchWrites(0);
    setVendor([alert('new')]);
    await poll();
    expect(idsOf(store.takeNotices().alerts)).toEqual(['E1:new']);
    expect((await engine.act(ACTOR, 'E1:new', { action: 'ack' })).record.result).toBe('ok');
    expect(onSaved).toHaveBeenLastCalledWith(expect.any(Error));

    writes.room = Infinity;
    await poll();
    expect(onSaved).toHaveBeenLastCalledWith(null);
    expect((await (await start()).engine.alertDetail('E1:new')).alert.status).toBe('acknowledged');
  });

  test.each([
    ['row shard', () => damageShard('rows', 'E1:a')],
    ['ledger shard', () => damageShard('ledger', 'E1:a')],
    ['record', () => disk.write([['secops.cache.record.E1:a', '{"alert"']])],
  ])('a damaged %s is mended by the next sweep, and announces nothing', async (_, damage) => {
    await imported([alert('a', { updatedAt: '2020-01-01T00:00:00.000Z' }), alert('b')]);
    await damage();
    const { store, engine, poll } = await start();
    await engine.alertDetail('E1:a');
    await poll({ sweep: true });
    expect(idsOf(store.summaries())).toEqual(['E1:a', 'E1:b']);
    expect((await engine.alertDetail('E1:a')).alert.title).toBe('Alert a');
    expect([store.takeNotices().alerts, store.isTruncated()]).toEqual([[], false]);
  });

  test('an open alert that did not fit is reported, and returns unannounced once it does', async () => {
    const kept = [alert('a', { score: 95 }), alert('b', { score: 95 })];
    const { store, poll } = await imported([...kept, alert('c')], { limits: { rows: 2 } });
    expect([idsOf(store.summaries()), store.isTruncated()]).toEqual([['E1:a', 'E1:b'], true]);
    expect(await diskContents()).not.toHaveProperty(['secops.cache.record.E1:c']);

    await vendor.act({ id: 'E1:a' }, { status: 'resolved' });
    await poll({ sweep: true });
    expect([idsOf(store.summaries()), store.isTruncated()]).toEqual([['E1:b', 'E1:c'], false]);
    expect(store.takeNotices().alerts).toEqual([]);
  });

  test('the audit log keeps its newest records, and any that is pending', async () => {
    const store = await open({ limits: { actions: 10 } });
    const at = (second) => new Date(second * 1000).toISOString();
    const done = Array.from({ length: 12 }, (_, id) => ({
      id: `r${id}`,
      result: 'ok',
      at: at(id + 1),
    }));
    await store.update(() => ({
      actions: [{ id: 'waiting', result: 'pending', at: at(0) }, ...done],
    }));
    const kept = [...(await open()).tables.actions.keys()];
    expect(kept).toHaveLength(10);
    expect(kept).toEqual(expect.arrayContaining(['waiting', 'r11', 'r3']));
  });
});
