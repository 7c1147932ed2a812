import { Vector3 } from 'three';

export interface TriangleMesh {
  positions: Vector3[];
  /** Three vertex indices for each triangle. */
  indices: number[];
}

/** Returns area-weighted vertex normals. */
export function calculateNormals({ positions, indices }: TriangleMesh): Vector3[] {
  const normals = positions.map(() => new Vector3());
  for (let start = 0; start < indices.length; start += 3) {
    const corners = indices.slice(start, start + 3);
    const [a, b, c] = corners.map((index) => positions[index]);
    const faceNormal = b.clone().sub(a).cross(c.clone().sub(a));
    for (const index of corners) normals[index].add(faceNormal);
  }
  return normals.map((normal) => (normal.lengthSq() > 0 ? normal.normalize() : normal.set(0, 1, 0)));
}

/** Returns, for each vertex, the indices of the vertices that share an edge with it. */
export function findNeighbors(vertexCount: number, indices: number[]): number[][] {
  const neighbors = Array.from({ length: vertexCount }, () => new Set<number>());
  for (let start = 0; start < indices.length; start += 3) {
    const [a, b, c] = indices.slice(start, start + 3);
    neighbors[a].add(b).add(c);
    neighbors[b].add(c).add(a);
    neighbors[c].add(a).add(b);
  }
  return neighbors.map((indexSet) => [...indexSet]);
}

export function calculateCentroid(vectors: Vector3[]): Vector3 {
  return vectors.reduce((sum, vector) => sum.add(vector), new Vector3()).divideScalar(vectors.length);
}
