import { act, render, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { Providers } from '~/app/Providers';
import { useSession } from '~/stores/session';

import { navigationRef, openAlert } from './links';
import { Navigator } from './Navigator';

// Outside a native build there is no manifest to read the scheme from.
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: () => 'secopsalerts://',
}));

const AWKWARD_ID = 'E1:abc:ind:1/2 50%?#.x';
const SLOW = { timeout: 20_000 };

const launch = () => render(<Navigator />, { wrapper: Providers });
const enterDemo = () => act(() => useSession.getState().chooseMode('demo'));
const stack = () => navigationRef.getRootState().routes.map(({ name, params }) => params ?? name);

beforeEach(async () => {
  Linking.getInitialURL.mockResolvedValue(null);
  await useSession.getState().restore();
});

afterEach(() => act(() => useSession.getState().switchMode()));

test('a link at launch waits until the user is in, then opens over the list', async () => {
  Linking.getInitialURL.mockResolvedValue(
    `secopsalerts://alerts/${encodeURIComponent(AWKWARD_ID)}`,
  );
  await launch();
  await screen.findByTestId('mode-select-demo', {}, SLOW);
  expect(stack()).toEqual(['ModeSelect']);

  await enterDemo();
  await waitFor(() => expect(stack()).toEqual(['Tabs', { alertId: AWKWARD_ID }]), SLOW);
  expect(screen.getByTestId('demo-banner')).toBeOnTheScreen();
});

test('a notification tapped before the app has drawn opens its alert once', async () => {
  await enterDemo();
  openAlert('E1:first');
  await launch();
  await waitFor(() => expect(stack()).toEqual(['Tabs', { alertId: 'E1:first' }]), SLOW);

  await act(() => openAlert('E1:first'));
  await act(() => openAlert('E1:second'));
  expect(stack()).toEqual(['Tabs', { alertId: 'E1:first' }, { alertId: 'E1:second' }]);
});

test.each(['secopsalerts://alerts/%E0%A4%A', 'secopsalerts://nowhere'])(
  'the link %s opens the list',
  async (link) => {
    Linking.getInitialURL.mockResolvedValue(link);
    await enterDemo();
    await launch();
    await screen.findByTestId('alert-list', {}, SLOW);
    expect(stack()).toEqual(['Tabs']);
  },
);

test('leaving a mode closes its screens', async () => {
  await enterDemo();
  openAlert('E1:first');
  await launch();
  await waitFor(() => expect(stack()).toHaveLength(2), SLOW);
  await act(() => useSession.getState().switchMode());
  expect(stack()).toEqual(['ModeSelect']);
});
