import { MUSCLE_IDS } from '../../../domain/exercises/types';

const NO_MUSCLE_INDEX = 0;
const UNLISTED_MUSCLE_INDEX = 1;
const FIRST_LISTED_MUSCLE_INDEX = 2;

export const MUSCLE_INDEX_COUNT = FIRST_LISTED_MUSCLE_INDEX + MUSCLE_IDS.length;

/** Returns the number that identifies `muscleName` in the model's `_MUSCLE` attribute. */
export function getMuscleIndex(muscleName: string | null): number {
  if (muscleName === null) return NO_MUSCLE_INDEX;
  const listIndex = MUSCLE_IDS.findIndex((muscleId) => muscleId === muscleName);
  return listIndex === -1 ? UNLISTED_MUSCLE_INDEX : FIRST_LISTED_MUSCLE_INDEX + listIndex;
}
