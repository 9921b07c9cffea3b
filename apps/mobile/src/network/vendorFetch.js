/** The `fetch` that Personal mode's adapters use. On a phone they call the vendors directly. */
export const openVendorFetch = async () => (url, init) =>
  fetch(url, { ...init, credentials: 'omit' });
