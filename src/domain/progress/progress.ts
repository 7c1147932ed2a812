import type { ExerciseId } from '../exercises/catalogue';
import type { Session } from '../training/session';
import { calculateBadges, type BadgeProgress } from './badges';
import { calculateLevel, calculateXp, type LevelProgress } from './levels';
import { listRecordHistory, selectCurrentRecords, type PersonalRecord } from './records';
import { groupEntriesByExercise, type ExerciseEntry } from './sessions';

export interface ExerciseProgress {
  exerciseId: ExerciseId;
  /** Oldest first, and never empty. */
  entries: ExerciseEntry[];
  recordHistory: PersonalRecord[];
  currentRecords: PersonalRecord[];
}

export interface Progress {
  level: LevelProgress;
  /** The exercise with the most sessions is first. */
  exercises: ExerciseProgress[];
  /** The records that replaced an earlier one. */
  improvedRecords: PersonalRecord[];
  badges: BadgeProgress[];
}

export interface Achievements {
  records: PersonalRecord[];
  badges: BadgeProgress[];
  /** Null when the session did not raise the level. */
  reachedLevel: number | null;
}

export function deriveProgress(sessions: readonly Session[]): Progress {
  const exercises = [...groupEntriesByExercise(sessions)]
    .map(([exerciseId, entries]) => {
      const recordHistory = listRecordHistory(entries);
      return { exerciseId, entries, recordHistory, currentRecords: selectCurrentRecords(recordHistory) };
    })
    .sort((a, b) => b.entries.length - a.entries.length);
  const improvedRecords = exercises
    .flatMap((exercise) => exercise.recordHistory)
    .filter((record) => record.previousValue !== null);
  return {
    level: calculateLevel(calculateXp(sessions)),
    exercises,
    improvedRecords,
    badges: calculateBadges(sessions, improvedRecords),
  };
}

/**
 * Returns what `progress` would lack without the session `sessionId`. A session that is logged for a
 * past date therefore gets the badge that it completes.
 */
export function findAchievements(
  sessions: readonly Session[],
  progress: Progress,
  sessionId: string,
): Achievements {
  const baseline = deriveProgress(sessions.filter(({ id }) => id !== sessionId));
  return {
    records: progress.exercises
      .flatMap((exercise) => exercise.currentRecords)
      .filter((record) => record.sessionId === sessionId),
    badges: progress.badges.filter((badge, index) => badge.earnedDate && !baseline.badges[index].earnedDate),
    reachedLevel: progress.level.level > baseline.level.level ? progress.level.level : null,
  };
}
