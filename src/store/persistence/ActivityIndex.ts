import dayjs from 'dayjs';
import { z } from 'zod';

import { getLocalDate } from '../../domain/dates';
import { groupItems } from '../../domain/progress/collections';
import { listActiveDays } from '../../domain/progress/sessions';
import type { Session } from '../../domain/training/session';
import { getRecordMonth } from './MonthlyHistory';
import type { VersionedStorage } from './VersionedStorage';

const INDEX_KEY = 'cache/activeDays';
const RECENT_MONTH_COUNT = 3;

const indexSchema = z.record(z.string(), z.array(z.number()));

type ActiveDaysByMonth = z.infer<typeof indexSchema>;

/** The recent months end with the latest session that is not in the future. */
function getFirstRecentMonth(sortedSessions: readonly Session[]): string {
  const today = getLocalDate(Date.now());
  const lastDate = sortedSessions.findLast((session) => session.localDate <= today)?.localDate ?? today;
  return dayjs(lastDate)
    .subtract(RECENT_MONTH_COUNT - 1, 'month')
    .format('YYYY-MM');
}

/**
 * A rebuildable cache of the active epoch days of old months, which gives the streak before those months
 * are loaded. It is removed before any of its months is written, so a stored index is never stale.
 */
export class ActivityIndex {
  /** Every month that the stored index has held since launch. */
  private readonly indexedMonths = new Set<string>();
  private needsRebuild = true;

  constructor(private readonly storage: VersionedStorage) {}

  async readIndex(): Promise<ActiveDaysByMonth> {
    const index = (await this.storage.readCache(INDEX_KEY, indexSchema)) ?? {};
    for (const month of Object.keys(index)) this.indexedMonths.add(month);
    return index;
  }

  /** Returns whether any of `months` is in the index, or old enough to belong there. */
  coversAnyMonth(months: readonly string[], sortedSessions: readonly Session[]): boolean {
    const firstRecentMonth = getFirstRecentMonth(sortedSessions);
    return months.some((month) => month < firstRecentMonth || this.indexedMonths.has(month));
  }

  removeIndex(): Promise<void> {
    this.needsRebuild = true;
    return this.storage.removeCache(INDEX_KEY);
  }

  /** Writes the index once after launch and once after each removal. `sortedSessions` must all be stored. */
  rebuildIndex(sortedSessions: readonly Session[]): void {
    if (!this.needsRebuild) return;
    this.needsRebuild = false;
    const firstRecentMonth = getFirstRecentMonth(sortedSessions);
    const index: ActiveDaysByMonth = {};
    for (const [month, sessions] of groupItems(sortedSessions, getRecordMonth)) {
      if (month >= firstRecentMonth) break;
      index[month] = listActiveDays(sessions);
      this.indexedMonths.add(month);
    }
    if (Object.keys(index).length > 0) void this.storage.writeCache(INDEX_KEY, index);
    else void this.storage.removeCache(INDEX_KEY);
  }
}
