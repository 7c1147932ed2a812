import { BoxGeometry, Vector3, type BufferGeometry } from './threeModule';

const CORNER_SEGMENT_COUNT = 2;
/** Shadows are calculated at the vertices, so flat faces are subdivided too. */
const FACE_SEGMENT_LENGTH = 0.045;

/** Returns a box centred on the origin. `radius` is reduced along any axis that is too thin for it. */
export function createRoundedBox(size: Vector3, radius: number): BufferGeometry {
  const radii = size.clone().divideScalar(2.1).clampScalar(0, radius);
  const innerSize = size.clone().addScaledVector(radii, -2);
  const innerCounts = innerSize.clone().divideScalar(FACE_SEGMENT_LENGTH).ceil();
  const segmentSize = innerSize.clone().divide(innerCounts);
  const innerMax = innerCounts.clone().divideScalar(2);
  const innerMin = innerMax.clone().negate();

  // Starts from a grid of unit segments, whose outer segments are then bent around the edges.
  const counts = innerCounts.clone().addScalar(2 * CORNER_SEGMENT_COUNT);
  const geometry = new BoxGeometry(counts.x, counts.y, counts.z, counts.x, counts.y, counts.z);
  const { position, normal } = geometry.attributes;
  const point = new Vector3();
  const direction = new Vector3();
  const offset = new Vector3();
  for (let index = 0; index < position.count; index += 1) {
    direction.fromBufferAttribute(position, index);
    point.copy(direction).clamp(innerMin, innerMax);
    direction.sub(point).normalize();
    point.multiply(segmentSize).add(offset.multiplyVectors(direction, radii));
    position.setXYZ(index, point.x, point.y, point.z);
    direction.divide(radii).normalize();
    normal.setXYZ(index, direction.x, direction.y, direction.z);
  }
  return geometry;
}
