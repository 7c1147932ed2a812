import { getExercise, type ExerciseId } from '../exercises/catalogue';
import { parseNumber, type NumberLimits } from '../input/parseNumber';
import { MAX_NAME_LENGTH, MAX_SETS_PER_WORKOUT } from './limits';
import type { PlannedSet } from './plan';
import { createPlannedSet, getAmountLimits, type SetGroup } from './plannedSets';

const SET_COUNT_LIMITS: NumberLimits = { min: 1, max: MAX_SETS_PER_WORKOUT, isInteger: true };
const REST_SECOND_LIMITS: NumberLimits = { min: 0, max: 600, isInteger: true };
const DEFAULTS = { setCount: 3, reps: 10, holdSeconds: 30, restSec: 60 };

export const ROUTINE_ROW_FIELDS = ['setCount', 'target', 'restSec'] as const;
export type RoutineRowField = (typeof ROUTINE_ROW_FIELDS)[number];

/** Consecutive equal sets of one exercise, as typed. */
export interface RoutineRowValues extends Record<RoutineRowField, string> {
  id: string;
  exerciseId: ExerciseId;
}

export interface RoutineValues {
  name: string;
  rows: RoutineRowValues[];
}

export function createDefaultSetGroup(exerciseId: ExerciseId): SetGroup {
  const target = getExercise(exerciseId).mode === 'hold' ? DEFAULTS.holdSeconds : DEFAULTS.reps;
  return { plannedSet: createPlannedSet(exerciseId, target, DEFAULTS.restSec), setCount: DEFAULTS.setCount };
}

export function getRowLimits(exerciseId: ExerciseId): Record<RoutineRowField, NumberLimits> {
  return { setCount: SET_COUNT_LIMITS, target: getAmountLimits(exerciseId), restSec: REST_SECOND_LIMITS };
}

/** Returns no sets for a row with an invalid field. */
export function parseRoutineRow(row: RoutineRowValues): PlannedSet[] {
  const limits = getRowLimits(row.exerciseId);
  const [setCount, target, restSec] = ROUTINE_ROW_FIELDS.map(
    (field) => parseNumber(row[field], limits[field]).value,
  );
  if (setCount === undefined || target === undefined || restSec === undefined) return [];
  return Array.from({ length: setCount }, () => createPlannedSet(row.exerciseId, target, restSec));
}

export function validateRoutineRows(
  rows: readonly RoutineRowValues[],
): 'noExercises' | 'invalidNumber' | 'tooManySets' | undefined {
  const setsByRow = rows.map(parseRoutineRow);
  if (rows.length === 0) return 'noExercises';
  if (setsByRow.some((sets) => sets.length === 0)) return 'invalidNumber';
  return setsByRow.flat().length > MAX_SETS_PER_WORKOUT ? 'tooManySets' : undefined;
}

export function normalizeRoutineName(text: string): string {
  return text.trim().replace(/\s+/g, ' ');
}

export function validateRoutineName(text: string): 'nameEmpty' | 'nameTooLong' | undefined {
  const characterCount = [...normalizeRoutineName(text)].length;
  if (characterCount === 0) return 'nameEmpty';
  return characterCount > MAX_NAME_LENGTH ? 'nameTooLong' : undefined;
}

/** Returns `formatCopyName(name)`, with `name` shortened so that the result fits `MAX_NAME_LENGTH`. */
export function createCopyName(name: string, formatCopyName: (name: string) => string): string {
  const maxLength = MAX_NAME_LENGTH - formatCopyName('').length;
  return formatCopyName([...name].slice(0, maxLength).join('').trim());
}
