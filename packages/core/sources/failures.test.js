import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { SOURCE_CODES } from '../alerts/ids.js';
import { eventually } from '../testing/eventually.js';
import { LIMITS } from './limits.js';
import { SOURCES } from './registry.js';
import { HOUR, idsOf, listAll, readBack, startVendor } from './testing/vendor.js';

const READ_ONLY = {
  E1: [['Alerts: Read'], /Alerts: Write/],
  E2: [['SecurityAlert.Read.All'], /SecurityAlert\.ReadWrite\.All/],
  C1: [['read'], /Security Admin/],
  C2: [['ListFindings', 'GetFindings'], /guardduty:ArchiveFindings/],
};

for (const code of SOURCE_CODES) {
  describe(`calling ${code}`, () => {
    const close = { status: code === 'C2' ? 'archived' : 'resolved' };
    const secretOf = ({ clientSecret, secretAccessKey }) => clientSecret ?? secretAccessKey;

    test('good keys pass the test, and identify the account without showing it', async (t) => {
      const { adapter, credentials, connect } = await startVendor(t, code);
      assert.deepEqual(await adapter.test(), { warnings: [] });
      const keys = await adapter.accountKeys();
      assert.deepEqual(await connect().accountKeys(), keys);
      for (const key of keys) assert.match(key, /^[EC][12]:[0-9a-f]{24}$/);
      assert.ok(!keys.join().includes(secretOf(credentials)));
    });

    test('a wrong secret is auth_failed', async (t) => {
      const { adapter } = await startVendor(t, code, { secret: 'another' });
      await assert.rejects(adapter.test(), { kind: 'auth_failed', reason: 'wrong_secret' });
    });

    test('a 403 on listing is auth_failed', async (t) => {
      const { adapter } = await startVendor(t, code, { permissions: [] });
      await assert.rejects(listAll(adapter), { kind: 'auth_failed', reason: 'missing_permission' });
    });

    test('a 403 on a write names the permission and leaves reading on', async (t) => {
      const [permissions, message] = READ_ONLY[code];
      const { adapter, put } = await startVendor(t, code, { permissions });
      const [alert] = put(1);
      const expected = { kind: 'forbidden', message, mayHaveApplied: false };
      await assert.rejects(adapter.act(alert, close), expected);
      assert.equal((await listAll(adapter))[0].status, 'new');
    });

    test('every status reads back as written, whatever came before', async (t) => {
      const { adapter, put } = await startVendor(t, code);
      const [alert] = put(1);
      const offered = SOURCES[code].statuses.filter((status) => status !== 'acknowledged');
      const statuses = code === 'C2' ? ['archived', 'new'] : offered;
      for (const status of statuses.flatMap((from) => statuses.flatMap((to) => [from, to]))) {
        await adapter.act(alert, { status });
        assert.equal((await readBack(adapter, alert)).status, status);
      }
    });

    test('a change that the vendor lacks is refused unsent', async (t) => {
      const { adapter, put, requests } = await startVendor(t, code);
      const status = code === 'C2' ? 'resolved' : 'archived';
      await assert.rejects(adapter.act(put(1)[0], { status }), { reason: 'unsupported' });
      assert.deepEqual(requests(), []);
    });

    for (const fault of [{ type: 'drop' }, { type: 'status', status: 502 }]) {
      test(`a write that ends in ${fault.type} may have applied, and is not resent`, async (t) => {
        const vendor = await startVendor(t, code);
        vendor.fault({ ...fault, route: 'write', when: 'after' });
        const expected = { kind: 'unreachable', mayHaveApplied: true };
        await assert.rejects(vendor.adapter.act(vendor.put(1)[0], close), expected);
        assert.equal(vendor.requests('write').length, 1);
      });
    }

    test('a vendor that hangs times out', async (t) => {
      const { connect, fault } = await startVendor(t, code);
      fault({ type: 'hang', times: 'always' });
      const expected = { kind: 'unreachable', reason: 'timeout', mayHaveApplied: false };
      await assert.rejects(connect({ timeoutMs: 50 }).test(), expected);
    });

    test('the signal stops a write in flight, and later calls are not sent', async (t) => {
      const { connect, fault, put, requests } = await startVendor(t, code);
      const stop = new AbortController();
      const adapter = connect({ signal: stop.signal });
      fault({ type: 'hang', route: 'write' });
      const writing = adapter.act(put(1)[0], close);
      await eventually(() => requests('write').length === 1);
      stop.abort();
      await assert.rejects(writing, { reason: 'aborted', mayHaveApplied: true });
      await assert.rejects(adapter.test(), { reason: 'aborted' });
      assert.deepEqual(requests('list'), []);
    });

    test('throttling carries the vendor’s hint, measured on the vendor’s clock', async (t) => {
      const { adapter, fault } = await startVendor(t, code, { clockSkewMs: 120_000 });
      fault({ type: 'throttle', route: 'list', retryAfterMs: 40_000 });
      const { kind, retryAfterMs } = await listAll(adapter).catch((error) => error);
      assert.equal(kind, 'throttled');
      if (code === 'C2') assert.equal(retryAfterMs, null);
      else assert.ok(Math.abs(retryAfterMs - 40_000) <= 2000, `${retryAfterMs}`);
    });

    test('a redirect is not followed', async (t) => {
      const { adapter, fault, requests } = await startVendor(t, code);
      fault({ type: 'status', status: 307, headers: { Location: '/api.crowdstrike.com/moved' } });
      await assert.rejects(adapter.test(), { reason: code === 'E1' ? 'wrong_cloud' : 'redirect' });
      assert.equal(requests().length, 1);
    });

    test('a secret that the vendor repeats stays out of the message', async (t) => {
      const { adapter, credentials, fault, put } = await startVendor(t, code);
      const secret = secretOf(credentials);
      const message = `bad ${secret} and ${encodeURIComponent(secret)} here`;
      fault({ type: 'status', status: 400, route: 'write', message });
      const expected = { kind: 'rejected', message: /bad … and … here/ };
      await assert.rejects(adapter.act(put(1)[0], close), expected);
    });

    if (code === 'C2') return;

    test('calls share one token, and one renewal when it has run out', async (t) => {
      const { adapter, clock, requests } = await startVendor(t, code);
      const burst = () => Promise.all(Array.from({ length: 5 }, () => listAll(adapter)));
      await burst();
      await burst();
      assert.equal(requests('token').length, 1);
      clock.advance(2 * HOUR);
      await burst();
      assert.equal(requests('token').length, 2);
      assert.ok(requests('list').every(({ status }) => status === 200));
    });

    test('a token that expires between pages is replaced', async (t) => {
      const { adapter, put, fault, control } = await startVendor(t, code, { pageSize: 10 });
      const alerts = put(30);
      fault({ type: 'callback', route: 'list', skip: 1, run: () => control.expireTokens(code) });
      assert.deepEqual(idsOf(await listAll(adapter)), idsOf(alerts));
    });

    test('a 401 gets one new token and no more', async (t) => {
      const { adapter, fault, requests } = await startVendor(t, code);
      fault({ type: 'status', status: 401, route: 'list', times: 'always' });
      await assert.rejects(listAll(adapter), { kind: 'auth_failed' });
      assert.deepEqual([requests('token').length, requests('list').length], [2, 2]);
    });

    test('a 403 retires the token, but not a new one', async (t) => {
      const { adapter, clock, requests } = await startVendor(t, code, { permissions: [] });
      const refusedTwice = async () => {
        await assert.rejects(listAll(adapter));
        await assert.rejects(listAll(adapter));
        return requests('token').length;
      };
      assert.equal(await refusedTwice(), 1);
      clock.advance(120_000);
      assert.equal(await refusedTwice(), 2);
    });

    test('a fault at the token service is an outage, not bad keys', async (t) => {
      const { adapter, fault } = await startVendor(t, code);
      fault({ type: 'status', status: 503, route: 'token' });
      await assert.rejects(adapter.test(), { kind: 'unreachable' });
    });
  });
}

