import type { FaultId } from '../exercises/faults';
import type { Vector3 } from '../pose/types';
import type { Posture } from './posture';
import type { SkeletonPose } from './skeleton';

/** An axis-aligned box. A bench's box is its pad, a bar is a cylinder along X, and a mat's top is the floor. */
export interface Prop {
  kind: 'mat' | 'bench' | 'wall' | 'bar';
  center: Vector3;
  size: Vector3;
}

export interface Dumbbell {
  /** The middle of the handle. */
  position: Vector3;
  /** A unit vector along the handle. */
  axis: Vector3;
}

/** `pair` is one dumbbell in each hand. `single` hangs by its upper plate from both palms. */
export type DumbbellGrip = 'pair' | 'single';

/** Yaw 0 faces the figure and 90 faces its left side. Positive pitch looks down. */
export interface CameraAngle {
  yawDegrees: number;
  pitchDegrees: number;
}

/** A hand or foot is planted between two keyframes that give it the same target. */
export interface Keyframe {
  posture: Posture;
  /** 0 to 1. */
  effort: number;
  /** Time spent still in `posture`. */
  pauseSeconds?: number;
  /** Time from the end of the pause to the next keyframe. The last keyframe leads to the first. */
  moveSeconds: number;
  /** The effort halfway to the next keyframe, where it is not between the two keyframes' efforts. */
  moveEffort?: number;
  /** Marks the turning point of the movement. */
  isPeak?: boolean;
  /** Marks the posture that shows a mistake most clearly, where it is not the peak. */
  isMistakePeak?: boolean;
}

export interface SceneSetup {
  camera: CameraAngle;
  /** Replaces the camera's yaw for mistakes that it would hide. */
  mistakeYawDegrees?: Partial<Record<FaultId, number>>;
  /** The time of correct form's still image, where the peak would hide the working muscles. */
  posterSeconds?: number;
  props?: readonly Prop[];
  dumbbells?: DumbbellGrip;
  /** Plays the keyframes twice in each loop, mirrored the second time. */
  alternatesSides?: boolean;
}

export interface Movement extends SceneSetup {
  /** Returns one rep, or one breath of a hold: correct, or with the mistake `faultId`. */
  createKeyframes(faultId?: FaultId): Keyframe[];
}

export interface DemonstrationFrame {
  pose: SkeletonPose;
  /** 0 to 1. */
  effort: number;
  dumbbells: Dumbbell[];
  /** The joints at fault. Empty for correct form. */
  markers: Vector3[];
}
