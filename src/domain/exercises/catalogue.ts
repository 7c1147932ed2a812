import { bicepsCurl } from './definitions/bicepsCurl';
import { burpee } from './definitions/burpee';
import { chestPress } from './definitions/chestPress';
import { crunch } from './definitions/crunch';
import { dumbbellRow } from './definitions/dumbbellRow';
import { frontRaise } from './definitions/frontRaise';
import { gluteBridge } from './definitions/gluteBridge';
import { hammerCurl } from './definitions/hammerCurl';
import { highKnees } from './definitions/highKnees';
import { jumpSquat } from './definitions/jumpSquat';
import { jumpingJack } from './definitions/jumpingJack';
import { kneePushUp } from './definitions/kneePushUp';
import { lateralRaise } from './definitions/lateralRaise';
import { legRaise } from './definitions/legRaise';
import { lunge } from './definitions/lunge';
import { mountainClimber } from './definitions/mountainClimber';
import { plank } from './definitions/plank';
import { pullUp } from './definitions/pullUp';
import { pushUp } from './definitions/pushUp';
import { reverseLunge } from './definitions/reverseLunge';
import { romanianDeadlift } from './definitions/romanianDeadlift';
import { shoulderPress } from './definitions/shoulderPress';
import { sideLunge } from './definitions/sideLunge';
import { sidePlank } from './definitions/sidePlank';
import { sitUp } from './definitions/sitUp';
import { splitSquat } from './definitions/splitSquat';
import { squat } from './definitions/squat';
import { sumoSquat } from './definitions/sumoSquat';
import { tricepsDip } from './definitions/tricepsDip';
import { tricepsExtension } from './definitions/tricepsExtension';
import { wallSit } from './definitions/wallSit';
import type { FaultId } from './faults';
import type { ExerciseDefinition, FormRule } from './types';

const DEFINITIONS = [
  squat,
  lunge,
  reverseLunge,
  gluteBridge,
  wallSit,
  sumoSquat,
  sideLunge,
  splitSquat,
  romanianDeadlift,
  pushUp,
  kneePushUp,
  chestPress,
  dumbbellRow,
  pullUp,
  shoulderPress,
  lateralRaise,
  frontRaise,
  bicepsCurl,
  tricepsDip,
  hammerCurl,
  tricepsExtension,
  plank,
  sitUp,
  crunch,
  legRaise,
  sidePlank,
  jumpingJack,
  highKnees,
  mountainClimber,
  jumpSquat,
  burpee,
];

export type ExerciseId = (typeof DEFINITIONS)[number]['id'];
export type Exercise = ExerciseDefinition<ExerciseId>;

export const EXERCISES: readonly Exercise[] = DEFINITIONS;
export const EXERCISE_IDS: readonly ExerciseId[] = EXERCISES.map((exercise) => exercise.id);

const EXERCISES_BY_ID = new Map<string, Exercise>(EXERCISES.map((exercise) => [exercise.id, exercise]));

export function isExerciseId(value: string): value is ExerciseId {
  return EXERCISES_BY_ID.has(value);
}

export function getExercise(exerciseId: ExerciseId): Exercise {
  const exercise = EXERCISES_BY_ID.get(exerciseId);
  if (!exercise) throw new RangeError(`exerciseId must be in the catalogue, got ${exerciseId}`);
  return exercise;
}

/** Returns undefined for a stored `faultId` whose rule the exercise no longer has. */
export function findFormRule(exerciseId: ExerciseId, faultId: FaultId): FormRule | undefined {
  return getExercise(exerciseId).formRules.find((rule) => rule.faultId === faultId);
}
