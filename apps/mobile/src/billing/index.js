import { AppState } from 'react-native';
import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { backend } from '~/backend/current';
import { onSession } from '~/backend/lifecycle';
import { isOnline } from '~/backend/offline';
import { KEYS } from '~/storage/keys';
import { persistedSlice } from '~/storage/persistedSlice';

import { createLocalBilling, subscriptionOf } from './localBilling';

export { PLANS } from './localBilling';

const RECHECK_MS = 60_000;

const useRecord = create(
  persistedSlice(KEYS.subscription, () => ({ record: null, checkedAt: Date.now() }), {
    partialize: ({ record }) => ({ record }),
  }),
);

const current = ({ record, checkedAt }) => subscriptionOf(record, checkedAt);

export const billing = createLocalBilling({
  read: () => useRecord.getState().record,
  write: (record) => useRecord.setState({ record, checkedAt: Date.now() }),
  now: () => Date.now(),
  canRenew: isOnline,
});

/** The Subscription, or null before the trial has been started. */
export const useSubscription = () => useRecord(useShallow(current));

function pauseWhileExpired() {
  const unsubscribe = useRecord.subscribe((state) =>
    backend().setPaused(current(state)?.state === 'expired'),
  );
  const timer = setInterval(billing.getSubscription, RECHECK_MS);
  const appState = AppState.addEventListener('change', billing.getSubscription);
  // This first check pauses at once, before the backend has loaded enough to poll.
  billing.getSubscription();
  return () => {
    unsubscribe();
    clearInterval(timer);
    appState.remove();
  };
}

let stopWatching = null;

onSession({
  start({ mode }) {
    if (mode === 'personal') stopWatching = pauseWhileExpired();
  },
  stop() {
    stopWatching?.();
    stopWatching = null;
  },
});
