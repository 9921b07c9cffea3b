import { createNavigationContainerRef, StackActions } from '@react-navigation/native';

export const navigationRef = createNavigationContainerRef();

let held = null;

/**
 * Opens a stack screen from outside React: a notification tap, a link. If the screen does not
 * exist yet (cold start, signed out), the request is held and opens once it does.
 */
export function openScreen(name, params) {
  held = { name, params };
  openHeldScreen();
}

export const openAlert = (alertId) => openScreen('AlertDetail', { alertId });

const screenExists = (name) =>
  navigationRef.isReady() && Boolean(navigationRef.getRootState()?.routeNames.includes(name));

export function openHeldScreen() {
  if (!held || !screenExists(held.name)) return;
  const { name, params } = held;
  held = null;
  const current = navigationRef.getCurrentRoute();
  if (current?.name === name && JSON.stringify(current.params) === JSON.stringify(params)) return;
  // A new screen on top leaves whatever the analyst was typing on the one below.
  navigationRef.dispatch(
    name === 'Tabs' ? StackActions.popTo(name, params) : StackActions.push(name, params),
  );
}
