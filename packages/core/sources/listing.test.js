import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { SOURCE_CODES } from '../alerts/ids.js';
import { HOUR, idsOf, listAll, startVendor } from './testing/vendor.js';

for (const code of SOURCE_CODES) {
  describe(`listing ${code}`, () => {
    const start = (t) => startVendor(t, code, { pageSize: 25 });

    test('an empty account gives one empty page with the vendor’s time', async (t) => {
      const { adapter, clock } = await startVendor(t, code, { clockSkewMs: 60_000 });
      const before = clock.now();
      const [page, ...more] = await Array.fromAsync(adapter.listAlerts(null));
      assert.deepEqual([page.alerts, page.unreadable, more], [[], [], []]);
      assert.ok(page.vendorTime >= before + 59_000);
    });

    test('120 alerts that share one time all arrive, once each', async (t) => {
      const { adapter, put } = await start(t);
      const alerts = put(120);
      assert.deepEqual(idsOf(await listAll(adapter)), idsOf(alerts));
    });

    test('more alerts than the vendor’s largest page all arrive', async (t) => {
      const { adapter, put } = await startVendor(t, code);
      const alerts = put(1100, { spanMs: HOUR });
      assert.deepEqual(idsOf(await listAll(adapter)), idsOf(alerts));
    });

    for (const type of ['repeatToken', 'expiredToken']) {
      test(`one ${type} fault loses and doubles nothing`, async (t) => {
        const { adapter, put, fault } = await start(t);
        const alerts = put(120);
        fault({ type, route: 'list', skip: 1 });
        assert.deepEqual(idsOf(await listAll(adapter)), idsOf(alerts));
      });

      test(`a lasting ${type} fault that hides alerts is an error, not an end`, async (t) => {
        const { adapter, put, fault } = await start(t);
        put(120);
        fault({ type, route: 'list', times: 'always' });
        await assert.rejects(listAll(adapter), { kind: 'unreachable', reason: 'broken_paging' });
      });

      if (code === 'C1') continue;
      test(`a lasting ${type} fault is passed by querying from the last time`, async (t) => {
        const { adapter, put, fault } = await start(t);
        const alerts = put(120, { spanMs: HOUR });
        fault({ type, route: 'list', times: 'always' });
        assert.deepEqual(idsOf(await listAll(adapter)), idsOf(alerts));
      });
    }

    test('a change and an arrival between pages hide no other alert', async (t) => {
      const { adapter, put, fault, control, clock } = await start(t);
      const alerts = put(100, { spanMs: HOUR });
      const run = () => {
        control.changeAlert(code, alerts.at(code === 'C2' ? -1 : 0).nativeId, { action: 'edit' });
        put(1, { now: clock.now() });
      };
      fault({ type: 'callback', route: 'list', skip: 1, run });
      const listed = new Set(idsOf(await listAll(adapter)));
      assert.deepEqual(idsOf(alerts.filter(({ id }) => !listed.has(id))), []);
    });

    test('a failure on page 3 of 5 is thrown', async (t) => {
      const { adapter, put, fault } = await start(t);
      put(120);
      fault({ type: 'status', status: 503, route: 'list', skip: 2 });
      await assert.rejects(listAll(adapter), { kind: 'unreachable', reason: 'vendor_fault' });
    });

    test('a short throttle between pages is waited out', async (t) => {
      const { connect, clock, put, fault } = await startVendor(t, code, { pageSize: 5 });
      const alerts = put(60);
      const waits = [];
      const adapter = connect({ clock: { now: clock.now, sleep: async (ms) => waits.push(ms) } });
      fault({ type: 'throttle', route: 'list', skip: 9, retryAfterMs: 2000 });
      assert.deepEqual(idsOf(await listAll(adapter)), idsOf(alerts));
      assert.equal(waits.length, 1);
    });

    for (const fault of [
      { type: 'errorIn200' },
      { type: 'garbage' },
      { type: 'garbage', body: '{}' },
      { type: 'drop' },
    ]) {
      test(`${Object.values(fault).join(' ')} never passes for an empty list`, async (t) => {
        const vendor = await start(t);
        vendor.fault({ ...fault, route: 'list' });
        await assert.rejects(listAll(vendor.adapter), { name: 'SourceError' });
      });
    }

    test('an unreadable record is set aside under a stable key, and its page is kept', async (t) => {
      const { adapter, put, fault } = await start(t);
      const alerts = put(3);
      fault({ type: 'unreadable', route: code === 'C2' ? 'get' : 'list', times: 'always' });
      const [first] = await Array.fromAsync(adapter.listAlerts(null));
      const [second] = await Array.fromAsync(adapter.listAlerts(null));
      assert.deepEqual(idsOf(first.alerts), idsOf(alerts));
      assert.match(first.unreadable[0].reason, /has no "/);
      assert.deepEqual(second.unreadable, first.unreadable);
    });

    test('getAlerts reads any number of alerts and leaves out those that are gone', async (t) => {
      const { adapter, put, control } = await startVendor(t, code);
      const [gone, ...kept] = put(1100);
      control.removeAlert(code, gone.nativeId);
      assert.deepEqual(idsOf(await adapter.getAlerts([gone, ...kept])), idsOf(kept));
      assert.deepEqual(idsOf(await adapter.getAlerts([gone, kept[0]])), [kept[0].id]);
      assert.deepEqual(await adapter.getAlerts([]), []);
    });

    if (code === 'C1') return;

    test('`since` is inclusive, and lists closed alerts too', async (t) => {
      const { adapter, put, clock } = await start(t);
      put(5, { now: clock.now() - 2 * HOUR });
      const recent = put(30, { status: 'resolved' });
      const since = Math.min(...recent.map((alert) => Date.parse(alert.updatedAt)));
      assert.deepEqual(idsOf(await listAll(adapter, since)), idsOf(recent));
    });

    for (const pageSize of [null, 25]) {
      test(`open ids leave out what the console closed (page size ${pageSize})`, async (t) => {
        const { adapter, put, control } = await startVendor(t, code, { pageSize });
        const [closed, ...open] = put(120);
        control.changeAlert(code, closed.nativeId, { action: 'close' });
        assert.deepEqual((await adapter.listOpenIds()).sort(), idsOf(open));
      });
    }
  });
}
