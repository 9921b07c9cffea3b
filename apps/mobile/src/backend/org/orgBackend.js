import { AppState } from 'react-native';
import { watchConnectivity } from '~/network/connectivity';
import { createServerApi } from '~/network/serverApi';
import { openOrgCache } from '~/storage/cache/orgCache';
import { useLink } from '~/stores/link';
import { createAlertListeners, createListeners } from '../listeners';
import { isOnline } from '../offline';
import { createLiveSocket } from './liveSocket';
import { createMirror } from './mirror';
import { createRemoteActions } from './remoteActions';
import { createRemoteReads } from './remoteReads';

const TICK_MS = 15_000;

// With the socket up, the feed is still checked now and then in case an event went missing.
const LIVE_TICKS_PER_SYNC = 4;

/** Resolves once the cache's first rows are on screen. The rest loads and syncs behind them. */
export async function startOrgBackend({ serverUrl, token, onProfile, onUnauthorised }) {
  let stopped = false;
  const api = createServerApi(serverUrl, {
    token,
    onUnauthorised: () => stopped || onUnauthorised(),
  });
  const cache = await openOrgCache();
  const alertListeners = createAlertListeners();
  const hostListeners = createListeners();
  const mirror = createMirror({
    api,
    cache,
    head: await cache.readHead(),
    onProfile,
    onAlertsChanged: alertListeners.tell,
  });

  const { socket, revive } = createLiveSocket(serverUrl, token);
  socket.on('alerts', mirror.receiveAlerts);
  socket.on('connections', mirror.receiveConnections);
  socket.on('host', hostListeners.tell);
  socket.on('profile', mirror.sync);
  socket.on('signedOut', () => stopped || onUnauthorised());
  socket.on('connect', () => {
    useLink.setState({ live: true });
    mirror.sync();
  });
  socket.on('disconnect', async (reason) => {
    if (stopped) return;
    useLink.setState({ live: false });
    // The server drops a member whose role or session has changed. The sync finds out which.
    await mirror.sync();
    if (reason === 'io server disconnect' && !stopped) revive();
  });

  function refresh() {
    if (!stopped) revive({ now: true });
    return mirror.sync();
  }

  let ticks = 0;
  const watchdog = setInterval(() => {
    ticks += 1;
    revive();
    const { live, stale } = useLink.getState();
    if (isOnline() && (!live || stale || ticks % LIVE_TICKS_PER_SYNC === 0)) mirror.sync();
  }, TICK_MS);

  const stopWatchingNetwork = watchConnectivity((online) => {
    if (online === isOnline()) return;
    useLink.setState(online ? { online } : { online, live: false, stale: true });
    // A socket from before the outage would look connected until its ping ran out.
    socket.disconnect();
    if (online) refresh();
  });
  const appState = AppState.addEventListener('change', (state) => state === 'active' && refresh());
  socket.connect();
  mirror.sync();

  return {
    ...createRemoteReads({ api, cache, mirror }),
    ...createRemoteActions({ api, afterAction: mirror.sync, isStopped: () => stopped }),
    api,
    socket,
    refresh,
    onAlertChange: alertListeners.add,
    onHostChange: hostListeners.add,
    // The server decides who is paged, and says so with the socket's `page` event.
    onNotify: () => () => {},

    async stop() {
      stopped = true;
      clearInterval(watchdog);
      stopWatchingNetwork();
      appState.remove();
      socket.disconnect();
      await mirror.stop();
    },
  };
}
