import { useEffect, useMemo } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { Demonstration } from '../../domain/demonstration/Demonstration';
import type { ExerciseId } from '../../domain/exercises/catalogue';
import type { FaultId } from '../../domain/exercises/faults';
import { createPlayerStore, getPosterProgress, type PlayerStore } from './playerStore';

/** The viewpoint and speed outlast a change of `faultId`, so that two forms can be compared. */
export function usePlayerStore(exerciseId: ExerciseId, faultId?: FaultId): PlayerStore {
  const isMotionReduced = useReducedMotion();
  const store = useMemo(() => createPlayerStore(exerciseId, !isMotionReduced), [exerciseId, isMotionReduced]);

  // A paused figure moves to the frame that shows the mistake.
  useEffect(() => {
    if (faultId && !store.getState().isPlaying) {
      store.setState({ progress: getPosterProgress(new Demonstration(exerciseId, faultId)) });
    }
  }, [exerciseId, faultId, store]);

  return store;
}
