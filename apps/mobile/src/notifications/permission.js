import { AppState } from 'react-native';

import { useDevice } from '~/stores/device';

import { tray } from './tray';

/** Asks if the user has not been asked yet, and notes the answer for the notice. */
export async function checkPermission({ ask }) {
  if (ask && AppState.currentState === 'active') await tray.askPermission();
  const blocked = await tray.isBlocked();
  if (blocked !== useDevice.getState().blocked) useDevice.setState({ blocked });
}
