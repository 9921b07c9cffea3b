import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Sentry from '@sentry/react-native';

import { backend } from '~/backend/current';
import { reportFailure } from '~/backend/lifecycle';
import { startSimulator } from '~/backend/testing/simulator';
import { resetDevice } from '~/storage/testing/device';
import { useAlerts } from '~/stores/alerts';
import { usePreferences } from '~/stores/preferences';
import { useSession } from '~/stores/session';

import { startCrashReports } from '.';

const mockEnvelopes = [];

// The real SDK, but for the last step: what it would send is kept here.
jest.mock('@sentry/react-native', () => {
  jest.useFakeTimers(); // On import it starts an interval that would keep Jest alive.
  const actual = jest.requireActual('@sentry/react-native');
  jest.useRealTimers();
  const send = async (envelope) => ({ statusCode: mockEnvelopes.push(envelope) && 200 });
  const transport = () => ({ send, flush: async () => true });
  return { ...actual, init: jest.fn((options) => actual.init({ ...options, transport })) };
});
// In development the SDK would ask Metro to symbolicate each stack.
jest.mock('@sentry/react-native/dist/js/integrations/debugsymbolicator', () => ({
  debugSymbolicatorIntegration: () => ({ name: 'DebugSymbolicator' }),
}));

const TITLE = 'Payroll export on fin-01';
const OWN_HOSTS = {
  E1: /\.crowdstrike\.com$/,
  E2: /\.(microsoft|microsoftonline)\.com$/,
  C1: /\.(azure|microsoftonline)\.com$/,
  C2: /\.amazonaws\.com$/,
};

const session = () => useSession.getState();
const setReports = (crashReports) => usePreferences.getState().set({ crashReports });
const reports = () => mockEnvelopes.map(([, [[, event]]]) => event);

async function fail(error) {
  reportFailure(error);
  await Sentry.getClient()?.flush();
}

let simulator;
let stop;
beforeAll(async () => (simulator = await startSimulator()));
afterAll(() => simulator.stop());

beforeEach(async () => {
  process.env.EXPO_PUBLIC_SENTRY_DSN = 'https://public@sentry.example/1';
  mockEnvelopes.length = 0;
  Sentry.init.mockClear();
  await resetDevice();
  await session().restore();
  await setReports(true);
});

afterEach(async () => {
  await stop();
  await session().switchMode();
});

test('without a DSN the SDK is never started', async () => {
  delete process.env.EXPO_PUBLIC_SENTRY_DSN;
  stop = startCrashReports();
  await session().chooseMode('personal');
  expect(Sentry.init).not.toHaveBeenCalled();
});

test('nothing is reported in Demo or after opting out, not even an uncaught error', async () => {
  await setReports(false);
  stop = startCrashReports();
  expect(Sentry.init).not.toHaveBeenCalled();

  await setReports(true);
  await fail(new TypeError('allowed'));
  await setReports(false);
  Sentry.captureException(new RangeError('opted out'));
  await fail(new RangeError('opted out, in the background'));
  await setReports(true);
  await session().chooseMode('demo');
  Sentry.captureException(new SyntaxError('in Demo'));
  await fail(new SyntaxError('in Demo, in the background'));

  expect(reports().map(({ exception }) => exception.values[0].type)).toEqual(['TypeError']);
});

test('a report keeps the place in the code, and no text', async () => {
  stop = startCrashReports();
  const error = new TypeError('bad reply\n    at hunter2 (index.android.bundle:1:2)');
  error.stack = `TypeError: ${error.message}\n    at readPage (index.android.bundle:1:4000)`;
  Sentry.addBreadcrumb({ category: 'console', message: 'hunter2' });
  Sentry.addBreadcrumb({
    category: 'xhr',
    data: { method: 'GET', url: 'https://vendor.example/hunter2', status_code: 429 },
  });
  await fail(error);

  const [{ exception, breadcrumbs }] = reports();
  expect(exception.values[0].stacktrace.frames[0]).toMatchObject({ function: 'readPage' });
  expect(breadcrumbs.at(-1).data).toEqual({ method: 'GET', status_code: 429 });
  expect(JSON.stringify(mockEnvelopes)).not.toMatch(/hunter2|bad reply|vendor\.example/);
});

test('in a Personal run keys go only to their own vendor, and nothing to our server', async () => {
  const logs = ['log', 'info', 'warn', 'error', 'debug'].map((level) => jest.spyOn(console, level));
  const sockets = jest.fn();
  Object.assign(globalThis, { WebSocket: sockets, XMLHttpRequest: sockets });
  const sources = Object.keys(OWN_HOSTS);
  const secretOf = (source) => {
    const { clientSecret, secretAccessKey } = simulator.credentials[source];
    return clientSecret ?? secretAccessKey;
  };
  const holds = (recorded, secret) =>
    [
      secret,
      encodeURIComponent(secret),
      new URLSearchParams({ k: secret }).toString().slice(2),
    ].some((form) => JSON.stringify(recorded).includes(form));

  stop = startCrashReports();
  await session().chooseMode('personal');
  for (const source of sources) {
    const credentials = simulator.credentials[source];
    await simulator.raise(source, 2, { title: TITLE, severity: 'low' });
    await backend().testConnection({ source, credentials });
    await backend().saveConnection({ source, credentials });
  }
  await backend().refresh();
  const alerts = useAlerts.getState().all();
  expect(alerts).toHaveLength(8);
  await backend().act(alerts.find(({ source }) => source === 'E1').id, { action: 'ack' });
  for (const source of sources) {
    await simulator.control('configure', source, { secret: 'rotated' });
    await simulator.control('expireTokens', source);
  }
  await backend().refresh();
  // The worst that a careless error could carry.
  const everything = { keys: simulator.credentials, alerts };
  Sentry.setExtra('state', everything);
  await fail(Object.assign(new Error(JSON.stringify(everything)), everything));
  await fail(everything);

  const writes = [AsyncStorage.multiSet, AsyncStorage.setItem].map(({ mock }) => mock.calls);
  const logged = logs.map(({ mock }) => mock.calls.flat().map((each) => [String(each), each]));
  const calls = simulator.sent.map(({ url, init }) => ({
    host: new URL(url).hostname,
    sent: [url, [...new Headers(init?.headers)], String(init?.body)],
  }));
  const hostsGiven = (source) =>
    new Set(calls.filter(({ sent }) => holds(sent, secretOf(source))).map(({ host }) => host));

  expect([holds(writes, TITLE), holds(mockEnvelopes, TITLE)]).toEqual([true, false]);
  expect(reports()).toHaveLength(2);
  expect(sources.filter((each) => holds([writes, logged, mockEnvelopes], secretOf(each)))).toEqual(
    [],
  );
  for (const source of ['E1', 'E2', 'C1']) {
    expect([...hostsGiven(source)]).toEqual([expect.stringMatching(OWN_HOSTS[source])]);
  }
  // AWS gets a signature, never the secret itself.
  expect([...hostsGiven('C2')]).toEqual([]);
  const isVendor = ({ host }) => Object.values(OWN_HOSTS).some((own) => own.test(host));
  expect(calls.filter((call) => !isVendor(call))).toEqual([]);
  expect(sockets).not.toHaveBeenCalled();
});
