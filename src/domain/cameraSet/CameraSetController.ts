import type { ExerciseDefinition } from '../exercises/types';
import { clampValue } from '../math';
import type { SetVideo } from '../setVideo/setVideo';
import { SetTracker } from '../tracking/SetTracker';
import type { LiveState, SetResult } from '../tracking/types';
import { assessFraming } from './assessFraming';
import { EndDetector } from './EndDetector';
import { StartSequence } from './StartSequence';
import type { CameraFrame, CameraSetEvent } from './types';

/** A longer gap between frames means that the system interrupted the camera session. */
const INTERRUPTION_GAP_MS = 3000;
const MAX_FRAME_DELTA_MS = 500;

/** Runs one camera set from framing to its end. Frame timestamps are its only clock. */
export class CameraSetController {
  private readonly tracker: SetTracker;
  private stage: StartSequence | EndDetector | 'ended' = new StartSequence();
  private lastTimestampMs: number | null = null;
  private startTimestampMs: number | null = null;
  private runningDurationMs = 0;
  private isPhoneMoving = false;
  readonly countChanges: SetVideo['countChanges'] = [];
  /** The orientation of the latest frame. */
  isLandscape = false;

  /** `target` is reps, or seconds for a hold. It is 0 for a set without one. */
  constructor(
    private readonly exercise: ExerciseDefinition,
    private readonly target: number,
  ) {
    this.tracker = new SetTracker(exercise);
  }

  /** Reps, or whole seconds for a hold. */
  get count(): number {
    return this.countChanges.at(-1)?.count ?? 0;
  }

  /** Time since counting first started, on the same scale as the times of the result's reps. */
  get elapsedMs(): number {
    if (this.startTimestampMs === null || this.lastTimestampMs === null) return 0;
    return this.lastTimestampMs - this.startTimestampMs;
  }

  /** Returns null unless the set is running. */
  getLiveState(): LiveState | null {
    return this.stage instanceof EndDetector ? this.tracker.getLiveState() : null;
  }

  startCountdown(): CameraSetEvent[] {
    return this.stage instanceof StartSequence ? this.stage.startCountdown(true) : [];
  }

  suspendSet(): CameraSetEvent[] {
    if (this.stage === 'ended') return [];
    this.stage = new StartSequence();
    this.isPhoneMoving = false;
    return [{ type: 'suspend' }];
  }

  /** Returns the result so far. `durationMs` excludes suspensions. */
  getResult(): SetResult {
    return { ...this.tracker.getResult(), durationMs: this.runningDurationMs };
  }

  /** Returns null when the set has already been ended. */
  endSet(): SetResult | null {
    if (this.stage === 'ended') return null;
    this.stage = 'ended';
    return this.getResult();
  }

  processFrame(frame: CameraFrame): CameraSetEvent[] {
    const { stage } = this;
    if (stage === 'ended' || !Number.isFinite(frame.timestampMs)) return [];
    const gapMs = frame.timestampMs - (this.lastTimestampMs ?? frame.timestampMs);
    const deltaMs = clampValue(gapMs, 0, MAX_FRAME_DELTA_MS);
    this.lastTimestampMs = frame.timestampMs;
    this.isLandscape = frame.imageWidth > frame.imageHeight;
    if (stage instanceof StartSequence) return this.prepareSet(stage, frame, deltaMs);
    return gapMs > INTERRUPTION_GAP_MS ? this.suspendSet() : this.trackSet(stage, frame, deltaMs);
  }

  /** The tracker sees an empty frame, so that it drops the rep in progress and stops timing a hold. */
  private skipFrame(frame: CameraFrame): void {
    if (this.startTimestampMs !== null) this.tracker.processFrame({ ...frame, pose: null });
  }

  private prepareSet(sequence: StartSequence, frame: CameraFrame, deltaMs: number): CameraSetEvent[] {
    this.skipFrame(frame);
    const events = sequence.advanceTime(assessFraming(frame, this.exercise), deltaMs);
    if (events.some(({ type }) => type === 'start')) this.stage = new EndDetector();
    return events;
  }

  private trackSet(endDetector: EndDetector, frame: CameraFrame, deltaMs: number): CameraSetEvent[] {
    this.startTimestampMs ??= frame.timestampMs;
    this.runningDurationMs += deltaMs;
    const isMoving = frame.isPhoneMoving ?? false;
    const events: CameraSetEvent[] =
      isMoving === this.isPhoneMoving ? [] : [{ type: 'phone-motion', isMoving }];
    this.isPhoneMoving = isMoving;
    if (isMoving) {
      this.skipFrame(frame);
      return events;
    }

    const previousCount = this.count;
    for (const event of this.tracker.processFrame(frame)) {
      events.push(event);
      if (event.type === 'rep') this.countChanges.push({ timeMs: this.elapsedMs, count: event.repCount });
      if (event.type === 'hold-tick')
        this.countChanges.push({ timeMs: this.elapsedMs, count: event.holdSeconds });
    }
    const isTargetMet = this.target > 0 && this.count >= this.target;
    if (isTargetMet && previousCount < this.target) events.push({ type: 'target-reached' });
    if (this.count > 0)
      events.push(...endDetector.advanceTime(this.tracker.getLiveState(), isTargetMet, deltaMs));
    return events;
  }
}
