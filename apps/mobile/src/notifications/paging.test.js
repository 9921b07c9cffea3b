import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';
import validateChannel from '@notifee/react-native/dist/validators/validateAndroidChannel';
import validateNotification from '@notifee/react-native/dist/validators/validateNotification';
import { eventually } from '@secops/core/testing/eventually.js';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { AppState, Linking, Platform } from 'react-native';

import { backend } from '~/backend/current';
import { startSimulator } from '~/backend/testing/simulator';
import { startBackgroundChecks } from '~/background';
import { NotificationSettings } from '~/containers/NotificationSettings';
import { diskContents, resetDevice, watchWrites } from '~/storage/testing/device';
import { useDevice } from '~/stores/device';
import { useInbox } from '~/stores/inbox';
import { usePreferences } from '~/stores/preferences';
import { useSession } from '~/stores/session';
import { renderInApp } from '~/testing/renderInApp';

import { startNotifications } from './index';

jest.mock('~/backend/org/liveSocket', () => ({
  createLiveSocket: () => ({
    socket: Object.assign(new (require('node:events').EventEmitter)(), {
      connect() {},
      disconnect() {},
    }),
    revive() {},
  }),
}));

startNotifications();
startBackgroundChecks();
const [[, runBackgroundTask]] = defineTask.mock.calls;
const [[onBackgroundEvent]] = notifee.onBackgroundEvent.mock.calls;

const onAndroid = Platform.OS === 'android';
const session = () => useSession.getState();
const inbox = () => useInbox.getState().messages;
const stored = async () => JSON.stringify(await diskContents());
// Through notifee's own checks, which throw at an option that the phone would refuse.
const shown = () => notifee.displayNotification.mock.calls.map(([n]) => validateNotification(n));
const setPermission = (authorizationStatus) =>
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus, ios: {} });

const makePage = (id, fields) => ({
  id,
  kind: 'alert',
  alertId: `E1:${id}`,
  title: `Title of ${id}`,
  severity: 'critical',
  count: 1,
  ...fields,
});

beforeEach(async () => {
  await resetDevice();
  jest.clearAllMocks();
  setPermission(AuthorizationStatus.AUTHORIZED);
  AppState.currentState = 'background';
  usePreferences.setState({ quietOverride: false });
});

afterEach(async () => {
  await session().switchMode();
  notifee.createChannel.mock.calls.forEach(([channel]) => validateChannel(channel));
});

