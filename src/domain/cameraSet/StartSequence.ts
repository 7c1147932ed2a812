import { preventsCounting } from './assessFraming';
import type { CameraSetEvent, FramingStatus } from './types';

const COUNTDOWN_SECONDS = 3;
/** A status is reported once it has lasted this long. */
const DEBOUNCE_MS = 700;
/** Advice delays the countdown by this much at most, because a small room may not allow following it. */
const ADVICE_TIMEOUT_MS = 8000;

/** Runs framing and the countdown that precede counting. */
export class StartSequence {
  private status: FramingStatus | null = null;
  private statusDurationMs = 0;
  private reportedStatus: FramingStatus | null = null;
  private countableDurationMs = 0;
  private countdown: { remainingMs: number; isManual: boolean } | null = null;

  /** A manual countdown ignores framing, because the user is still walking away from the phone. */
  startCountdown(isManual: boolean): CameraSetEvent[] {
    if (this.countdown) return [];
    this.countdown = { remainingMs: COUNTDOWN_SECONDS * 1000, isManual };
    return [{ type: 'countdown', remainingSeconds: COUNTDOWN_SECONDS }];
  }

  advanceTime(status: FramingStatus, deltaMs: number): CameraSetEvent[] {
    this.statusDurationMs = status === this.status ? this.statusDurationMs + deltaMs : 0;
    this.status = status;
    const isStable = this.statusDurationMs >= DEBOUNCE_MS;
    const isBlocked = isStable && preventsCounting(status);
    if (isBlocked) this.countableDurationMs = 0;
    if (!preventsCounting(status)) this.countableDurationMs += deltaMs;

    if (this.countdown) {
      if (!isBlocked || this.countdown.isManual) return this.advanceCountdown(this.countdown, deltaMs);
      this.countdown = null;
      this.reportedStatus = null;
      return [{ type: 'suspend' }];
    }
    if ((isStable && status === 'ready') || this.countableDurationMs >= ADVICE_TIMEOUT_MS)
      return this.startCountdown(false);
    if (!isStable || status === this.reportedStatus) return [];
    this.reportedStatus = status;
    return [{ type: 'framing', status }];
  }

  private advanceCountdown(countdown: { remainingMs: number }, deltaMs: number): CameraSetEvent[] {
    const previousSeconds = Math.ceil(countdown.remainingMs / 1000);
    countdown.remainingMs -= deltaMs;
    const remainingSeconds = Math.ceil(countdown.remainingMs / 1000);
    if (remainingSeconds <= 0) return [{ type: 'start' }];
    return remainingSeconds < previousSeconds ? [{ type: 'countdown', remainingSeconds }] : [];
  }
}
