import { z } from 'zod';

import { enrollmentSchema, routineSchema, routineTombstoneSchema } from '../training/plan';
import { profileSchema } from '../training/profile';
import { sessionSchema, sessionTombstoneSchema } from '../training/session';

/** Everything that leaves the device in a backup, a cloud copy or an export. Parsing drops any other field. */
export const snapshotSchema = z.object({
  sessions: z.array(sessionSchema),
  sessionTombstones: z.array(sessionTombstoneSchema),
  routines: z.array(routineSchema),
  routineTombstones: z.array(routineTombstoneSchema),
  program: z.object({ enrollment: enrollmentSchema.nullable(), updatedAt: z.iso.datetime().nullable() }),
  profile: profileSchema.pick({ weightKg: true, units: true, updatedAt: true }),
  /** When the user erased all data. A merge drops every record that was last changed at or before it. */
  erasedAt: z.iso.datetime().nullable(),
});

export type Snapshot = z.infer<typeof snapshotSchema>;

export const EMPTY_SNAPSHOT: Snapshot = {
  sessions: [],
  sessionTombstones: [],
  routines: [],
  routineTombstones: [],
  program: { enrollment: null, updatedAt: null },
  profile: { weightKg: null, units: 'kg', updatedAt: null },
  erasedAt: null,
};

/** Returns epoch milliseconds, or 0 for a value that was never set. */
export function parseTimestamp(timestamp: string | null): number {
  return timestamp === null ? 0 : Date.parse(timestamp);
}

/** Keeps the sum of timestamps below Number.MAX_SAFE_INTEGER. */
const FINGERPRINT_MODULUS = 2 ** 50;

export function listSyncedRecords(snapshot: Snapshot): { updatedAt: string | null; localDate?: string }[] {
  return [
    ...snapshot.sessions,
    ...snapshot.sessionTombstones,
    ...snapshot.routines,
    ...snapshot.routineTombstones,
    snapshot.program,
    snapshot.profile,
  ];
}

/** Returns a short value that changes when a record is added, edited, deleted or lost. */
export function calculateFingerprint(snapshot: Snapshot): string {
  const records = listSyncedRecords(snapshot);
  const timestampSum = records.reduce(
    (sum, { updatedAt }) => (sum + parseTimestamp(updatedAt)) % FINGERPRINT_MODULUS,
    0,
  );
  return `${records.length}:${timestampSum}`;
}
