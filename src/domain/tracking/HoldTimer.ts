const HOLD_LAPSE_TIMEOUT_MS = 2000;

/** Accumulates time within tolerance. A lapse under 2 s is added once it ends; a longer one adds nothing. */
export class HoldTimer {
  private lastHeldMs = -Infinity;
  elapsedMs = 0;
  isRunning = false;

  updateTime(timestampMs: number, isWithinTolerance: boolean): void {
    const gapMs = timestampMs - this.lastHeldMs;
    const isBridged = gapMs < HOLD_LAPSE_TIMEOUT_MS;
    this.isRunning = isWithinTolerance || isBridged;
    if (!isWithinTolerance) return;
    if (isBridged) this.elapsedMs += gapMs;
    this.lastHeldMs = timestampMs;
  }
}
