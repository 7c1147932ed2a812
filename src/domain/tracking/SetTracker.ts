import type { ExerciseDefinition } from '../exercises/types';
import { LANDMARK_COUNT } from '../pose/landmarks';
import type { Pose, PoseFrame } from '../pose/types';
import type { BodyFrame } from './bodyFrame';
import { CueSelector } from './CueSelector';
import type { Cycle } from './CycleDetector';
import { FormScorer } from './FormScorer';
import { HoldTracker } from './HoldTracker';
import { MEASUREMENTS } from './measurements';
import { RepCounter } from './RepCounter';
import { SubjectTracker } from './SubjectTracker';
import type { Cue, LiveState, RepRecord, SetEvent, SetResult } from './types';
import { VisibilityMonitor } from './VisibilityMonitor';

function isValidPose({ landmarks, worldLandmarks }: Pose): boolean {
  return (
    landmarks.length === LANDMARK_COUNT &&
    worldLandmarks.length === LANDMARK_COUNT &&
    landmarks.every(({ x, y, visibility }) => Number.isFinite(x + y + visibility)) &&
    worldLandmarks.every(({ x, y, z }) => Number.isFinite(x + y + z))
  );
}

function createCueEvents(cue: Cue | null): SetEvent[] {
  return cue ? [{ type: 'cue', cue }] : [];
}

/** Counts, scores and coaches one set. It is causal: an event, once returned, is never revised. */
export class SetTracker {
  private readonly subjectTracker = new SubjectTracker();
  private readonly cueSelector = new CueSelector();
  private readonly visibilityMonitor: VisibilityMonitor;
  private readonly scorer: FormScorer;
  private readonly counter: RepCounter | HoldTracker;
  private readonly reps: RepRecord[] = [];
  private repCount = 0;
  private body: BodyFrame | null = null;
  private firstTimestampMs: number | null = null;
  private elapsedMs = -Infinity;

  constructor(private readonly exercise: ExerciseDefinition) {
    this.visibilityMonitor = new VisibilityMonitor(exercise.tracking.keyJoint);
    this.scorer = new FormScorer(exercise.formRules);
    this.counter =
      exercise.mode === 'reps' ? new RepCounter(exercise.tracking) : new HoldTracker(exercise.tracking);
  }

  /** Ignores a frame with a non-finite landmark, or whose timestamp does not advance. */
  processFrame(frame: PoseFrame): SetEvent[] {
    if (!Number.isFinite(frame.timestampMs) || (frame.pose && !isValidPose(frame.pose))) return [];
    this.firstTimestampMs ??= frame.timestampMs;
    const timestampMs = frame.timestampMs - this.firstTimestampMs;
    if (timestampMs <= this.elapsedMs) return [];
    this.elapsedMs = timestampMs;

    const { counter } = this;
    this.body = this.subjectTracker.trackSubject({ ...frame, timestampMs });
    const isMidRep = counter instanceof RepCounter && counter.isActive;
    const prompt = this.visibilityMonitor.processFrame(this.body, timestampMs, isMidRep);
    const events = counter instanceof RepCounter ? this.trackReps(counter) : this.trackHold(counter);
    return [...events, ...createCueEvents(prompt)];
  }

  getLiveState(): LiveState {
    const { side } = this.visibilityMonitor;
    const keyAngle = MEASUREMENTS[`${this.exercise.tracking.keyJoint}Angle`];
    return {
      landmarks: this.body?.landmarks ?? null,
      side,
      keyAngleDegrees: this.body && keyAngle.calculateValue(this.body, side),
      rangeProgress: this.counter.rangeProgress,
      isActive: this.counter.isActive,
    };
  }

  getResult(): SetResult {
    return {
      repCount: this.repCount,
      partialRepCount: this.reps.length - this.repCount,
      holdSeconds: this.counter instanceof HoldTracker ? this.counter.holdSeconds : 0,
      formScore: this.scorer.getFormScore(),
      faultIds: this.scorer.getTopFaultIds(),
      reps: [...this.reps],
      durationMs: Math.max(0, this.elapsedMs),
    };
  }

  private trackReps(counter: RepCounter): SetEvent[] {
    const cycle = counter.processFrame(this.body, this.visibilityMonitor.side, this.elapsedMs);
    return cycle ? this.recordRep(cycle) : [];
  }

  private recordRep(cycle: Cycle): SetEvent[] {
    const { score, faults } = this.scorer.scoreSegment(cycle);
    const rep: RepRecord = {
      isPartial: cycle.rangeMargin < 0,
      startMs: cycle.startMs,
      endMs: cycle.endMs,
      tempoSeconds: cycle.durationSeconds,
      rangeDegrees: Math.round(cycle.rangeDegrees),
      score,
      faultIds: faults.map((fault) => fault.rule.faultId),
    };
    this.reps.push(rep);
    if (!rep.isPartial) this.repCount += 1;
    return [
      rep.isPartial ? { type: 'partial-rep', rep } : { type: 'rep', repCount: this.repCount, rep },
      ...createCueEvents(this.cueSelector.selectNextCue(faults, this.elapsedMs)),
    ];
  }

  private trackHold(holdTracker: HoldTracker): SetEvent[] {
    const { side, isKeyJointVisible } = this.visibilityMonitor;
    const { events, segment } = holdTracker.processFrame(
      isKeyJointVisible ? this.body : null,
      side,
      this.elapsedMs,
    );
    if (!segment) return events;
    const { faults } = this.scorer.scoreSegment(segment);
    return [...events, ...createCueEvents(this.cueSelector.selectNextCue(faults, this.elapsedMs))];
  }
}
