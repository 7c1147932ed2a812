import { getExercise } from '../exercises/catalogue';
import { calculateMean, clampValue } from '../math';
import {
  type DifficultyAdjustment,
  MAX_DIFFICULTY_FACTOR,
  MIN_DIFFICULTY_FACTOR,
  type PlannedSet,
} from './plan';
import { createPlannedSet, getTarget } from './plannedSets';
import type { Session } from './session';

export type ProgramSession = Pick<Session, 'id' | 'startedAt' | 'program' | 'sets'>;

const FACTOR_STEP = 0.05;
const SESSION_COUNT = 2;
const RISE_MIN_COMPLETION = 0.95;
const RISE_MIN_FORM_SCORE = 80;
const FALL_BELOW_COMPLETION = 0.7;
const MIN_TARGET_REPS = 1;
const MIN_TARGET_SECONDS = 5;

/** Removes floating-point error, so that a value exactly at a threshold compares as equal. */
function roundFraction(value: number): number {
  return Math.round(value * 1e6) / 1e6;
}

function calculateMeanScore(scores: readonly (number | null)[]): number | null {
  return calculateMean(scores.filter((score) => score !== null));
}

/** Returns the change that the last two of `programSessions` (oldest first) call for, if any. */
function selectAdjustment(programSessions: readonly ProgramSession[]): DifficultyAdjustment | undefined {
  if (programSessions.length < SESSION_COUNT) return undefined;
  const sessions = programSessions.slice(-SESSION_COUNT);
  const completion = roundFraction(
    calculateMean(sessions.map(({ program }) => program?.completion ?? 0)) ?? 0,
  );
  const formScore = calculateMeanScore(
    sessions.map(({ sets }) => calculateMeanScore(sets.map((set) => set.formScore))),
  );
  if (completion < FALL_BELOW_COMPLETION) return { direction: 'down', completion, formScore };
  if (completion >= RISE_MIN_COMPLETION && formScore !== null && formScore >= RISE_MIN_FORM_SCORE)
    return { direction: 'up', completion, formScore };
  return undefined;
}

/** `adjustment` is undefined when the factor stays the same, also at either of its limits. */
export function adaptDifficulty(
  previousFactor: number,
  programSessions: readonly ProgramSession[],
): { factor: number; adjustment?: DifficultyAdjustment } {
  const adjustment = selectAdjustment(programSessions);
  if (!adjustment) return { factor: previousFactor };
  const step = adjustment.direction === 'up' ? FACTOR_STEP : -FACTOR_STEP;
  const factor = clampValue(
    roundFraction(previousFactor + step),
    MIN_DIFFICULTY_FACTOR,
    MAX_DIFFICULTY_FACTOR,
  );
  return factor === previousFactor ? { factor } : { factor, adjustment };
}

export function scaleTargets(items: readonly PlannedSet[], difficultyFactor: number): PlannedSet[] {
  return items.map((item) => {
    // An even target gives both sides the same number of reps.
    const step = getExercise(item.exerciseId).isAlternating ? 2 : 1;
    const minTarget = item.targetSeconds === undefined ? MIN_TARGET_REPS * step : MIN_TARGET_SECONDS;
    const stepCount = Math.round(roundFraction((getTarget(item) * difficultyFactor) / step));
    const target = Math.max(minTarget, stepCount * step);
    return createPlannedSet(item.exerciseId, target, item.restSec);
  });
}
