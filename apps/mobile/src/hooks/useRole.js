import { useSession } from '~/stores/session';

/** A screen that is still closing after sign-out has no profile, and gets the least power. */
export const useRole = () => useSession((state) => state.profile?.role ?? 'viewer');
