import type { Posture } from '../posture';
import type { Keyframe } from '../types';

export const REST_EFFORT = 0.15;

interface Repetition {
  start: Posture;
  /** Bends the path between `start` and `end`, in both directions. */
  middle?: Posture;
  end: Posture;
  /** A curl lifts first. A squat lowers first. */
  firstPhase: 'lift' | 'lower';
  liftSeconds?: number;
  lowerSeconds?: number;
}

function createPhase(from: Keyframe, middle: Posture | undefined, moveEffort: number): Keyframe[] {
  if (!middle) return [{ ...from, moveEffort }];
  const moveSeconds = from.moveSeconds / 2;
  return [
    { ...from, moveSeconds },
    { posture: middle, effort: moveEffort, moveSeconds },
  ];
}

/** Returns a rep from `start` to `end` and back, with a pause at each end and peak effort in the lift. */
export function createRepetition({
  start,
  middle,
  end,
  firstPhase,
  liftSeconds = 1.1,
  lowerSeconds = 1.7,
}: Repetition): Keyframe[] {
  const lift = { seconds: liftSeconds, effort: 1 };
  const lower = { seconds: lowerSeconds, effort: 0.5 };
  const [first, second] = firstPhase === 'lift' ? [lift, lower] : [lower, lift];
  const atStart = { posture: start, effort: REST_EFFORT, pauseSeconds: 0.45, moveSeconds: first.seconds };
  const atEnd = {
    posture: end,
    effort: 0.85,
    pauseSeconds: 0.25,
    moveSeconds: second.seconds,
    isPeak: true,
  };
  return [...createPhase(atStart, middle, first.effort), ...createPhase(atEnd, middle, second.effort)];
}

/** Returns one breath in `posture`. */
export function createHold(posture: Posture): Keyframe[] {
  const inhaled = { ...posture, breath: 1, neckFlexion: posture.neckFlexion - 3 };
  return [
    { posture, effort: 1, pauseSeconds: 0.3, moveSeconds: 1.6, isPeak: true },
    { posture: inhaled, effort: 0.65, pauseSeconds: 0.1, moveSeconds: 2 },
  ];
}

/**
 * Plays `outward`, turns at `turn` and passes back through the same postures, taking `returnScale` times as
 * long.
 */
export function createRoundTrip(
  outward: Keyframe[],
  turn: Omit<Keyframe, 'moveSeconds'>,
  returnScale = 1,
): Keyframe[] {
  const returning = [...outward.slice(1), { ...turn, isPeak: true }].map((keyframe, index) => ({
    ...keyframe,
    moveSeconds: outward[index].moveSeconds * returnScale,
  }));
  return [...outward, ...returning.reverse()];
}
