import { DEFAULT_FILTER, toggleChoice } from '@secops/core/alerts/filter.js';
import { create } from 'zustand';

import { KEYS } from '~/storage/keys';
import { persistedSlice } from '~/storage/persistedSlice';

export const MAX_VIEW_NAME_LENGTH = 30;

const sameName = (a, b) => a.toLowerCase() === b.toLowerCase();

/** How the Alert List is narrowed and arranged, and the analyst's saved arrangements of it. */
export const useFilters = create(
  persistedSlice(
    KEYS.filters,
    (set) => ({
      filter: DEFAULT_FILTER,
      order: 'newest',
      grouping: 'none',
      query: '',
      views: [],

      set: (changes) => set(changes),
      narrow: (changes) => set(({ filter }) => ({ filter: { ...filter, ...changes } })),
      toggle: (facet, value) =>
        set(({ filter }) => ({ filter: toggleChoice(filter, facet, value) })),
      showAllOpen: () => set({ filter: DEFAULT_FILTER, query: '' }),
      reset: () => set({ filter: DEFAULT_FILTER, query: '', order: 'newest', grouping: 'none' }),

      /** A view of the same name is replaced. */
      saveView: (name) =>
        set(({ filter, order, grouping, query, views }) => ({
          views: [
            ...views.filter((view) => !sameName(view.name, name)),
            { name, filter, order, grouping, query },
          ],
        })),
      openView: ({ filter, order, grouping, query }) => set({ filter, order, grouping, query }),
      deleteView: (name) =>
        set(({ views }) => ({ views: views.filter((one) => one.name !== name) })),
    }),
    {
      version: 1,
      // A search is not kept over a restart: last night's would hide tonight's alerts.
      partialize: ({ filter, order, grouping, views }) => ({ filter, order, grouping, views }),
    },
  ),
);
