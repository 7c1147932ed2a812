import { getOppositeSide, JOINT_LANDMARKS, type JointName } from '../pose/landmarks';
import type { BodySide } from '../pose/types';
import { getVisibility, MIN_VISIBILITY, type BodyFrame } from './bodyFrame';
import type { Cue } from './types';

/** The other side must be this much more visible before the key joint moves to it. */
const SIDE_SWITCH_MARGIN = 0.1;
const PROMPT_DELAY_MS = 700;
const PROMPT_INTERVAL_MS = 8000;

/** Selects the better-visible side, and prompts the user while the key joint is out of view. */
export class VisibilityMonitor {
  private selectedSide: BodySide | null = null;
  private hiddenSinceMs: number | null = null;
  private lastPromptMs = -Infinity;

  constructor(private readonly keyJoint: JointName) {}

  get side(): BodySide {
    return this.selectedSide ?? 'left';
  }

  get isKeyJointVisible(): boolean {
    return this.hiddenSinceMs === null;
  }

  /** `isMidRep` skips the prompt delay, because low visibility discards the rep in progress. */
  processFrame(body: BodyFrame | null, timestampMs: number, isMidRep: boolean): Cue | null {
    if (body) this.selectSide(body);
    if (body && getVisibility(body, this.keyJoint, this.side) >= MIN_VISIBILITY) {
      this.hiddenSinceMs = null;
      return null;
    }
    this.hiddenSinceMs ??= timestampMs;
    const delayMs = body && isMidRep ? 0 : PROMPT_DELAY_MS;
    if (timestampMs - this.hiddenSinceMs < delayMs || timestampMs - this.lastPromptMs < PROMPT_INTERVAL_MS)
      return null;
    this.lastPromptMs = timestampMs;
    return { kind: 'out-of-view', target: body ? this.keyJoint : 'body' };
  }

  private selectSide(body: BodyFrame): void {
    const oppositeSide = getOppositeSide(this.side);
    const visibilityGain = this.scoreSide(body, oppositeSide) - this.scoreSide(body, this.side);
    const margin = this.selectedSide ? SIDE_SWITCH_MARGIN : 0;
    this.selectedSide = visibilityGain > margin ? oppositeSide : this.side;
  }

  private scoreSide(body: BodyFrame, side: BodySide): number {
    const [start, vertex, end] = JOINT_LANDMARKS[this.keyJoint].map((name) =>
      getVisibility(body, name, side),
    );
    return vertex < MIN_VISIBILITY ? 0 : (start + vertex + end) / 3;
  }
}
