import { getExercise } from '../exercises/catalogue';
import { calculateMean } from '../math';
import type { SetRecord } from './session';

export const DEFAULT_BODY_WEIGHT_KG = 70;

/** Returns MET × kg × hours, with `durationSeconds` divided equally among `sets`. */
export function estimateCalories(
  sets: readonly Pick<SetRecord, 'exerciseId'>[],
  durationSeconds: number,
  bodyWeightKg: number | null,
): number {
  const meanMetValue = calculateMean(sets.map((set) => getExercise(set.exerciseId).metValue)) ?? 0;
  return (meanMetValue * (bodyWeightKg ?? DEFAULT_BODY_WEIGHT_KG) * durationSeconds) / 3600;
}
