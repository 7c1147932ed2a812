import type { Session } from '../training/session';
import { EMPTY_SNAPSHOT, parseTimestamp, type Snapshot } from './snapshot';

interface Versioned {
  updatedAt: string | null;
}

interface SyncedRecord extends Versioned {
  id: string;
}

/**
 * Returns `[newer, older]`. Copies with the same `updatedAt` are ordered by the values of `getTieBreakers`,
 * with a missing value first, so that every device picks the same copy.
 */
function orderCopies<Copy extends Versioned>(
  a: Copy,
  b: Copy,
  getTieBreakers: (copy: Copy) => unknown[],
): [Copy, Copy] {
  const differenceMs = parseTimestamp(a.updatedAt) - parseTimestamp(b.updatedAt);
  if (differenceMs !== 0) return differenceMs > 0 ? [a, b] : [b, a];

  const createSortKey = (copy: Copy): string =>
    getTieBreakers(copy)
      .map((value) => (value === undefined || value === null ? '' : JSON.stringify(value)))
      .join('\n');
  return createSortKey(a) >= createSortKey(b) ? [a, b] : [b, a];
}

function selectNewerCopy<Copy extends Versioned>(a: Copy, b: Copy): Copy {
  return orderCopies(a, b, (copy) => [copy])[0];
}

const OPTIONAL_SESSION_FIELDS = ['program', 'routineName', 'avgHeartRate', 'note'] as const;

function mergeSessions(a: Session, b: Session): Session {
  const [newer, older] = orderCopies(a, b, ({ program, routineName, avgHeartRate, note, ...required }) => [
    required.deviceId,
    required,
    program,
    routineName,
    avgHeartRate,
    note,
  ]);
  const omittedFields = OPTIONAL_SESSION_FIELDS.filter(
    (field) => newer[field] === undefined && older[field] !== undefined,
  );
  return omittedFields.reduce((session, field) => ({ ...session, [field]: older[field] }), newer);
}

function mergeProfiles(a: Snapshot['profile'], b: Snapshot['profile']): Snapshot['profile'] {
  const [newer, older] = orderCopies(a, b, ({ units, weightKg }) => [units, weightKg]);
  return { ...newer, weightKg: newer.weightKg ?? older.weightKg };
}

function mergeById<Item extends SyncedRecord>(
  items: Item[],
  mergeCopies: (a: Item, b: Item) => Item,
): Map<string, Item> {
  const itemsById = new Map<string, Item>();
  for (const item of items) {
    const otherCopy = itemsById.get(item.id);
    itemsById.set(item.id, otherCopy ? mergeCopies(otherCopy, item) : item);
  }
  return itemsById;
}

function sortById<Item extends SyncedRecord>(itemsById: Map<string, Item>): Item[] {
  return [...itemsById.values()].sort((a, b) => (a.id < b.id ? -1 : 1));
}

/** Leaves each id with either its record or its tombstone. A tombstone wins a tie. */
function mergeCollection<Item extends SyncedRecord, Tombstone extends SyncedRecord>(
  records: Item[],
  tombstones: Tombstone[],
  mergeCopies: (a: Item, b: Item) => Item,
): [Item[], Tombstone[]] {
  const recordsById = mergeById(records, mergeCopies);
  const tombstonesById = mergeById(tombstones, selectNewerCopy);
  for (const [id, tombstone] of tombstonesById) {
    const record = recordsById.get(id);
    const isRestored = record && parseTimestamp(record.updatedAt) > parseTimestamp(tombstone.updatedAt);
    if (isRestored) tombstonesById.delete(id);
    else recordsById.delete(id);
  }
  return [sortById(recordsById), sortById(tombstonesById)];
}

/**
 * Returns the newest copy of every record in `a` and `b`. It is commutative and idempotent.
 * A session or routine of `a` that the merge does not change keeps its object identity.
 */
export function mergeSnapshots(a: Snapshot, b: Snapshot): Snapshot {
  const erasedAt = parseTimestamp(a.erasedAt) >= parseTimestamp(b.erasedAt) ? a.erasedAt : b.erasedAt;
  const isKept = ({ updatedAt }: Versioned): boolean =>
    erasedAt === null || parseTimestamp(updatedAt) > parseTimestamp(erasedAt);

  const [sessions, sessionTombstones] = mergeCollection(
    [...a.sessions, ...b.sessions].filter(isKept),
    [...a.sessionTombstones, ...b.sessionTombstones].filter(isKept),
    mergeSessions,
  );
  const [routines, routineTombstones] = mergeCollection(
    [...a.routines, ...b.routines].filter(isKept),
    [...a.routineTombstones, ...b.routineTombstones].filter(isKept),
    selectNewerCopy,
  );
  return {
    sessions,
    sessionTombstones,
    routines,
    routineTombstones,
    program: [a.program, b.program].filter(isKept).reduce(selectNewerCopy, EMPTY_SNAPSHOT.program),
    profile: [a.profile, b.profile].filter(isKept).reduce(mergeProfiles, EMPTY_SNAPSHOT.profile),
    erasedAt,
  };
}
