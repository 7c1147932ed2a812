import { getLocalDate } from '../../src/domain/dates';
import { addDays } from '../../src/domain/progress/calendar';
import { applyHistoryChanges, useHistoryStore, waitForFullHistory } from '../../src/store/historyStore';
import { listHistoryRecords } from '../../src/store/persistence/MonthlyHistory';
import { createRandom } from '../createRandom';
import { createSampleSessions } from './createSampleSessions';

const DAY_COUNTS = { 'new-user': 0, 'three-months': 91, 'ten-years': 3652 };
const TRAINING_PROBABILITY = 0.68;
/** Each sample ends with a streak that has one frozen day. */
const FINAL_STREAK_DAY_COUNT = 17;
const FROZEN_DAYS_AGO = 3;

export type SampleHistoryName = keyof typeof DAY_COUNTS;

/** Replaces the whole history with a sample that ends yesterday. */
export async function loadSampleHistory(name: SampleHistoryName): Promise<void> {
  const today = getLocalDate(Date.now());
  const getRandom = createRandom(2);
  const dates = Array.from({ length: DAY_COUNTS[name] }, (_, index) => DAY_COUNTS[name] - index)
    .filter((daysAgo) =>
      daysAgo > FINAL_STREAK_DAY_COUNT ? getRandom() < TRAINING_PROBABILITY : daysAgo !== FROZEN_DAYS_AGO,
    )
    .map((daysAgo) => addDays(today, -daysAgo));
  await waitForFullHistory();
  const removedIds = listHistoryRecords(useHistoryStore.getState()).map(({ id }) => id);
  await applyHistoryChanges({ sessions: createSampleSessions(dates), tombstones: [] }, removedIds);
}
