import { readFileSync } from 'node:fs';

import { Matrix4, Quaternion } from 'three';

import { MODEL_PATH } from '../scripts/figure/paths';
import { parseBodyGeometry } from '../src/components/demonstration/scene/parseBodyGeometry';
import { BONES } from '../src/domain/demonstration/skeleton';

/** Every third vertex still samples the skin about every 2 cm. */
const VERTEX_STRIDE = 3;

function createBoneMatrices({ positions, rotations }) {
  return BONES.map(
    ({ bindPosition: [x, y, z] }, index) =>
      new Matrix4()
        .makeRotationFromQuaternion(new Quaternion().fromArray(rotations, index * 4))
        .setPosition(positions[index * 3], positions[index * 3 + 1], positions[index * 3 + 2])
        .multiply(new Matrix4().makeTranslation(-x, -y, -z)).elements,
  );
}

function skinVertex({ x, y, z, influences, boneName }, matrices) {
  const skinned = { x: 0, y: 0, z: 0, boneName };
  for (const { boneIndex, weight } of influences) {
    const matrix = matrices[boneIndex];
    skinned.x += weight * (matrix[0] * x + matrix[4] * y + matrix[8] * z + matrix[12]);
    skinned.y += weight * (matrix[1] * x + matrix[5] * y + matrix[9] * z + matrix[13]);
    skinned.z += weight * (matrix[2] * x + matrix[6] * y + matrix[10] * z + matrix[14]);
  }
  return skinned;
}

/** Returns a function that poses the shipped model by linear skinning. Each vertex names its main bone. */
export function loadFigureSkin() {
  const geometry = parseBodyGeometry(new Uint8Array(readFileSync(MODEL_PATH)).buffer);
  const { position, joints_0: skinIndex, weights_0: skinWeight } = geometry.attributes;
  const vertices = [];
  for (let index = 0; index < position.count; index += VERTEX_STRIDE) {
    const influences = [0, 1, 2, 3]
      .map((slot) => ({
        boneIndex: skinIndex.getComponent(index, slot),
        weight: skinWeight.getComponent(index, slot),
      }))
      .filter(({ weight }) => weight > 0);
    const boneName = BONES[influences[0].boneIndex].name;
    vertices.push({
      x: position.getX(index),
      y: position.getY(index),
      z: position.getZ(index),
      influences,
      boneName,
    });
  }
  return (pose) => {
    const matrices = createBoneMatrices(pose);
    return vertices.map((vertex) => skinVertex(vertex, matrices));
  };
}