describe('in an organisation', () => {
  let server;

  async function answer(request) {
    const route = `${request.method} ${new URL(request.url).pathname}`;
    if (server.status !== 200) return new Response('{}', { status: server.status });
    if (route === 'POST /devices') server.devices.push(await request.json());
    if (route === 'POST /pages/confirm') server.confirmed.push(...(await request.json()).ids);
    const waiting = server.pages.filter(({ id }) => !server.confirmed.includes(id));
    const replies = {
      'GET /me': { id: 'ana', email: 'ana@example.com', role: 'member' },
      'GET /pages': { items: waiting.slice(0, 100) },
    };
    return new Response(
      JSON.stringify(replies[route] ?? { items: [], removed: [], changeNumber: 1 }),
    );
  }

  function collect(...pages) {
    server.pages.push(...pages);
    return runBackgroundTask();
  }

  beforeEach(async () => {
    server = { status: 200, devices: [], pages: [], confirmed: [] };
    globalThis.fetch = answer;
    await session().chooseMode('org');
    await session().signIn('https://alerts.example.com', 'token');
    await eventually(() => server.devices.length === 1);
  });

  test('a page that the socket repeats rings once, and is confirmed each time', async () => {
    expect(server.devices).toEqual([
      { token: useDevice.getState().pushToken, platform: Platform.OS },
    ]);
    backend().socket.emit('page', makePage('p1'));
    backend().socket.emit('page', makePage('p1'));
    await eventually(() => server.confirmed.length === 2);

    expect(shown()).toMatchObject([
      { title: 'Critical alert', body: 'Title of p1', data: { alertId: 'E1:p1' } },
    ]);
    expect(inbox()).toHaveLength(1);
    expect(await stored()).toContain('Title of p1');
  });

  test('a page is not confirmed until it has been both shown and stored', async () => {
    notifee.displayNotification.mockRejectedValueOnce(new Error('refused'));
    await collect(makePage('p1'));
    expect([server.confirmed, inbox().length]).toEqual([[], 1]);

    const disk = watchWrites(0);
    await collect();
    expect([server.confirmed, shown().length]).toEqual([[], 2]);

    disk.room = Infinity;
    await collect();
    expect([server.confirmed, shown().length]).toEqual([['p1'], 2]);
  });

  test('with notifications denied, a page waits until the app is looked at', async () => {
    setPermission(AuthorizationStatus.DENIED);
    await collect(makePage('p1'));
    expect(server.confirmed).toEqual([]);

    AppState.currentState = 'active';
    await collect();
    await renderInApp(<NotificationSettings />);
    expect(server.confirmed).toEqual(['p1']);
    expect(screen.getByTestId('toast')).toHaveTextContent(/Title of p1/);

    await fireEvent.press(screen.getByTestId('settings-test-page'));
    notifee.openNotificationSettings.mockResolvedValue();
    Linking.openSettings.mockResolvedValue();
    await fireEvent.press(await screen.findByText('Open settings'));
    expect(onAndroid ? notifee.openNotificationSettings : Linking.openSettings).toHaveBeenCalled();
  });

  test('the background task takes a backlog, and the inbox keeps the last 100', async () => {
    expect(registerTaskAsync).toHaveBeenCalled();
    const pages = Array.from({ length: 130 }, (_, at) => makePage(`p${at}`));
    expect(await collect(...pages)).toBe(BackgroundTaskResult.Success);
    expect([server.confirmed.length, inbox().length, inbox()[0].id]).toEqual([130, 100, 'p129']);
    expect(useDevice.getState().lastBackgroundCheckAt).not.toBeNull();
  });

  test('a background check that fails is not shown as done', async () => {
    server.status = 503;
    expect(await collect()).toBe(BackgroundTaskResult.Failed);
    expect(useDevice.getState().lastBackgroundCheckAt).toBeNull();
  });

  test('below high is silent, and only critical overrides quiet mode', async () => {
    usePreferences.setState({ quietOverride: true });
    await collect(...['medium', 'high', 'critical'].map((id) => makePage(id, { severity: id })));
    expect(shown().map(({ android, ios }) => android?.channelId ?? ios.interruptionLevel)).toEqual(
      onAndroid ? ['silent', 'urgent', 'override'] : ['passive', 'active', 'timeSensitive'],
    );
    expect(shown().map(({ android, ios }) => (android ?? ios).sound)).toEqual([
      undefined,
      'default',
      'default',
    ]);
  });

  test('markup in a title is shown as text', async () => {
    await collect(makePage('p1', { title: '<b>a</b> & {{count}} $t(settings)' }));
    expect(shown()[0].body).toBe(
      `${onAndroid ? '&lt;b>a&lt;/b> &amp;' : '<b>a</b> &'} {{count}} $t(settings)`,
    );
  });

  test('a tap in the background marks the page read', async () => {
    await collect(makePage('tapped'));
    await onBackgroundEvent({ type: EventType.PRESS, detail: { notification: shown()[0] } });
    await eventually(() => inbox()[0].read);
    expect(notifee.cancelDisplayedNotifications).toHaveBeenCalledWith(['tapped']);
  });

  test('an expired session says that pages have stopped', async () => {
    server.status = 401;
    await backend().refresh();
    await eventually(() => shown().length === 1);
    expect(shown()[0].title).toBe('You were signed out');
  });

  test('only Android offers the on-call service, and signing out ends it', async () => {
    await renderInApp(<NotificationSettings />);
    const toggle = screen.queryByTestId('settings-on-call');
    expect(Boolean(toggle)).toBe(onAndroid);
    if (!toggle) return;
    await fireEvent.press(toggle);
    await waitFor(() => expect(screen.getByTestId('settings-on-call')).toBeChecked());
    expect(shown()).toMatchObject([{ android: { asForegroundService: true } }]);

    await screen.unmount();
    await session().signOut();
    expect(notifee.stopForegroundService).toHaveBeenCalled();
  });

  test('a mode switch wipes the inbox and the registration, and takes no late page', async () => {
    await collect(makePage('p1'));
    const { socket } = backend();
    await session().switchMode();
    socket.emit('page', makePage('late'));
    await runBackgroundTask();

    expect([inbox(), useDevice.getState().pushToken, shown().length]).toEqual([[], null, 1]);
    expect(await stored()).not.toMatch(/secops\.(inbox|device)/);
    expect(notifee.cancelAllNotifications).toHaveBeenCalled();
    expect(unregisterTaskAsync).toHaveBeenCalled();
  });
});

test('Personal rings once for a new urgent alert, and once for a storm', async () => {
  const simulator = await startSimulator();
  try {
    await session().chooseMode('personal');
    const credentials = simulator.credentials.E1;
    await backend().saveConnection({ source: 'E1', label: 'Lab', credentials });
    await runBackgroundTask();

    await simulator.raise('E1', 1, { severity: 'critical', status: 'new' });
    await simulator.raise('E1', 1, { severity: 'low', status: 'new' });
    await runBackgroundTask();
    await simulator.raise('E1', 30, { severity: 'high', status: 'new' });
    await runBackgroundTask();
    await runBackgroundTask();
    expect(shown().map(({ title }) => title)).toEqual(['Critical alert', '30 new alerts']);
  } finally {
    await session().switchMode();
    await simulator.stop();
  }
});

test('Demo has scripted pages, and stores and schedules nothing', async () => {
  const before = await stored();
  await session().chooseMode('demo');
  await eventually(() => inbox().length === 2);
  expect(await stored()).toBe(before);
  expect(registerTaskAsync).not.toHaveBeenCalled();
});
