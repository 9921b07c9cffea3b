import { useEffect } from 'react';

import { useLink } from '~/stores/link';

/** Calls `catchUp` (a stable function) when the link comes back after changes may have been missed. */
export function useOnReconnect(catchUp) {
  useEffect(
    () =>
      useLink.subscribe((now, before) => {
        const regained = (flag) => now[flag] && !before[flag];
        if (regained('online') || regained('live') || (before.stale && !now.stale)) catchUp();
      }),
    [catchUp],
  );
}
