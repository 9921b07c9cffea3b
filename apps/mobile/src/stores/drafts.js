import { create } from 'zustand';

import { KEYS } from '~/storage/keys';
import { persistedSlice } from '~/storage/persistedSlice';

const MAX_DRAFTS = 50;

/** Comments not sent yet, by alert id, the most recently edited last. */
export const useDrafts = create(
  persistedSlice(KEYS.drafts, (set) => ({
    drafts: {},
    write: (alertId, text) =>
      set(({ drafts }) => {
        const others = Object.entries(drafts).filter(([id]) => id !== alertId);
        const entries = text ? [...others, [alertId, text]] : others;
        return { drafts: Object.fromEntries(entries.slice(-MAX_DRAFTS)) };
      }),
  })),
);

export const useDraft = (alertId) => useDrafts((state) => state.drafts[alertId] ?? '');
