import dayjs from 'dayjs';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { MS_PER_HOUR } from '../domain/dates';

/** Timers stop in the background, so returning to the app also checks the clock. */
function subscribeToHour(onChange: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function checkClock(): void {
    onChange();
    clearTimeout(timer);
    timer = setTimeout(checkClock, MS_PER_HOUR - (dayjs().diff(dayjs().startOf('hour')) % MS_PER_HOUR));
  }
  checkClock();
  const subscription = AppState.addEventListener('change', checkClock);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

/** Returns `selectValue(now)`, which is evaluated again at every full hour of local time. */
export function useClockValue<Value extends string>(selectValue: (nowMs: number) => Value): Value {
  return useSyncExternalStore(subscribeToHour, () => selectValue(Date.now()));
}
