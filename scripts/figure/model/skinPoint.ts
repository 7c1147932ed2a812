import { Quaternion, Vector3, Vector4 } from 'three';

import {
  DUAL_QUATERNION_SHARE,
  FLOATS_PER_BONE,
} from '../../../src/components/demonstration/scene/dualQuaternions';
import type { Influence } from './skinWeights';

interface SkinnedPoint {
  position: Vector3;
  rotation: Quaternion;
}

function transformPoint(real: Vector4, dual: Vector4, point: Vector3): Vector3 {
  const rotation = new Quaternion(...real);
  const { x, y, z } = new Quaternion(...dual).multiply(rotation.clone().conjugate());
  return point
    .clone()
    .applyQuaternion(rotation)
    .addScaledVector(new Vector3(x, y, z), 2);
}

/** Repeats the skinning in BODY_VERTEX_SHADER. `bones` comes from `writeDualQuaternions`. */
export function skinPoint(point: Vector3, influences: Influence[], bones: Float32Array): SkinnedPoint {
  const firstRotation = new Vector4().fromArray(bones, influences[0].boneIndex * FLOATS_PER_BONE);
  const linearPosition = new Vector3();
  const real = new Vector4(0, 0, 0, 0);
  const dual = new Vector4(0, 0, 0, 0);
  for (const { boneIndex, weight } of influences) {
    const boneReal = new Vector4().fromArray(bones, boneIndex * FLOATS_PER_BONE);
    const boneDual = new Vector4().fromArray(bones, boneIndex * FLOATS_PER_BONE + 4);
    linearPosition.addScaledVector(transformPoint(boneReal, boneDual, point), weight);
    const signedWeight = boneReal.dot(firstRotation) < 0 ? -weight : weight;
    real.addScaledVector(boneReal, signedWeight);
    dual.addScaledVector(boneDual, signedWeight);
  }
  dual.divideScalar(real.length());
  real.normalize();
  return {
    position: linearPosition.lerp(transformPoint(real, dual, point), DUAL_QUATERNION_SHARE),
    rotation: new Quaternion(...real),
  };
}
