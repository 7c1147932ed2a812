/**
 * The figure's skeleton. Metres; +Y is up, +Z is forward and +X is the figure's left. The figure is
 * 1.80 m tall and is bound in an A-pose, in which every bone's rotation is the identity.
 */
import type { Vector3 } from '../pose/types';

export type Point3 = readonly [x: number, y: number, z: number];

const CENTER_JOINTS = {
  pelvis: { parent: null, position: [0, 0.98, 0] },
  lumbar: { parent: 'pelvis', position: [0, 1.07, -0.01] },
  thorax: { parent: 'lumbar', position: [0, 1.19, -0.01] },
  chest: { parent: 'thorax', position: [0, 1.33, -0.03] },
  neck: { parent: 'chest', position: [0, 1.54, 0.01] },
  head: { parent: 'neck', position: [0, 1.64, 0.04] },
} as const;

/** The left side; the right side mirrors it in X. `finger1` is the thumb. */
const SIDE_JOINTS = {
  clavicle: { parent: 'chest', position: [0.025, 1.47, 0.03] },
  scapula: { parent: 'clavicle', position: [0.12, 1.48, 0.02] },
  upperArm: { parent: 'scapula', position: [0.205, 1.44, 0.02] },
  upperArmTwist: { parent: 'upperArm', position: [0.2975, 1.3375, 0.02] },
  forearm: { parent: 'upperArmTwist', position: [0.39, 1.235, 0.02] },
  forearmTwist: { parent: 'forearm', position: [0.4575, 1.1675, 0.1175] },
  hand: { parent: 'forearmTwist', position: [0.525, 1.1, 0.215] },
  finger1_1: { parent: 'hand', position: [0.5209, 1.0949, 0.2451] },
  finger1_2: { parent: 'finger1_1', position: [0.5161, 1.0855, 0.2895] },
  finger1_3: { parent: 'finger1_2', position: [0.5145, 1.0807, 0.3209] },
  finger2_1: { parent: 'hand', position: [0.5609, 1.0672, 0.3074] },
  finger2_2: { parent: 'finger2_1', position: [0.5746, 1.0509, 0.3382] },
  finger2_3: { parent: 'finger2_2', position: [0.5838, 1.04, 0.3588] },
  finger3_1: { parent: 'hand', position: [0.5719, 1.054, 0.2949] },
  finger3_2: { parent: 'finger3_1', position: [0.5897, 1.0332, 0.3248] },
  finger3_3: { parent: 'finger3_2', position: [0.6016, 1.0193, 0.3447] },
  finger4_1: { parent: 'hand', position: [0.5794, 1.0444, 0.2774] },
  finger4_2: { parent: 'finger4_1', position: [0.5981, 1.0221, 0.3013] },
  finger4_3: { parent: 'finger4_2', position: [0.6105, 1.0073, 0.3173] },
  finger5_1: { parent: 'hand', position: [0.5841, 1.0378, 0.2584] },
  finger5_2: { parent: 'finger5_1', position: [0.6009, 1.017, 0.2739] },
  finger5_3: { parent: 'finger5_2', position: [0.6121, 1.0031, 0.2843] },
  thigh: { parent: 'pelvis', position: [0.105, 0.965, 0.01] },
  shin: { parent: 'thigh', position: [0.15, 0.53, 0.025] },
  foot: { parent: 'shin', position: [0.205, 0.075, 0.01] },
  toes: { parent: 'foot', position: [0.205, 0.025, 0.155] },
} as const;

export const BONE_SIDES = ['L', 'R'] as const;
export type BoneSide = (typeof BONE_SIDES)[number];
export type CenterBoneName = keyof typeof CENTER_JOINTS;
export type SideBoneName = keyof typeof SIDE_JOINTS;
export type BoneName = CenterBoneName | `${SideBoneName}${BoneSide}`;

interface Bone {
  name: BoneName;
  parent: BoneName | null;
  /** The joint at which the bone starts, in the bind pose. */
  bindPosition: Point3;
}

/** Appends `side` to `name`, unless the bone lies on the centre line. */
export function getBoneName(name: CenterBoneName | SideBoneName, side: BoneSide): BoneName {
  return (name in CENTER_JOINTS ? name : name + side) as BoneName;
}

function createSideBones(side: BoneSide): Bone[] {
  return Object.entries(SIDE_JOINTS).map(([name, { parent, position }]) => ({
    name: getBoneName(name as SideBoneName, side),
    parent: getBoneName(parent, side),
    bindPosition: [side === 'L' ? position[0] : -position[0], position[1], position[2]],
  }));
}

/** Parents precede their children. */
export const BONES: readonly Bone[] = [
  ...Object.entries(CENTER_JOINTS).map(([name, { parent, position }]) => ({
    name: name as CenterBoneName,
    parent,
    bindPosition: position,
  })),
  ...BONE_SIDES.flatMap(createSideBones),
];

export const BONE_COUNT = BONES.length;

export const BONE_INDEX = Object.fromEntries(BONES.map((bone, index) => [bone.name, index])) as Record<
  BoneName,
  number
>;

export const BIND_POSITIONS = Object.fromEntries(
  BONES.map((bone) => [bone.name, bone.bindPosition]),
) as Record<BoneName, Point3>;

/** World-space transforms in the order of `BONES`. The solver writes them and the renderer reads them. */
export interface SkeletonPose {
  /** x, y, z of each bone's joint. */
  positions: Float32Array;
  /** x, y, z, w of the unit quaternion that turns each bone from its bind orientation. */
  rotations: Float32Array;
}

/** Returns a new buffer that holds the bind pose. */
export function createSkeletonPose(): SkeletonPose {
  return {
    positions: new Float32Array(BONES.flatMap((bone) => bone.bindPosition)),
    rotations: new Float32Array(BONES.flatMap(() => [0, 0, 0, 1])),
  };
}

export function createVector(point: Point3): Vector3 {
  return { x: point[0], y: point[1], z: point[2] };
}
