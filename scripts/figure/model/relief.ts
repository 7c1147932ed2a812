import { MathUtils, type Vector3 } from 'three';

import { calculateSum } from '../../../src/domain/math';
import { calculateShortsDepth } from './body';
import { calculateCentroid, calculateNormals, findNeighbors } from './mesh';
import type { Patch } from './patches';
import type { PatchMesh, PatchVertex } from './splitAlongPatches';

interface Relief {
  positions: Vector3[];
  normals: Vector3[];
  /** 0 on a muscle's outline, rising to 1 at `FULL_RELIEF_DISTANCE` inside it. */
  outlineDistances: number[];
}

const FULL_RELIEF_DISTANCE = 0.03;
const SHORTS_RELIEF_SCALE = 0.25;
const HEIGHT_SMOOTHING_PASS_COUNT = 4;
const NORMAL_SMOOTHING_PASS_COUNT = 3;

function measureOutlineDistances(vertices: PatchVertex[]): number[] {
  const outlinesByPatch = new Map<Patch | null, Vector3[]>();
  for (const { patch, position, isOnOutline } of vertices) {
    if (!patch || !isOnOutline) continue;
    const outline = outlinesByPatch.get(patch) ?? [];
    outline.push(position);
    outlinesByPatch.set(patch, outline);
  }
  return vertices.map(({ patch, position }) => {
    let squaredDistance = FULL_RELIEF_DISTANCE ** 2;
    for (const outlinePoint of outlinesByPatch.get(patch) ?? []) {
      squaredDistance = Math.min(squaredDistance, outlinePoint.distanceToSquared(position));
    }
    return Math.min(Math.sqrt(squaredDistance) / FULL_RELIEF_DISTANCE, 1);
  });
}

/** Fabric bridges the grooves between muscles, so the relief is shallower under the shorts. */
function calculateHeight({ patch, position }: PatchVertex, outlineDistance: number): number {
  const height = (patch?.reliefHeight ?? 0) * (1 - (1 - outlineDistance) ** 2.4);
  const coverage = MathUtils.smoothstep(calculateShortsDepth(position), -0.012, 0.012);
  return MathUtils.lerp(height, 0.004 + height * SHORTS_RELIEF_SCALE, coverage);
}

/** Raises each muscle along `sourceNormals`, the normals of the unsplit mesh. */
export function applyRelief({ vertices, indices }: PatchMesh, sourceNormals: Vector3[]): Relief {
  const neighbors = findNeighbors(vertices.length, indices);
  const outlineDistances = measureOutlineDistances(vertices);

  const heights = vertices.map((vertex, index) => calculateHeight(vertex, outlineDistances[index]));
  for (let pass = 0; pass < HEIGHT_SMOOTHING_PASS_COUNT; pass += 1) {
    vertices.forEach((vertex, index) => {
      // Both copies of an outline vertex keep the same height, so the seam stays closed.
      if (vertex.isOnOutline) return;
      const neighborHeights = neighbors[index].map((neighbor) => heights[neighbor]);
      heights[index] = (heights[index] + calculateSum(neighborHeights) / neighborHeights.length) / 2;
    });
  }

  const positions = vertices.map(({ position, sourceIndex }, index) =>
    position.clone().addScaledVector(sourceNormals[sourceIndex], heights[index]),
  );
  let normals = calculateNormals({ positions, indices });
  for (let pass = 0; pass < NORMAL_SMOOTHING_PASS_COUNT; pass += 1) {
    normals = normals.map((normal, index, previousNormals) =>
      calculateCentroid([
        normal,
        ...neighbors[index].map((neighbor) => previousNormals[neighbor]),
      ]).normalize(),
    );
  }
  return { positions, normals, outlineDistances };
}
