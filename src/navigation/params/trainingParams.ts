import type { ExerciseId } from '../../domain/exercises/catalogue';
import type { QuizAnswers } from '../../domain/training/quiz';

export type TrainingParams = {
  /** Logs a new session on `localDate` that starts with `exerciseId`, or edits the session `sessionId`. */
  ManualLog: { exerciseId?: ExerciseId; localDate?: string; sessionId?: string } | undefined;
  WorkoutSummary: { sessionId: string };
  ProgramDetail: { programId: string };
  /** Edits the routine `routineId`, or creates one. */
  RoutineBuilder: { routineId?: string } | undefined;
  Quiz: undefined;
};

export type OnboardingParams = {
  Welcome: undefined;
  /** With `hasAccount`, sign-in follows in place of the quiz. */
  Disclaimer: { hasAccount: boolean };
  Quiz: undefined;
};

export type QuizStepName = keyof QuizAnswers | 'bodyWeight' | 'suggestion';
