import type { ExerciseId } from '../../domain/exercises/catalogue';

export type TrainingParams = {
  /** Logs a new session that starts with `exerciseId`, or edits the session `sessionId`. */
  ManualLog: { exerciseId?: ExerciseId; sessionId?: string } | undefined;
  WorkoutSummary: { sessionId: string };
};
