import { createStackNavigator } from '@react-navigation/stack';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { startSimulator } from '~/backend/testing/simulator';
import { Connections } from '~/scenes/Connections';
import { deviceItems, syncedItems } from '~/storage/testing/keychains';
import { useSession } from '~/stores/session';
import { renderInApp } from '~/testing/renderInApp';

import { ConnectionForm } from '.';

const SLOW = { timeout: 20_000 };
const Stack = createStackNavigator();
const press = async (testId) => fireEvent.press(await screen.findByTestId(testId, {}, SLOW));

let simulator;

beforeAll(async () => {
  simulator = await startSimulator();
  await useSession.getState().restore();
  await useSession.getState().chooseMode('personal');
}, 60_000);

afterAll(async () => {
  await act(() => useSession.getState().switchMode());
  await simulator.stop();
});

test('keys sync only on iOS, where Delete warns that they leave every device', async () => {
  const canSync = Platform.OS === 'ios';
  const { clientId, clientSecret } = simulator.credentials.E1;
  const holdsKey = (items) => JSON.stringify([...items]).includes(clientSecret);
  await renderInApp(
    <Stack.Navigator screenOptions={{ animation: 'none' }}>
      <Stack.Screen name="Connections" component={Connections} />
      <Stack.Screen name="ConnectionForm" component={ConnectionForm} />
    </Stack.Navigator>,
  );
  await press('connections-add-e1');
  await fireEvent.changeText(await screen.findByLabelText('Client ID', {}, SLOW), clientId);
  await fireEvent.changeText(screen.getByLabelText('Client secret'), clientSecret);
  if (canSync) await press('connection-form-sync');
  else expect(screen.queryByTestId('connection-form-sync')).toBeNull();
  await press('connection-form-save');

  await press('connections-row');
  expect([holdsKey(syncedItems), holdsKey(deviceItems)]).toEqual([canSync, !canSync]);
  await press('connection-form-delete');
  expect(screen.queryAllByText(/deleted from all your devices/)).toHaveLength(canSync ? 1 : 0);
  await press('question-confirm');
  await waitFor(() => expect(screen.queryByTestId('connection-form-screen')).toBeNull(), SLOW);
  expect([holdsKey(syncedItems), holdsKey(deviceItems)]).toEqual([false, false]);
}, 90_000);
