import type { RepTracking } from '../exercises/types';
import { BODY_SIDES } from '../pose/landmarks';
import type { BodySide } from '../pose/types';
import type { BodyFrame } from './bodyFrame';
import type { Cycle } from './CycleDetector';
import { LimbTracker } from './LimbTracker';

function createLimbTrackers(tracking: RepTracking): LimbTracker[] {
  if (tracking.pattern === 'each-side')
    return BODY_SIDES.map((fixedSide) => new LimbTracker(tracking, { fixedSide }));
  if (tracking.pattern === 'either-end')
    return [false, true].map((isReversed) => new LimbTracker(tracking, { isReversed }));
  return [new LimbTracker(tracking)];
}

/** Combines the limbs' cycles into reps, so that no movement is reported twice. */
export class RepCounter {
  private limbs: LimbTracker[];
  private lastCycle: Cycle | null = null;
  private lastFullCycle: Cycle | null = null;

  constructor(private readonly tracking: RepTracking) {
    this.limbs = createLimbTrackers(tracking);
  }

  get rangeProgress(): number {
    return Math.max(...this.limbs.map((limb) => limb.detector.rangeProgress));
  }

  get isActive(): boolean {
    return this.limbs.some((limb) => limb.detector.isMidCycle);
  }

  /** Returns a full or partial rep that ended on this frame. */
  processFrame(body: BodyFrame | null, visibleSide: BodySide, timestampMs: number): Cycle | null {
    let rep: Cycle | null = null;
    for (const limb of this.limbs) {
      const cycle = limb.processFrame(body, visibleSide, timestampMs);
      if (!cycle || !this.isNewRep(cycle, limb)) continue;
      rep = cycle;
      this.lastCycle = cycle;
      if (cycle.rangeMargin < 0) continue;
      this.lastFullCycle = cycle;
      if (this.tracking.pattern === 'either-end') this.limbs = [limb];
    }
    return rep;
  }

  private isNewRep(cycle: Cycle, limb: LimbTracker): boolean {
    const isPartial = cycle.rangeMargin < 0;
    // The other side is still moving and can still complete this rep.
    if (isPartial && this.tracking.pattern === 'each-side' && this.isActive) return false;
    // Until a full rep shows where the person starts, partial reps are read in the usual direction.
    if (isPartial && limb.options.isReversed && !this.lastFullCycle) return false;

    const previousCycle = isPartial ? this.lastCycle : this.lastFullCycle;
    if (!previousCycle) return true;
    return (
      cycle.turnMs > previousCycle.endMs &&
      cycle.endMs - previousCycle.endMs >= this.tracking.minRepIntervalMs
    );
  }
}
