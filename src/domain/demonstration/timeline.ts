import { calculateSum } from '../math';
import { createLoopCurve, type Curve } from './curve';
import type { Posture } from './posture';
import type { Keyframe } from './types';

export interface Timeline {
  durationSeconds: number;
  getPosture: Curve<Posture>;
  getEffort: Curve<number>;
}

export function calculateDuration(keyframes: Keyframe[]): number {
  return calculateSum(keyframes.map(({ pauseSeconds = 0, moveSeconds }) => pauseSeconds + moveSeconds));
}

function createTrack<Value>(
  keyframes: Keyframe[],
  readValues: (keyframe: Keyframe) => { value: Value; halfwayValue?: Value },
): Curve<Value> {
  const knots: { time: number; value: Value }[] = [];
  let time = 0;
  for (const keyframe of keyframes) {
    const { value, halfwayValue } = readValues(keyframe);
    knots.push({ time, value });
    if (keyframe.pauseSeconds) {
      time += keyframe.pauseSeconds;
      knots.push({ time, value });
    }
    if (halfwayValue !== undefined)
      knots.push({ time: time + keyframe.moveSeconds / 2, value: halfwayValue });
    time += keyframe.moveSeconds;
  }
  knots.push({ time, value: knots[0].value });
  return createLoopCurve(
    knots.map((knot) => knot.time),
    knots.map((knot) => knot.value),
  );
}

/** Joins `keyframes` into a loop that is continuous in position and in velocity. */
export function createTimeline(keyframes: Keyframe[]): Timeline {
  return {
    durationSeconds: calculateDuration(keyframes),
    getPosture: createTrack(keyframes, ({ posture }) => ({ value: posture })),
    getEffort: createTrack(keyframes, ({ effort, moveEffort }) => ({
      value: effort,
      halfwayValue: moveEffort,
    })),
  };
}
