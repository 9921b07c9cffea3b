import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

const idsOf = (alerts) => alerts.map((alert) => alert.id);

/** Multi-select. `ids` is null when the analyst is not selecting, or is no longer `allowed` to. */
export function useSelection(allowed) {
  const [chosenIds, setIds] = useState(null);
  const ids = allowed ? chosenIds : null;
  const active = ids !== null;
  const among = (alerts) => (ids ? alerts.filter(({ id }) => ids.has(id)) : []);

  const stop = useCallback(() => setIds(null), []);
  const selectOnly = useCallback((chosen) => setIds(new Set(idsOf(chosen))), []);
  const toggle = useCallback((chosen) => {
    setIds((before) => {
      const next = new Set(before);
      const adding = chosen.some(({ id }) => !next.has(id));
      for (const id of idsOf(chosen)) {
        if (adding) next.add(id);
        else next.delete(id);
      }
      return next;
    });
  }, []);

  useFocusEffect(
    useCallback(() => {
      if (!active || Platform.OS !== 'android') return undefined;
      const back = BackHandler.addEventListener('hardwareBackPress', () => {
        stop();
        return true;
      });
      return () => back.remove();
    }, [active, stop]),
  );

  return { active, ids, among, toggle, selectOnly, stop };
}
