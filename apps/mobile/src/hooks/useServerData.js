import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';

import { backend } from '~/backend/current';
import { replyTo } from '~/network/serverApi';

import { useLoad } from './useLoad';
import { useOnReconnect } from './useOnReconnect';

const REFRESH_MS = 60_000;

/** `useLoad` for a GET on the organisation's server, kept fresh while its screen is in view. */
export function useServerData(path) {
  const loaded = useLoad(useCallback(() => replyTo(backend().api.get(path)), [path]));
  const { reload } = loaded;
  const focused = useIsFocused();
  const wasAway = useRef(false);
  useOnReconnect(reload);

  useEffect(() => {
    if (focused && wasAway.current) reload();
    wasAway.current = !focused;
    const timer = focused && setInterval(reload, REFRESH_MS);
    return () => clearInterval(timer);
  }, [focused, reload]);

  return loaded;
}
