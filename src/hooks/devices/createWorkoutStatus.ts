import i18next from 'i18next';

import { getExercise } from '../../domain/exercises/catalogue';
import { getTarget } from '../../domain/training/plannedSets';
import { getCurrentSet, getRecordCount, type Workout, type WorkoutSet } from '../../domain/workout/workout';
import { formatNumber } from '../../i18n/format';
import { formatSetCount, formatSetPosition } from '../../i18n/formatWorkout';
import type { RestStatus, WorkoutStatus } from '../../services/workoutStatus';

function formatCountLabel(set: WorkoutSet, count: number): string {
  const unit = getExercise(set.exerciseId).mode === 'hold' ? 'seconds' : 'reps';
  return getTarget(set) > 0
    ? i18next.t(`devices:status.${unit}Target`, { count: getTarget(set) })
    : i18next.t(`devices:status.${unit}`, { count });
}

function createRestStatus({ phase, pausedAtMs }: Workout, exercise: string): RestStatus | undefined {
  if (phase.name !== 'rest' || pausedAtMs !== null) return undefined;
  return {
    title: i18next.t('workout:rest.title'),
    subtitle: i18next.t('devices:status.upNext', { exercise }),
    startsAtMs: phase.endsAtMs - phase.durationMs,
    endsAtMs: phase.endsAtMs,
  };
}

/** `liveCount` is the count of the camera set on screen. Returns null for a complete workout. */
export function createWorkoutStatus(workout: Workout, liveCount: number): WorkoutStatus | null {
  if (workout.phase.name === 'complete') return null;
  const set = getCurrentSet(workout);
  if (!set) {
    const subtitle = i18next.t('workout:choose.title');
    const countLabel = i18next.t('devices:status.reps', { count: 0 });
    const title = i18next.t('programs:sessionTitles.freeWorkout');
    return { title, subtitle, summary: subtitle, count: formatNumber(0), countLabel };
  }

  const pendingCount = workout.phase.name === 'set' ? liveCount : 0;
  const count = set.record ? getRecordCount(set.record) : pendingCount;
  const title = i18next.t(`catalogue:exercises.${set.exerciseId}.name`);
  const subtitle =
    workout.pausedAtMs === null ? formatSetPosition(workout) : i18next.t('devices:status.paused');
  return {
    title,
    subtitle,
    count: formatNumber(count),
    countLabel: formatCountLabel(set, count),
    summary: i18next.t('devices:status.summary', {
      position: subtitle,
      amount: formatSetCount(set.exerciseId, count),
    }),
    progress: getTarget(set) > 0 ? Math.min(1, count / getTarget(set)) : undefined,
    rest: createRestStatus(workout, title),
  };
}
