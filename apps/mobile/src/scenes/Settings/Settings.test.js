import { act, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { Providers } from '~/app/Providers';
import { backend } from '~/backend/current';
import { startSimulator } from '~/backend/testing/simulator';
import { Navigator } from '~/navigation/Navigator';
import { KEYS } from '~/storage/keys';
import { diskContents, resetDevice } from '~/storage/testing/device';
import { deviceItems, syncedItems } from '~/storage/testing/keychains';
import { useAlerts } from '~/stores/alerts';
import { useSession } from '~/stores/session';
import { renderInApp } from '~/testing/renderInApp';

import { Settings } from '.';
import { lossesOf } from './losses';

// Outside a native build there is no manifest to read the scheme from.
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: () => 'secopsalerts://',
}));

const SLOW = { timeout: 20_000 };
const TITLE = 'Credentials read from memory';

const session = () => useSession.getState();
const press = async (id) => userEvent.press(await screen.findByTestId(id, {}, SLOW));
const everythingOnDisk = async () => JSON.stringify(await diskContents());

let simulator;
beforeAll(async () => (simulator = await startSimulator()));
afterAll(() => simulator.stop());

beforeEach(async () => {
  await resetDevice();
  await session().restore();
  await session().chooseMode('personal');
});

afterEach(() => act(() => session().switchMode()));

async function connectTwoSources() {
  for (const [source, syncEnabled] of [
    ['E1', true],
    ['C2', false],
  ]) {
    await simulator.raise(source, 2, { title: TITLE, now: Date.now() - 3_600_000 });
    const credentials = simulator.credentials[source];
    await backend().saveConnection({ source, label: `Lab ${source}`, credentials, syncEnabled });
  }
  await backend().refresh();
}

test('acceptance 9: switching from Personal to Organization leaves no key or alert', async () => {
  await connectTwoSources();
  expect(deviceItems.size).toBeGreaterThan(0);
  expect(syncedItems.size > 0).toBe(Platform.OS === 'ios');
  expect(await everythingOnDisk()).toContain(TITLE);

  const view = await renderInApp(<Settings />);
  await press('settings-switch-mode');
  expect(screen.getByText(/The keys of 2 connections are erased/)).toBeOnTheScreen();
  expect(screen.queryAllByText(/other devices too: Lab E1\./)).toHaveLength(
    Platform.OS === 'ios' ? 1 : 0,
  );
  // The button is deaf for a moment after it appears.
  await waitFor(async () => {
    if (session().mode) await userEvent.press(screen.getByTestId('settings-switch-confirm'));
    expect(session().mode).toBeNull();
  }, SLOW);

  await view.unmount();
  await render(<Navigator />, { wrapper: Providers });
  await screen.findByTestId('mode-select-org', {}, SLOW);
  await waitFor(() => expect([deviceItems.size, syncedItems.size]).toEqual([0, 0]), SLOW);
  await waitFor(async () => expect(await everythingOnDisk()).not.toContain(TITLE), SLOW);
  await press('mode-select-org');
  await screen.findByTestId('sign-in-back', {}, SLOW);

  expect([session().mode, useAlerts.getState().all()]).toEqual(['org', []]);
  expect(await everythingOnDisk()).not.toMatch(new RegExp(`${TITLE}|${KEYS.cache.name}|Lab E1`));
});

test('cancelling the switch keeps the mode and its keys', async () => {
  await connectTwoSources();
  const keys = [...deviceItems];
  await renderInApp(<Settings />);
  await press('settings-switch-mode');
  await userEvent.press(screen.getByRole('button', { name: 'Cancel' }));

  expect(screen.queryByTestId('settings-leave')).toBeNull();
  expect([session().mode, [...deviceItems]]).toEqual(['personal', keys]);
});

test('the theme and the crash-report opt-out are saved', async () => {
  await renderInApp(<Settings />);
  await press('settings-theme-dark');
  await press('settings-crash-reports');

  expect(screen.getByTestId('settings-theme-dark')).toBeChecked();
  expect(screen.getByTestId('settings-crash-reports')).not.toBeChecked();
  await waitFor(async () => {
    const { state } = JSON.parse((await diskContents())[KEYS.preferences.name]);
    expect(state).toMatchObject({ theme: 'dark', crashReports: false });
  });
});

test('the confirmation begins with the hosts that would be left isolated', () => {
  const hosts = [
    { hostname: 'fin-01', containment: 'contained' },
    { hostname: 'fin-02', containment: 'normal' },
    { hostname: 'fin-03', containment: 'containing' },
  ];
  const [first] = lossesOf({ mode: 'personal', connections: [], hosts }, (...said) => said);
  expect(first).toEqual(['lost.isolated', { names: 'fin-01, fin-03' }]);
});
