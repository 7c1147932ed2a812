import { getExercise } from '../exercises/catalogue';
import { MUSCLE_IDS, type MuscleId } from '../exercises/types';
import type { SetRecord } from '../training/session';

const SECONDARY_MUSCLE_FACTOR = 0.5;

interface MuscleLoad {
  muscleId: MuscleId;
  /** 0 to 1, relative to the most loaded muscle. */
  fraction: number;
}

/** Returns the muscles that `sets` load, most loaded first. A set counts half for a secondary muscle. */
export function calculateMuscleLoads(sets: readonly Pick<SetRecord, 'exerciseId'>[]): MuscleLoad[] {
  const exercises = sets.map((set) => getExercise(set.exerciseId));
  const loads = MUSCLE_IDS.map((muscleId) => {
    const primaryCount = exercises.filter((exercise) => exercise.primaryMuscles.includes(muscleId)).length;
    const secondaryCount = exercises.filter((exercise) =>
      exercise.secondaryMuscles.includes(muscleId),
    ).length;
    return { muscleId, load: primaryCount + secondaryCount * SECONDARY_MUSCLE_FACTOR };
  })
    .filter(({ load }) => load > 0)
    .sort((a, b) => b.load - a.load);
  return loads.map(({ muscleId, load }) => ({ muscleId, fraction: load / loads[0].load }));
}
