import type { Posture } from '../posture';
import { LANDMARK_POINTS, locateBodyPoint, measureJointAngle } from '../readPose';
import { createSkeletonPose, type SkeletonPose } from '../skeleton';
import { solvePosture } from '../solver/solvePosture';

/** The parameter of a posture at its lowest and at its highest measurement. */
type SearchRange = readonly [low: number, high: number];

const BISECTION_COUNT = 12;
/** The height of the elbow joint when the forearm lies on the floor. */
const RESTING_ELBOW_HEIGHT = 0.04;

function fitPosture(
  createPosture: (parameter: number) => Posture,
  [low, high]: SearchRange,
  isTooHigh: (pose: SkeletonPose) => boolean,
): Posture {
  const pose = createSkeletonPose();
  for (let iteration = 0; iteration < BISECTION_COUNT; iteration++) {
    const middle = (low + high) / 2;
    solvePosture(createPosture(middle), pose);
    if (isTooHigh(pose)) high = middle;
    else low = middle;
  }
  return createPosture(low);
}

/** Searches `range` for the posture whose left elbow angle is `degrees`. */
export function fitElbowAngle(
  degrees: number,
  range: SearchRange,
  createPosture: (parameter: number) => Posture,
): Posture {
  return fitPosture(createPosture, range, (pose) => measureJointAngle(pose, 'elbow', 'L') > degrees);
}

/** Searches `range` for the posture whose left elbow rests on the floor. */
export function fitElbowToFloor(range: SearchRange, createPosture: (parameter: number) => Posture): Posture {
  return fitPosture(
    createPosture,
    range,
    (pose) => locateBodyPoint(pose, LANDMARK_POINTS.elbow, 'L').y > RESTING_ELBOW_HEIGHT,
  );
}
