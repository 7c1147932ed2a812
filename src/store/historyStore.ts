import { z } from 'zod';
import { create } from 'zustand';

import { createUpdatedAt } from '../domain/dates';
import {
  sessionSchema,
  sessionTombstoneSchema,
  type Session,
  type SessionTombstone,
} from '../domain/training/session';
import { getStorage, registerStoreLoader } from './persistence/hydration';

/** History has one key per month, because Android cannot read a value over about 2 MB. */
const MONTH_KEY_PREFIX = 'history/';

const historySchema = z.object({
  sessions: z.array(sessionSchema),
  tombstones: z.array(sessionTombstoneSchema),
});

export type History = z.infer<typeof historySchema>;

/** `sessions` is ordered oldest first. */
export const useHistoryStore = create<History>(() => ({ sessions: [], tombstones: [] }));

function sortSessions(sessions: Session[]): Session[] {
  return sessions.sort((a, b) => (a.startedAt + a.id < b.startedAt + b.id ? -1 : 1));
}

function getMonthKey({ localDate }: SessionTombstone): string {
  return MONTH_KEY_PREFIX + localDate.slice(0, 7);
}

registerStoreLoader('history', async (storage) => {
  const keys = await storage.listKeys(MONTH_KEY_PREFIX);
  const months = await Promise.all(keys.map((key) => storage.readValue(key, historySchema)));
  useHistoryStore.setState({
    sessions: sortSessions(months.flatMap((month) => month?.sessions ?? [])),
    tombstones: months.flatMap((month) => month?.tombstones ?? []),
  });
});

function writeMonth(key: string): Promise<void> {
  const { sessions, tombstones } = useHistoryStore.getState();
  const isInMonth = (record: SessionTombstone): boolean => getMonthKey(record) === key;
  return getStorage().writeValue(key, {
    sessions: sessions.filter(isInMonth),
    tombstones: tombstones.filter(isInMonth),
  });
}

/** Replaces the records that have the ids in `changes`, and resolves when their months are stored. */
export async function applyHistoryChanges(changes: History): Promise<void> {
  const { sessions, tombstones } = useHistoryStore.getState();
  const newRecords = [...changes.sessions, ...changes.tombstones];
  const changedIds = new Set(newRecords.map(({ id }) => id));
  const replacedRecords = [...sessions, ...tombstones].filter(({ id }) => changedIds.has(id));
  useHistoryStore.setState({
    sessions: sortSessions([...sessions.filter(({ id }) => !changedIds.has(id)), ...changes.sessions]),
    tombstones: [...tombstones.filter(({ id }) => !changedIds.has(id)), ...changes.tombstones],
  });
  // A session that moves to another month is written there before it is removed from the old one.
  for (const key of new Set([...newRecords, ...replacedRecords].map(getMonthKey))) await writeMonth(key);
}

/** Adds, edits or restores the session with this id. */
export function saveSession(session: Omit<Session, 'updatedAt'>): Promise<void> {
  const { sessions, tombstones } = useHistoryStore.getState();
  const previousRecord = [...sessions, ...tombstones].find(({ id }) => id === session.id);
  const updatedAt = createUpdatedAt(Date.now(), previousRecord?.updatedAt);
  return applyHistoryChanges({ sessions: [sessionSchema.parse({ ...session, updatedAt })], tombstones: [] });
}

export function deleteSession({ id, localDate, updatedAt }: Session): Promise<void> {
  return applyHistoryChanges({
    sessions: [],
    tombstones: [{ id, localDate, updatedAt: createUpdatedAt(Date.now(), updatedAt) }],
  });
}
