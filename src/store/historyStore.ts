import { create } from 'zustand';

import { createUpdatedAt } from '../domain/dates';
import { convertToEpochDay } from '../domain/progress/calendar';
import { listActiveDays } from '../domain/progress/sessions';
import { calculateStreak, type Streak } from '../domain/progress/streak';
import { sessionSchema, type Session } from '../domain/training/session';
import { HistoryRepository, type HistoryLoadStatus } from './persistence/HistoryRepository';
import { registerStoreLoader } from './persistence/hydration';
import { listHistoryRecords, type History } from './persistence/MonthlyHistory';

export type { History };

/**
 * `sessions` is ordered oldest first. At launch it holds at least the latest three months; the others
 * load in the background. Only the functions of this module may change it.
 */
export const useHistoryStore = create<History>(() => ({ sessions: [], tombstones: [] }));

export const useHistoryLoadStore = create<HistoryLoadStatus>(() => ({
  isComplete: false,
  unloadedActiveDays: [],
}));

let activeRepository: HistoryRepository | null = null;

registerStoreLoader('history', async (storage) => {
  activeRepository?.closeRepository();
  activeRepository = new HistoryRepository(storage, (history, status) => {
    useHistoryStore.setState(history);
    useHistoryLoadStore.setState(status, true);
  });
  await activeRepository.initialLoad;
});

function getRepository(): HistoryRepository {
  if (!activeRepository) throw new Error('History must be accessed after hydrateStores');
  return activeRepository;
}

/** Resolves when `useHistoryStore` holds every readable month. */
export function waitForFullHistory(): Promise<void> {
  return getRepository().fullLoad;
}

export function useIsHistoryComplete(): boolean {
  return useHistoryLoadStore((status) => status.isComplete);
}

/** Returns the streak on the date `today`. It includes the months that are still loading. */
export function getStreak(today: string): Streak {
  const { unloadedActiveDays } = useHistoryLoadStore.getState();
  const activeDays = unloadedActiveDays.concat(listActiveDays(useHistoryStore.getState().sessions));
  return calculateStreak(activeDays, convertToEpochDay(today));
}

/**
 * Replaces the records that have the ids in `changes` at once, and resolves when they are stored.
 * The records in `removedIds` are dropped without leaving a tombstone.
 */
export function applyHistoryChanges(changes: History, removedIds: readonly string[] = []): Promise<void> {
  return getRepository().saveRecords(listHistoryRecords(changes), removedIds);
}

function createNextUpdatedAt(id: string): string {
  return createUpdatedAt(Date.now(), getRepository().findRecord(id)?.updatedAt);
}

/** Adds, edits or restores the session with this id. */
export function saveSession(session: Omit<Session, 'updatedAt'>): Promise<void> {
  const updatedAt = createNextUpdatedAt(session.id);
  return getRepository().saveRecords([sessionSchema.parse({ ...session, updatedAt })]);
}

/** Returns true if history has the session `id` or its tombstone. */
export function hasHistoryRecord(id: string): boolean {
  return getRepository().findRecord(id) !== undefined;
}

/** Adds `session`. A repeated call stores the existing record, so it undoes no edit or deletion. */
export function addSession(session: Omit<Session, 'updatedAt'>): Promise<void> {
  const existingRecord = getRepository().findRecord(session.id);
  return existingRecord ? getRepository().saveRecords([existingRecord]) : saveSession(session);
}

export function deleteSession({ id, localDate }: Session): Promise<void> {
  return getRepository().saveRecords([{ id, localDate, updatedAt: createNextUpdatedAt(id) }]);
}
