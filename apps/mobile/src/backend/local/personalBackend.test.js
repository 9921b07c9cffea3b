import NetInfo from '@react-native-community/netinfo';
import { eventually } from '@secops/core/testing/eventually.js';
import { AppState, Platform } from 'react-native';

import { disk } from '~/storage/disk';
import { diskContents, resetDevice, watchWrites } from '~/storage/testing/device';
import { deviceItems, syncedItems } from '~/storage/testing/keychains';
import { useAlerts } from '~/stores/alerts';
import { useConnections } from '~/stores/connections';
import { useLink } from '~/stores/link';

import { onBackgroundFailure } from '../lifecycle';
import { forgetMemory, setAppState, setOnline } from '../testing/phone';
import { startSimulator } from '../testing/simulator';
import { startPersonalBackend } from './personalBackend';

const ACTOR = { id: 'personal', name: 'Me', role: 'admin' };
const HOUR_AGO = () => Date.now() - 3_600_000;

const failures = [];
onBackgroundFailure((error) => failures.push(error));

let simulator;
let app;

const rows = () => useAlerts.getState().all();
const connections = () => useConnections.getState().connections;
const settled = (status) => eventually(() => connections().every((each) => each.status === status));
const audit = async () => (await app.listAudit({})).items.map(({ action }) => action);

async function launch({ isNew = false, state = 'active' } = {}) {
  await app?.stop();
  forgetMemory();
  AppState.currentState = state;
  app = await startPersonalBackend({ actor: ACTOR, isNew });
  await eventually(() => useLink.getState().loaded);
}

async function connect(source, fields) {
  const credentials = simulator.credentials[source];
  const id = await app.saveConnection({ source, label: `Lab ${source}`, credentials, ...fields });
  await settled('ok');
  return id;
}

beforeEach(async () => {
  await resetDevice();
  simulator = await startSimulator();
  await launch({ isNew: true });
});

afterEach(async () => {
  await app.stop();
  app = null;
  await simulator.stop();
  expect(failures.splice(0)).toEqual([]);
});

test('all four vendors are polled directly, and their keys reach only the keychain', async () => {
  const sessionToken = 'IQoJb3JpZ2luX2Vj'.repeat(160);
  await simulator.control('configure', 'C2', { sessionToken });
  simulator.credentials.C2.sessionToken = sessionToken;
  for (const source of ['E1', 'E2', 'C1', 'C2']) {
    await simulator.raise(source, 3, { now: HOUR_AGO() });
    await connect(source);
  }
  await app.refresh();
  expect(rows()).toHaveLength(12);
  expect(useLink.getState()).toMatchObject({ stale: false, live: true, problem: null });

  const stored = JSON.stringify([await diskContents(), connections(), await app.listAudit({})]);
  const { E1, E2, C1, C2 } = simulator.credentials;
  for (const secret of [E1, E2, C1].map((keys) => keys.clientSecret))
    expect(stored).not.toContain(secret);
  for (const secret of [C2.secretAccessKey, sessionToken]) expect(stored).not.toContain(secret);
  expect(simulator.sent.map(({ url }) => new URL(url).hostname)).toEqual(
    simulator.sent.map(() =>
      expect.stringMatching(/\.(crowdstrike|microsoft|microsoftonline|azure|amazonaws)\.com$/),
    ),
  );
  expect(NetInfo.configure.mock.calls.at(-1)[0].reachabilityShouldRun()).toBe(false);
});

test('the backlog is silent, and a new alert is announced once if it is high or above', async () => {
  const announced = [];
  app.onNotify((alerts) => announced.push(...alerts.map(({ title }) => title)));
  await simulator.raise('E1', 2, { severity: 'critical', now: HOUR_AGO() });
  await connect('E1');
  await simulator.raise('E1', 1, { severity: 'high', title: 'Wake up' });
  await simulator.raise('E1', 1, { severity: 'low', title: 'Sleep on' });
  await app.refresh();
  await app.refresh();
  expect([rows().length, announced]).toEqual([4, ['Wake up']]);
});

test('a background launch polls only when asked, and repeats a notice that failed', async () => {
  await connect('E1');
  await simulator.raise('E1', 1, { severity: 'critical', title: 'While closed' });
  await launch({ state: 'background' });
  app.onNotify(() => Promise.reject(new Error('killed while notifying')));
  expect(rows()).toEqual([]);
  await app.pollOnce();
  expect(failures.splice(0)).not.toEqual([]);

  await launch({ state: 'background' });
  const notify = jest.fn();
  app.onNotify(notify);
  await app.pollOnce();
  expect(notify.mock.calls).toEqual([[[expect.objectContaining({ title: 'While closed' })]]]);
});

test('a launch shows its first rows and its connections before the rest has loaded', async () => {
  await simulator.raise('E1', 60, { spanMs: 3_600_000 });
  await connect('E1');
  await app.stop();
  forgetMemory();
  app = await startPersonalBackend({ actor: ACTOR });
  expect(useLink.getState()).toMatchObject({ loaded: false, lastSyncedAt: expect.any(String) });
  expect(connections()).toMatchObject([{ label: 'Lab E1' }]);
  expect(rows().length).toBeGreaterThanOrEqual(20);
  await eventually(() => rows().length === 60);
});

test('polling stops in the background and runs at once on the return', async () => {
  await connect('E1');
  setAppState('background');
  await eventually(() => useLink.getState().stale);
  await simulator.raise('E1', 1);
  setAppState('active');
  await eventually(() => rows().length === 1 && !useLink.getState().stale);
});

test('while paused, not even a refresh or the background task calls a vendor', async () => {
  await connect('E1');
  app.setPaused(true);
  simulator.sent.length = 0;
  await Promise.all([app.refresh(), app.pollOnce()]);
  expect(simulator.sent).toEqual([]);
});

