import notifee, { EventType } from '@notifee/react-native';
import { summarise } from '@secops/core/alerts/summary.js';
import { makeAlert } from '@secops/core/testing/alerts.js';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { Providers } from '~/app/Providers';
import { navigationRef } from '~/navigation/links';
import { Navigator } from '~/navigation/Navigator';
import { KEYS } from '~/storage/keys';
import { keyValue } from '~/storage/keyValue';
import { secrets } from '~/storage/secrets';
import { useInbox } from '~/stores/inbox';
import { useSession } from '~/stores/session';

import { startNotifications } from './index';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: () => 'secopsalerts://',
}));
jest.mock('~/backend/org/liveSocket', () => ({
  createLiveSocket: () => ({ socket: { on() {}, connect() {}, disconnect() {} }, revive() {} }),
}));

const SLOW = { timeout: 30_000 };
const profile = { id: 'ana', email: 'ana@example.com', role: 'member' };
const alert = makeAlert({ title: 'Ransomware on the file server' });
const page = { id: 'p1', kind: 'alert', alertId: alert.id, title: alert.title, severity: 'high' };

function replyFor(path) {
  if (path === '/me') return profile;
  if (path.endsWith('/detail')) return { alert, timeline: [], hosts: [] };
  return { items: path === '/alerts' ? [summarise(alert)] : [], removed: [], changeNumber: 1 };
}

afterEach(() => act(() => useSession.getState().switchMode()));

test('acceptance 12: with the app killed, tapping a push opens its Alert Detail', async () => {
  globalThis.fetch = async ({ url }) =>
    new Response(JSON.stringify(replyFor(new URL(url).pathname)));
  await keyValue.set(KEYS.session, {
    mode: 'org',
    serverUrl: 'https://alerts.example.com',
    profile,
  });
  await keyValue.set(KEYS.inbox, [{ ...page, read: false, shown: true }]);
  await secrets.set(KEYS.sessionToken, 'token');
  const notification = { id: page.id, data: { kind: page.kind, alertId: alert.id } };
  notifee.getInitialNotification.mockResolvedValueOnce({ notification });
  Linking.getInitialURL.mockResolvedValue(null);

  startNotifications();
  await useSession.getState().restore();
  await render(<Navigator />, { wrapper: Providers });
  expect(await screen.findByTestId('alert-detail-title', {}, SLOW)).toHaveTextContent(alert.title);
  await waitFor(() => expect(useInbox.getState().messages[0].read).toBe(true), SLOW);

  // The same tap, reported again as an event, does not pull the analyst back.
  await act(() => navigationRef.goBack());
  const [[onEvent]] = notifee.onForegroundEvent.mock.calls;
  await act(() => onEvent({ type: EventType.PRESS, detail: { notification } }));
  expect(navigationRef.getCurrentRoute().name).toBe('AlertList');
});
