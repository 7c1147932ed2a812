import { MathUtils, Vector3 } from 'three';

import { calculateSum } from '../../../src/domain/math';
import { calculateBodyDistance, calculateShortsDepth } from './body';
import { calculateCorrectives, type Corrective } from './correctives';
import { extractSurface } from './extractSurface';
import { calculateNormals } from './mesh';
import type { Tissue } from './muscleOutlines';
import { calculateFiberCoordinate } from './patches';
import { applyRelief } from './relief';
import { calculateInfluences, type Influence } from './skinWeights';
import { splitAlongPatches } from './splitAlongPatches';

export interface FigureVertex {
  position: Vector3;
  normal: Vector3;
  influences: Influence[];
  tissue: Tissue | null;
  outlineDistance: number;
  fiberCoordinate: number;
  shortsDepth: number;
  ambientVisibility: number;
  corrective: Corrective;
}

export interface FigureMesh {
  vertices: FigureVertex[];
  indices: number[];
}

const CELL_SIZE = 0.004;
const POINT_INSIDE_TORSO = new Vector3(0, 1.2, 0);
const OCCLUSION_SAMPLE_DISTANCES = [0.006, 0.014, 0.028];

/** Returns 1 on an open surface and less in a crevice, where the body is close along `normal`. */
function calculateAmbientVisibility(position: Vector3, normal: Vector3): number {
  const clearances = OCCLUSION_SAMPLE_DISTANCES.map((distance) =>
    MathUtils.clamp(
      calculateBodyDistance(position.clone().addScaledVector(normal, distance)) / distance,
      0,
      1,
    ),
  );
  return calculateSum(clearances) / clearances.length;
}

/** Returns the figure at full resolution. */
export function buildFigureMesh(): FigureMesh {
  const surface = extractSurface(calculateBodyDistance, POINT_INSIDE_TORSO, CELL_SIZE);
  const surfaceNormals = calculateNormals(surface);
  const correctives = calculateCorrectives(surface, surfaceNormals);
  const patchMesh = splitAlongPatches(surface);
  const relief = applyRelief(patchMesh, surfaceNormals);
  const vertices = patchMesh.vertices.map(({ position, patch, sourceIndex }, index) => ({
    position: relief.positions[index],
    normal: relief.normals[index],
    influences: calculateInfluences(position),
    tissue: patch?.tissue ?? null,
    outlineDistance: relief.outlineDistances[index],
    fiberCoordinate: patch ? calculateFiberCoordinate(patch, position) : 0,
    shortsDepth: calculateShortsDepth(relief.positions[index]),
    ambientVisibility: calculateAmbientVisibility(position, surfaceNormals[sourceIndex]),
    corrective: correctives[sourceIndex],
  }));
  return { vertices, indices: patchMesh.indices };
}
