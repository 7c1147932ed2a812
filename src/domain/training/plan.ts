import { z } from 'zod';

import { EXERCISE_IDS } from '../exercises/catalogue';

export const MIN_DIFFICULTY_FACTOR = 0.7;
export const MAX_DIFFICULTY_FACTOR = 1.3;

export const plannedSetSchema = z.object({
  exerciseId: z.enum(EXERCISE_IDS),
  targetReps: z.int().positive().optional(),
  targetSeconds: z.int().positive().optional(),
  restSec: z.int().nonnegative(),
});

export const routineSchema = z.object({
  id: z.string(),
  name: z.string(),
  items: z.array(plannedSetSchema),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
});

export const routineTombstoneSchema = routineSchema.pick({ id: true, updatedAt: true });

/** A change of the difficulty factor, with the two-session averages that caused it. */
const adjustmentSchema = z.object({
  direction: z.enum(['up', 'down']),
  completion: z.number(),
  formScore: z.number().nullable(),
});

export const enrollmentSchema = z.object({
  programId: z.string(),
  /** Index of the next day to train. It equals the program's day count once the program is finished. */
  currentDay: z.int().nonnegative(),
  difficultyFactor: z.number().min(MIN_DIFFICULTY_FACTOR).max(MAX_DIFFICULTY_FACTOR),
  startedAt: z.iso.datetime(),
  /** The session that was recorded last. */
  lastSessionId: z.string().optional(),
  /** Set when the session `lastSessionId` changed `difficultyFactor`. */
  lastAdjustment: adjustmentSchema.optional(),
});

/** What the workout player runs. A plan with neither `program` nor `routineName` is a free workout. */
export const workoutPlanSchema = z.object({
  items: z.array(plannedSetSchema),
  program: z.object({ programId: z.string(), dayIndex: z.int() }).optional(),
  routineName: z.string().optional(),
});

export type PlannedSet = z.infer<typeof plannedSetSchema>;
export type Routine = z.infer<typeof routineSchema>;
export type DifficultyAdjustment = z.infer<typeof adjustmentSchema>;
export type Enrollment = z.infer<typeof enrollmentSchema>;
export type WorkoutPlan = z.infer<typeof workoutPlanSchema>;
