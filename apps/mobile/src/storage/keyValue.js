import { disk } from './disk';
import { owns } from './keys';

let writable = true;

export function parseOrNull(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** JSON values under the keys of `keys.js`. A value that is missing or damaged reads as null. */
export const keyValue = {
  get: async (key) => parseOrNull((await disk.read([key.name]))[0]),
  set: (key, value) => keyValue.setTexts([[key, JSON.stringify(value)]]),
  remove: (key) => keyValue.removeMany([key]),

  getTexts: (keys) => disk.read(keys.map((key) => key.name)),

  async setTexts(pairs) {
    if (writable && pairs.length > 0)
      await disk.write(pairs.map(([key, text]) => [key.name, text]));
  },

  async removeMany(keys) {
    if (writable && keys.length > 0) await disk.remove(keys.map((key) => key.name));
  },

  /** Removes these keys with all their members, also while writes are off. */
  async erase(keys) {
    const doomed = (await disk.names()).filter((name) => keys.some((key) => owns(key, name)));
    if (doomed.length > 0) await disk.remove(doomed);
  },

  /** Off in Demo, and from the start of a wipe until the next mode is chosen. */
  allowWrites(allowed) {
    writable = allowed;
  },
};
