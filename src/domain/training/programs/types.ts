import type { ExerciseId } from '../../exercises/catalogue';
import type { EquipmentId } from '../../exercises/types';
import type { PlannedSet } from '../plan';

export const GOALS = ['fitness', 'strength', 'cardio', 'core'] as const;
export type Goal = (typeof GOALS)[number];

export const PROGRAM_LEVELS = [1, 2, 3, 4, 5] as const;
type ProgramLevel = (typeof PROGRAM_LEVELS)[number];

/** `intro` and `recovery` weeks have one round fewer. A `recovery` week also repeats the first targets. */
export type WeekPhase = 'intro' | 'build' | 'recovery' | 'peak';

/** Selects a workout's name in the `programs` translations. */
type WorkoutNameId =
  | 'fullBody'
  | 'fullBodyA'
  | 'fullBodyB'
  | 'fullBodyC'
  | 'upperBody'
  | 'lowerBody'
  | 'push'
  | 'pull'
  | 'shouldersAndArms'
  | 'glutesAndCore'
  | 'cardioAndCore'
  | 'cardioAndLegs'
  | 'intervals'
  | 'power'
  | 'coreStability'
  | 'coreStrength';

/** Targets are reps, or seconds for a hold. A fractional `weeklyIncrease` accumulates and rounds down. */
export type Progression = [exerciseId: ExerciseId, firstTarget: number, weeklyIncrease: number];

/** Each round performs one set of every progression: straight sets for one, a circuit for several. */
export interface Block {
  roundCount: number;
  restSec: number;
  progressions: readonly Progression[];
}

export interface ProgramDefinition<Id extends string = string> {
  id: Id;
  level: ProgramLevel;
  /** The main goal comes first. */
  goals: readonly Goal[];
  proOnly: boolean;
  coverExerciseId: ExerciseId;
  /** One entry per week. */
  weekPhases: readonly WeekPhase[];
  /** The training days of one week, without the warm-up. */
  workouts: readonly { nameId: WorkoutNameId; blocks: readonly Block[] }[];
}

export interface ProgramDay {
  /** Position among all the training days of the program. */
  index: number;
  weekIndex: number;
  nameId: WorkoutNameId;
  /** The first exercise after the warm-up. */
  coverExerciseId: ExerciseId;
  items: PlannedSet[];
}

export interface ExpandedProgram<Id extends string> extends Omit<ProgramDefinition<Id>, 'workouts'> {
  daysPerWeek: number;
  /** Empty for a bodyweight program. */
  equipment: EquipmentId[];
  days: ProgramDay[];
}
