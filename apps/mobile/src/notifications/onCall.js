import { AppState } from 'react-native';

import { onSession, reportFailure } from '~/backend/lifecycle';
import { useDevice } from '~/stores/device';
import { useSession } from '~/stores/session';

import { onCallService } from './onCallService';

/** The switch shows on only once the service has started. */
export async function setOnCall(onCall) {
  await (onCall ? onCallService.start() : onCallService.stop());
  useDevice.setState({ onCall });
}

// Android refuses to start the service from the background.
function resume() {
  const { mode, profile } = useSession.getState();
  const wanted = mode === 'org' && profile && useDevice.getState().onCall;
  if (wanted && AppState.currentState === 'active') onCallService.start().catch(reportFailure);
}

export function keepOnCall() {
  if (!onCallService.available) return;
  onCallService.define(() => useSession.getState().restore());
  AppState.addEventListener('change', resume);
  onSession({ start: resume, stop: () => useDevice.getState().onCall && onCallService.stop() });
}
