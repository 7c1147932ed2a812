import { LANDMARK_INDEX } from '../pose/landmarks';
import { PoseSmoother } from '../pose/PoseSmoother';
import type { PoseFrame } from '../pose/types';
import { createBodyFrame, type BodyFrame } from './bodyFrame';

const CONTINUITY_TIMEOUT_MS = 1000;
/** As a fraction of the image. Smaller detections are furniture or distant people. */
const MIN_TORSO_LENGTH = 0.06;

/** Turns raw poses into smoothed frames of one person. */
export class SubjectTracker {
  private smoother = new PoseSmoother();
  private lastSeenMs = -Infinity;

  /** Returns null when `frame` does not show the person. */
  trackSubject(frame: PoseFrame): BodyFrame | null {
    if (!frame.pose) return null;
    const shoulder = frame.pose.landmarks[LANDMARK_INDEX.shoulder.left];
    const hip = frame.pose.landmarks[LANDMARK_INDEX.hip.right];
    if (Math.hypot(shoulder.x - hip.x, shoulder.y - hip.y) < MIN_TORSO_LENGTH) return null;
    if (frame.timestampMs - this.lastSeenMs > CONTINUITY_TIMEOUT_MS) this.smoother = new PoseSmoother();
    this.lastSeenMs = frame.timestampMs;
    return createBodyFrame(frame, this.smoother.smoothPose(frame.pose, frame.timestampMs));
  }
}
