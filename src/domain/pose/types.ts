export interface Vector2 {
  x: number;
  y: number;
}

export interface Vector3 extends Vector2 {
  z: number;
}

/** `x` and `y` are fractions of the upright, unmirrored image. `visibility` is 0 to 1. */
export interface ImageLandmark extends Vector2 {
  visibility: number;
}

export interface Pose {
  landmarks: ImageLandmark[];
  /** Metres from the hip midpoint, in camera axes: x right, y down, z away from the camera. */
  worldLandmarks: Vector3[];
}

export interface PoseFrame {
  /** Monotonic camera time. Only differences between frames have meaning. */
  timestampMs: number;
  imageWidth: number;
  imageHeight: number;
  /** Null when no person is detected. */
  pose: Pose | null;
  /** Unit gravity vector in camera axes. A level camera is assumed when it is absent. */
  gravity?: Vector3;
}

/** The user's own left or right. */
export type BodySide = 'left' | 'right';
