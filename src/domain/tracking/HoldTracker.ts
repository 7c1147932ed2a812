import type { HoldTracking } from '../exercises/types';
import type { BodySide } from '../pose/types';
import type { BodyFrame } from './bodyFrame';
import { HoldTimer } from './HoldTimer';
import { matchesMovement, matchesPosture, type Segment } from './segment';
import type { SetEvent } from './types';

const SEGMENT_DURATION_MS = 1000;

/** Returns null until `frames` span a whole segment. */
function createSegment(frames: BodyFrame[], side: BodySide): Segment | null {
  const durationMs = frames.length === 0 ? 0 : frames[frames.length - 1].timestampMs - frames[0].timestampMs;
  return durationMs < SEGMENT_DURATION_MS ? null : { side, frames, startFrames: frames, peakFrames: frames };
}

/** Times a hold, and divides the time in its posture into segments for scoring. */
export class HoldTracker {
  private readonly timer = new HoldTimer();
  private scoringFrames: BodyFrame[] = [];
  private entryFrames: BodyFrame[] = [];
  isActive = false;

  constructor(private readonly tracking: HoldTracking) {}

  get holdSeconds(): number {
    return this.timer.elapsedMs / 1000;
  }

  get rangeProgress(): number {
    return this.isActive ? 1 : 0;
  }

  processFrame(
    body: BodyFrame | null,
    side: BodySide,
    timestampMs: number,
  ): { events: SetEvent[]; segment: Segment | null } {
    const bodyInPosture = body && matchesPosture(body, side, this.tracking.posture) ? body : null;
    this.isActive = bodyInPosture !== null && matchesPosture(bodyInPosture, side, this.tracking.tolerance);

    const wasRunning = this.timer.isRunning;
    const previousSeconds = Math.floor(this.holdSeconds);
    if (wasRunning) this.timer.updateTime(timestampMs, this.isActive);
    else this.startTimerWhenSteady(this.isActive ? body : null, side);

    const events: SetEvent[] = [];
    const holdSeconds = Math.floor(this.holdSeconds);
    if (this.timer.isRunning !== wasRunning) events.push({ type: 'hold-state', isRunning: !wasRunning });
    if (holdSeconds > previousSeconds) events.push({ type: 'hold-tick', holdSeconds });
    return { events, segment: this.collectScoringSegment(bodyInPosture, side) };
  }

  /** Passing through the pose is not a hold. After one steady second, that second is credited. */
  private startTimerWhenSteady(body: BodyFrame | null, side: BodySide): void {
    this.entryFrames = body ? [...this.entryFrames, body] : [];
    const segment = createSegment(this.entryFrames, side);
    if (!segment) return;
    if (matchesMovement(segment, this.tracking.movement)) {
      for (const frame of this.entryFrames.splice(0)) this.timer.updateTime(frame.timestampMs, true);
    } else {
      this.entryFrames.shift();
    }
  }

  private collectScoringSegment(body: BodyFrame | null, side: BodySide): Segment | null {
    this.scoringFrames = body ? [...this.scoringFrames, body] : [];
    const segment = createSegment(this.scoringFrames, side);
    if (!segment) return null;
    this.scoringFrames = [];
    return matchesMovement(segment, this.tracking.movement) ? segment : null;
  }
}
