import { z } from 'zod';

import { EXERCISE_IDS } from '../exercises/catalogue';
import { FAULT_IDS } from '../exercises/faults';

export const setRecordSchema = z.object({
  id: z.string(),
  exerciseId: z.enum(EXERCISE_IDS),
  /** 0 for a hold. */
  reps: z.int().nonnegative(),
  /** Hold time. 0 for a set of reps. */
  seconds: z.int().nonnegative(),
  weightKg: z.number().nonnegative().nullable(),
  /** Null for a manual set, and for a camera set with nothing to score. */
  formScore: z.int().min(0).max(100).nullable(),
  /** The set's top fixes. */
  cues: z.array(z.enum(FAULT_IDS)),
});

export const sessionSchema = z.object({
  id: z.string(),
  startedAt: z.iso.datetime(),
  endedAt: z.iso.datetime(),
  /** The calendar date where the user was at `startedAt`. It does not follow later time zone changes. */
  localDate: z.iso.date(),
  updatedAt: z.iso.datetime(),
  /** The device that recorded the session. Daily totals are uploaded per recording device. */
  deviceId: z.string(),
  source: z.enum(['camera', 'manual']),
  /** Workout time with rests, without pauses. */
  durationSeconds: z.int().nonnegative(),
  calories: z.number().nonnegative(),
  /** Set for a program day. `completion` is 0 to 1. */
  program: z.object({ programId: z.string(), dayIndex: z.int(), completion: z.number() }).optional(),
  routineName: z.string().optional(),
  avgHeartRate: z.int().optional(),
  /** The coaching note. */
  note: z.string().optional(),
  sets: z.array(setRecordSchema),
});

/** Records a deleted session, so that a merge does not bring it back. */
export const sessionTombstoneSchema = sessionSchema.pick({ id: true, localDate: true, updatedAt: true });

export type SetRecord = z.infer<typeof setRecordSchema>;
export type Session = z.infer<typeof sessionSchema>;
export type SessionTombstone = z.infer<typeof sessionTombstoneSchema>;
