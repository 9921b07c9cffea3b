import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { useAlerts } from '~/stores/alerts';
import { showConnections } from '~/stores/connections';
import { resetLink, useLink } from '~/stores/link';

/** Empties what a killed app would lose, leaving the disk and the keychain as they are. */
export function forgetMemory() {
  useAlerts.getState().replace([]);
  showConnections([]);
  resetLink();
  useLink.setState({ online: true });
}

export const setOnline = (isConnected) =>
  NetInfo.addEventListener.mock.calls.at(-1)[0]({ isConnected });

export const setAppState = (state) => AppState.addEventListener.mock.calls.at(-1)[1](state);
