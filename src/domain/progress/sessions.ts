import type { ExerciseId } from '../exercises/catalogue';
import type { Session, SetRecord } from '../training/session';
import { convertToEpochDay } from './calendar';
import { groupItems } from './collections';

/** The sets of one exercise in one session. */
export interface ExerciseEntry {
  sessionId: string;
  date: string;
  sets: SetRecord[];
}

function compareSessions(a: Session, b: Session): number {
  if (a.localDate !== b.localDate) return a.localDate < b.localDate ? -1 : 1;
  if (a.startedAt !== b.startedAt) return a.startedAt < b.startedAt ? -1 : 1;
  return a.id < b.id ? -1 : 1;
}

/** Returns a copy of `sessions`, oldest first. */
export function sortSessions(sessions: readonly Session[]): Session[] {
  return [...sessions].sort(compareSessions);
}

/** Returns the sessions from `fromDate` to `toDate`, both included. */
export function filterSessionsByDate(
  sessions: readonly Session[],
  fromDate: string,
  toDate: string,
): Session[] {
  return sessions.filter(({ localDate }) => localDate >= fromDate && localDate <= toDate);
}

/** Returns each epoch day that has a session. */
export function listActiveDays(sessions: readonly Session[]): number[] {
  return [...new Set(sessions.map((session) => session.localDate))].map(convertToEpochDay);
}

export function groupSetsByExercise(sets: readonly SetRecord[]): Map<ExerciseId, SetRecord[]> {
  return groupItems(sets, (set) => set.exerciseId);
}

/** Returns the entries of each exercise that has been trained, oldest first. */
export function groupEntriesByExercise(sessions: readonly Session[]): Map<ExerciseId, ExerciseEntry[]> {
  const entries = sortSessions(sessions).flatMap((session) =>
    [...groupSetsByExercise(session.sets).values()].map((sets) => ({
      sessionId: session.id,
      date: session.localDate,
      sets,
    })),
  );
  return groupItems(entries, (entry) => entry.sets[0].exerciseId);
}

/** Returns the sets of `exerciseId` in the last of `sortedSessions` that has any. */
export function findLastSets(sortedSessions: readonly Session[], exerciseId: ExerciseId): SetRecord[] {
  const isMatch = (set: SetRecord): boolean => set.exerciseId === exerciseId;
  return sortedSessions.findLast((session) => session.sets.some(isMatch))?.sets.filter(isMatch) ?? [];
}
