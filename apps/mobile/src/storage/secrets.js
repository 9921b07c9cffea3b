import pLimit from 'p-limit';
import { deviceKeychain } from './deviceKeychain';
import { owns } from './keys';
import { syncedKeychain } from './syncedKeychain';

// The device keychain cannot be listed, so it holds a list of its own names. A name is added
// before its value is written and dropped after its value is gone.
const INDEX = 'secops.index';

const inTurn = pLimit(1);

const readIndex = async () => JSON.parse(await deviceKeychain.get(INDEX)) ?? [];

const writeIndex = (names) =>
  names.length > 0
    ? deviceKeychain.set(INDEX, JSON.stringify(names))
    : deviceKeychain.remove(INDEX);

async function addToIndex(names) {
  const known = await readIndex();
  const all = [...new Set([...known, ...names])];
  if (all.length > known.length) await writeIndex(all);
  return all;
}

async function get(name) {
  const own = await deviceKeychain.get(name);
  return JSON.parse(own ?? (await syncedKeychain?.get(name)) ?? null);
}

async function removeWhere(isDoomed, { keepSynced }) {
  const names = await readIndex();
  const doomed = names.filter(isDoomed);
  for (const name of doomed) {
    await deviceKeychain.remove(name);
    if (!keepSynced) await syncedKeychain?.remove(name);
  }
  if (doomed.length > 0) await writeIndex(names.filter((name) => !isDoomed(name)));
}

/** JSON values in the keychain, under the `secret` keys of `keys.js`. */
export const secrets = {
  canSync: syncedKeychain !== null,

  get: (key) => inTurn(() => get(key.name)),

  set: ({ name }, value, { synced = false } = {}) =>
    inTurn(async () => {
      const [home, other] =
        synced && syncedKeychain
          ? [syncedKeychain, deviceKeychain]
          : [deviceKeychain, syncedKeychain];
      await addToIndex([name]);
      await home.set(name, JSON.stringify(value));
      await other?.remove(name);
    }),

  /** The values of a key's members. Those synced from another device become this one's too. */
  members: (key) =>
    inTurn(async () => {
      const isMember = (name) => owns(key, name);
      const synced = (await syncedKeychain?.names()) ?? [];
      const names = await addToIndex(synced.filter(isMember));
      const values = await Promise.all(names.filter(isMember).map(get));
      return values.filter((value) => value !== null);
    }),

  /** Removes these keys with all their members. */
  erase: (keys, { keepSynced = false } = {}) =>
    inTurn(() => removeWhere((name) => keys.some((key) => owns(key, name)), { keepSynced })),
};
