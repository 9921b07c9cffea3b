import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';

import { backend } from '~/backend/current';
import { useLoad } from '~/hooks/useLoad';
import { useOnReconnect } from '~/hooks/useOnReconnect';

const PENDING_CHECK_MS = 5_000;

/** The newest records that pass the filter. `reload` starts again from the top; `loadMore` adds a page. */
export function useAuditRecords({ action, result }) {
  const extending = useRef(null);
  const read = useCallback(async () => {
    const earlier = extending.current;
    extending.current = null;
    const page = await backend().listAudit({ action, result, cursor: earlier?.nextCursor });
    return earlier ? { ...page, items: [...earlier.items, ...page.items], paged: true } : page;
  }, [action, result]);
  const { data, error, reload } = useLoad(read);

  function loadMore() {
    if (!data?.nextCursor) return;
    extending.current = data;
    reload();
  }

  // Someone who has scrolled into older pages keeps their place, and pulls to refresh.
  const browsing = useRef(true);
  useEffect(() => {
    browsing.current = Boolean(data?.paged) || !(data || error);
  }, [data, error]);
  const keepCurrent = useCallback(() => {
    if (!browsing.current) reload();
  }, [reload]);
  useFocusEffect(keepCurrent);
  useOnReconnect(keepCurrent);

  useEffect(() => {
    if (!data?.items.some((record) => record.result === 'pending')) return undefined;
    const timer = setTimeout(keepCurrent, PENDING_CHECK_MS);
    return () => clearTimeout(timer);
  }, [data, keepCurrent]);

  return { records: data?.items, error, reload, loadMore };
}
