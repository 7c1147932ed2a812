import { z } from 'zod';

import { MAX_SETS_PER_WORKOUT, REP_LIMITS, SECOND_LIMITS, WEIGHT_KG_LIMITS } from '../training/limits';
import type { SetRecord } from '../training/session';
import { listSyncedRecords, snapshotSchema, type Snapshot } from './snapshot';

const SNAPSHOT_FORMAT = 'formcue-snapshot';
/** Raise this with any change that an older app would reject or drop, such as a new field or exercise id. */
const SNAPSHOT_SCHEMA_VERSION = 1;

/** The server's limit for a backup. Imports have the same one. */
export const MAX_SNAPSHOT_MEGABYTES = 50;
export const MAX_SNAPSHOT_BYTES = MAX_SNAPSHOT_MEGABYTES * 1024 * 1024;

/** The schema allows years 0 to 9999, but Day.js reads year 27 as 1927, and an edit cannot follow year 9999. */
const SUPPORTED_YEAR_PATTERN = /^[12]\d{3}-/;

const headerSchema = z.object({ format: z.literal(SNAPSHOT_FORMAT), schemaVersion: z.int().positive() });

type SnapshotProblem = 'notSnapshot' | 'corrupt' | 'newerVersion' | 'tooLarge';

export class SnapshotError extends Error {
  constructor(readonly problem: SnapshotProblem) {
    super(`Snapshot cannot be read, problem=${problem}`);
  }
}

export function serializeSnapshot(snapshot: Snapshot): string {
  return JSON.stringify({ format: SNAPSHOT_FORMAT, schemaVersion: SNAPSHOT_SCHEMA_VERSION, ...snapshot });
}

function parseJson(text: string): unknown {
  try {
    // `trim` also removes the byte order mark that Windows editors add.
    return JSON.parse(text.trim());
  } catch {
    throw new SnapshotError(text.includes(SNAPSHOT_FORMAT) ? 'corrupt' : 'notSnapshot');
  }
}

function hasSupportedDates(snapshot: Snapshot): boolean {
  return listSyncedRecords(snapshot)
    .flatMap(({ updatedAt, localDate }) => [updatedAt, localDate])
    .every((date) => !date || SUPPORTED_YEAR_PATTERN.test(date));
}

function isSetWithinLimits({ reps, seconds, weightKg }: SetRecord): boolean {
  return reps <= REP_LIMITS.max && seconds <= SECOND_LIMITS.max && (weightKg ?? 0) <= WEIGHT_KG_LIMITS.max;
}

function isWithinLimits({ sessions, routines }: Snapshot): boolean {
  return (
    sessions.every(({ sets }) => sets.length <= MAX_SETS_PER_WORKOUT && sets.every(isSetWithinLimits)) &&
    routines.every(({ items }) => items.length <= MAX_SETS_PER_WORKOUT)
  );
}

/** Throws `SnapshotError` unless the whole of `text` is valid, so that nothing is applied in part. */
export function parseSnapshot(text: string): Snapshot {
  const json = parseJson(text);
  const header = headerSchema.safeParse(json);
  if (!header.success) throw new SnapshotError('notSnapshot');
  if (header.data.schemaVersion > SNAPSHOT_SCHEMA_VERSION) throw new SnapshotError('newerVersion');
  const snapshot = snapshotSchema.safeParse(json);
  if (!snapshot.success || !hasSupportedDates(snapshot.data) || !isWithinLimits(snapshot.data))
    throw new SnapshotError('corrupt');
  return snapshot.data;
}
