import { calculateSum } from '../math';
import type { Session } from '../training/session';
import { calculateSetTotals } from './totals';

const HOLD_SECONDS_PER_XP = 5;
const XP_SCALE = 50;

export interface LevelProgress {
  level: number;
  xp: number;
  xpToNextLevel: number;
  /** 0 at the start of this level, 1 at the start of the next. */
  fraction: number;
}

/** Returns reps + hold seconds ÷ 5, rounded down. */
export function calculateXp(sessions: readonly Session[]): number {
  const totals = sessions.map((session) => calculateSetTotals(session.sets));
  const repCount = calculateSum(totals.map(({ reps }) => reps));
  const totalHoldSeconds = calculateSum(totals.map(({ holdSeconds }) => holdSeconds));
  return repCount + Math.floor(totalHoldSeconds / HOLD_SECONDS_PER_XP);
}

export function calculateLevel(xp: number): LevelProgress {
  const level = Math.floor(Math.sqrt(xp / XP_SCALE)) + 1;
  const startXp = XP_SCALE * (level - 1) ** 2;
  const endXp = XP_SCALE * level ** 2;
  return { level, xp, xpToNextLevel: endXp - xp, fraction: (xp - startXp) / (endXp - startXp) };
}
