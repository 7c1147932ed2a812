import { z } from 'zod';

import { getMonth } from '../../domain/progress/calendar';
import { groupItems } from '../../domain/progress/collections';
import { sortSessions } from '../../domain/progress/sessions';
import {
  sessionSchema,
  sessionTombstoneSchema,
  type Session,
  type SessionTombstone,
} from '../../domain/training/session';

export const historySchema = z.object({
  sessions: z.array(sessionSchema),
  tombstones: z.array(sessionTombstoneSchema),
});

export type History = z.infer<typeof historySchema>;
export type HistoryRecord = Session | SessionTombstone;

export function getRecordMonth(record: HistoryRecord): string {
  return getMonth(record.localDate);
}

export function listHistoryRecords({ sessions, tombstones }: History): HistoryRecord[] {
  return [...sessions, ...tombstones];
}

export function createHistory(records: readonly HistoryRecord[]): History {
  return {
    sessions: sortSessions(records.filter((record): record is Session => 'sets' in record)),
    tombstones: records.filter((record) => !('sets' in record)),
  };
}

/** Holds one record per id in memory, partitioned by month so that a change sorts only its own month. */
export class MonthlyHistory {
  private readonly recordsById = new Map<string, HistoryRecord>();
  private readonly historiesByMonth = new Map<string, History>();

  findRecord(id: string): HistoryRecord | undefined {
    return this.recordsById.get(id);
  }

  getMonthHistory(month: string): History {
    return this.historiesByMonth.get(month) ?? createHistory([]);
  }

  /** Returns every record, with the sessions ordered oldest first. */
  getHistory(): History {
    const histories = [...this.historiesByMonth.keys()].sort().map((month) => this.getMonthHistory(month));
    // concat copies whole arrays, whereas flatMap visits each element.
    return {
      sessions: ([] as Session[]).concat(...histories.map((history) => history.sessions)),
      tombstones: ([] as SessionTombstone[]).concat(...histories.map((history) => history.tombstones)),
    };
  }

  /** Inserts or replaces `records`, and returns the previous version of each one that changed month. */
  upsertRecords(records: readonly HistoryRecord[]): HistoryRecord[] {
    const movedRecords: HistoryRecord[] = [];
    for (const record of records) {
      const previousRecord = this.findRecord(record.id);
      if (previousRecord && getRecordMonth(previousRecord) !== getRecordMonth(record))
        movedRecords.push(previousRecord);
      this.recordsById.set(record.id, record);
    }
    this.updateMonths([...records, ...movedRecords]);
    return movedRecords;
  }

  /** Returns the records that were removed. */
  removeRecords(ids: readonly string[]): HistoryRecord[] {
    const removedRecords = ids.flatMap((id) => this.findRecord(id) ?? []);
    for (const id of ids) this.recordsById.delete(id);
    this.updateMonths(removedRecords);
    return removedRecords;
  }

  private updateMonths(changedRecords: readonly HistoryRecord[]): void {
    for (const [month, records] of groupItems(changedRecords, getRecordMonth)) {
      const candidates = new Set([...listHistoryRecords(this.getMonthHistory(month)), ...records]);
      const currentRecords = [...candidates].filter((record) => this.findRecord(record.id) === record);
      this.historiesByMonth.set(month, createHistory(currentRecords));
    }
  }
}
