import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

/** True where the user types a phrase in place of the system's prompt. */
export const checksByTyping = false;

const VERDICTS = {
  user_cancel: 'cancelled',
  app_cancel: 'cancelled',
  system_cancel: 'cancelled',
  not_enrolled: 'no_lock',
  passcode_not_set: 'no_lock',
  lockout: 'locked_out',
};

/**
 * Shows the system's prompt once: biometrics, or the passcode where those are missing or fail.
 * Resolves to passed, cancelled, no_lock, locked_out or failed.
 */
export async function checkOwner({ prompt }) {
  try {
    // isEnrolledAsync knows only of biometrics, and would refuse a phone that has just a passcode.
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'no_lock';
    // The level stays at its default: Android 9 and 10 cannot pair "strong" with the passcode.
    const result = await authenticateAsync({ promptMessage: prompt, disableDeviceFallback: false });
    return result.success ? 'passed' : (VERDICTS[result.error] ?? 'failed');
  } catch {
    // Android rejects when its activity has gone. A check that did not run has not passed.
    return 'failed';
  }
}
