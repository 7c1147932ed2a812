import type { HoldTracking } from '../exercises/types';
import type { BodySide } from '../pose/types';
import type { BodyFrame } from './bodyFrame';
import { HoldTimer } from './HoldTimer';
import { matchesPosture, type Segment } from './segment';
import type { SetEvent } from './types';

const SEGMENT_DURATION_MS = 1000;

/** Times a hold, and divides the time in its posture into segments for scoring. */
export class HoldTracker {
  private readonly timer = new HoldTimer();
  private frames: BodyFrame[] = [];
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
    const isInPosture = body !== null && matchesPosture(body, side, this.tracking.posture);
    this.isActive = isInPosture && matchesPosture(body, side, this.tracking.tolerance);
    if (!isInPosture) this.frames = [];
    return {
      events: this.advanceTimer(timestampMs),
      segment: isInPosture ? this.collectSegment(body, side) : null,
    };
  }

  private advanceTimer(timestampMs: number): SetEvent[] {
    const wasRunning = this.timer.isRunning;
    const previousSeconds = Math.floor(this.holdSeconds);
    this.timer.updateTime(timestampMs, this.isActive);

    const events: SetEvent[] = [];
    const holdSeconds = Math.floor(this.holdSeconds);
    if (this.timer.isRunning !== wasRunning)
      events.push({ type: 'hold-state', isRunning: this.timer.isRunning });
    if (holdSeconds > previousSeconds) events.push({ type: 'hold-tick', holdSeconds });
    return events;
  }

  private collectSegment(body: BodyFrame, side: BodySide): Segment | null {
    const frames = this.frames;
    frames.push(body);
    if (body.timestampMs - frames[0].timestampMs < SEGMENT_DURATION_MS) return null;
    this.frames = [];
    return { side, frames, startFrame: frames[0], peakFrame: frames[Math.floor(frames.length / 2)] };
  }
}
