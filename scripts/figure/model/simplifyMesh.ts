import { MeshoptSimplifier } from 'meshoptimizer';

import { BONES } from '../../../src/domain/demonstration/skeleton';
import { calculateSum } from '../../../src/domain/math';
import type { FigureMesh, FigureVertex } from './buildFigureMesh';

/** Adjacent bones are in different groups, so a group's total weight changes across every joint. */
const BONE_GROUPS = [
  /^(thigh|upperArmTwist|thorax)/,
  /^(shin|forearm[LR]|scapula|lumbar|head)/,
  /^(foot|hand|upperArm[LR]|finger._2)/,
];

/** The order matches `getAttributes`. Without the bone groups, the edge loops at the joints collapse. */
const ATTRIBUTE_WEIGHTS = [0.25, 0.25, 0.25, 0.6, 0.8, 0.8, 0.8, 0.25, 0.25, 0.25];

function getAttributes({ normal, outlineDistance, influences, corrective }: FigureVertex): number[] {
  const groupWeights = BONE_GROUPS.map((pattern) =>
    calculateSum(
      influences.filter(({ boneIndex }) => pattern.test(BONES[boneIndex].name)).map(({ weight }) => weight),
    ),
  );
  return [...normal, Math.min(outlineDistance, 0.5), ...groupWeights, ...corrective.normalChange];
}

export async function simplifyMesh(
  { vertices, indices }: FigureMesh,
  triangleCount: number,
): Promise<FigureMesh> {
  await MeshoptSimplifier.ready;
  const [simplifiedIndices] = MeshoptSimplifier.simplifyWithAttributes(
    new Uint32Array(indices),
    new Float32Array(vertices.flatMap((vertex) => vertex.position.toArray())),
    3,
    new Float32Array(vertices.flatMap(getAttributes)),
    ATTRIBUTE_WEIGHTS.length,
    ATTRIBUTE_WEIGHTS,
    null,
    triangleCount * 3,
    1,
  );
  const newIndexByOldIndex = new Map<number, number>();
  const newIndices = Array.from(simplifiedIndices, (oldIndex) => {
    const newIndex = newIndexByOldIndex.get(oldIndex) ?? newIndexByOldIndex.size;
    newIndexByOldIndex.set(oldIndex, newIndex);
    return newIndex;
  });
  return {
    vertices: [...newIndexByOldIndex.keys()].map((oldIndex) => vertices[oldIndex]),
    indices: newIndices,
  };
}