test('a refresh with nothing changed rewrites no alert and redraws no row', async () => {
  await simulator.raise('E1', 5);
  await simulator.raise('C1', 5);
  await connect('E1');
  await connect('C1');
  await app.refresh();
  const { revision } = useAlerts.getState();
  const writes = watchWrites();
  await app.refresh();
  expect(new Set(writes.names)).toEqual(new Set(['secops.cache.connections.0']));
  expect(useAlerts.getState().revision).toBe(revision);
});

test('a refresh finds an archive that moved no timestamp', async () => {
  const [finding] = await simulator.raise('C2', 1, { now: HOUR_AGO() });
  await connect('C2');
  await simulator.control('changeAlert', 'C2', finding.id, { action: 'archive' });
  await app.refresh();
  expect(rows()[0].status).toBe('archived');
});

test('offline, saved alerts are readable and stale, and a write is refused unsent', async () => {
  await simulator.raise('E1', 1);
  await connect('E1');
  const [{ id }] = rows();
  await app.act(id, { action: 'ack' });
  await launch({ state: 'background' });
  setOnline(false);
  setAppState('active');
  simulator.sent.length = 0;

  expect(await app.getAlertDetail(id)).toMatchObject({
    alert: { status: 'acknowledged' },
    stale: true,
  });
  await expect(app.act(id, { action: 'comment', body: 'Looking' })).rejects.toMatchObject({
    code: 'offline',
    message: 'No connection, action not sent',
  });
  expect([simulator.sent, await audit()]).toEqual([[], ['ack', 'connect', 'mode_switch']]);

  setOnline(true);
  await eventually(async () => !(await app.getAlertDetail(id)).stale);
});

test('testing a bad key names the cause and saves nothing', async () => {
  const credentials = { ...simulator.credentials.C2, secretAccessKey: 'x'.repeat(40) };
  const outcome = await app.testConnection({ source: 'C2', credentials });
  expect(outcome).toMatchObject({
    status: 'auth_failed',
    problem: { message: expect.any(String) },
  });
  expect([deviceItems.size, connections()]).toEqual([0, []]);
  await expect(app.saveConnection({ source: 'C2', credentials: {} })).rejects.toMatchObject({
    errors: { accessKeyId: expect.stringContaining('required') },
  });
});

test('refused keys stop the polling until a test passes', async () => {
  const id = await connect('E1');
  await simulator.control('configure', 'E1', { secret: 'rotated' });
  await simulator.control('expireTokens', 'E1');
  await app.refresh();
  await settled('auth_failed');
  simulator.sent.length = 0;
  await app.refresh();
  expect(simulator.sent).toEqual([]);

  await simulator.control('configure', 'E1', { secret: null });
  expect((await app.testConnection({ id })).status).toBe('ok');
  await settled('ok');
});

test('keys that are gone are asked for again, and what arrived meanwhile is announced', async () => {
  await simulator.raise('E1', 1, { now: HOUR_AGO() });
  const id = await connect('E1');
  deviceItems.clear();
  await launch();
  await settled('auth_failed');
  expect(connections()[0].problem.reason).toBe('keys_missing');

  const notify = jest.fn();
  app.onNotify(notify);
  await simulator.raise('E1', 1, { severity: 'critical' });
  await connect('E1', { id });
  await eventually(() => notify.mock.calls.length === 1 && rows().length === 2);
});

test('a connection is rebuilt from the keychain when its shard is damaged', async () => {
  await connect('E2');
  await app.stop();
  await disk.write([['secops.cache.connections.0', '']]);
  await launch();
  await eventually(() => connections()[0]?.status === 'ok');
  expect(connections()[0].label).toBe('Lab E2');
});

test('renaming keeps the keys, and deleting removes keys and alerts but not the audit', async () => {
  await simulator.raise('E1', 2);
  const id = await connect('E1');
  await app.saveConnection({ id, label: ' Home lab ' });
  expect(connections()[0]).toMatchObject({ label: 'Home lab', status: 'ok' });
  expect(await app.readConnectionKeys(id)).toMatchObject(simulator.credentials.E1);

  await app.deleteConnection(id);
  await launch();
  expect([deviceItems.size, rows(), connections()]).toEqual([0, [], []]);
  expect(Object.keys(await diskContents()).filter((name) => name.includes('.record.'))).toEqual([]);
  expect(await audit()).toEqual(['disconnect', 'connect', 'mode_switch']);
});

test("a synced connection appears on the user's other iPhone, and never on Android", async () => {
  await connect('E1', { syncEnabled: true });
  await app.stop();
  await disk.remove(await disk.names());
  deviceItems.clear();
  await launch({ isNew: true });
  await app.refresh();
  const expected = Platform.OS === 'ios' ? ['Lab E1'] : [];
  expect(connections().map(({ label }) => label)).toEqual(expected);
  expect(syncedItems.size).toBe(expected.length);
});

test('a bulk acknowledge reports its progress, and the audit log pages through it', async () => {
  await simulator.raise('E1', 60);
  await connect('E1');
  const onProgress = jest.fn();
  const ids = rows().map(({ id }) => id);
  const { results } = await app.actOnMany(ids, { action: 'ack' }, { onProgress });
  expect(results.filter(({ ok }) => ok)).toHaveLength(60);
  expect(onProgress.mock.calls.map(([{ done }]) => done)).toEqual([24, 48, 60]);

  const first = await app.listAudit({ action: 'ack' });
  const second = await app.listAudit({ action: 'ack', cursor: first.nextCursor });
  expect([...first.items, ...second.items].map(({ targetId }) => targetId).sort()).toEqual(
    ids.sort(),
  );
  expect(second.nextCursor).toBe(null);
});
