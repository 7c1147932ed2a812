import { createSampleTimes, DEMONSTRATION_VARIANTS } from '../../../test/demonstrationVariants';
import { loadFigureSkin } from '../../../test/figureSkin';
import { addVectors, calculateDirection, calculateDistance, calculateMidpoint } from '../pose/geometry';
import { Demonstration } from './Demonstration';
import { locateBodyPoint } from './readPose';
import { BONE_SIDES } from './skeleton';

// Each read of a global goes through Jest's sandbox, which is too slow for millions of vertices.
const { abs, min, sqrt } = Math;

const MAX_DEPTH = 0.01;
const SAMPLE_COUNT = 16;
const PLATE = { offset: 0.102, radius: 0.06, length: 0.064 };
const LIMB_SEGMENTS = [
  { start: 'forearm', end: 'hand', radius: 0.03, ownBones: 'upperArm|forearm|hand|finger' },
  { start: 'hand', end: 'finger3_2', radius: 0.018, ownBones: 'forearm|hand|finger' },
  { start: 'shin', end: 'foot', radius: 0.04, ownBones: 'thigh|shin|foot' },
];

/** Each `calculateDepth` is positive inside its solid. */
const FLOOR = { name: 'floor', calculateDepth: (point) => -point.y };

function createCylinder(name, center, axis, { radius, length }) {
  return {
    name,
    calculateDepth(point) {
      const x = point.x - center.x;
      const y = point.y - center.y;
      const z = point.z - center.z;
      const axial = x * axis.x + y * axis.y + z * axis.z;
      return min(length / 2 - abs(axial), radius - sqrt(abs(x * x + y * y + z * z - axial * axial)));
    },
  };
}

function createPropSolid({ kind, center, size }) {
  return {
    name: kind,
    ignoredBones: kind === 'bar' ? /^(hand|finger)/ : undefined,
    calculateDepth: ({ x, y, z }) =>
      min(size.x / 2 - abs(x - center.x), size.y / 2 - abs(y - center.y), size.z / 2 - abs(z - center.z)),
  };
}

function createPlateSolids({ position, axis }) {
  return [-PLATE.offset, PLATE.offset].map((offset) =>
    createCylinder('dumbbell', addVectors(position, axis, offset), axis, PLATE),
  );
}

function createLimbSolids(pose, side) {
  return LIMB_SEGMENTS.map(({ start, end, radius, ownBones }) => {
    const [from, to] = [start, end].map((bone) => locateBodyPoint(pose, { bone }, side));
    const size = { radius, length: calculateDistance(from, to) };
    return {
      ...createCylinder(start + side, calculateMidpoint(from, to), calculateDirection(from, to), size),
      ignoredBones: new RegExp(`^(${ownBones}).*${side}$`),
    };
  });
}

function findPenetrations(vertices, solids) {
  return solids.flatMap(({ name, calculateDepth, ignoredBones }) =>
    vertices
      .filter((vertex) => calculateDepth(vertex) > MAX_DEPTH && !ignoredBones?.test(vertex.boneName))
      .map((vertex) => ({ boneName: vertex.boneName, solid: name, depth: calculateDepth(vertex) })),
  );
}

const skinFigure = loadFigureSkin();

describe('no skin sinks over 1 cm into the floor, a prop, a dumbbell or another limb', () => {
  test.each(DEMONSTRATION_VARIANTS)('$name', ({ exerciseId, faultId }) => {
    const demonstration = new Demonstration(exerciseId, faultId);
    const { durationSeconds, peakSeconds, props } = demonstration;

    const penetrations = createSampleTimes(durationSeconds, SAMPLE_COUNT, peakSeconds).flatMap((seconds) => {
      const { pose, dumbbells } = demonstration.solveFrame(seconds);
      const solids = [
        FLOOR,
        ...props.map(createPropSolid),
        ...dumbbells.flatMap(createPlateSolids),
        ...BONE_SIDES.flatMap((side) => createLimbSolids(pose, side)),
      ];
      return findPenetrations(skinFigure(pose), solids).map((penetration) => ({ ...penetration, seconds }));
    });

    const [deepest] = penetrations.sort((a, b) => b.depth - a.depth);
    expect(deepest).toBeUndefined();
  });
});
