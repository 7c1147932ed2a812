import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { navigationRef } from '../../navigation/navigationRef';
import type { WorkoutStatus } from '../../services/workoutStatus';
import { useLiveSetStore } from '../../store/liveSetStore';
import { useWorkoutStore } from '../../store/workoutStore';
import { createWorkoutStatus } from './createWorkoutStatus';

function getIsPlayerOpen(): boolean {
  const routes = navigationRef.isReady() ? navigationRef.getRootState()?.routes : undefined;
  return routes?.some(({ name }) => name === 'Workout' || name === 'CameraSet') ?? false;
}

/** Returns null unless the workout player is open, as it is not at launch or after "Continue later". */
export function useWorkoutStatus(): WorkoutStatus | null {
  const { language } = useTranslation().i18n;
  const workout = useWorkoutStore((state) => state.workout);
  const liveCount = useLiveSetStore(({ liveSet }) => liveSet?.count ?? 0);
  const hasWorkout = workout !== null;
  // Each workout subscribes again, because onboarding replaces the navigation container.
  const subscribeToNavigation = useCallback(
    (onChange: () => void) => (hasWorkout ? navigationRef.addListener('state', onChange) : () => {}),
    [hasWorkout],
  );
  const isPlayerOpen = useSyncExternalStore(subscribeToNavigation, getIsPlayerOpen);
  return useMemo(
    () => (workout && isPlayerOpen ? createWorkoutStatus(workout, liveCount) : null),
    // eslint-disable-next-line react-hooks/exhaustive-deps -- createWorkoutStatus reads the language from i18next.
    [workout, isPlayerOpen, liveCount, language],
  );
}
