import AsyncStorage from '@react-native-async-storage/async-storage';

export const disk = {
  names: () => AsyncStorage.getAllKeys(),
  read: async (names) => {
    // Android answers in the database's order, not the order asked for.
    const found = new Map(await AsyncStorage.multiGet(names));
    return names.map((name) => found.get(name) ?? null);
  },
  write: (pairs) => AsyncStorage.multiSet(pairs),
  remove: (names) => AsyncStorage.multiRemove(names),
};
