import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { listRecords, type Workout } from '../../domain/workout/workout';
import { useServices } from '../../services/ServicesContext';
import { discardWorkout, useWorkoutStore } from '../../store/workoutStore';
import { useIsForeground } from '../useIsForeground';

function discardWorkoutIfEmpty(workoutId: string): void {
  const { workout } = useWorkoutStore.getState();
  if (workout?.id === workoutId && listRecords(workout).length === 0) discardWorkout();
}

/** Keeps the screen awake and the voice on while `isPlaying`, and drops a workout that is left empty. */
export function usePlayerLifecycle({ id, pausedAtMs }: Workout): { isPlaying: boolean } {
  const { screenWakeLock, speechQueue } = useServices();
  const isFocused = useIsFocused();
  const isPlaying = useIsForeground() && isFocused && pausedAtMs === null;

  useEffect(() => {
    if (!isPlaying) return;
    void screenWakeLock.acquireLock();
    return () => {
      void screenWakeLock.releaseLock();
      speechQueue.stopSpeaking();
    };
  }, [isPlaying, screenWakeLock, speechQueue]);

  useEffect(() => () => discardWorkoutIfEmpty(id), [id]);

  return { isPlaying };
}
