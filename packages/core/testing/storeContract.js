import assert from 'node:assert/strict';
import { ledgerEntry } from '../alerts/changes.js';
import { timelineEntry } from '../alerts/timeline.js';
import { pendingRecord, settleRecord } from '../triage/records.js';
import { makeAlert, makeHost } from './alerts.js';

const AT = '2027-01-02T03:04:05.678Z';

// Stores keep JSON, and Jest's objects come from another realm than node:assert's.
const asJson = (value) => JSON.parse(JSON.stringify(value));
const same = (actual, expected) => assert.deepEqual(asJson(actual), asJson(expected));
const idsOf = (entries) => entries.map((entry) => entry.id).sort();

const stored = (nativeId, connectionId, fields) => ({
  alert: makeAlert({ nativeId, connectionId, ...fields }),
  memo: { readAt: 1, vendorUpdatedAt: AT },
});

const withLedger = (...alerts) => ({
  alerts,
  ledger: alerts.map(({ alert }) => ledgerEntry(alert, `print-${alert.nativeId}`)),
});

const record = (id, connectionId) =>
  pendingRecord({
    id,
    actor: { id: 'member-1', name: 'Analyst' },
    action: 'ack',
    targetId: 'E1:a',
    targetName: 'Alert a',
    now: Date.parse(AT),
    detail: { connectionId },
  });

/** What the engine needs of every store. `makeStore` gives `{ store, addConnection }`, empty. */
export function storeContract({ test, makeStore }) {
  let made = 0;
  const storeTest = (name, check) =>
    test(name, async () => {
      const { store, addConnection } = await makeStore();
      made += 1;
      const [one, two] = [`contract-${made}-one`, `contract-${made}-two`];
      for (const id of [one, two]) await addConnection({ id, source: 'E1', label: id });
      const commit = (changes) => store.update(() => changes);
      const read = (method, argument) => store.read((view) => view[method](argument));
      await check({ store, commit, read, one, two });
    });

  storeTest(
    'gives back alerts as they were stored, and replaces them in place',
    async ({ commit, read, one }) => {
      const first = stored(`long:${'x'.repeat(300)}/é`, one, {
        title: `O'Brien "🔥" 100%`,
        host: 'ws-1',
      });
      await commit(withLedger(first));
      same(
        [...(await read('getAlerts', [first.alert.id, 'E1:absent']))],
        [[first.alert.id, first]],
      );

      const second = { alert: { ...first.alert, status: 'resolved' }, memo: { readAt: 2 } };
      await commit({ alerts: [second] });
      same((await read('getAlerts', [first.alert.id])).get(first.alert.id), second);
      assert.equal((await read('getAlerts', [])).size, 0);
    },
  );

  storeTest(
    'watches the open and the doubtful ledger entries of one connection',
    async ({ commit, read, one, two }) => {
      const closed = stored('closed', one, { status: 'resolved' });
      const doubtful = stored('doubtful', one, { status: 'resolved' });
      const open = stored('open', one, { score: 95 });
      await commit(withLedger(open, closed, doubtful, stored('other', two)));
      const account = {
        id: 'account:E1',
        connectionId: null,
        fingerprint: 'account',
        open: false,
        urgent: false,
      };
      await commit({ ledger: [ledgerEntry(doubtful.alert, null), account] });

      same(idsOf(await read('listWatchedLedger', one)), ['E1:doubtful', 'E1:open']);
      const ledger = await read('getLedger', ['E1:open', 'account:E1', 'E1:absent']);
      same(ledger.get('E1:open'), ledgerEntry(open.alert, 'print-open'));
      same(ledger.get('account:E1'), account);
      assert.equal(ledger.size, 2);
    },
  );

  storeTest(
    'keeps a timeline entry once when a change set is replayed',
    async ({ commit, read, one }) => {
      const entry = timelineEntry('E1:a', 'status', AT, { from: 'new', to: 'resolved' });
      const changes = { ...withLedger(stored('a', one)), timeline: [entry] };
      await commit(changes);
      await commit(changes);
      same(await read('getTimeline', 'E1:a'), [entry]);
      same(await read('getTimeline', 'E1:absent'), []);
    },
  );

  storeTest(
    'patches a connection, and never brings one into being',
    async ({ commit, read, one }) => {
      const problem = { kind: 'throttled', reason: null, message: 'Slow down.' };
      await commit({
        connections: [{ id: one, status: 'ok', lastSyncedAt: AT, sync: { cursor: 5 } }],
      });
      await commit({
        connections: [
          { id: one, problem, retryAt: AT },
          { id: 'absent', status: 'ok' },
        ],
      });

      const { label, status, lastSyncedAt, retryAt, sync, ...rest } = await read(
        'getConnection',
        one,
      );
      same(
        [label, status, lastSyncedAt, retryAt, sync, rest.problem],
        [one, 'ok', AT, AT, { cursor: 5 }, problem],
      );
      assert.equal(await read('getConnection', 'absent'), null);
    },
  );

  storeTest(
    'lists tracked hosts and pending actions until they end',
    async ({ commit, read, one, two }) => {
      const tracked = { host: makeHost({ connectionId: one }), tracking: { ref: 'r' } };
      const pending = record(`${one}-action`, one);
      const elsewhere = {
        host: makeHost({ nativeId: 'ws-2', connectionId: two }),
        tracking: { ref: 's' },
      };
      await commit({
        hosts: [tracked, elsewhere],
        actions: [pending, record(`${two}-action`, two)],
      });
      same(await read('listTrackedHosts', one), [tracked]);
      same(await read('listPendingActions', one), [pending]);

      const failed = settleRecord(pending, 'Refused.');
      await commit({ hosts: [{ ...tracked, tracking: null }], actions: [failed] });
      same([await read('listTrackedHosts', one), await read('listPendingActions', one)], [[], []]);
      same(await read('getAction', pending.id), failed);
      same(await read('getHost', 'E1:ws-1'), { ...tracked, tracking: null });
      same([await read('getHost', 'E1:absent'), await read('getAction', 'absent')], [null, null]);
    },
  );

  storeTest(
    'removes a connection with its alerts, and remembers having seen them',
    async ({ commit, read, one, two }) => {
      const [mine, theirs] = [stored('mine', one), stored('theirs', two)];
      await commit({
        ...withLedger(mine, theirs),
        hosts: [{ host: makeHost({ connectionId: one }), tracking: null }],
      });
      await commit({ removeConnection: one });

      same([await read('getConnection', one), await read('getHost', 'E1:ws-1')], [null, null]);
      same([...(await read('getAlerts', ['E1:mine', 'E1:theirs'])).keys()], ['E1:theirs']);
      same((await read('getLedger', ['E1:mine'])).get('E1:mine'), {
        ...ledgerEntry(mine.alert, null),
        connectionId: null,
      });
    },
  );

  storeTest(
    'runs updates one at a time, and carries on after one throws',
    async ({ store, read, one }) => {
      const countOnce = () =>
        store.update(async (view) => {
          const { sync } = await view.getConnection(one);
          return { connections: [{ id: one, sync: { count: (sync?.count ?? 0) + 1 } }] };
        });
      const refused = store.update(() => Promise.reject(new Error('refused')));
      await Promise.all([
        assert.rejects(refused, /refused/),
        store.update(() => null),
        ...Array.from({ length: 10 }, countOnce),
      ]);
      assert.equal((await read('getConnection', one)).sync.count, 10);
    },
  );
}
