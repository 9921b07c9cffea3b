import { persist } from 'zustand/middleware';
import { keyValue } from './keyValue';

const slices = [];

function storageUnder(key) {
  let saved = null;
  return {
    async getItem() {
      const value = await keyValue.get(key);
      saved = JSON.stringify(value);
      return value;
    },
    async setItem(_name, value) {
      const text = JSON.stringify(value);
      if (text === saved) return;
      saved = text;
      // Nobody awaits a slice's write. The state stays in memory and the next change tries again.
      await keyValue.setTexts([[key, text]]).catch(() => (saved = null));
    },
    forget: () => (saved = null),
  };
}

/** A zustand initialiser whose state is kept under `key`. `options` are those of `persist`. */
export function persistedSlice(key, initialiser, options = {}) {
  return (set, get, store) => {
    const storage = storageUnder(key);
    const loaded = new Promise((resolve) => (storage.onLoaded = resolve));
    slices.push({ key, store, storage, loaded });
    return persist(initialiser, {
      ...options,
      name: key.name,
      storage,
      onRehydrateStorage: () => storage.onLoaded,
    })(set, get, store);
  };
}

export const slicesLoaded = () => Promise.all(slices.map((slice) => slice.loaded));

export function resetSlices() {
  for (const { key, store, storage } of slices) {
    if (!key.survives) store.setState(store.getInitialState(), true);
    storage.forget();
  }
}
