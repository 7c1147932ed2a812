import type { LiveState } from '../tracking/types';
import type { CameraSetEvent } from './types';

const AFTER_TARGET = { warningMs: 2000, timeoutMs: 4000 };
const BEFORE_TARGET = { warningMs: 8000, timeoutMs: 12_000 };
/** A rise in `rangeProgress` of this much is the beginning of a rep, before the tracker confirms it. */
const MIN_PROGRESS_RISE = 0.1;
const REP_CONFIRMATION_TIMEOUT_MS = 800;

/** Ends a set once the user has stopped moving or has left the hold. */
export class EndDetector {
  private idleMs = 0;
  private isWarning = false;
  private baselineProgress = 0;
  private sinceProgressRiseMs = Infinity;

  /** Call only after the first rep or second has been counted. */
  advanceTime(
    { isActive, rangeProgress }: Pick<LiveState, 'isActive' | 'rangeProgress'>,
    isTargetMet: boolean,
    deltaMs: number,
  ): CameraSetEvent[] {
    const hasRisen = rangeProgress >= this.baselineProgress + MIN_PROGRESS_RISE;
    if (hasRisen || rangeProgress < this.baselineProgress) this.baselineProgress = rangeProgress;
    this.sinceProgressRiseMs = hasRisen ? 0 : this.sinceProgressRiseMs + deltaMs;
    this.idleMs = isActive ? 0 : this.idleMs + deltaMs;

    const { warningMs, timeoutMs } = isTargetMet ? AFTER_TARGET : BEFORE_TARGET;
    if (this.idleMs >= timeoutMs && this.sinceProgressRiseMs >= REP_CONFIRMATION_TIMEOUT_MS)
      return [{ type: 'end' }];
    const isWarning = this.idleMs >= warningMs;
    if (isWarning === this.isWarning) return [];
    this.isWarning = isWarning;
    return [{ type: 'end-warning', isActive: isWarning }];
  }
}
