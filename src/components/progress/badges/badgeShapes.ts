/** SVG paths in a view box of −50 to 50 on both axes. */
import { formatPolarPoint } from '../formatPolarPoint';

/** The vertices cycle through `radii`, so two radii give a star. */
function createPolygonPath(vertexCount: number, radii: number[], startTurnFraction = 0): string {
  const vertices = Array.from({ length: vertexCount }, (_, index) =>
    formatPolarPoint(radii[index % radii.length], startTurnFraction + index / vertexCount),
  );
  return `M${vertices.join('L')}Z`;
}

export const BADGE_SHAPE_PATHS = {
  circle: 'M0,-33A33,33 0 1 1 0,33A33,33 0 1 1 0,-33Z',
  diamond: 'M-6,-35Q0,-41 6,-35L35,-6Q41,0 35,6L6,35Q0,41 -6,35L-35,6Q-41,0 -35,-6Z',
  hexagon: createPolygonPath(6, [36]),
  octagon: createPolygonPath(8, [35], 1 / 16),
  pentagon: createPolygonPath(5, [37]),
  rosette: createPolygonPath(36, [35, 32]),
  shield: 'M0,-35Q14,-27 30,-27V0Q30,25 0,37Q-30,25 -30,0V-27Q-14,-27 0,-35Z',
  square: 'M-15,-30H15Q30,-30 30,-15V15Q30,30 15,30H-15Q-30,30 -30,15V-15Q-30,-30 -15,-30Z',
  star: createPolygonPath(16, [38, 29]),
  sun: createPolygonPath(24, [37, 30]),
};

export type BadgeShape = keyof typeof BADGE_SHAPE_PATHS;

const RAY_COUNT = 12;
const RAY_LENGTH = 60;

export const RAYS_PATH = Array.from({ length: RAY_COUNT }, (_, index) => {
  const startPoint = formatPolarPoint(RAY_LENGTH, (index - 0.25) / RAY_COUNT);
  const endPoint = formatPolarPoint(RAY_LENGTH, (index + 0.25) / RAY_COUNT);
  return `M0,0L${startPoint}L${endPoint}Z`;
}).join('');

export const TIER_STAR_PATH = createPolygonPath(10, [4.4, 2]);

/** One side of the wings behind a silver or gold badge. Gold has both paths. */
export const WING_PATHS = [
  'M20,-8L47,-12Q47,-2 38,1L45,1Q43,10 35,11L40,13Q36,21 20,21Z',
  'M18,-18L49,-27Q50,-15 38,-11L18,-6Z',
];
