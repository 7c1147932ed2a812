import type { RepTracking } from '../exercises/types';
import type { BodySide } from '../pose/types';
import { getVisibility, MIN_VISIBILITY, type BodyFrame } from './bodyFrame';
import { CycleDetector, type Cycle } from './CycleDetector';
import { matchesMovement, matchesPosture } from './segment';
import { DROPOUT_TIMEOUT_MS } from './SubjectTracker';

/** A cycle shorter than this fraction of `minRepIntervalMs` is a tracking error. */
const MIN_DURATION_FRACTION = 0.5;

interface LimbOptions {
  /** Without it, the tracker follows the better-visible side. */
  fixedSide?: BodySide;
  /** Counts cycles that start at the target and return to it. */
  isReversed?: boolean;
}

function reverseTracking(tracking: RepTracking): RepTracking {
  return {
    ...tracking,
    direction: tracking.direction === 'increasing' ? 'decreasing' : 'increasing',
    startDegrees: tracking.targetDegrees,
    targetDegrees: tracking.startDegrees,
  };
}

/** Reports one limb's cycles that were performed in view, in posture and as this exercise. */
export class LimbTracker {
  readonly detector: CycleDetector;
  private lastValidMs = -Infinity;

  constructor(
    private readonly tracking: RepTracking,
    readonly options: LimbOptions = {},
  ) {
    this.detector = new CycleDetector(options.isReversed ? reverseTracking(tracking) : tracking);
  }

  processFrame(body: BodyFrame | null, visibleSide: BodySide, timestampMs: number): Cycle | null {
    const { keyJoint, posture } = this.tracking;
    const side = this.options.fixedSide ?? visibleSide;
    if (body && getVisibility(body, keyJoint, side) < MIN_VISIBILITY) {
      this.detector.discardCycle();
      return null;
    }
    if (!body || !matchesPosture(body, side, posture)) {
      if (timestampMs - this.lastValidMs > DROPOUT_TIMEOUT_MS) this.detector.discardCycle();
      return null;
    }
    this.lastValidMs = timestampMs;
    const cycle = this.detector.processFrame(body, side);
    return cycle && this.validateCycle(cycle);
  }

  private validateCycle(detectedCycle: Cycle): Cycle | null {
    const cycle = this.options.isReversed
      ? { ...detectedCycle, startFrames: detectedCycle.peakFrames, peakFrames: detectedCycle.startFrames }
      : detectedCycle;
    const isLongEnough =
      cycle.endMs - cycle.startMs >= MIN_DURATION_FRACTION * this.tracking.minRepIntervalMs;
    if (!isLongEnough || !matchesMovement(cycle, this.tracking.movement)) return null;
    if (cycle.rangeMargin >= 0) this.detector.thresholds.recordFullRep(cycle.rangeDegrees);
    return cycle;
  }
}
