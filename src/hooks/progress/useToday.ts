import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { getLocalDate } from '../../domain/dates';

const POLL_INTERVAL_MS = 30_000;

function subscribeToClock(onChange: () => void): () => void {
  const timer = setInterval(onChange, POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', onChange);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** Returns the local date as YYYY-MM-DD, and re-renders when it changes. */
export function useToday(): string {
  return useSyncExternalStore(subscribeToClock, () => getLocalDate(Date.now()));
}
