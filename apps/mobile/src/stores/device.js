import { create } from 'zustand';

import { KEYS } from '~/storage/keys';
import { persistedSlice } from '~/storage/persistedSlice';

/** How this phone gets its pages. `blocked` is the system's word, so it is asked again, not kept. */
export const useDevice = create(
  persistedSlice(
    KEYS.device,
    () => ({ pushToken: null, onCall: false, lastBackgroundCheckAt: null, blocked: false }),
    { partialize: ({ blocked, ...kept }) => kept },
  ),
);
