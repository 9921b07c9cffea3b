import { useCallback, useMemo, useState } from 'react';

import { backend } from '~/backend/current';

/** `count` is how many refreshes have finished, for whatever should be fetched again after one. */
export function useRefresh() {
  const [busy, setBusy] = useState(false);
  const [count, setCount] = useState(0);
  const run = useCallback(async () => {
    setBusy(true);
    await backend().refresh();
    setBusy(false);
    setCount((before) => before + 1);
  }, []);
  return useMemo(() => ({ busy, count, run }), [busy, count, run]);
}
