import { onSession } from '~/backend/lifecycle';
import { isOnline } from '~/backend/offline';
import { PushService } from '~/notifications/pushService';
import { useDevice } from '~/stores/device';
import { useSession } from '~/stores/session';

import { scheduler } from './scheduler';

async function check() {
  await useSession.getState().restore();
  const { pushToken } = useDevice.getState();
  const collected = await PushService.collect();
  // A wipe in the meantime changes the token, and nothing may be written after one.
  if (collected && isOnline() && pushToken === useDevice.getState().pushToken) {
    useDevice.setState({ lastBackgroundCheckAt: new Date().toISOString() });
  }
}

/** Called once at load, since the system runs the task without drawing the app. */
export function startBackgroundChecks() {
  if (!scheduler.available) return;
  scheduler.define(check);
  onSession({
    start: ({ mode }) => mode !== 'demo' && scheduler.schedule(),
    wipe: scheduler.cancel,
  });
}
