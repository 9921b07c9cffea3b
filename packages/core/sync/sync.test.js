import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { SOURCE_CODES } from '../alerts/ids.js';
import { isOpen } from '../alerts/status.js';
import { DAY, idsOf, MINUTE, rigFor } from '../testing/engineRig.js';

const POLL = 30_000;

// The server lists a small account whole; a phone always works from a window and a list of ids.
const HOMES = { server: {}, phone: { importDays: 7 } };

for (const [home, options] of Object.entries(HOMES)) {
  for (const source of SOURCE_CODES) {
    describe(`${source} on a ${home}`, () => {
      test('the backlog is imported silently, however old, and what follows is announced once', async (t) => {
        const rig = await rigFor(t, options);
        const old = await rig.importOne(source, { ageMs: 60 * DAY });
        assert.equal(rig.stored(old.id).connectionId, source);
        assert.deepEqual(rig.events, []);

        const fresh = rig.raise(source, 3);
        for (let round = 0; round < 3; round += 1) await rig.pollAfter(POLL, source);
        assert.deepEqual(rig.announced(), idsOf(fresh));
        assert.deepEqual(
          rig.events.map(({ notify }) => notify),
          [true, true, true],
        );
      });

      test('120 alerts that share one timestamp survive paging', async (t) => {
        const rig = await rigFor(t, options);
        await rig.importOne(source);
        rig.vendor.configure(source, { pageSize: 25 });
        const storm = rig.raise(source, 120);
        await rig.pollAfter(POLL, source);
        assert.deepEqual(rig.announced(), idsOf(storm));
      });

      test('an alert that becomes listable late is found', async (t) => {
        const rig = await rigFor(t, options);
        await rig.importOne(source);
        await rig.pollAfter(POLL, source);
        const late = rig.raise(source, 1, { ageMs: 4 * MINUTE });
        await rig.pollAfter(POLL, source);
        assert.deepEqual(rig.announced(), idsOf(late));

        const veryLate = rig.raise(source, 1, { ageMs: 30 * DAY });
        await rig.pollAfter(5 * MINUTE, source);
        assert.deepEqual(rig.announced(), idsOf([...late, ...veryLate]));
      });

      test('an alert raised in mid-listing is announced, during the first import too', async (t) => {
        const rig = await rigFor(t, options);
        rig.vendor.configure(source, { pageSize: 10 });
        rig.raise(source, 30, { ageMs: DAY, spanMs: DAY });
        let arrival;
        const run = () => {
          rig.clock.advance(5000);
          arrival = rig.raise(source);
        };
        rig.vendor.addFault({ source, route: 'list', type: 'callback', skip: 2, run });
        await rig.engine.poll(source);
        await rig.pollAfter(POLL, source);
        assert.deepEqual(rig.announced(), idsOf(arrival));
        assert.equal(rig.store.tables.alerts.size, 31);
      });

      for (const fault of [
        { type: 'status', status: 500 },
        { type: 'errorIn200' },
        { type: 'garbage' },
        { type: 'drop' },
      ]) {
        test(`${fault.type} on page 3 of 5 leaves the cursor, and loses nothing`, async (t) => {
          const rig = await rigFor(t, options);
          await rig.importOne(source);
          const { cursor } = rig.connection(source).sync;
          rig.vendor.configure(source, { pageSize: 10 });
          const alerts = rig.raise(source, 45);
          rig.vendor.addFault({ source, route: 'list', skip: 2, times: 'always', ...fault });

          await rig.pollAfter(POLL, source);
          assert.notEqual(rig.connection(source).problem, null);
          assert.equal(rig.connection(source).sync.cursor, cursor);

          rig.vendor.clearFaults();
          await rig.store.update(() => ({ connections: [{ id: source, status: 'unreachable' }] }));
          await rig.pollAfter(DAY, source);
          assert.deepEqual(rig.announced(), idsOf(alerts));
          assert.equal(rig.connection(source).status, 'ok');
        });
      }

      for (const fault of ['repeatToken', 'expiredToken', 'tokenExpiry']) {
        test(`${fault} in mid-listing announces each alert once`, async (t) => {
          const rig = await rigFor(t, options);
          await rig.importOne(source);
          rig.vendor.configure(source, { pageSize: 10 });
          const alerts = rig.raise(source, 35, { spanMs: MINUTE });
          const expire = { type: 'callback', skip: 1, run: () => rig.vendor.expireTokens(source) };
          rig.vendor.addFault({
            source,
            route: 'list',
            ...(fault === 'tokenExpiry' ? expire : { type: fault }),
          });
          await rig.pollAfter(POLL, source);
          await rig.pollAfter(POLL, source);
          assert.deepEqual(rig.announced(), idsOf(alerts));
        });
      }

      for (const deviceSkewMs of [DAY, -DAY]) {
        test(`a device clock ${deviceSkewMs > 0 ? 'ahead' : 'behind'} by a day misses nothing`, async (t) => {
          const rig = await rigFor(t, { ...options, deviceSkewMs });
          await rig.importOne(source);
          const fresh = rig.raise(source, 2);
          await rig.pollAfter(POLL, source);
          assert.deepEqual(rig.announced(), idsOf(fresh));
        });
      }

      test('a record dated far ahead does not carry the cursor with it', async (t) => {
        const rig = await rigFor(t, options);
        await rig.importOne(source, { ageMs: -365 * DAY });
        const fresh = rig.raise(source);
        await rig.pollAfter(POLL, source);
        assert.deepEqual(rig.announced(), idsOf(fresh));
      });

      test("a close and a reopening in the vendor's console both arrive, and only the reopening notifies", async (t) => {
        const rig = await rigFor(t, options);
        const { id, nativeId } = await rig.importOne(source, { ageMs: 30 * DAY });
        for (const action of ['close', 'reopen']) {
          rig.vendor.changeAlert(source, nativeId, { action });
          await rig.pollAfter(5 * MINUTE, source);
          assert.equal(isOpen(rig.stored(id).status), action === 'reopen');
        }
        assert.deepEqual(
          rig.events.map(({ type, notify }) => [type, notify]),
          [
            ['alert.updated', false],
            ['alert.updated', true],
          ],
        );
      });

      test('an alert that is closed when first seen notifies nobody', async (t) => {
        const rig = await rigFor(t, options);
        await rig.importOne(source);
        rig.vendor.changeAlert(source, rig.raise(source)[0].nativeId, { action: 'close' });
        await rig.pollAfter(POLL, source);
        assert.deepEqual(
          rig.events.map(({ type, notify }) => [type, notify]),
          [['alert.created', false]],
        );
      });

      test('a poll with nothing changed rewrites no alert, and a bumped time sends nothing', async (t) => {
        const rig = await rigFor(t, options);
        const { nativeId } = await rig.importOne(source, { ageMs: MINUTE });
        rig.commits.length = 0;
        await rig.pollAfter(POLL, source, { sweep: true });
        assert.deepEqual(
          rig.commits.flatMap(({ alerts = [] }) => alerts),
          [],
        );

        rig.vendor.changeAlert(source, nativeId, { action: 'edit', fields: {} });
        await rig.pollAfter(POLL, source);
        assert.deepEqual(rig.events, []);
      });

      test('an alert that the vendor no longer has is closed, and its timeline says why', async (t) => {
        const rig = await rigFor(t, options);
        const { id, nativeId } = await rig.importOne(source);
        rig.vendor.removeAlert(source, nativeId);
        await rig.pollAfter(5 * MINUTE, source);
        const { alert, timeline } = await rig.engine.alertDetail(id);
        assert.deepEqual([alert.status, timeline.at(-1).kind], ['resolved', 'vanished']);
      });

      test('what arrived while a connection was deleted is new when it is added again', async (t) => {
        const rig = await rigFor(t, options);
        const known = await rig.importOne(source);
        await rig.engine.disconnect(source);
        const missed = rig.raise(source, 2);
        rig.connect(source, 'again');
        await rig.pollAfter(DAY, 'again');
        assert.deepEqual(rig.announced(), idsOf(missed));
        assert.equal(rig.events.length, 2);
        assert.equal(rig.stored(known.id).connectionId, 'again');
      });

      test('an alert stays with the connection that first saw it', async (t) => {
        const rig = await rigFor(t, options);
        const { id } = await rig.importOne(source);
        rig.connect(source, 'second');
        await rig.engine.poll('second');
        assert.deepEqual([rig.stored(id).connectionId, rig.events], [source, []]);
      });

      test('a pruned alert is not new again, and a lost one is fetched back quietly', async (t) => {
        const rig = await rigFor(t, options);
        const [pruned, lost] = rig.raise(source, 2, { ageMs: MINUTE });
        rig.vendor.changeAlert(source, pruned.nativeId, { action: 'close' });
        await rig.engine.poll(source);
        const { alerts, ledger } = rig.store.tables;
        alerts.clear();
        ledger.set(lost.id, { ...ledger.get(lost.id), fingerprint: null });

        await rig.pollAfter(POLL, source, { sweep: true });
        assert.deepEqual([[...alerts.keys()], rig.events], [[lost.id], []]);
      });

      test('an unreadable record is counted once, and the rest of its page is kept', async (t) => {
        const rig = await rigFor(t, options);
        await rig.importOne(source);
        const alerts = rig.raise(source, 3);
        rig.vendor.addFault({
          source,
          route: source === 'C2' ? 'get' : 'list',
          type: 'unreadable',
          times: 'always',
        });
        await rig.pollAfter(POLL, source);
        await rig.pollAfter(POLL, source);
        assert.deepEqual(
          [rig.announced(), rig.connection(source).unreadableCount],
          [idsOf(alerts), 1],
        );
      });
    });
  }
}
