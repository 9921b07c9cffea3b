import { isoTime } from '@secops/core/clock.js';
import { makeAlert, makeHost } from '@secops/core/testing/alerts.js';
import { act, cleanup, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import { BigButton } from '~/components/BigButton';
import { AlertDetail } from '~/scenes/AlertDetail';
import { useAlerts } from '~/stores/alerts';
import { useLink } from '~/stores/link';
import { renderInApp } from '~/testing/renderInApp';

import { startEngine } from './testing/startEngine';
import { useActionRunner } from './useActionRunner';

jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual('expo-local-authentication'),
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

let session;

beforeEach(() => {
  getEnrolledLevelAsync.mockReset().mockResolvedValue(SecurityLevel.BIOMETRIC_STRONG);
  authenticateAsync.mockReset().mockResolvedValue({ success: true });
});

afterEach(async () => {
  await cleanup();
  jest.useRealTimers();
  await session.stop();
});

const pause = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const recent = (fields) => makeAlert({ updatedAt: isoTime(Date.now()), ...fields });

const press = (testID) => userEvent.press(screen.getByTestId(testID));

/** A deliberate tap, made after the screen has stopped moving. */
async function tap(testID) {
  await screen.findByTestId(testID);
  await pause(500);
  await press(testID);
}

async function show(ui, vendorState) {
  session = await startEngine(vendorState);
  jest.useFakeTimers();
  await renderInApp(ui);
}

const openAlert = (alert, hosts) =>
  show(<AlertDetail route={{ params: { alertId: alert.id } }} />, { alerts: [alert], hosts });

async function askToIsolate(hostFields) {
  const host = makeHost({ lastSeenAt: isoTime(Date.now() - 3 * 60_000), ...hostFields });
  await openAlert(recent({ title: 'Credential dump', host: 'ws-1' }), [host]);
  await tap('action-isolate');
  await screen.findByTestId('confirm-sheet');
}

async function expectNothingSent() {
  expect(session.adapter.isolate).not.toHaveBeenCalled();
  expect(await session.records()).toEqual([]);
}

test('acceptance 4: isolating passes one biometric check, then contains the host', async () => {
  await askToIsolate();
  await pause(500);
  expect(screen.getByTestId('confirm-sheet')).toHaveTextContent(
    /ws-1.*Windows 11.*3 min ago.*Head office/,
  );
  expect(screen.queryByTestId('confirm-typed')).toBeNull();
  expect(authenticateAsync).not.toHaveBeenCalled();

  await tap('confirm-submit');
  expect(await screen.findByTestId('alert-detail-containment')).toHaveTextContent('Containing');
  await pause(3000);
  await act(session.track);

  expect(screen.getByTestId('alert-detail-containment')).toHaveTextContent('Contained');
  expect(screen.getByTestId('toast')).toHaveTextContent(/ws-1 is isolated/);
  expect(authenticateAsync.mock.calls).toEqual([
    [{ promptMessage: 'Isolate ws-1', disableDeviceFallback: false }],
  ]);
  expect(session.adapter.isolate.mock.calls).toEqual([
    ['E1:ws-1', { reason: 'Dana: Responding to: Credential dump' }],
  ]);
  expect(await session.records()).toMatchObject([{ action: 'isolate', result: 'ok' }]);
});

test('acceptance 6: archiving passes one biometric check, and unarchiving needs none', async () => {
  await openAlert(recent({ source: 'C2' }));
  await tap('action-archive');
  expect(session.adapter.act).not.toHaveBeenCalled();
  await tap('confirm-submit');
  await screen.findByTestId('action-unarchive');
  expect(screen.getByTestId('alert-detail-status')).toHaveTextContent(/Archived/);

  await tap('action-unarchive');
  await screen.findByTestId('action-archive');
  expect(authenticateAsync).toHaveBeenCalledTimes(1);
});

test('an isolation unconfirmed after 5 minutes shows as failed until the host obeys', async () => {
  await askToIsolate();
  session.adapter.isolate.mockResolvedValueOnce({ ref: null });
  await tap('confirm-submit');
  await screen.findByTestId('alert-detail-containment');
  jest.setSystemTime(Date.now() + 5 * 60_000);
  await act(session.track);
  expect(screen.getByTestId('alert-detail-containment')).toHaveTextContent('Request failed');
  expect(screen.getByTestId('action-failure')).toHaveTextContent(/may still be isolated/);

  await session.adapter.isolate('E1:ws-1');
  await pause(3000);
  await act(session.track);
  expect(screen.getByTestId('alert-detail-containment')).toHaveTextContent('Contained');
  expect(screen.queryByTestId('action-failure')).toBeNull();
  expect(screen.getByTestId('toast')).toHaveTextContent(/ws-1 is isolated/);
});

test('a cancelled check sends nothing, and the next try keeps the reason', async () => {
  authenticateAsync.mockResolvedValueOnce({ success: false, error: 'user_cancel' });
  await askToIsolate();
  await fireEvent.changeText(screen.getByTestId('confirm-reason'), 'Beaconing');
  await tap('confirm-submit');
  expect(await screen.findByTestId('confirm-problem')).toHaveTextContent(/cancelled/);
  await expectNothingSent();

  await tap('confirm-submit');
  await screen.findByTestId('alert-detail-containment');
  expect(session.adapter.isolate).toHaveBeenCalledWith('E1:ws-1', { reason: 'Dana: Beaconing' });
});

test('a phone with only a passcode is asked for that', async () => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.SECRET);
  await askToIsolate();
  await tap('confirm-submit');
  await screen.findByTestId('alert-detail-containment');
  expect(authenticateAsync).toHaveBeenCalledTimes(1);
});

