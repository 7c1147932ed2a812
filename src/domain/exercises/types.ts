import type { JointName, LandmarkName } from '../pose/landmarks';
import type { CameraView } from '../tracking/bodyFrame';
import type { MeasurementId } from '../tracking/measurements';
import type { FaultId, FormMessageId } from './faults';

export const EXERCISE_CATEGORIES = ['legs', 'chest', 'back', 'shoulders', 'arms', 'core', 'cardio'] as const;
export type ExerciseCategory = (typeof EXERCISE_CATEGORIES)[number];

export const EQUIPMENT_IDS = ['none', 'dumbbells', 'bench', 'bar'] as const;
export type EquipmentId = (typeof EQUIPMENT_IDS)[number];

export const MUSCLE_IDS = [
  'chest',
  'frontDeltoid',
  'sideDeltoid',
  'rearDeltoid',
  'biceps',
  'triceps',
  'forearms',
  'lats',
  'traps',
  'upperBack',
  'abs',
  'obliques',
  'serratus',
  'lowerBack',
  'glutes',
  'abductors',
  'hipFlexors',
  'quadriceps',
  'hamstrings',
  'adductors',
  'calves',
] as const;
export type MuscleId = (typeof MUSCLE_IDS)[number];

/** Which value of a measurement represents one rep. `change` is the peak value minus the start value. */
export type Statistic = 'start' | 'peak' | 'change' | 'min' | 'median' | 'max' | 'range';

/** `rangeMargin` is the degrees by which a rep passed its counting threshold; negative for a partial rep. */
export type FormMetric =
  { measurement: MeasurementId; statistic: Statistic } | 'rangeMargin' | 'durationSeconds';

export interface FormRule {
  faultId: FaultId;
  /** Selects the mistake's name, spoken cue and fix in the `coaching` translations. */
  messageId: FormMessageId;
  /** The landmark that the overlay and the demonstration mark. */
  landmark: LandmarkName;
  metric: FormMetric;
  /** The metric value at which the penalty starts. */
  tolerance: number;
  /** The metric value at which the penalty reaches `weight`. It can lie above or below `tolerance`. */
  limit: number;
  /** The most points that this rule removes from a rep. */
  weight: number;
  views: readonly CameraView[];
  /** Evaluates both sides and names the worse one in the cue. */
  namesSide?: boolean;
}

export interface PostureCondition {
  measurement: MeasurementId;
  min?: number;
  max?: number;
}

export interface MovementCondition extends PostureCondition {
  statistic: Statistic;
  /** Skips the condition when its landmarks are out of view, as the legs are in an upper-body shot. */
  isOptional?: boolean;
}

interface Tracking {
  keyJoint: JointName;
  /** Conditions that hold on every frame of the exercise, starting with the start posture. */
  posture: readonly PostureCondition[];
  /** Conditions on a whole rep, or on one second of a hold, that separate it from other movements. */
  movement: readonly MovementCondition[];
}

export interface RepTracking extends Tracking {
  /** The angle that is counted, in degrees. */
  signal: MeasurementId;
  /** How `signal` changes on the way from the start position to the target. */
  direction: 'increasing' | 'decreasing';
  /**
   * `each-side` counts left and right separately, and as one rep when they move together.
   * `either-end` lets the first full rep decide which end is the start position.
   */
  pattern?: 'each-side' | 'either-end';
  /** A rep that ends sooner than this after the previous one is ignored. */
  minRepIntervalMs: number;
  /** A rep starts at or beyond this angle. */
  startDegrees: number;
  /** A rep reaches at least this angle, whatever the person's own start angle. */
  targetDegrees: number;
  /** A rep also travels at least this far from the person's own start angle. */
  minExcursionDegrees: number;
  /** Scales the required range for a view from which the model underestimates this movement. */
  rangeFactorByView?: Partial<Record<CameraView, number>>;
}

export interface HoldTracking extends Tracking {
  /** The timer runs only while these conditions hold. Form is scored whenever `posture` holds. */
  tolerance: readonly PostureCondition[];
}

export interface PhonePlacement {
  view: 'front' | 'side';
  orientation: 'portrait' | 'landscape';
  framing: 'full-body' | 'upper-body';
}

export type ExerciseDefinition<Id extends string = string> = {
  id: Id;
  category: ExerciseCategory;
  equipment: EquipmentId;
  primaryMuscles: readonly MuscleId[];
  secondaryMuscles: readonly MuscleId[];
  beta: boolean;
  proOnly: boolean;
  metValue: number;
  /** Left and right take turns within a set, and each side is one rep. */
  isAlternating?: boolean;
  placement: PhonePlacement;
  formRules: readonly FormRule[];
} & ({ mode: 'reps'; tracking: RepTracking } | { mode: 'hold'; tracking: HoldTracking });

/** Checks `definition` and keeps its id as a literal type. */
export function defineExercise<const Id extends string>(
  definition: ExerciseDefinition<Id>,
): ExerciseDefinition<Id> {
  return definition;
}
