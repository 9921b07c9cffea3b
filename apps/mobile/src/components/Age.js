import moment from 'moment';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { i18n } from '~/i18n';

import { Text } from './Text';

const TICK_MS = 20_000;

// One timer serves every age on screen, and runs only while there is one.
const listeners = new Set();
let stopClock = null;

function startClock() {
  const tick = () => listeners.forEach((listener) => listener());
  const timer = setInterval(tick, TICK_MS);
  const resumed = AppState.addEventListener('change', tick);
  return () => {
    clearInterval(timer);
    resumed?.remove();
  };
}

function subscribe(listener) {
  if (listeners.size === 0) stopClock = startClock();
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) stopClock();
  };
}

/** The start of the current minute in ms, for what must be judged again as time passes. */
export const useMinute = () =>
  useSyncExternalStore(subscribe, () => moment().startOf('minute').valueOf());

function wordAge(minutes) {
  const elapsed = moment.duration(minutes, 'minutes');
  const unit = ['years', 'days', 'hours', 'minutes'].find((name) => elapsed.as(name) >= 1);
  return unit ? i18n.t(`age.${unit}`, { count: Math.floor(elapsed.as(unit)) }) : i18n.t('age.now');
}

/** "5 min ago", kept current; null without a time. */
export function useAge(at) {
  const minutes = useSyncExternalStore(subscribe, () =>
    at == null ? null : moment().diff(new Date(at), 'minutes'),
  );
  return minutes === null ? null : wordAge(minutes);
}

export function Age({ at, ...props }) {
  return (
    <Text variant="caption" tone="muted" {...props}>
      {useAge(at)}
    </Text>
  );
}
