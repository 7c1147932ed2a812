import type { Demonstration } from '../../../domain/demonstration/Demonstration';
import { BONE_INDEX, BONE_SIDES, type BoneName } from '../../../domain/demonstration/skeleton';
import type { Prop } from '../../../domain/demonstration/types';
import type { Viewpoint } from '../viewpoint';
import { MathUtils, Quaternion, Sphere, Vector3, type PerspectiveCamera } from './threeModule';

/** The range is tight because Android gives the canvas a 16-bit depth buffer. */
export const CAMERA_OPTIONS = { fov: 24, near: 1, far: 16 };

const JOINT_RADII: [BoneName, number][] = [
  ['pelvis', 0.16],
  ...BONE_SIDES.flatMap((side): [BoneName, number][] => [
    [`upperArm${side}`, 0.09],
    [`forearm${side}`, 0.06],
    [`finger3_3${side}`, 0.05],
    [`shin${side}`, 0.08],
    [`foot${side}`, 0.09],
    [`toes${side}`, 0.07],
  ]),
];
const SKULL = new Sphere(new Vector3(0, 0.06, 0.02), 0.115);
const DUMBBELL_RADIUS = 0.13;
const CYCLE_SAMPLE_COUNT = 24;

/** Returns spheres that enclose the figure and its dumbbells at `seconds`. */
export function getFigureSpheres(demonstration: Demonstration, seconds: number): Sphere[] {
  const { pose, dumbbells } = demonstration.solveFrame(seconds);
  const getJoint = (name: BoneName): Vector3 => new Vector3().fromArray(pose.positions, BONE_INDEX[name] * 3);
  const skull = SKULL.clone();
  skull.center
    .applyQuaternion(new Quaternion().fromArray(pose.rotations, BONE_INDEX.head * 4))
    .add(getJoint('head'));
  return [
    skull,
    ...JOINT_RADII.map(([name, radius]) => new Sphere(getJoint(name), radius)),
    ...dumbbells.map(({ position }) => new Sphere(new Vector3().copy(position), DUMBBELL_RADIUS)),
  ];
}

export function getPropCorners({ center, size }: Prop): Sphere[] {
  const bottom = Math.min(center.y - size.y / 2, 0);
  const heights = [bottom, center.y + size.y / 2];
  return [-0.5, 0.5].flatMap((x) =>
    [-0.5, 0.5].flatMap((z) =>
      heights.map((y) => new Sphere(new Vector3(center.x + x * size.x, y, center.z + z * size.z), 0)),
    ),
  );
}

/** Returns spheres that enclose the props and the whole movement, so that the camera can hold still. */
export function getMovementSpheres(demonstration: Demonstration): Sphere[] {
  const samples = Array.from({ length: CYCLE_SAMPLE_COUNT }, (_, index) =>
    getFigureSpheres(demonstration, (index / CYCLE_SAMPLE_COUNT) * demonstration.durationSeconds),
  );
  // A mat is much longer than a sitting figure, so it may run out of view.
  const props = demonstration.props.filter((prop) => prop.kind !== 'mat');
  return [...samples.flat(), ...props.flatMap(getPropCorners)];
}

/** Returns the camera's offset along `axis` and along `back` at which `spheres` just fit that axis. */
function fitAxis(
  spheres: Sphere[],
  axis: Vector3,
  back: Vector3,
  slope: number,
): { center: number; depth: number } {
  let positiveReach = -Infinity;
  let negativeReach = -Infinity;
  for (const { center, radius } of spheres) {
    const offset = center.dot(axis);
    const padding = slope * center.dot(back) + radius;
    positiveReach = Math.max(positiveReach, padding + offset);
    negativeReach = Math.max(negativeReach, padding - offset);
  }
  return {
    center: (positiveReach - negativeReach) / 2,
    depth: (positiveReach + negativeReach) / (2 * slope),
  };
}

/** Moves `camera` so that `spheres` span `fillFraction` of the view, then applies the viewpoint's zoom. */
export function frameSpheres(
  camera: PerspectiveCamera,
  spheres: Sphere[],
  viewpoint: Viewpoint,
  fillFraction = 0.9,
): void {
  const { yawDegrees, pitchDegrees, zoom, cropX, cropY } = viewpoint;
  camera.rotation.set(-MathUtils.degToRad(pitchDegrees), MathUtils.degToRad(yawDegrees), 0, 'YXZ');
  const right = new Vector3(1, 0, 0).applyQuaternion(camera.quaternion);
  const up = new Vector3(0, 1, 0).applyQuaternion(camera.quaternion);
  const back = new Vector3(0, 0, 1).applyQuaternion(camera.quaternion);
  const { aspect } = camera;
  const slope = Math.tan(MathUtils.degToRad(camera.fov / 2)) * fillFraction;
  const horizontal = fitAxis(spheres, right, back, slope * aspect);
  const vertical = fitAxis(spheres, up, back, slope);
  camera.position
    .copy(back.multiplyScalar(Math.max(horizontal.depth, vertical.depth)))
    .addScaledVector(right, horizontal.center)
    .addScaledVector(up, vertical.center);
  camera.setViewOffset(aspect, 1, cropX * aspect, cropY, aspect / zoom, 1 / zoom);
}
