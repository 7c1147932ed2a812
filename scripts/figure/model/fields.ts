/** Signed distance fields: the distance in metres to a surface, negative inside it. */
import { MathUtils, Vector3 } from 'three';

import type { Point3 } from '../../../src/domain/demonstration/skeleton';

export type Field = (point: Vector3) => number;

/** Orthonormal axes at `origin`. A loft runs along `axial`. */
export interface Frame {
  origin: Vector3;
  lateral: Vector3;
  axial: Vector3;
  anterior: Vector3;
}

/** One cross-section of a loft, in centimetres. */
type Section = readonly [axial: number, center: number, halfWidth: number, front: number, back: number];

const UPRIGHT_FRAME: Frame = {
  origin: new Vector3(),
  lateral: new Vector3(1, 0, 0),
  axial: new Vector3(0, 1, 0),
  anterior: new Vector3(0, 0, 1),
};
const LOFT_CAP_RADIUS_CM = 1.5;

/** Fields are evaluated millions of times, so they share one temporary. */
const offset = new Vector3();

export function calculateSmoothMin(first: number, second: number, radius: number): number {
  return Math.min(first, second) - Math.max(radius - Math.abs(first - second), 0) ** 2 / (4 * radius);
}

function calculateSmoothMax(first: number, second: number, radius: number): number {
  return -calculateSmoothMin(-first, -second, radius);
}

export function createUnion(base: Field, ...parts: (readonly [field: Field, blendRadius: number])[]): Field {
  return (point) =>
    parts.reduce(
      (distance, [field, radius]) => calculateSmoothMin(distance, field(point), radius),
      base(point),
    );
}

export function createDifference(base: Field, cavity: Field, blendRadius: number): Field {
  return (point) => calculateSmoothMax(base(point), -cavity(point), blendRadius);
}

export function createCapsule(
  start: Point3,
  end: Point3,
  startRadius: number,
  endRadius = startRadius,
): Field {
  const origin = new Vector3(...start);
  const axis = new Vector3(...end).sub(origin);
  return (point) => {
    const fraction = MathUtils.clamp(offset.subVectors(point, origin).dot(axis) / axis.lengthSq(), 0, 1);
    return (
      offset.addScaledVector(axis, -fraction).length() - MathUtils.lerp(startRadius, endRadius, fraction)
    );
  };
}

export function createEllipsoid(center: Point3, radii: Point3): Field {
  const origin = new Vector3(...center);
  const scale = new Vector3(...radii);
  return (point) => {
    const norm = offset.subVectors(point, origin).divide(scale).length();
    return norm === 0 ? -Math.min(...radii) : (norm * (norm - 1)) / offset.divide(scale).length();
  };
}

/** Interpolates `column` between `sections[index]` and the next section with a cubic Hermite spline. */
function interpolateColumn(sections: Section[], index: number, column: number, axial: number): number {
  const previous = sections[Math.max(index - 1, 0)];
  const start = sections[index];
  const end = sections[index + 1];
  const next = sections[Math.min(index + 2, sections.length - 1)];
  const span = end[0] - start[0];
  const t = (axial - start[0]) / span;
  const startSlope = (end[column] - previous[column]) / (end[0] - previous[0]);
  const endSlope = (next[column] - start[column]) / (next[0] - start[0]);
  return (
    MathUtils.lerp(start[column], end[column], t * t * (3 - 2 * t)) +
    span * t * (1 - t) * (startSlope * (1 - t) - endSlope * t)
  );
}

/** Joins superellipse `sections`. An `exponent` of 2 gives ellipses, and larger values give squarer shapes. */
export function createLoft(sections: Section[], exponent: number, frame = UPRIGHT_FRAME): Field {
  const minAxial = sections[0][0];
  const maxAxial = sections[sections.length - 1][0];
  return (point) => {
    offset.subVectors(point, frame.origin).multiplyScalar(100);
    const axial = offset.dot(frame.axial);
    const clampedAxial = MathUtils.clamp(axial, minAxial, maxAxial);
    let index = 0;
    while (sections[index + 1][0] < clampedAxial) index += 1;
    const center = interpolateColumn(sections, index, 1, clampedAxial);
    const halfWidth = interpolateColumn(sections, index, 2, clampedAxial);
    const back = interpolateColumn(sections, index, 4, clampedAxial);
    const halfDepth = (interpolateColumn(sections, index, 3, clampedAxial) - back) / 2;
    const x = Math.abs(offset.dot(frame.lateral) - center) / halfWidth;
    const z = Math.abs(offset.dot(frame.anterior) - back - halfDepth) / halfDepth;
    const sideDistance =
      ((x ** exponent + z ** exponent) ** (1 / exponent) - 1) * Math.min(halfWidth, halfDepth);
    const capDistance = Math.max(minAxial - axial, axial - maxAxial);
    return calculateSmoothMax(sideDistance, capDistance, LOFT_CAP_RADIUS_CM) / 100;
  };
}
