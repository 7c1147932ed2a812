/**
 * Skinning alone inflates the armpit of a raised arm and folds the hip of a deep squat. Each of those
 * poses is relaxed and sculpted here, and the shader blends the difference in as the joint bends.
 */
import { MathUtils, Quaternion, Vector3 } from 'three';

import {
  FLOATS_PER_BONE,
  writeDualQuaternions,
} from '../../../src/components/demonstration/scene/dualQuaternions';
import { Demonstration } from '../../../src/domain/demonstration/Demonstration';
import {
  BONE_COUNT,
  BONE_INDEX,
  type BoneName,
  type Point3,
} from '../../../src/domain/demonstration/skeleton';
import type { ExerciseId } from '../../../src/domain/exercises/catalogue';
import { mirrorToLeft } from './joints';
import { calculateCentroid, calculateNormals, findNeighbors, type TriangleMesh } from './mesh';
import { skinPoint } from './skinPoint';
import { calculateInfluences } from './skinWeights';

export interface Corrective {
  /** Relative to the trunk, so that it does not turn with the limb's twist. */
  offset: Vector3;
  /** In the bind orientation. */
  normalChange: Vector3;
}

/** Its effect falls from full at `center`, a left-side bind position, to none at `radius`. */
interface Brush {
  center: Point3;
  radius: number;
  /** 0 to 1. */
  smoothing?: number;
  /** Moves the posed surface, in metres. */
  offset?: Point3;
}

const SMOOTHING_PASS_COUNT = 240;

const OVERHEAD_BRUSHES: Brush[] = [
  // The fold between the deltoid and the neck.
  { center: [0.19, 1.49, 0.02], radius: 0.11, smoothing: 1 },
  { center: [0.245, 1.465, 0.02], radius: 0.1, offset: [-0.008, 0.024, 0.006] },
  // The side of the chest.
  { center: [0.19, 1.375, 0.01], radius: 0.17, smoothing: 0.25, offset: [-0.028, 0.01, 0] },
  // The hollow of the armpit.
  { center: [0.205, 1.36, 0.04], radius: 0.12, smoothing: 0.7, offset: [-0.01, 0.004, -0.008] },
];

const SQUAT_BRUSHES: Brush[] = [
  // The front and the outer end of the hip crease.
  { center: [0.1, 0.97, 0.1], radius: 0.13, smoothing: 1 },
  { center: [0.155, 1.02, 0.05], radius: 0.12, smoothing: 1, offset: [0.024, 0.004, 0] },
  // The top of the thigh, which the belly presses down.
  { center: [0.15, 0.9, 0.1], radius: 0.12, smoothing: 1, offset: [-0.008, -0.014, 0.004] },
  // The crotch, which stays behind when both thighs rise.
  { center: [0, 0.88, 0.02], radius: 0.11, smoothing: 1 },
];

function calculateFalloff({ center, radius }: Brush, position: Vector3): number {
  return 1 - MathUtils.smoothstep(mirrorToLeft(position).distanceTo(new Vector3(...center)), 0, radius);
}

function smoothPositions(posedPositions: Vector3[], surface: TriangleMesh, brushes: Brush[]): void {
  const neighbors = findNeighbors(surface.positions.length, surface.indices);
  const targets = surface.positions.flatMap((bindPosition, index) => {
    const strength = Math.max(
      ...brushes.map((brush) => (brush.smoothing ?? 0) * calculateFalloff(brush, bindPosition)),
    );
    if (strength === 0) return [];
    return {
      strength,
      position: posedPositions[index],
      neighborPositions: neighbors[index].map((neighbor) => posedPositions[neighbor]),
    };
  });
  for (let pass = 0; pass < SMOOTHING_PASS_COUNT; pass += 1) {
    for (const { position, neighborPositions, strength } of targets)
      position.lerp(calculateCentroid(neighborPositions), strength);
  }
}

function offsetPositions(posedPositions: Vector3[], surface: TriangleMesh, brush: Brush): void {
  if (!brush.offset) return;
  const [x, y, z] = brush.offset;
  surface.positions.forEach((bindPosition, index) => {
    const offset = new Vector3(x * Math.sign(bindPosition.x), y, z);
    posedPositions[index].addScaledVector(offset, calculateFalloff(brush, bindPosition));
  });
}

/** The shoulder and hip brushes do not overlap, so each vertex needs only one corrective. */
export function calculateCorrectives(surface: TriangleMesh, bindNormals: Vector3[]): Corrective[] {
  const influences = surface.positions.map(calculateInfluences);
  const correctives = surface.positions.map(() => ({ offset: new Vector3(), normalChange: new Vector3() }));

  function sculptPeakPose(exerciseId: ExerciseId, trunkBone: BoneName, brushes: Brush[]): void {
    const demonstration = new Demonstration(exerciseId);
    const bones = new Float32Array(BONE_COUNT * FLOATS_PER_BONE);
    writeDualQuaternions(demonstration.solveFrame(demonstration.peakSeconds).pose, bones);
    const skinnedPoints = surface.positions.map((position, index) =>
      skinPoint(position, influences[index], bones),
    );

    const positions = skinnedPoints.map(({ position }) => position.clone());
    smoothPositions(positions, surface, brushes);
    for (const brush of brushes) offsetPositions(positions, surface, brush);
    const normals = calculateNormals({ positions, indices: surface.indices });

    const toTrunk = new Quaternion().fromArray(bones, BONE_INDEX[trunkBone] * FLOATS_PER_BONE).invert();
    skinnedPoints.forEach(({ position, rotation }, index) => {
      const falloff = Math.max(...brushes.map((brush) => calculateFalloff(brush, surface.positions[index])));
      if (falloff === 0) return;
      const toBind = rotation.clone().invert();
      const normalChange = normals[index].applyQuaternion(toBind).sub(bindNormals[index]);
      correctives[index] = {
        offset: positions[index].sub(position).applyQuaternion(toTrunk),
        normalChange: normalChange.multiplyScalar(MathUtils.smoothstep(falloff, 0, 0.25)),
      };
    });
  }

  sculptPeakPose('shoulder-press', 'chest', OVERHEAD_BRUSHES);
  sculptPeakPose('squat', 'pelvis', SQUAT_BRUSHES);
  return correctives;
}
