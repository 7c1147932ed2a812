import { measureDirection, measureDistance } from '../../src/domain/cameraSet/overlayGeometry';
import { calculateSum } from '../../src/domain/math';
import { BODY_SIDES, LANDMARK_INDEX, type LandmarkName } from '../../src/domain/pose/landmarks';
import type { BodySide, Pose, Vector3 } from '../../src/domain/pose/types';
import { getCenterPoint } from '../../src/domain/tracking/bodyFrame';
import type { SceneLayout } from './SyntheticScene';

const NEAR_COLORS = { skin: '#C68B66', shirt: '#E2604A', leggings: '#27324A', shoes: '#F4F4F2' };
const FAR_COLORS = { skin: '#AA7352', shirt: '#C44F3B', leggings: '#1A2234', shoes: '#D2D3D4' };
const HAIR_COLOR = '#33241D';
/** A limb this many metres behind its opposite is shaded. */
const SHADING_DEPTH = 0.08;
const NOSE_INDEX = 0;
const FINGER_INDEX = { left: 19, right: 20 };

/** A tapered capsule. Points are in pixels, with `z` and the radii in metres. */
type Capsule = [color: string, start: Vector3, startRadius: number, end: Vector3, endRadius: number];

interface BodyPart {
  depth: number;
  capsules: Capsule[];
}

function interpolatePoints(a: Vector3, b: Vector3, fraction: number): Vector3 {
  return {
    x: a.x + (b.x - a.x) * fraction,
    y: a.y + (b.y - a.y) * fraction,
    z: a.z + (b.z - a.z) * fraction,
  };
}

function createLimbs(points: Vector3[], side: BodySide): BodyPart[] {
  const getPoint = (name: LandmarkName): Vector3 => points[LANDMARK_INDEX[name][side]];
  const [shoulder, elbow, wrist] = [getPoint('shoulder'), getPoint('elbow'), getPoint('wrist')];
  const [hip, knee, ankle] = [getPoint('hip'), getPoint('knee'), getPoint('ankle')];
  const isFar = shoulder.z - getCenterPoint(points, 'shoulder').z > SHADING_DEPTH;
  const { skin, shirt, leggings, shoes } = isFar ? FAR_COLORS : NEAR_COLORS;
  const leg: Capsule[] = [
    [shoes, getPoint('heel'), 0.04, getPoint('toe'), 0.035],
    [shoes, ankle, 0.045, getPoint('toe'), 0.035],
    [leggings, knee, 0.062, interpolatePoints(knee, ankle, 0.92), 0.038],
    [leggings, hip, 0.095, knee, 0.062],
  ];
  const arm: Capsule[] = [
    [skin, shoulder, 0.052, elbow, 0.042],
    [shirt, shoulder, 0.062, interpolatePoints(shoulder, elbow, 0.35), 0.056],
    [skin, elbow, 0.042, wrist, 0.028],
    [skin, wrist, 0.028, points[FINGER_INDEX[side]], 0.035],
  ];
  return [
    { depth: isFar ? 2 : 1, capsules: leg },
    { depth: isFar ? 3 : -1, capsules: arm },
  ];
}

function createTrunk(points: Vector3[]): BodyPart {
  const { skin, shirt } = NEAR_COLORS;
  const [neck, pelvis, head] = (['shoulder', 'hip', 'ear'] as const).map((name) =>
    getCenterPoint(points, name),
  );
  const waist = interpolatePoints(pelvis, neck, 0.22);
  const flanks = BODY_SIDES.map((side): Capsule => {
    const shoulder = points[LANDMARK_INDEX.shoulder[side]];
    const hip = points[LANDMARK_INDEX.hip[side]];
    const chest = interpolatePoints(interpolatePoints(shoulder, neck, 0.5), pelvis, 0.1);
    return [shirt, chest, 0.105, interpolatePoints(hip, neck, 0.24), 0.09];
  });
  const crown = interpolatePoints(neck, head, 1.12);
  const face = interpolatePoints(head, points[NOSE_INDEX], 0.2);
  return {
    depth: 0,
    capsules: [
      [skin, neck, 0.052, head, 0.046],
      [shirt, interpolatePoints(neck, pelvis, 0.16), 0.115, waist, 0.105],
      ...flanks,
      [HAIR_COLOR, crown, 0.094, head, 0.09],
      [skin, face, 0.08, interpolatePoints(face, neck, 0.2), 0.066],
    ],
  };
}

/** Draws a solid body around the landmarks of `pose`. */
export function drawAthlete(context: CanvasRenderingContext2D, pose: Pose, layout: SceneLayout): void {
  const { landmarks, worldLandmarks } = pose;
  const points = landmarks.map(({ x, y }, index) => ({
    x: x * layout.width,
    y: y * layout.height,
    z: worldLandmarks[index].z,
  }));
  const measureSpread = (cloud: Vector3[]): number =>
    calculateSum(cloud.map((point) => measureDistance(point, getCenterPoint(cloud, 'hip'))));
  const pixelsPerMetre = measureSpread(points) / measureSpread(worldLandmarks);

  const parts = [createTrunk(points), ...BODY_SIDES.flatMap((side) => createLimbs(points, side))];
  const capsules = parts.sort((a, b) => b.depth - a.depth).flatMap((part) => part.capsules);
  for (const [color, start, startRadius, end, endRadius] of capsules) {
    const normalRadians = measureDirection(start, end) + Math.PI / 2;
    context.fillStyle = color;
    context.beginPath();
    context.arc(start.x, start.y, startRadius * pixelsPerMetre, normalRadians, normalRadians + Math.PI);
    context.arc(end.x, end.y, endRadius * pixelsPerMetre, normalRadians + Math.PI, normalRadians);
    context.fill();
  }
}
