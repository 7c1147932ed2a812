import type { RepTracking } from '../exercises/types';
import type { BodySide } from '../pose/types';
import { getVisibility, MIN_VISIBILITY, type BodyFrame } from './bodyFrame';
import { CycleDetector, type Cycle } from './CycleDetector';
import { matchesMovement, matchesPosture } from './segment';

/** Reports the cycles that are this exercise, performed in view. */
export class RepCounter {
  private readonly detector: CycleDetector;

  constructor(private readonly tracking: RepTracking) {
    this.detector = new CycleDetector(tracking);
  }

  get rangeProgress(): number {
    return this.detector.rangeProgress;
  }

  get isActive(): boolean {
    return this.detector.isMidCycle;
  }

  processFrame(body: BodyFrame | null, side: BodySide): Cycle | null {
    const { keyJoint, posture, movement } = this.tracking;
    if (
      !body ||
      getVisibility(body, keyJoint, side) < MIN_VISIBILITY ||
      !matchesPosture(body, side, posture)
    ) {
      this.detector.discardCycle();
      return null;
    }
    const cycle = this.detector.processFrame(body, side);
    return cycle && matchesMovement(cycle, movement) ? cycle : null;
  }
}
