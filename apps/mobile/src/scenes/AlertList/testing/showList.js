import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { act } from '@testing-library/react-native';
import { Text } from 'react-native';

import { setBackend } from '~/backend/current';
import { Header } from '~/navigation/Header';
import { useAlerts } from '~/stores/alerts';
import { useConnections } from '~/stores/connections';
import { useFilters } from '~/stores/filters';
import { useLink } from '~/stores/link';
import { useSession } from '~/stores/session';
import { renderInApp } from '~/testing/renderInApp';

import { AlertList } from '..';

const Tab = createBottomTabNavigator();
const Connections = () => <Text>Connections screen</Text>;

export const connectionTo = (source, fields) => ({
  id: `con-${source}`,
  source,
  label: 'Main',
  status: 'ok',
  problem: null,
  retryAt: null,
  lastSyncedAt: new Date().toISOString(),
  unreadableCount: 0,
  ...fields,
});

/** The Alert List over the given state, with `backend` standing in for the session's. */
export async function showList({
  alerts = [],
  connections = [connectionTo('E1')],
  link,
  mode = 'org',
  role = 'member',
  backend,
} = {}) {
  const profile = { id: 'ana', displayName: 'Ana', email: 'ana@example.com', role };
  useSession.setState({ ready: true, mode, profile });
  useFilters.setState(useFilters.getInitialState(), true);
  useAlerts.getState().replace(alerts);
  useConnections.setState({ connections });
  useLink.setState({ ...useLink.getInitialState(), loaded: true, stale: false, ...link });
  setBackend(backend ?? {});
  await renderInApp(
    <Tab.Navigator screenOptions={{ header: (props) => <Header {...props} /> }}>
      <Tab.Screen name="AlertList" component={AlertList} />
      <Tab.Screen name="Connections" component={Connections} />
    </Tab.Navigator>,
  );
  // The list finishes its first layout a frame later.
  await act(() => new Promise(globalThis.requestAnimationFrame));
}
