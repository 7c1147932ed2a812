/** Soft shadows from capsules that approximate the body. Shadow maps would need render targets. */
import {
  BONE_INDEX,
  BONE_SIDES,
  type BoneName,
  type SkeletonPose,
} from '../../../domain/demonstration/skeleton';

type Capsule = [start: BoneName, end: BoneName, radius: number];

const CAPSULES: Capsule[] = [
  ['pelvis', 'neck', 0.11],
  ...BONE_SIDES.flatMap((side): Capsule[] => [
    [`thigh${side}`, `shin${side}`, 0.07],
    [`shin${side}`, `foot${side}`, 0.048],
    [`foot${side}`, `toes${side}`, 0.042],
    [`upperArm${side}`, `forearm${side}`, 0.05],
    [`forearm${side}`, `hand${side}`, 0.035],
    [`hand${side}`, `finger3_2${side}`, 0.028],
  ]),
];

/** Two vec4 values for each capsule: the start with the radius, then the end. */
const FLOATS_PER_CAPSULE = 8;

export function createCapsuleBuffer(): Float32Array {
  return new Float32Array(CAPSULES.length * FLOATS_PER_CAPSULE);
}

export function writeCapsules({ positions }: SkeletonPose, buffer: Float32Array): void {
  CAPSULES.forEach(([start, end, radius], index) => {
    const offset = index * FLOATS_PER_CAPSULE;
    for (let axis = 0; axis < 3; axis += 1) {
      buffer[offset + axis] = positions[BONE_INDEX[start] * 3 + axis];
      buffer[offset + 4 + axis] = positions[BONE_INDEX[end] * 3 + axis];
    }
    buffer[offset + 3] = radius;
  });
}

/** Both functions take world coordinates and return 1 in the open, falling toward 0 in shadow. */
export const OCCLUSION_GLSL = /* glsl */ `
uniform vec4 capsules[${CAPSULES.length * 2}];

vec3 getOffsetToCapsule(int index, vec3 point) {
  vec3 start = capsules[index * 2].xyz;
  vec3 axis = capsules[index * 2 + 1].xyz - start;
  return start + axis * clamp(dot(point - start, axis) / dot(axis, axis), 0.0, 1.0) - point;
}

float calculateContactVisibility(vec3 point) {
  float visibility = 1.0;
  for (int index = 0; index < ${CAPSULES.length}; index++) {
    vec3 offset = getOffsetToCapsule(index, point) / capsules[index * 2].w;
    visibility *= 1.0 - 0.95 / (1.0 + pow(dot(offset, offset) / 3.2, 1.25));
  }
  return visibility;
}

// A limb's own capsule lies behind its normals, so it casts no shadow on that limb.
float calculateSelfVisibility(vec3 point, vec3 normal) {
  float visibility = 1.0;
  for (int index = 0; index < ${CAPSULES.length}; index++) {
    vec3 offset = getOffsetToCapsule(index, point) / capsules[index * 2].w;
    float squaredDistance = max(dot(offset, offset), 0.01);
    float facing = max(dot(normal, offset), 0.0) * inversesqrt(squaredDistance);
    visibility *= 1.0 - 0.9 * facing / (1.0 + squaredDistance / 3.0);
  }
  return visibility;
}
`;
