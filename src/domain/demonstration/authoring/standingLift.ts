import { createPair, type Arm } from '../posture';
import type { Keyframe } from '../types';
import { createRepetition } from './keyframes';
import { leanTrunk, STANDING } from './postures';

/** A curl or a raise: both arms move from `start` to `end` while the figure stands. */
export interface StandingLift {
  start: Arm;
  end: Arm;
  /** Throws the trunk back to start the weights moving. */
  isSwinging?: boolean;
}

export function createStandingLift({ start, end, isSwinging }: StandingLift): Keyframe[] {
  return createRepetition({
    start: {
      ...leanTrunk(STANDING, isSwinging ? 10 : 0),
      arms: createPair({ ...start, flexion: start.flexion + (isSwinging ? 12 : 0) }),
    },
    end: { ...leanTrunk(STANDING, isSwinging ? -24 : 0), arms: createPair(end) },
    firstPhase: 'lift',
    liftSeconds: isSwinging ? 0.8 : 1.2,
  });
}
