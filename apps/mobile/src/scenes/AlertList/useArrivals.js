import { useMemo, useState } from 'react';

const NONE = [];

/**
 * Splits `alerts` into those to show and those that came while `holding`, which wait until `admit`
 * is called, the hold ends or the view changes.
 */
export function useArrivals(alerts, holding, viewKey) {
  const [held, setHeld] = useState(null);
  const snapshot = () => ({ viewKey, ids: new Set(alerts.map((alert) => alert.id)) });

  let current = held;
  if (!holding) current = null;
  else if (held?.viewKey !== viewKey) current = snapshot();
  if (current !== held) setHeld(current);

  const split = useMemo(() => {
    if (!current) return { shown: alerts, waiting: NONE };
    const [shown, waiting] = [[], []];
    for (const alert of alerts) (current.ids.has(alert.id) ? shown : waiting).push(alert);
    return { shown, waiting };
  }, [alerts, current]);

  return { ...split, admit: () => setHeld(null) };
}
