import { useCallback, useEffect, useRef, useState } from 'react';

const NOTHING = { data: null, error: null };

/**
 * Runs `read` (a stable function) on mount, when it changes and on `reload()`. The last good
 * `data` stays through a failed reload, and an answer that was overtaken is dropped.
 */
export function useLoad(read) {
  const [state, setState] = useState({ read, ...NOTHING });
  const turns = useRef({ asked: 0, shown: 0 });

  const reload = useCallback(async () => {
    const turn = ++turns.current.asked;
    let next;
    try {
      next = { read, data: await read(), error: null };
    } catch (error) {
      next = (last) => ({ read, data: last.read === read ? last.data : null, error });
    }
    if (turn < turns.current.shown) return;
    turns.current.shown = turn;
    setState(next);
  }, [read]);

  useEffect(() => {
    reload();
  }, [reload]);

  const { data, error } = state.read === read ? state : NOTHING;
  return { data, error, reload };
}
