import { create } from 'zustand';

/** How far the alerts on screen can be trusted. The backend writes it and screens read it. */
export const useLink = create(() => ({
  /** The device has a network. */
  online: true,
  /** Changes arrive without a pull. */
  live: false,
  /** What is shown comes from the cache and has not been confirmed since. */
  stale: true,
  /** Why the last sync failed: `{kind, message}`. */
  problem: null,
  lastSyncedAt: null,
  /** Every row that the device holds is in the list. */
  loaded: false,
  /** Some open alerts did not fit on the device. */
  truncated: false,
  /** The cache's open alerts by severity, from its first rows until `loaded`. */
  openCounts: null,
}));

export function resetLink() {
  useLink.setState(({ online }) => ({ ...useLink.getInitialState(), online }));
}
