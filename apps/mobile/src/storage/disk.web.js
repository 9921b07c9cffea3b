import { delMany, getMany, keys, setMany } from 'idb-keyval';

// AsyncStorage's own web version is localStorage, which blocks and holds only 5 MB.
export const disk = {
  names: () => keys(),
  read: async (names) => (await getMany(names)).map((text) => text ?? null),
  write: (pairs) => setMany(pairs),
  remove: (names) => delMany(names),
};
