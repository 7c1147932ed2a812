import dayjs from 'dayjs';
import { z } from 'zod';

import { EXERCISE_IDS, type ExerciseId } from '../exercises/catalogue';
import { parseNumber, type NumberLimits } from '../input/parseNumber';
import { convertToMinutes } from '../progress/totals';
import { createCountFields } from '../workout/workout';
import { estimateCalories } from './calories';
import { WEIGHT_KG_LIMITS } from './limits';
import { getAmountLimits } from './plannedSets';
import type { Session, SetRecord } from './session';
import { WEIGHT_UNITS, type WeightUnit } from './weight';
import { parseWeightInput, weightInputSchema } from './weightInput';

export const DEFAULT_MINUTES_PER_SET = 2;
export const DURATION_MINUTE_LIMITS: NumberLimits = { min: 1, max: 720, isInteger: false };

const setRowSchema = z.object({
  setId: z.string(),
  /** Reps, or seconds for a hold. */
  amount: z.string(),
  weight: weightInputSchema,
  isChecked: z.boolean(),
  /** A linked field repeats what is typed in the row above, until the user types in it. */
  isAmountLinked: z.boolean(),
  isWeightLinked: z.boolean(),
});

/** The form as typed, which need not be valid. */
export const manualLogSchema = z.object({
  sessionId: z.string(),
  localDate: z.iso.date(),
  unit: z.enum(WEIGHT_UNITS),
  /** Blank selects the default duration. */
  durationMinutes: z.string(),
  exercises: z.array(z.object({ exerciseId: z.enum(EXERCISE_IDS), rows: z.array(setRowSchema) })),
});

export type SetRowValues = z.infer<typeof setRowSchema>;
export type ManualLogValues = z.infer<typeof manualLogSchema>;

interface SessionContext {
  nowMs: number;
  deviceId: string;
  bodyWeightKg: number | null;
}

function parseRow(row: SetRowValues, exerciseId: ExerciseId, unit: WeightUnit): SetRecord | null {
  const amount = parseNumber(row.amount, getAmountLimits(exerciseId)).value;
  if (amount === undefined) return null;
  return {
    id: row.setId,
    exerciseId,
    ...createCountFields(exerciseId, amount),
    weightKg: parseWeightInput(row.weight, unit, WEIGHT_KG_LIMITS),
    formScore: null,
    cues: [],
  };
}

/** Returns a set for each row that has a valid amount. */
export function parseSets({ exercises, unit }: Pick<ManualLogValues, 'exercises' | 'unit'>): SetRecord[] {
  return exercises
    .flatMap(({ exerciseId, rows }) => rows.map((row) => parseRow(row, exerciseId, unit)))
    .filter((set) => set !== null);
}

/** Returns 0 when no row is checked: a log without checks is a record of sets that are all done. */
export function countUncheckedRows({ exercises }: ManualLogValues): number {
  const rows = exercises.flatMap((exercise) => exercise.rows);
  return rows.some((row) => row.isChecked) ? rows.filter((row) => !row.isChecked).length : 0;
}

export function removeUncheckedRows(values: ManualLogValues): ManualLogValues {
  const exercises = values.exercises.map(({ exerciseId, rows }) => ({
    exerciseId,
    rows: rows.filter((row) => row.isChecked),
  }));
  return { ...values, exercises };
}

function parseDurationSeconds({ durationMinutes }: ManualLogValues, setCount: number): number {
  const minutes = parseNumber(durationMinutes, DURATION_MINUTE_LIMITS).value;
  return Math.round((minutes ?? setCount * DEFAULT_MINUTES_PER_SET) * 60);
}

/** The session ends at the current time of day on its date, but never starts before that date. */
export function createManualSession(
  values: ManualLogValues,
  { nowMs, deviceId, bodyWeightKg }: SessionContext,
): Omit<Session, 'updatedAt'> {
  const sets = parseSets(values);
  const durationSeconds = parseDurationSeconds(values, sets.length);
  const startOfDate = dayjs(values.localDate);
  const ageInDays = dayjs(nowMs).startOf('day').diff(startOfDate, 'day');
  const endMs = dayjs(nowMs).subtract(ageInDays, 'day').valueOf();
  const start = dayjs(Math.max(startOfDate.valueOf(), endMs - durationSeconds * 1000));
  return {
    id: values.sessionId,
    startedAt: start.toISOString(),
    endedAt: start.add(durationSeconds, 'second').toISOString(),
    localDate: values.localDate,
    deviceId,
    source: 'manual',
    durationSeconds,
    calories: estimateCalories(sets, durationSeconds, bodyWeightKg),
    sets,
  };
}

/** Existing sets keep their order, form score and cues. New sets follow them. */
function mergeSets(originalSets: readonly SetRecord[], editedSets: readonly SetRecord[]): SetRecord[] {
  const editedSetsById = new Map(editedSets.map((set) => [set.id, set]));
  const originalIds = new Set(originalSets.map((set) => set.id));
  const keptSets = originalSets.flatMap(({ id, formScore, cues }) => {
    const editedSet = editedSetsById.get(id);
    return editedSet ? [{ ...editedSet, formScore, cues }] : [];
  });
  return [...keptSets, ...editedSets.filter((set) => !originalIds.has(set.id))];
}

/** Recovers the body weight of `session`'s calorie estimate. Returns null for a session without duration. */
function inferBodyWeightKg({ sets, durationSeconds, calories }: Session): number | null {
  const caloriesPerKg = estimateCalories(sets, durationSeconds, 1);
  return caloriesPerKg > 0 ? calories / caloriesPerKg : null;
}

/** Applies `values` to `original`. Whatever the user left unchanged keeps its exact value. */
export function editSession(original: Session, values: ManualLogValues): Session {
  const sets = mergeSets(original.sets, parseSets(values));
  const enteredSeconds = parseDurationSeconds(values, sets.length);
  const isSameDuration = enteredSeconds === convertToMinutes(original.durationSeconds) * 60;
  const durationSeconds = isSameDuration ? original.durationSeconds : enteredSeconds;
  const start = dayjs(original.startedAt).add(dayjs(values.localDate).diff(original.localDate, 'day'), 'day');
  const elapsedMs = isSameDuration
    ? dayjs(original.endedAt).diff(original.startedAt)
    : durationSeconds * 1000;
  return {
    ...original,
    startedAt: start.toISOString(),
    endedAt: start.add(elapsedMs, 'millisecond').toISOString(),
    localDate: values.localDate,
    durationSeconds,
    calories: estimateCalories(sets, durationSeconds, inferBodyWeightKg(original)),
    sets,
  };
}
