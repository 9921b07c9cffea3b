import { create } from 'zustand';

/** Where the header ends and a page begins, which keyboard avoidance needs to know. */
export const useHeaderBottom = create(() => ({ y: 0 }));
