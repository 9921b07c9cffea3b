import { owns } from './keys';

// A browser has no keychain, so vendor keys last only as long as the page.
const memory = new Map();

export const secrets = {
  canSync: false,

  get: async (key) =>
    key.memoryOnlyOnWeb
      ? (memory.get(key.name) ?? null)
      : JSON.parse(localStorage.getItem(key.name)),

  async set(key, value) {
    if (key.memoryOnlyOnWeb) memory.set(key.name, value);
    else localStorage.setItem(key.name, JSON.stringify(value));
  },

  members: async (key) => [...memory].filter(([name]) => owns(key, name)).map(([, value]) => value),

  async erase(keys) {
    for (const name of [...memory.keys(), ...Object.keys(localStorage)]) {
      if (!keys.some((key) => owns(key, name))) continue;
      memory.delete(name);
      localStorage.removeItem(name);
    }
  },
};
