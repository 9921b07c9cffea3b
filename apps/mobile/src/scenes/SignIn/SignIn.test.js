import { createStackNavigator } from '@react-navigation/stack';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';
import * as Passkeys from 'react-native-passkeys';

import { useSession } from '~/stores/session';
import { renderInApp } from '~/testing/renderInApp';

import { SignIn } from '.';

// What only a phone has: the address field and the native prompts. The browser tests do the rest.
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

const SERVER = 'https://alerts.example.com';
const Stack = createStackNavigator();

const REPLIES = {
  '/auth/start': {
    methods: ['passkey', 'sso', 'password'],
    passkey: {
      ticket: 'passkey-ticket',
      options: { challenge: 'abc', rpId: 'alerts.example.com' },
    },
  },
  '/auth/passkey': { token: 'by-passkey' },
  '/auth/sso/start': { ticket: 'sso-ticket', url: 'https://login.example.com/authorize' },
  '/auth/sso/callback': { token: 'by-sso' },
};

let sent;
const signIn = jest.fn();

beforeEach(async () => {
  sent = [];
  signIn.mockClear();
  useSession.setState({ mode: 'org', signIn });
  globalThis.fetch = async (request) => {
    sent.push([request.url, await request.json()]);
    return new Response(JSON.stringify(REPLIES[new URL(request.url).pathname]));
  };
  await renderInApp(
    <Stack.Navigator>
      <Stack.Screen name="SignIn" component={SignIn} />
    </Stack.Navigator>,
  );
});

async function identify(server) {
  await fireEvent.changeText(screen.getByTestId('sign-in-server'), server);
  await fireEvent.changeText(screen.getByTestId('sign-in-email'), ' Ana@Example.com ');
  await fireEvent.press(screen.getByTestId('sign-in-continue'));
}

test('plain http is refused off loopback, before anything is sent', async () => {
  await identify('http://alerts.example.com');
  expect(await screen.findByTestId('sign-in-server-error')).toHaveTextContent(/Use https/);
  expect(sent).toEqual([]);
});

test('a cancelled passkey prompt gives the reason, and the retry signs in', async () => {
  await identify('alerts.example.com/portal ');
  Passkeys.get.mockRejectedValueOnce(new Error('UserCancelled')).mockResolvedValue({ id: 'key' });
  await fireEvent.press(await screen.findByTestId('sign-in-passkey'));
  expect(await screen.findByText(/No passkey was used/)).toBeOnTheScreen();
  expect(sent[0]).toEqual([`${SERVER}/auth/start`, { email: 'ana@example.com' }]);

  await fireEvent.press(screen.getByTestId('sign-in-retry'));
  await waitFor(() => expect(signIn).toHaveBeenCalledWith(SERVER, 'by-passkey'));
  expect(Passkeys.get).toHaveBeenLastCalledWith(REPLIES['/auth/start'].passkey.options);
});

test('single sign-on takes its result from the link that reopens the app', async () => {
  await identify(SERVER);
  openAuthSessionAsync
    .mockResolvedValueOnce({ type: 'cancel' })
    .mockResolvedValue({ type: 'success', url: 'secopsalerts://sso?result=r-1_x' });
  await fireEvent.press(await screen.findByTestId('sign-in-sso'));
  await waitFor(() => expect(screen.getByTestId('sign-in-sso')).toBeEnabled());
  expect(signIn).not.toHaveBeenCalled();

  await fireEvent.press(screen.getByTestId('sign-in-sso'));
  await waitFor(() => expect(signIn).toHaveBeenCalledWith(SERVER, 'by-sso'));
  expect(sent.at(-1)[1]).toEqual({ ticket: 'sso-ticket', result: 'r-1_x' });
});
