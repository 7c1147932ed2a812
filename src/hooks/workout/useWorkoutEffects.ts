import i18next from 'i18next';
import { useEffect } from 'react';

import { isWorkoutAbandoned } from '../../domain/workout/openWorkout';
import { showToast } from '../../store/toastStore';
import { recoverWorkouts, saveWorkout, useWorkoutStore } from '../../store/workoutStore';
import { useVideoCleanup } from '../setVideo/useVideoCleanup';
import { useIsForeground } from '../useIsForeground';
import { useRestNotification } from './useRestNotification';

function saveAbandonedWorkout(): void {
  const { workout } = useWorkoutStore.getState();
  if (!workout || !isWorkoutAbandoned(workout, Date.now())) return;
  if (saveWorkout()) showToast({ message: i18next.t('workout:open.autoSaved') });
}

/** Runs the workout's work that goes on while the player is closed. */
export function useWorkoutEffects(): void {
  const isForeground = useIsForeground();
  useEffect(recoverWorkouts, []);
  useEffect(() => {
    if (isForeground) saveAbandonedWorkout();
  }, [isForeground]);
  useRestNotification();
  useVideoCleanup();
}
