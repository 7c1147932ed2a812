import { BONE_COUNT, BONES, type SkeletonPose } from '../../../domain/demonstration/skeleton';

export const FLOATS_PER_BONE = 8;

/** Linear skinning collapses a bent joint and dual quaternions inflate it, so the two are blended. */
export const DUAL_QUATERNION_SHARE = 0.55;

/** Writes each bone's bind-to-world transform to `buffer` as a dual quaternion. It allocates nothing. */
export function writeDualQuaternions({ positions, rotations }: SkeletonPose, buffer: Float32Array): void {
  for (let bone = 0; bone < BONE_COUNT; bone += 1) {
    const x = rotations[bone * 4];
    const y = rotations[bone * 4 + 1];
    const z = rotations[bone * 4 + 2];
    const w = rotations[bone * 4 + 3];
    // With position p, bind position b and rotation q, the dual part is (p q - q b) / 2.
    const bind = BONES[bone].bindPosition;
    const deltaX = positions[bone * 3] - bind[0];
    const deltaY = positions[bone * 3 + 1] - bind[1];
    const deltaZ = positions[bone * 3 + 2] - bind[2];
    const sumX = positions[bone * 3] + bind[0];
    const sumY = positions[bone * 3 + 1] + bind[1];
    const sumZ = positions[bone * 3 + 2] + bind[2];

    const offset = bone * FLOATS_PER_BONE;
    buffer[offset] = x;
    buffer[offset + 1] = y;
    buffer[offset + 2] = z;
    buffer[offset + 3] = w;
    buffer[offset + 4] = (w * deltaX + sumY * z - sumZ * y) / 2;
    buffer[offset + 5] = (w * deltaY + sumZ * x - sumX * z) / 2;
    buffer[offset + 6] = (w * deltaZ + sumX * y - sumY * x) / 2;
    buffer[offset + 7] = -(deltaX * x + deltaY * y + deltaZ * z) / 2;
  }
}
