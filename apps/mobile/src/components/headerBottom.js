import { create } from 'zustand';

/** Where the header ends, for keyboard avoidance. A sheet does not cover a header with a `banner`. */
export const useHeaderBottom = create(() => ({ y: 0, banner: false }));
