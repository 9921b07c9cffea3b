import { KEYS } from './keys';
import { keyValue } from './keyValue';
import { resetSlices } from './persistedSlice';
import { secrets } from './secrets';

/**
 * Empties every key that is not marked to survive, and leaves writes off.
 * `keepSynced` is for a fresh install, which must not take keys from the user's other devices.
 */
export async function wipeDevice({ keepSynced = false } = {}) {
  const doomed = Object.values(KEYS).filter((key) => !key.survives);
  keyValue.allowWrites(false);
  resetSlices();
  await secrets.erase(
    doomed.filter((key) => key.secret),
    { keepSynced },
  );
  // The session goes first: a launch that finds none finishes an interrupted wipe.
  await keyValue.erase([KEYS.session]);
  await keyValue.erase(doomed.filter((key) => !key.secret));
}
