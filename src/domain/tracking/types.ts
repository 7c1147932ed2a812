import type { FaultId } from '../exercises/faults';
import type { FormRule } from '../exercises/types';
import type { JointName } from '../pose/landmarks';
import type { BodySide, ImageLandmark } from '../pose/types';

export interface Fault {
  rule: FormRule;
  /** Points removed from the score. */
  penalty: number;
  /** Set when the rule names a side. */
  side?: BodySide;
}

export interface RepRecord {
  isPartial: boolean;
  /** Milliseconds from the set's first frame. The rep is announced at `endMs`. */
  startMs: number;
  endMs: number;
  /** Duration of the whole cycle, including the part of the return that follows `endMs`. */
  tempoSeconds: number;
  rangeDegrees: number;
  score: number;
  /** Largest penalty first. */
  faultIds: FaultId[];
}

export type Cue =
  | { kind: 'fault'; rule: FormRule; side?: BodySide }
  | { kind: 'praise' }
  | { kind: 'out-of-view'; target: JointName | 'body' };

export type SetEvent =
  | { type: 'rep'; repCount: number; rep: RepRecord }
  | { type: 'partial-rep'; rep: RepRecord }
  | { type: 'hold-tick'; holdSeconds: number }
  | { type: 'hold-state'; isRunning: boolean }
  | { type: 'cue'; cue: Cue };

/** Values that change on every frame. */
export interface LiveState {
  /** Smoothed landmarks, or null while the user is not tracked. */
  landmarks: ImageLandmark[] | null;
  /** The side on which the key joint is read. */
  side: BodySide;
  keyAngleDegrees: number | null;
  /** 0 at the start position, 1 at the depth that counts, and more than 1 beyond it. */
  rangeProgress: number;
  /** True during a rep, or while a hold is within tolerance. */
  isActive: boolean;
}

export interface SetResult {
  repCount: number;
  partialRepCount: number;
  holdSeconds: number;
  /** Null when nothing was scored. */
  formScore: number | null;
  /** The top fixes: at most three, most important first. */
  faultIds: FaultId[];
  /** Counted and partial reps, in order. */
  reps: RepRecord[];
  durationMs: number;
}
