const concerns = new Set();
const failureListeners = new Set();

/**
 * Ties a concern to the session without the session importing it. Each step is optional:
 * - `start({mode, profile})` runs once `backend()` is ready, and is not waited for;
 * - `stop({reason})` is awaited while `backend()` still works (sign_out, mode_switch or expired);
 * - `wipe()` is awaited after that, before the device is emptied.
 */
export function onSession(concern) {
  concerns.add(concern);
  return () => concerns.delete(concern);
}

/** Hears the errors of work that nobody awaits, such as a poll or a concern's step. */
export function onBackgroundFailure(listener) {
  failureListeners.add(listener);
  return () => failureListeners.delete(listener);
}

export function reportFailure(error) {
  for (const listener of failureListeners) listener(error);
}

/** One concern that fails must not keep a user signed in, or their keys on the device. */
export function runStep(step, details) {
  const run = async (concern) => concern[step]?.(details);
  return Promise.all([...concerns].map((concern) => run(concern).catch(reportFailure)));
}
