import NetInfo from '@react-native-community/netinfo';

/** Calls `listener(online)` now and on each change. Returns a function that stops it. */
export function watchConnectivity(listener) {
  // Left on, netinfo asks a Google address whether the internet is there. Our own calls tell us.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}
