import AsyncStorage from '@react-native-async-storage/async-storage';

import { disk } from '../disk';
import { keyValue } from '../keyValue';
import { deviceItems, syncedItems } from './keychains';

/** A device with nothing on it, and no spy left over from another test. */
export async function resetDevice() {
  if (jest.isMockFunction(disk.write)) disk.write.mockRestore();
  await AsyncStorage.clear();
  deviceItems.clear();
  syncedItems.clear();
  keyValue.allowWrites(true);
}

/** Everything in AsyncStorage: name → text. */
export const diskContents = async () =>
  Object.fromEntries(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

/**
 * Lists the names written from now on. Once `room` values have been written the disk refuses the
 * rest, part-way through a batch too, as iOS can.
 */
export function watchWrites(room = Infinity) {
  const watch = { names: [], room };
  jest.spyOn(disk, 'write').mockImplementation(async (pairs) => {
    for (const [name, text] of pairs) {
      if (watch.names.length >= watch.room) throw new Error('database or disk is full');
      watch.names.push(name);
      await AsyncStorage.setItem(name, text);
    }
  });
  return watch;
}

/** Cuts short the stored shard of `table` that holds `id`. */
export async function damageShard(table, id) {
  const [name, text] = Object.entries(await diskContents()).find(
    ([stored, value]) => stored.startsWith(`secops.cache.${table}.`) && value.includes(`"${id}"`),
  );
  await disk.write([[name, text.slice(0, -5)]]);
}
