import type { ExerciseDefinition } from '../exercises/types';
import { BODY_SIDES, LANDMARK_INDEX, type LandmarkName } from '../pose/landmarks';
import type { ImageLandmark, Pose } from '../pose/types';
import { classifyCameraView, MIN_VISIBILITY } from '../tracking/bodyFrame';
import type { CameraFrame, FramingStatus } from './types';

/** As a fraction of the image's longer side. */
const MIN_TORSO_LENGTH = 0.07;
/** The torso's centre stays this fraction of the image width from each side. */
const SIDE_MARGIN = 0.15;
/** More gravity than this along the image's x axis means that the interface did not rotate with the phone. */
const MAX_SIDEWAYS_GRAVITY = 0.75;

function isInsideImage({ x, y }: ImageLandmark): boolean {
  return x >= 0 && x <= 1 && y >= 0 && y <= 1;
}

/** One side is enough, because a side view hides the other. */
function isInView({ landmarks }: Pose, name: LandmarkName): boolean {
  return BODY_SIDES.map((side) => landmarks[LANDMARK_INDEX[name][side]]).some(
    (landmark) => isInsideImage(landmark) && landmark.visibility >= MIN_VISIBILITY,
  );
}

function assessPosition({ imageWidth, imageHeight }: CameraFrame, { landmarks }: Pose): FramingStatus {
  const shoulder = landmarks[LANDMARK_INDEX.shoulder.left];
  const hip = landmarks[LANDMARK_INDEX.hip.right];
  if (Math.abs((shoulder.x + hip.x) / 2 - 0.5) > 0.5 - SIDE_MARGIN) return 'off-center';
  const torsoLength = Math.hypot((shoulder.x - hip.x) * imageWidth, (shoulder.y - hip.y) * imageHeight);
  return torsoLength < MIN_TORSO_LENGTH * Math.max(imageWidth, imageHeight) ? 'too-far' : 'ready';
}

/** Returns the highest-priority framing problem of `frame` for `exercise`, or `ready`. */
export function assessFraming(frame: CameraFrame, exercise: ExerciseDefinition): FramingStatus {
  const { pose } = frame;
  const { placement, tracking } = exercise;
  if (frame.isPhoneMoving) return 'phone-moving';
  if (!pose) return 'no-person';

  const areFeetHidden = placement.framing === 'full-body' && !isInView(pose, 'ankle');
  const isHeadHidden = !isInView(pose, 'ear');
  if (!isInView(pose, tracking.keyJoint) || (areFeetHidden && isHeadHidden)) return 'too-close';
  if (Math.abs(frame.gravity?.x ?? 0) > MAX_SIDEWAYS_GRAVITY) return 'rotation-locked';
  if (areFeetHidden) return 'feet-hidden';
  if (isHeadHidden) return 'head-hidden';

  const view = classifyCameraView(pose.worldLandmarks);
  if (placement.view === 'side' && view === 'front') return 'turn-sideways';
  if (placement.view === 'front' && view === 'side') return 'face-camera';
  return assessPosition(frame, pose);
}

/** Any other status is advice: reps still count, although fewer form rules may apply. */
export function preventsCounting(status: FramingStatus): boolean {
  return status === 'phone-moving' || status === 'no-person' || status === 'too-close';
}