test('a phone with no lock at all is refused', async () => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.NONE);
  await askToIsolate();
  await tap('confirm-submit');
  expect(await screen.findByTestId('confirm-problem')).toHaveTextContent(/needs a screen lock/);
  expect(authenticateAsync).not.toHaveBeenCalled();
  await expectNothingSent();
});

test.each([
  ['locks out', async () => ({ success: false, error: 'lockout' }), /Too many attempts/],
  ['gives a new error', async () => ({ success: false, error: 'unknown: -1004' }), /could not/],
  ['throws', () => Promise.reject(new Error('No activity')), /could not/],
])('a check that %s sends nothing', async (_, answer, message) => {
  authenticateAsync.mockImplementation(answer);
  await askToIsolate();
  await tap('confirm-submit');
  expect(await screen.findByTestId('confirm-problem')).toHaveTextContent(message);
  await expectNothingSent();
});

/** Leaves the system's prompt open, and returns a function that passes it. */
function holdPrompt() {
  let answer;
  authenticateAsync.mockImplementation(() => new Promise((resolve) => (answer = resolve)));
  return () => act(async () => answer({ success: true }));
}

test('a double tap on the confirmation checks once and acts once', async () => {
  const pass = holdPrompt();
  await askToIsolate();
  await tap('confirm-submit');
  await tap('confirm-submit');
  await pass();
  await screen.findByTestId('alert-detail-containment');
  expect(authenticateAsync).toHaveBeenCalledTimes(1);
  expect(session.adapter.isolate).toHaveBeenCalledTimes(1);
});

test('a check that passes after its sheet was closed sends nothing', async () => {
  const pass = holdPrompt();
  await askToIsolate();
  await tap('confirm-submit');
  await tap('sheet-close');
  await pass();
  await pause(500);
  await expectNothingSent();
});

test('the second half of a double tap on Isolate cannot confirm it', async () => {
  await askToIsolate();
  await pause(10);
  expect(screen.getByTestId('confirm-submit')).toBeEnabled();
  await press('confirm-submit');
  expect(getEnrolledLevelAsync).not.toHaveBeenCalled();
});

test('going offline with the confirmation open refuses before the check', async () => {
  await askToIsolate();
  await act(async () => useLink.setState({ online: false }));
  await tap('confirm-submit');
  expect(await screen.findByText('No connection, action not sent')).toBeOnTheScreen();
  expect(authenticateAsync).not.toHaveBeenCalled();
  await expectNothingSent();
});

test('the confirmation warns of a domain controller, a new name and a silent host', async () => {
  const lastSeenAt = isoTime(Date.now() - 3 * 86_400_000);
  await askToIsolate({ role: 'Domain Controller', hostname: 'dc-2', lastSeenAt });
  await waitFor(() => expect(screen.getAllByTestId('confirm-warning')).toHaveLength(3));
  expect(screen.getByTestId('confirm-sheet')).toHaveTextContent(
    /dc-2.*domain controller.*knows this host as ws-1.*Not seen for over a day/,
  );
});

function Bulk({ ids, request }) {
  const runner = useActionRunner();
  return (
    <>
      <BigButton label="Run" onPress={() => runner.actOnMany(ids, request)} testID="run" />
      {runner.confirmation}
    </>
  );
}

test.each([
  [{ action: 'status', status: 'resolved' }, 'resolved', 1],
  [{ action: 'ack' }, 'acknowledged', 0],
])('in bulk, %j leaves the alerts %s after %d checks', async (request, status, checks) => {
  const alerts = ['a', 'b', 'c'].map((nativeId) => recent({ nativeId }));
  await show(<Bulk ids={alerts.map(({ id }) => id)} request={request} />, { alerts });
  await tap('run');
  if (checks > 0) await tap('confirm-submit');

  const statuses = () => alerts.map(({ id }) => useAlerts.getState().get(id).status);
  await waitFor(() => expect(statuses()).toEqual([status, status, status]));
  expect(authenticateAsync).toHaveBeenCalledTimes(checks);
});
