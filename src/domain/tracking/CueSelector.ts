import type { FaultId } from '../exercises/faults';
import type { Cue, Fault } from './types';

const MIN_CUE_INTERVAL_MS = 2500;
/** A cue repeats only after both this many segments and this much time. */
const REPEAT_SEGMENT_COUNT = 4;
const REPEAT_INTERVAL_MS = 8000;

/** Chooses at most one cue per rep: the worst fault not mentioned lately, or praise for a corrected one. */
export class CueSelector {
  private segmentIndex = 0;
  private lastCueMs = -Infinity;
  private uncorrectedFaultId: FaultId | null = null;
  private readonly lastCueByFaultId = new Map<FaultId, { segmentIndex: number; timestampMs: number }>();

  /** `faults` must be ordered by penalty, largest first. */
  selectNextCue(faults: Fault[], timestampMs: number): Cue | null {
    this.segmentIndex += 1;
    if (timestampMs - this.lastCueMs < MIN_CUE_INTERVAL_MS) return null;

    const fault = faults.find(({ rule }) => this.canRepeatCue(rule.faultId, timestampMs));
    if (fault) {
      this.lastCueMs = timestampMs;
      this.uncorrectedFaultId = fault.rule.faultId;
      this.lastCueByFaultId.set(fault.rule.faultId, { segmentIndex: this.segmentIndex, timestampMs });
      return { kind: 'fault', rule: fault.rule, side: fault.side };
    }
    if (this.uncorrectedFaultId && faults.length === 0) {
      this.lastCueMs = timestampMs;
      this.uncorrectedFaultId = null;
      return { kind: 'praise' };
    }
    return null;
  }

  private canRepeatCue(faultId: FaultId, timestampMs: number): boolean {
    const lastCue = this.lastCueByFaultId.get(faultId);
    if (!lastCue) return true;
    return (
      this.segmentIndex - lastCue.segmentIndex >= REPEAT_SEGMENT_COUNT &&
      timestampMs - lastCue.timestampMs >= REPEAT_INTERVAL_MS
    );
  }
}