for (const code of ['E2', 'C1']) {
  describe(`signing in to ${code}`, () => {
    const guid = '5d1c7a52-0000-4000-8000-1234567890ab';
    for (const [reason, credentials, settings] of [
      ['secret_id', { clientSecret: guid }],
      ['expired_secret', {}, { secretExpired: true }],
      ['wrong_client', { clientId: guid }],
      ['wrong_tenant', { tenantId: guid }],
      ['wrong_tenant', { cloud: code === 'E2' ? 'gcc-high' : 'us-government' }],
    ]) {
      test(`${reason} is named for ${JSON.stringify(settings ?? credentials)}`, async (t) => {
        const { connect } = await startVendor(t, code, settings);
        await assert.rejects(connect({ credentials }).test(), { kind: 'auth_failed', reason });
      });
    }

    test('a link to another host does not get the token', async (t) => {
      const { connectThrough, requests } = await startVendor(t, code);
      const link = 'https://graph.microsoft.com.elsewhere.example/next';
      const adapter = connectThrough((body) => ({
        ...body,
        nextLink: link,
        '@odata.nextLink': link,
      }));
      await assert.rejects(listAll(adapter), { reason: 'foreign_link' });
      assert.equal(requests('list').length, 1);
    });
  });
}

test('a reply without end is cut off at the size limit', async () => {
  const chunk = new Uint8Array(1024 * 1024).fill(32);
  let sent = 0;
  const pull = (stream) => {
    sent += chunk.length;
    stream.enqueue(chunk);
  };
  const adapter = SOURCES.E1.createAdapter({
    credentials: { clientId: 'id', clientSecret: 'secret' },
    fetch: async () => new Response(new ReadableStream({ pull })),
  });
  await assert.rejects(adapter.test(), { kind: 'unreachable', reason: 'too_large' });
  assert.ok(sent <= LIMITS.replyBytes + 3 * chunk.length);
});

for (const code of ['E1', 'E2', 'C2']) {
  test(`${code} asks for smaller pages when one is over the size limit`, async (t) => {
    const { connect, gateway, put } = await startVendor(t, code);
    const alerts = put(40, { spanMs: HOUR });
    async function fetch(url, init) {
      const reply = await gateway(url, init);
      const text = await reply.text();
      const headers = text.length > 80_000 ? { 'content-length': LIMITS.replyBytes + 1 } : {};
      // The shape of React Native's reply, which has no stream.
      return { status: reply.status, headers: new Headers(headers), text: async () => text };
    }
    assert.deepEqual(idsOf(await listAll(connect({ fetch }))), idsOf(alerts));
  });
}
