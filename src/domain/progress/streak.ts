const MAX_FREEZE_COUNT = 2;
export const DAYS_PER_FREEZE = 7;

export interface Streak {
  current: number;
  best: number;
  freezes: number;
  isActiveToday: boolean;
  /** The epoch days that consumed a freeze, oldest first. */
  frozenDays: number[];
}

/** Applies the streak rules to epoch days in ascending order. */
export class StreakCounter {
  current = 0;
  best = 0;
  freezes = 0;
  readonly frozenDays: number[] = [];
  private lastCountedDay = -Infinity;

  /** Counts each day after the last counted day and before `endDay` as missed. */
  countMissedDays(endDay: number): void {
    while (this.current > 0 && this.lastCountedDay + 1 < endDay) {
      this.lastCountedDay += 1;
      if (this.freezes === 0) {
        this.current = 0;
      } else {
        this.freezes -= 1;
        this.frozenDays.push(this.lastCountedDay);
      }
    }
  }

  countActiveDay(day: number): void {
    if (day === this.lastCountedDay) return;
    this.lastCountedDay = day;
    this.current += 1;
    this.best = Math.max(this.best, this.current);
    if (this.current % DAYS_PER_FREEZE === 0) this.freezes = Math.min(MAX_FREEZE_COUNT, this.freezes + 1);
  }
}

/** `activeDays` and `today` are epoch days. `today` is not missed until it ends. */
export function calculateStreak(activeDays: readonly number[], today: number): Streak {
  const counter = new StreakCounter();
  // After travel west, a finished session can be dated tomorrow.
  const sortedDays = activeDays.filter((day) => day <= today + 1).sort((a, b) => a - b);
  for (const day of sortedDays) {
    counter.countMissedDays(Math.min(day, today));
    counter.countActiveDay(day);
  }
  counter.countMissedDays(today);
  const { current, best, freezes, frozenDays } = counter;
  return { current, best, freezes, frozenDays, isActiveToday: sortedDays.includes(today) };
}
