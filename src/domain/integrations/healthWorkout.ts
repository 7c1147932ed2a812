import { getExercise } from '../exercises/catalogue';
import { listExerciseIds } from '../training/plannedSets';
import type { Session, SetRecord } from '../training/session';

export type HealthActivity = 'weights' | 'bodyweight' | 'intervals';

export interface HealthWorkout {
  sessionId: string;
  /** Rises with each edit of the session. */
  version: number;
  title: string;
  activity: HealthActivity;
  startMs: number;
  endMs: number;
  calories: number;
  isManual: boolean;
}

function classifyActivity(sets: readonly SetRecord[]): HealthActivity {
  const cardioSetCount = sets.filter((set) => getExercise(set.exerciseId).category === 'cardio').length;
  if (cardioSetCount > sets.length / 2) return 'intervals';
  return sets.some((set) => set.weightKg) ? 'weights' : 'bodyweight';
}

/** Returns a value that changes with a session's health entry, but not with its coaching note. */
export function createHealthFingerprint({ startedAt, durationSeconds, calories, sets }: Session): string {
  return [startedAt, durationSeconds, calories, classifyActivity(sets), listExerciseIds(sets).length].join();
}

export function createHealthWorkout(session: Session, title: string): HealthWorkout {
  const startMs = Date.parse(session.startedAt);
  return {
    sessionId: session.id,
    version: Date.parse(session.updatedAt),
    title,
    activity: classifyActivity(session.sets),
    startMs,
    // `endedAt` includes pauses, which a health store would count as exercise. An empty interval is rejected.
    endMs: startMs + Math.max(1, session.durationSeconds) * 1000,
    calories: session.calories,
    isManual: session.source === 'manual',
  };
}
