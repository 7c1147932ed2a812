import type { Point3 } from '../../../src/domain/demonstration/skeleton';
import { createCapsule, type Field } from './fields';
import { getJoint, type JointName } from './joints';

interface Finger {
  /** From the knuckle to the tip. */
  bones: JointName[];
  field: Field;
}

const THUMB_RADII = [0.02, 0.0125, 0.0108, 0.009];
const FINGER_RADII = [0.0108, 0.0098, 0.0088, 0.0077];

function createFinger(number: 1 | 2 | 3 | 4 | 5, tip: Point3, radii: number[]): Finger {
  const bones = ([1, 2, 3] as const).map((segment) => `finger${number}_${segment}` as const);
  const points = [...bones.map((bone) => getJoint(bone).toArray()), tip];
  const [proximal, middle, distal] = bones.map((_, index) =>
    createCapsule(points[index], points[index + 1], radii[index], radii[index + 1]),
  );
  return { bones, field: (point) => Math.min(proximal(point), middle(point), distal(point)) };
}

export const THUMB = createFinger(1, [0.5162, 1.076, 0.3444], THUMB_RADII);

export const FINGERS = [
  THUMB,
  createFinger(2, [0.5914, 1.031, 0.376], FINGER_RADII),
  createFinger(3, [0.6115, 1.0077, 0.3613], FINGER_RADII),
  createFinger(4, [0.6209, 0.9949, 0.3306], FINGER_RADII),
  createFinger(5, [0.6214, 0.9915, 0.2929], FINGER_RADII),
];
