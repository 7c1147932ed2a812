import type { Session } from '../training/session';
import { BADGES, type BadgeDefinition, type BadgeId, type BadgeMetric } from './badgeCatalogue';
import { convertToEpochDay, getWeekdayIndex } from './calendar';
import { groupItems } from './collections';
import { findBestValue, type PersonalRecord } from './records';
import { sortSessions } from './sessions';
import { StreakCounter } from './streak';
import { calculateSetTotals } from './totals';

const HIGH_FORM_SCORE = 90;
const SATURDAY_INDEX = 5;

export interface BadgeProgress extends BadgeDefinition {
  /** The metric's value, at most `target`. */
  value: number;
  /** Null while the badge is locked. */
  earnedDate: string | null;
}

/** Accumulates the badge metrics over sessions in ascending order. */
class BadgeMetricCounter {
  readonly values: Record<BadgeMetric, number> = {
    sessionCount: 0,
    bestStreak: 0,
    highScoreSetCount: 0,
    repCount: 0,
    improvedRecordCount: 0,
    longestHoldSeconds: 0,
    volumeKg: 0,
    exerciseCount: 0,
    programDayCount: 0,
    weekendSessionCount: 0,
  };
  private readonly streakCounter = new StreakCounter();
  private readonly exerciseIds = new Set<string>();

  addSession({ localDate, sets, program }: Session, improvedRecordCount: number): void {
    const { values, streakCounter, exerciseIds } = this;
    const day = convertToEpochDay(localDate);
    const totals = calculateSetTotals(sets);
    streakCounter.countMissedDays(day);
    streakCounter.countActiveDay(day);
    for (const set of sets) exerciseIds.add(set.exerciseId);

    values.sessionCount += 1;
    values.bestStreak = streakCounter.best;
    values.highScoreSetCount += sets.filter((set) => (set.formScore ?? 0) >= HIGH_FORM_SCORE).length;
    values.repCount += totals.reps;
    values.improvedRecordCount += improvedRecordCount;
    values.longestHoldSeconds = Math.max(values.longestHoldSeconds, findBestValue(sets, 'longestHold'));
    values.volumeKg += totals.volumeKg;
    values.exerciseCount = exerciseIds.size;
    if (program) values.programDayCount += 1;
    if (getWeekdayIndex(localDate) >= SATURDAY_INDEX) values.weekendSessionCount += 1;
  }
}

/** Returns the progress of every badge. `improvedRecords` are the records that replaced an earlier one. */
export function calculateBadges(
  sessions: readonly Session[],
  improvedRecords: readonly PersonalRecord[],
): BadgeProgress[] {
  const recordsBySessionId = groupItems(improvedRecords, (record) => record.sessionId);
  const counter = new BadgeMetricCounter();
  const earnedDates = new Map<BadgeId, string>();
  for (const session of sortSessions(sessions)) {
    counter.addSession(session, recordsBySessionId.get(session.id)?.length ?? 0);
    for (const { id, metric, target } of BADGES) {
      if (!earnedDates.has(id) && counter.values[metric] >= target) earnedDates.set(id, session.localDate);
    }
  }
  return BADGES.map((badge) => ({
    ...badge,
    value: Math.min(badge.target, counter.values[badge.metric]),
    earnedDate: earnedDates.get(badge.id) ?? null,
  }));
}
