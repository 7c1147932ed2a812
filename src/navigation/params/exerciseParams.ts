export type ExerciseParams = Record<never, never>;
