import * as Keychain from 'react-native-keychain';

const ACCOUNT = 'format-1';

// Every call must say cloudSync, or it looks among the items that do not sync.
const SYNCED = { cloudSync: true };

/**
 * Items in iCloud Keychain. They are internet credentials because the library can list only those
 * among synced items, and the user's other devices have to find them.
 */
export const syncedKeychain = {
  names: () => Keychain.getAllInternetCredentialServers(SYNCED),

  async get(name) {
    const item = await Keychain.getInternetCredentials(name, SYNCED);
    return item && item.username === ACCOUNT ? item.password : null;
  },

  set: (name, text) =>
    Keychain.setInternetCredentials(name, ACCOUNT, text, {
      ...SYNCED,
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK,
    }),

  /** This removes the item from every device. */
  remove: (name) => Keychain.resetInternetCredentials({ ...SYNCED, server: name }),
};
