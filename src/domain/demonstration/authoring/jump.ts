import { createPair, type Arm, type FootTarget, type Posture } from '../posture';
import type { Keyframe } from '../types';
import { createStanding } from './postures';

const GRAVITY = 9.81;

interface Jump {
  /** The planted foot that the jump leaves from and lands on. */
  foot: FootTarget;
  height: number;
  arms: Record<'takeoff' | 'apex' | 'landing', Arm>;
}

/** Returns takeoff, apex and touchdown on the balls of the feet. The next keyframe must lower the heels. */
export function createJump({ foot, height, arms }: Jump): Keyframe[] {
  const extendedFoot = { ...foot, heelLift: 38 };
  const onToes = createStanding(extendedFoot);
  const createPosture = (rise: number, pitch: number, arm: Arm): Posture => ({
    ...onToes,
    pivot: [0, onToes.pivot[1] + rise - 0.004, onToes.pivot[2] - 0.04],
    pitch,
    arms: createPair(arm),
    legs: createPair({ ...extendedFoot, ball: [foot.ball[0], rise, foot.ball[2]] }),
  });
  const fallSeconds = Math.sqrt((2 * height) / GRAVITY);
  return [
    { posture: createPosture(0, 6, arms.takeoff), effort: 1, moveSeconds: fallSeconds },
    { posture: createPosture(height, 1, arms.apex), effort: 0.3, moveSeconds: fallSeconds, isPeak: true },
    { posture: createPosture(0, 4, arms.landing), effort: 0.4, moveSeconds: 0.08 },
  ];
}
