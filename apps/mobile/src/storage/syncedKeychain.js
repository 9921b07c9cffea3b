/** Only iOS can sync keychain items: see `syncedKeychain.ios.js`. */
export const syncedKeychain = null;
