import { getStateFromPath } from '@react-navigation/native';
import Constants from 'expo-constants';
import { createURL } from 'expo-linking';
import { Platform } from 'react-native';

import { openScreen } from './links';
import { STACK, TABS } from './routes';

const pathsOf = (routes) =>
  Object.fromEntries(routes.map(({ name, path }) => [name, path]).filter(([, path]) => path));

const config = {
  path: Platform.OS === 'web' ? Constants.expoConfig.experiments.baseUrl : undefined,
  screens: { Tabs: { screens: pathsOf(TABS) }, ...pathsOf(STACK) },
};

/** Links go the same way as notification taps, so both wait for sign-in and keep the list beneath. */
function followPath(path, options) {
  const route = parse(path, options)?.routes.at(-1);
  if (route?.name === 'Tabs') openScreen('Tabs', { screen: route.state.routes[0].name });
  else if (route) openScreen(route.name, route.params);
  return undefined;
}

function parse(path, options) {
  try {
    return getStateFromPath(path, options);
  } catch {
    // Broken percent-encoding: the app opens as if there were no link.
    return undefined;
  }
}

export const createLinking = () => ({
  prefixes: [createURL('/')],
  config,
  getStateFromPath: followPath,
});
