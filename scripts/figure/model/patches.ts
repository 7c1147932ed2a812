import { Box2, Vector2, type Vector3 } from 'three';

import { CHARTS, type Chart } from './charts';
import { mirrorToLeft } from './joints';
import { MUSCLE_OUTLINES, type Tissue } from './muscleOutlines';

/** One muscle belly on the surface. */
export interface Patch {
  tissue: Tissue;
  /** A patch covers those with a lower `layer`. */
  layer: number;
  chart: Chart;
  reliefHeight: number;
  fiberFocus: Vector2;
  outline: Vector2[];
  bounds: Box2;
  center: Vector2;
}

/** Keeps a groove between the left and right muscles. */
const CENTER_GAP = 0.0015;

function parsePoints(text: string): Vector2[] {
  return text.split(' ').map((pair) => new Vector2(...pair.split(',').map(Number)));
}

/** One pass of Chaikin's corner cutting. */
function roundCorners(points: Vector2[]): Vector2[] {
  return points.flatMap((point, index) =>
    [0.25, 0.75].map((fraction) => point.clone().lerp(points[(index + 1) % points.length], fraction)),
  );
}

const PATCHES = MUSCLE_OUTLINES.map(([tissue, chartName, reliefMm, fiberFocus, corners], layer): Patch => {
  const outline = roundCorners(roundCorners(roundCorners(parsePoints(corners))));
  const bounds = new Box2().setFromPoints(outline);
  return {
    tissue,
    layer,
    chart: CHARTS[chartName],
    reliefHeight: reliefMm / 1000,
    fiberFocus: parsePoints(fiberFocus)[0],
    outline,
    bounds,
    center: bounds.getCenter(new Vector2()),
  };
});

/** An angle is unwrapped to the turn that is nearest to the patch. */
function projectOntoPatch({ chart, center }: Patch, point: Vector3): Vector2 {
  const projection = chart.projectPoint(point);
  if (chart.centimetersPerDegree) projection.x += 360 * Math.round((center.x - projection.x) / 360);
  return projection;
}

function isInsidePolygon({ x, y }: Vector2, polygon: Vector2[]): boolean {
  const crossedEdges = polygon.filter((start, index) => {
    const end = polygon[(index + 1) % polygon.length];
    return start.y > y !== end.y > y && x < start.x + ((end.x - start.x) * (y - start.y)) / (end.y - start.y);
  });
  return crossedEdges.length % 2 === 1;
}

/** Returns the muscle that is visible at `position`, or null over bone and tendon. */
export function findPatch(position: Vector3): Patch | null {
  const point = mirrorToLeft(position);
  if (point.x < CENTER_GAP) return null;
  const topPatch = PATCHES.findLast((patch) => {
    if (!patch.chart.containsPoint(point)) return false;
    const projection = projectOntoPatch(patch, point);
    return patch.bounds.containsPoint(projection) && isInsidePolygon(projection, patch.outline);
  });
  return topPatch && topPatch.tissue !== 'tendon' ? topPatch : null;
}

/** Returns the distance across the fibres from the patch's centre, in centimetres. */
export function calculateFiberCoordinate(patch: Patch, position: Vector3): number {
  const scale = new Vector2(patch.chart.centimetersPerDegree ?? 1, 1);
  const toPoint = projectOntoPatch(patch, mirrorToLeft(position)).sub(patch.fiberFocus).multiply(scale);
  const toCenter = patch.center.clone().sub(patch.fiberFocus).multiply(scale);
  return Math.atan2(toPoint.cross(toCenter), toPoint.dot(toCenter)) * toCenter.length();
}
