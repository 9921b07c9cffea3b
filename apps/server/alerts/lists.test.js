import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { isoTime } from '#core/clock.js';
import { makeAlert } from '#core/testing/alerts.js';
import { eventually } from '#core/testing/eventually.js';
import {
  addOrganisation,
  connectSocket,
  createScope,
  onEachEngine,
  readAll,
  startTestServer,
} from '../testing/index.js';

const DAY_MS = 86_400_000;
const nativeIds = (alerts) => alerts.map((alert) => alert.id.slice(3));

onEachEngine('Alert lists', (engine) => {
  const scope = createScope();
  let server;
  before(
    async () =>
      (server = await startTestServer(scope, { engine, env: { SECOPS_RETENTION_DAYS: '2' } })),
  );
  after(scope.close);

  async function organisationWith(alerts) {
    const org = await addOrganisation(server);
    const commit = (changes) => server.ctx.orgs.storeFor(org.id).update(() => changes);
    const put = (list) =>
      commit({ alerts: list.map((fields) => ({ alert: makeAlert(fields), memo: {} })) });
    await put(alerts);
    const { api, token } = org.viewer;
    const list = async (query) => nativeIds(await readAll(api, `/alerts?${query}`));
    return { api, token, put, commit, list };
  }

  test('pages through alerts that share one time, each once', async () => {
    const fields = (_, index) => ({
      nativeId: `n${index}`,
      status: index % 3 ? 'new' : 'resolved',
    });
    const { list } = await organisationWith(Array.from({ length: 120 }, fields));
    for (const [status, count] of Object.entries({ open: 80, closed: 40, all: 120 })) {
      const ids = await list(`limit=7&status=${status}`);
      assert.deepEqual([ids.length, new Set(ids).size], [count, count]);
    }
  });

  test('orders, filters, searches and counts', async () => {
    const hosts = ['ws-1', 'ws-2'].map((name) => ({ id: `E1:${name}`, hostname: name, os: null }));
    const { api, list } = await organisationWith([
      {
        nativeId: 'a',
        score: 95,
        detectedAt: isoTime(1),
        title: 'Évasion 100%',
        host: 'ws-1',
        hosts,
      },
      {
        nativeId: 'b',
        score: 20,
        detectedAt: isoTime(2),
        assignee: 'Ann@Example.com',
        host: 'ws-2',
      },
      { nativeId: 'c', source: 'C2', detectedAt: isoTime(3), resourceId: 'r'.repeat(2000) },
      { nativeId: 'd', detectedAt: isoTime(4), status: 'resolved', host: 'ws-2' },
    ]);
    const expected = {
      'limit=1': 'cba',
      'limit=1&order=severity&status=all': 'adcb',
      'severity=critical,low': 'ba',
      'source=C2': 'c',
      'status=resolved': 'd',
      'assignee=ann@example.COM': 'b',
      'hostId=E1:ws-2&status=all': 'dba',
      [`resourceId=${'r'.repeat(2000)}`]: 'c',
      'q=%C3%A9VASION+ws-1': 'a',
      'q=%25': 'a',
      'q=%00': '',
    };
    for (const [query, ids] of Object.entries(expected)) {
      assert.equal((await list(query)).join(''), ids, query);
    }
    const { body } = await api.get('/alerts/counts?source=E1');
    assert.deepEqual([body.total, body.severity], [2, { critical: 1, low: 1 }]);
  });

  test('finds rare matches deep in closed history', async () => {
    const { list } = await organisationWith(
      Array.from({ length: 4100 }, (_, index) => ({
        nativeId: `n${index}`,
        status: 'resolved',
        detectedAt: isoTime(index),
        title: [0, 2098, 2099, 2100].includes(index) ? 'Needle' : 'Hay',
      })),
    );
    assert.deepEqual(await list('status=all&q=needle&limit=3'), ['n2100', 'n2099', 'n2098', 'n0']);
  });

  test('reads an alert by a long id with colons and slashes, in its own organisation only', async () => {
    const nativeId = `a:b/c?d#e%f/${'x'.repeat(400)}`;
    const path = `/alerts/${encodeURIComponent(`E1:${nativeId}`)}`;
    const [owner, other] = [await organisationWith([{ nativeId }]), await organisationWith([])];
    assert.deepEqual((await owner.api.get(path)).body, makeAlert({ nativeId }));
    assert.equal((await owner.api.get(`${path}/detail`)).body.alert.nativeId, nativeId);
    assert.equal((await other.api.get(path)).status, 404);
    assert.deepEqual(await other.list('status=all'), []);
    await owner.put([{ nativeId: 'b', status: 'resolved', host: 'h', resourceId: 'r' }]);
    for (const target of ['hostId=E1:h', 'resourceId=r']) {
      assert.deepEqual(await owner.list(`status=all&${target}`), ['b']);
      assert.deepEqual(await other.list(`status=all&${target}`), []);
    }
  });

  test('catches a client up by change number, removals included', async () => {
    const { api, put, commit } = await organisationWith([{ nativeId: 'a', connectionId: 'gone' }]);
    const changes = async (query) => (await api.get(`/alerts/changes?after=${query}`)).body;
    const { changeNumber } = (await api.get('/alerts')).body;
    await put([{ nativeId: 'b' }, { nativeId: 'c' }]);
    await commit({ removeConnection: 'gone' });

    const first = await changes(`${changeNumber}&limit=1`);
    const rest = await changes(first.changeNumber);
    assert.deepEqual([nativeIds(first.items), first.more], [['b'], true]);
    assert.deepEqual([nativeIds(rest.items), rest.removed, rest.more], [['c'], ['E1:a'], false]);
    assert.equal((await changes(rest.changeNumber + 1)).reset, true);
    assert.equal((await changes(5)).reset, true);
  });

  test('sends small changes whole and large ones by number, to their organisation only', async (t) => {
    const [mine, other] = [await organisationWith([]), await organisationWith([])];
    const socket = await connectSocket(t, server.url, mine.token);
    const { changeNumber } = (await mine.api.get('/alerts')).body;
    await other.put([{ nativeId: 'theirs' }]);
    await mine.put([{ nativeId: 'a' }]);
    await mine.put(Array.from({ length: 60 }, (_, index) => ({ nativeId: `n${index}` })));
    await eventually(() => socket.received('alerts').length === 2);
    const [small, large] = socket.received('alerts');
    assert.deepEqual([nativeIds(small.items), small.after], [['a'], changeNumber]);
    assert.deepEqual(large, { changeNumber: changeNumber + 61 });
    await assert.rejects(connectSocket(t, server.url, 'wrong'), /unauthenticated/);
  });

  test('prunes only alerts closed for the retention period', async () => {
    const { api, put, list } = await organisationWith([{ nativeId: 'open' }]);
    const { changeNumber } = (await api.get('/alerts')).body;
    await put([{ nativeId: 'old', status: 'resolved' }]);
    server.clock.advance(1.5 * DAY_MS);
    await put([{ nativeId: 'recent', status: 'resolved' }]);
    server.clock.advance(0.6 * DAY_MS);
    await eventually(async () => {
      server.clock.advance(DAY_MS / 2000);
      return (await list('status=all')).join() === 'recent,open';
    });
    assert.equal((await api.get(`/alerts/changes?after=${changeNumber}`)).body.reset, true);
  });
});
