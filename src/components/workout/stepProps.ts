import type { Workout, WorkoutSet } from '../../domain/workout/workout';

/** What the player passes to the screen of each step. */
export interface StepProps {
  workout: Workout;
  /** False while the workout is paused, covered or in the background. */
  isActive: boolean;
  onClose(): void;
  onOpenOptions(): void;
  onOpenInstructions(): void;
  onChooseExercise(): void;
}

export interface SetStepProps extends StepProps {
  set: WorkoutSet;
}
