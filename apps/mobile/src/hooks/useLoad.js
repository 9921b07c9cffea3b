import { useCallback, useEffect, useRef, useState } from 'react';

const NOTHING = { data: null, error: null };

/**
 * Runs `read` (a stable function) on mount, when it changes and on `reload()`. The last good
 * `data` stays through a failed reload, and an answer that was overtaken is dropped.
 */
export function useLoad(read) {
  const [state, setState] = useState({ read, ...NOTHING });
  const newest = useRef(0);

  const reload = useCallback(async () => {
    const turn = ++newest.current;
    try {
      const data = await read();
      if (turn === newest.current) setState({ read, data, error: null });
    } catch (error) {
      if (turn !== newest.current) return;
      setState((last) => ({ read, data: last.read === read ? last.data : null, error }));
    }
  }, [read]);

  useEffect(() => {
    reload();
  }, [reload]);

  const { data, error } = state.read === read ? state : NOTHING;
  return { data, error, reload };
}
