/** A side-view figure posed by segment angles, for tests that need an exact joint angle or an unusual movement. */
import { DEGREES_PER_RADIAN } from '../src/domain/pose/geometry';

/** Degrees clockwise from straight up. */
export const STANDING = { shin: 0, thigh: 0, torso: 0, upperArm: 180, forearm: 175 };

export function createSquatPose(kneeAngleDegrees) {
  const flexion = 180 - kneeAngleDegrees;
  return { ...STANDING, shin: 0.3 * flexion, thigh: -0.7 * flexion, torso: 0.3 * flexion };
}

function extendSegment(origin, degrees, length) {
  const radians = degrees / DEGREES_PER_RADIAN;
  return { x: origin.x + length * Math.sin(radians), y: origin.y - length * Math.cos(radians) };
}

export function createStickFrame(angles, index) {
  const ankle = { x: 0, y: 0 };
  const knee = extendSegment(ankle, angles.shin, 0.42);
  const hip = extendSegment(knee, angles.thigh, 0.42);
  const shoulder = extendSegment(hip, angles.torso, 0.5);
  const elbow = extendSegment(shoulder, angles.upperArm, 0.28);
  const wrist = extendSegment(elbow, angles.forearm, 0.25);
  const pairedJoints = [shoulder, elbow, wrist, wrist, wrist, wrist, hip, knee, ankle, ankle, ankle];
  const points = [
    ...Array(11).fill(extendSegment(shoulder, angles.torso, 0.2)),
    ...pairedJoints.flatMap((point) => [point, point]),
  ];
  return {
    timestampMs: (index * 1000) / 30,
    imageWidth: 640,
    imageHeight: 640,
    pose: {
      landmarks: points.map(({ x, y }) => ({ x: 0.3 + x / 3, y: 0.8 + y / 3, visibility: 0.99 })),
      worldLandmarks: points.map(({ x, y }, landmarkIndex) => ({
        x: x - hip.x,
        y: y - hip.y,
        z: landmarkIndex % 2 ? 0.15 : -0.15,
      })),
    },
  };
}

/** Eases through `keyframes` at 30 fps, one second each. */
export function animateStickFigure(keyframes) {
  const poses = keyframes.slice(1).flatMap((end, keyframeIndex) =>
    Array.from({ length: 30 }, (_, frameIndex) => {
      const progress = Math.sin((Math.PI * frameIndex) / 60) ** 2;
      const entries = Object.entries(keyframes[keyframeIndex]);
      return Object.fromEntries(
        entries.map(([name, start]) => [name, start + (end[name] - start) * progress]),
      );
    }),
  );
  return poses.map(createStickFrame);
}
