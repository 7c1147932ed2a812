import { useNavigation, useRoute } from '@react-navigation/native';
import { useCallback, useEffect, useMemo } from 'react';
import { z } from 'zod';

import { EXERCISE_IDS, type ExerciseId } from '../../domain/exercises/catalogue';
import { workoutPlanSchema, type WorkoutPlan } from '../../domain/training/plan';
import { resolvePlanStart } from '../../domain/workout/openWorkout';
import type { Workout } from '../../domain/workout/workout';
import type { RootScreenProps } from '../../navigation/types';
import { dispatchWorkoutAction, saveWorkout, startWorkout, useWorkoutStore } from '../../store/workoutStore';

type ScreenProps = RootScreenProps<'Workout' | 'CameraSet'>;

interface StartRequest {
  plan: WorkoutPlan;
  exerciseId?: ExerciseId;
}

interface WorkoutRequest {
  /** `conflict` means that a different workout is open. */
  status: 'opening' | 'conflict' | 'open';
  resumeOpenWorkout(): void;
  replaceOpenWorkout(): void;
}

/** A deep link carries only strings, so it can resume a workout but never start one. */
export function parseRequest(route: ScreenProps['route']): StartRequest | undefined {
  if (route.name === 'Workout') return z.object({ plan: workoutPlanSchema }).safeParse(route.params).data;
  const params = z.object({ exerciseId: z.enum(EXERCISE_IDS) }).safeParse(route.params).data;
  return params && { ...params, plan: { items: [] } };
}

function applyRequest({ plan, exerciseId }: StartRequest): void {
  if (resolvePlanStart(useWorkoutStore.getState().workout, plan) === 'start') startWorkout(plan);
  if (exerciseId) dispatchWorkoutAction({ type: 'start-camera-set', exerciseId });
}

/** Starts or resumes the workout that the route's parameters ask for. */
export function useWorkoutRequest(workout: Workout | null): WorkoutRequest {
  const navigation = useNavigation<ScreenProps['navigation']>();
  const route = useRoute<ScreenProps['route']>();
  const request = useMemo(() => parseRequest(route), [route]);
  const hasConflict = request !== undefined && resolvePlanStart(workout, request.plan) === 'conflict';
  const clearRequest = useCallback(() => navigation.replaceParams({}), [navigation]);

  useEffect(() => {
    if (!request || hasConflict) return;
    applyRequest(request);
    clearRequest();
  }, [clearRequest, hasConflict, request]);

  const pendingStatus = hasConflict ? 'conflict' : 'opening';
  return {
    status: request ? pendingStatus : 'open',
    resumeOpenWorkout: clearRequest,
    replaceOpenWorkout: saveWorkout,
  };
}
