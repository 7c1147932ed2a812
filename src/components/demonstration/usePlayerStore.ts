import { useEffect, useMemo } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { ExerciseId } from '../../domain/exercises/catalogue';
import type { FaultId } from '../../domain/exercises/faults';
import { createPlayerStore, selectFault, type PlayerStore } from './playerStore';

/** Under Reduce Motion the player starts paused. */
export function usePlayerStore(exerciseId: ExerciseId, faultId?: FaultId): PlayerStore {
  const isMotionReduced = useReducedMotion();
  const store = useMemo(() => createPlayerStore(exerciseId, !isMotionReduced), [exerciseId, isMotionReduced]);
  useEffect(() => selectFault(store, exerciseId, faultId), [exerciseId, faultId, store]);
  return store;
}
