import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import { replyTo } from '~/network/serverApi';
import { useLink } from '~/stores/link';

import { backend } from './current';

const REFRESH_MS = 60_000;

/**
 * A GET on the organisation's server, kept fresh while its screen is in view.
 * After a failure `data` is the last good reply and `error` says why it is old.
 */
export function useServerData(path) {
  const [state, setState] = useState({ data: null, error: null });
  const online = useLink((link) => link.online);
  const latest = useRef(0);

  const reload = useCallback(async () => {
    const call = ++latest.current;
    const outcome = await replyTo(backend().api.get(path)).then(
      (data) => ({ data, error: null }),
      ({ message }) => ({ error: message }),
    );
    if (call === latest.current) setState((before) => ({ ...before, ...outcome }));
  }, [path]);

  useFocusEffect(
    useCallback(() => {
      reload();
      const timer = online && setInterval(reload, REFRESH_MS);
      return () => clearInterval(timer);
    }, [reload, online]),
  );

  return { ...state, reload };
}
