/**
 * Stand-ins for the two keychain libraries, with the rules read from their native sources.
 * `deviceItems` and `syncedItems` are what the keychain holds: name → `{value, accessible}`.
 */
export const deviceItems = new Map();
export const syncedItems = new Map();

function checkName(name) {
  if (!/^[\w.-]+$/.test(name)) throw new Error('Invalid key provided to SecureStore.');
}

export const secureStore = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',

  async getItemAsync(name) {
    checkName(name);
    return deviceItems.get(name)?.value ?? null;
  },

  async setItemAsync(name, value, { keychainAccessible = 'whenUnlocked' } = {}) {
    checkName(name);
    const bytes = Buffer.from(value);
    if (bytes.length > 2048) throw new Error('The value is larger than 2048 bytes.');
    deviceItems.set(name, { value: bytes.toString(), accessible: keychainAccessible });
  },

  async deleteItemAsync(name) {
    checkName(name);
    deviceItems.delete(name);
  },
};

// A call that leaves out cloudSync looks only among the items that do not sync.
const unsyncedItems = new Map();
const scope = (options) => (options?.cloudSync === true ? syncedItems : unsyncedItems);

export const keychain = {
  ACCESSIBLE: { AFTER_FIRST_UNLOCK: 'AccessibleAfterFirstUnlock' },

  getAllInternetCredentialServers: async (options) => [...scope(options).keys()],

  async getInternetCredentials(server, options) {
    const item = scope(options).get(server);
    return item ? { server, username: item.account, password: item.value } : false;
  },

  async setInternetCredentials(server, account, value, options) {
    scope(options).set(server, { account, value, accessible: options.accessible });
  },

  resetInternetCredentials: async (options) => scope(options).delete(options.server),
};
