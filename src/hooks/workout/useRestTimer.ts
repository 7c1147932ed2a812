import { useEffect, useSyncExternalStore } from 'react';

import { getRemainingRestMs, type RestPhase } from '../../domain/workout/workout';
import { dispatchWorkoutAction } from '../../store/workoutStore';

const CLOCK_INTERVAL_MS = 200;

function subscribeToClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, CLOCK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Returns the whole seconds left, and ends the rest at 0. It reads the clock, so background time counts. */
export function useRestTimer(rest: RestPhase, pausedAtMs: number | null): number {
  const remainingSeconds = useSyncExternalStore(subscribeToClock, () =>
    Math.ceil(getRemainingRestMs(rest, pausedAtMs, Date.now()) / 1000),
  );
  useEffect(() => {
    if (remainingSeconds === 0) dispatchWorkoutAction({ type: 'end-rest' });
  }, [remainingSeconds]);
  return remainingSeconds;
}
