import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import type { WorkoutPlan } from '../../domain/training/plan';

/** A plan without items is a free workout. If a different workout is open, the user chooses between them. */
export function useStartWorkout(): (plan: WorkoutPlan) => void {
  const navigation = useNavigation();
  return useCallback((plan) => navigation.navigate('Workout', { plan }), [navigation]);
}
