import { Vector3 } from 'three';

import type { Field } from './fields';
import type { TriangleMesh } from './mesh';

/** Integer grid coordinates. A cell is named after its lowest node. */
type GridPoint = readonly [number, number, number];

const GRID_RADIUS = 512;
const GRADIENT_STEP = 0.0005;
const NEWTON_ITERATION_COUNT = 2;

function getGridKey([i, j, k]: GridPoint): number {
  return ((i + GRID_RADIUS) * 2 * GRID_RADIUS + j + GRID_RADIUS) * 2 * GRID_RADIUS + k + GRID_RADIUS;
}

function shiftGridPoint([i, j, k]: GridPoint, axis: number, delta: number): GridPoint {
  return [axis === 0 ? i + delta : i, axis === 1 ? j + delta : j, axis === 2 ? k + delta : k];
}

function projectOntoSurface(field: Field, point: Vector3, maxStep: number): Vector3 {
  for (let iteration = 0; iteration < NEWTON_ITERATION_COUNT; iteration += 1) {
    const distance = field(point);
    const slopes = [0, 1, 2].map((axis) => {
      const neighbor = point.clone().setComponent(axis, point.getComponent(axis) + GRADIENT_STEP);
      return (field(neighbor) - distance) / GRADIENT_STEP;
    });
    const gradient = new Vector3(...slopes);
    point.add(gradient.multiplyScalar(-distance / (gradient.lengthSq() + 1e-6)).clampLength(0, maxStep));
  }
  return point;
}

/**
 * Meshes the closed surface around `interiorPoint` with surface nets. A flood fill follows the
 * surface, so only the cells that it crosses are sampled.
 */
export function extractSurface(field: Field, interiorPoint: Vector3, cellSize: number): TriangleMesh {
  const insideByNode = new Map<number, boolean>();
  const vertexIndexByCell = new Map<number, number>();
  const cells: GridPoint[] = [];
  const indices: number[] = [];

  function isInside(node: GridPoint): boolean {
    const key = getGridKey(node);
    const result =
      insideByNode.get(key) ?? field(new Vector3(...node).subScalar(0.5).multiplyScalar(cellSize)) < 0;
    insideByNode.set(key, result);
    return result;
  }

  function enqueueCell(cell: GridPoint): number {
    const key = getGridKey(cell);
    const vertexIndex = vertexIndexByCell.get(key) ?? cells.push(cell) - 1;
    vertexIndexByCell.set(key, vertexIndex);
    return vertexIndex;
  }

  /** Each cell has four edges along `axis`, and emits the quad of its edge 0 only. */
  function visitEdge(cell: GridPoint, axis: number, edgeIndex: number): void {
    const u = (axis + 1) % 3;
    const v = (axis + 2) % 3;
    const node = shiftGridPoint(shiftGridPoint(cell, u, edgeIndex % 2), v, Math.floor(edgeIndex / 2));
    if (isInside(node) === isInside(shiftGridPoint(node, axis, 1))) return;
    const previousInU = shiftGridPoint(node, u, -1);
    const quad = [node, previousInU, shiftGridPoint(previousInU, v, -1), shiftGridPoint(node, v, -1)].map(
      enqueueCell,
    );
    if (!isInside(node)) quad.reverse();
    if (edgeIndex === 0) indices.push(quad[0], quad[1], quad[2], quad[0], quad[2], quad[3]);
  }

  let seedCell: GridPoint = interiorPoint.clone().divideScalar(cellSize).round().toArray();
  while (isInside(shiftGridPoint(seedCell, 2, 1))) seedCell = shiftGridPoint(seedCell, 2, 1);
  enqueueCell(seedCell);
  // `cells` grows during the loop.
  for (const cell of cells) {
    for (let axis = 0; axis < 3; axis += 1) {
      for (let edgeIndex = 0; edgeIndex < 4; edgeIndex += 1) visitEdge(cell, axis, edgeIndex);
    }
  }

  const positions = cells.map((cell) =>
    projectOntoSurface(field, new Vector3(...cell).multiplyScalar(cellSize), cellSize),
  );
  return { positions, indices };
}
