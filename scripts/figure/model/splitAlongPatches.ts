import type { Vector3 } from 'three';

import { calculateCentroid, type TriangleMesh } from './mesh';
import { findPatch, type Patch } from './patches';

interface SurfacePoint {
  position: Vector3;
  /** The nearest vertex of the unsplit mesh. */
  sourceIndex: number;
  isOnOutline: boolean;
}

export interface PatchVertex extends SurfacePoint {
  patch: Patch | null;
}

export interface PatchMesh {
  vertices: PatchVertex[];
  indices: number[];
}

/** Bisects the edge for the point at which the upper of the two patches ends. */
function findOutlineCrossing(first: PatchVertex, second: PatchVertex): SurfacePoint {
  const isFirstOnTop = (first.patch?.layer ?? -1) > (second.patch?.layer ?? -1);
  const [inner, outer] = isFirstOnTop ? [first, second] : [second, first];
  let fraction = 0.5;
  for (let step = 0.25; step > 0.01; step /= 2) {
    const isInside = findPatch(inner.position.clone().lerp(outer.position, fraction)) === inner.patch;
    fraction += isInside ? step : -step;
  }
  return {
    position: inner.position.clone().lerp(outer.position, fraction),
    sourceIndex: (fraction < 0.5 ? inner : outer).sourceIndex,
    isOnOutline: true,
  };
}

/**
 * Cuts triangles along the muscle outlines and duplicates the vertices on the cuts. Every triangle
 * then belongs to one patch, which gives highlights sharp edges.
 */
export function splitAlongPatches(surface: TriangleMesh): PatchMesh {
  const mesh: PatchMesh = { vertices: [], indices: [] };
  const crossingsByEdge = new Map<string, SurfacePoint>();
  const vertexIndicesByPatch = new Map<Patch | null, Map<SurfacePoint, number>>();

  function getCrossing(first: PatchVertex, second: PatchVertex): SurfacePoint {
    const edgeKey = [first.sourceIndex, second.sourceIndex].sort().join();
    const crossing = crossingsByEdge.get(edgeKey) ?? findOutlineCrossing(first, second);
    crossingsByEdge.set(edgeKey, crossing);
    return crossing;
  }

  function addPolygon(patch: Patch | null, points: SurfacePoint[]): void {
    const vertexIndices = vertexIndicesByPatch.get(patch) ?? new Map<SurfacePoint, number>();
    vertexIndicesByPatch.set(patch, vertexIndices);
    const corners = points.map((point) => {
      const index = vertexIndices.get(point) ?? mesh.vertices.push({ ...point, patch }) - 1;
      vertexIndices.set(point, index);
      return index;
    });
    for (let last = 2; last < corners.length; last += 1)
      mesh.indices.push(corners[0], corners[last - 1], corners[last]);
  }

  function addTriangle(a: PatchVertex, b: PatchVertex, c: PatchVertex): void {
    const patchCount = new Set([a.patch, b.patch, c.patch]).size;
    if (patchCount === 1) {
      addPolygon(a.patch, [a, b, c]);
    } else if (patchCount === 3) {
      const [ab, bc, ca] = [getCrossing(a, b), getCrossing(b, c), getCrossing(c, a)];
      const junction = { ...ab, position: calculateCentroid([ab.position, bc.position, ca.position]) };
      addPolygon(a.patch, [a, ab, junction, ca]);
      addPolygon(b.patch, [b, bc, junction, ab]);
      addPolygon(c.patch, [c, ca, junction, bc]);
    } else if (b.patch === c.patch) {
      const [ab, ca] = [getCrossing(a, b), getCrossing(c, a)];
      addPolygon(a.patch, [a, ab, ca]);
      addPolygon(b.patch, [ab, b, c, ca]);
    } else {
      // Rotates the corners until `a` is the one in a different patch.
      addTriangle(b, c, a);
    }
  }

  const sourceVertices = surface.positions.map((position, sourceIndex) => ({
    position,
    sourceIndex,
    isOnOutline: false,
    patch: findPatch(position),
  }));
  for (let start = 0; start < surface.indices.length; start += 3) {
    const [a, b, c] = surface.indices.slice(start, start + 3).map((index) => sourceVertices[index]);
    addTriangle(a, b, c);
  }
  return mesh;
}
