import { create } from 'zustand';

import { KEYS } from '~/storage/keys';
import { persistedSlice } from '~/storage/persistedSlice';

export const usePreferences = create(
  persistedSlice(KEYS.preferences, (set) => ({
    /** system, light or dark */
    theme: 'system',
    quietOverride: false,
    crashReports: true,
    set: (changes) => set(changes),
  })),
);
