/** The smooth body in its bind pose. Its proportions were measured from the MakeHuman base body (CC0). */
import { Vector3 } from 'three';

import { calculateSmoothMin, createCapsule, createEllipsoid, createLoft, createUnion } from './fields';
import { FINGERS } from './fingers';
import { head } from './head';
import { FOREARM_FRAME, mirrorToLeft, UPPER_ARM_FRAME } from './joints';

const trunk = createLoft(
  [
    [88, 0, 4, 7, -2],
    [93, 0, 12, 10, -5],
    [100, 0, 15.6, 11.3, -6.4],
    [108, 0, 14.8, 12.2, -5.8],
    [116, 0, 13.6, 12.6, -5.4],
    [124, 0, 14.6, 13.4, -7.2],
    [132, 0, 16.6, 13.8, -8.8],
    [140, 0, 17.4, 12.8, -9.2],
    [146, 0, 16.5, 9.6, -7.8],
    [150, 0, 12.5, 6, -6],
    [153, 0, 6, 4, -4],
  ],
  2.4,
);
const pectoral = createEllipsoid([0.078, 1.375, 0.092], [0.085, 0.068, 0.043]);
const glute = createEllipsoid([0.07, 0.965, -0.022], [0.075, 0.09, 0.068]);
const shortsSeat = createEllipsoid([0, 0.962, -0.02], [0.11, 0.078, 0.059]);
const frontArmpitFold = createCapsule([0.11, 1.395, 0.07], [0.205, 1.415, 0.038], 0.05, 0.032);
const rearArmpitFold = createCapsule([0.11, 1.31, -0.008], [0.195, 1.405, -0.008], 0.052, 0.042);
const neck = createCapsule([0, 1.5, 0.015], [0, 1.64, 0.036], 0.06, 0.057);
const trapezius = createCapsule([0.03, 1.525, -0.002], [0.17, 1.46, 0.016], 0.04, 0.045);
const torso = createUnion(
  trunk,
  [pectoral, 0.015],
  [glute, 0.02],
  [shortsSeat, 0.012],
  [frontArmpitFold, 0.02],
  [rearArmpitFold, 0.03],
  [neck, 0.02],
  [trapezius, 0.025],
);

const upperArm = createLoft(
  [
    [-2, 0, 3.6, 3.8, -3.8],
    [4, 0, 5, 5.2, -5.6],
    [11, 0, 4.7, 5.3, -6],
    [17, 0, 4.4, 5.6, -5.4],
    [24, 0, 4, 4.1, -4],
    [28, 0, 3.5, 3, -3.1],
    [30.5, 0, 2, 1.8, -1.4],
  ],
  2,
  UPPER_ARM_FRAME,
);
const deltoid = createCapsule([0.2, 1.441, 0.02], [0.25, 1.408, 0.02], 0.058, 0.054);
const forearmAndPalm = createLoft(
  [
    [-3, 0, 2, 2, -1.2],
    [0, 0, 3.6, 3.8, -3],
    [5, 0, 4.2, 4.8, -4.1],
    [12, 0, 3.5, 4, -3.6],
    [21, 0, 2.3, 3, -2.8],
    [27, 0, 1.9, 2.8, -2.7],
    [31, -0.3, 1.9, 3.6, -3.9],
    [35.5, -0.1, 1.45, 4.2, -4.3],
    [38, 0, 1.1, 3.8, -3.2],
  ],
  2.2,
  FOREARM_FRAME,
);
const arm = createUnion(upperArm, [deltoid, 0.015], [forearmAndPalm, 0.008]);

const thighAndShin = createLoft(
  [
    [5, 20.5, 3.1, 4.8, -3],
    [13, 20.2, 3, 4.7, -2.9],
    [23, 19.3, 4, 4.8, -4.2],
    [33, 18.3, 5.3, 5.3, -6],
    [41, 17.4, 5.7, 5.8, -6.6],
    [49, 15.8, 5, 6.8, -4.2],
    [54, 14.9, 5.1, 8, -3],
    [61, 14, 5.8, 9.8, -3],
    [72, 12.5, 7.6, 12, -4.4],
    [84, 10.9, 8.6, 12.4, -5],
    [94, 9.4, 7.9, 11, -4.5],
    [104, 8, 5.5, 8, -2],
  ],
  2.1,
);
const kneecap = createEllipsoid([0.15, 0.535, 0.066], [0.023, 0.026, 0.018]);
const ankleBones = createCapsule([0.186, 0.078, 0.01], [0.224, 0.07, 0.004], 0.015);
const foot = createLoft(
  [
    [-5, 20.5, 1.8, 4, 0.6],
    [-2, 20.5, 3.2, 6.5, -0.2],
    [4, 20.7, 3.5, 8, 0],
    [10, 20.7, 4.2, 5.4, -0.1],
    [15, 20.6, 4.8, 3.6, -0.2],
    [18, 20.3, 4.2, 2.6, 0.1],
  ],
  2.5,
  {
    origin: new Vector3(),
    lateral: new Vector3(1, 0, 0),
    axial: new Vector3(0, 0, 1),
    anterior: new Vector3(0, 1, 0),
  },
);
const toes = [
  { x: 0.174, z: 0.207, radius: 0.0135 },
  { x: 0.197, z: 0.208, radius: 0.0095 },
  { x: 0.214, z: 0.201, radius: 0.009 },
  { x: 0.23, z: 0.191, radius: 0.0085 },
  { x: 0.244, z: 0.177, radius: 0.008 },
].map(({ x, z, radius }) => createCapsule([x, 0.018, z - 0.045], [x, radius, z], radius));
const leg = createUnion(
  thighAndShin,
  [kneecap, 0.012],
  [ankleBones, 0.012],
  [foot, 0.02],
  ...toes.map((toe) => [toe, 0.003] as const),
);

/** Evaluates only the parts that can reach `position`. */
export function calculateBodyDistance(position: Vector3): number {
  const point = mirrorToLeft(position);
  let distance = point.y > 0.8 ? calculateSmoothMin(torso(point), arm(point), 0.018) : Infinity;
  if (point.y < 1.15) distance = calculateSmoothMin(distance, leg(point), 0.018);
  if (point.y > 1.5) distance = calculateSmoothMin(distance, head(point), 0.012);
  if (point.x > 0.42) {
    for (const finger of FINGERS) distance = calculateSmoothMin(distance, finger.field(point), 0.004);
  }
  return distance;
}

/** Returns how far `position` lies inside the shorts' waist and hems; negative on bare skin. */
export function calculateShortsDepth(position: Vector3): number {
  const waistHeight = 1.055 - 0.2 * position.z;
  const hemHeight = 0.735 + 0.1 * Math.abs(position.x);
  const handClearance = 0.3 - Math.abs(position.x);
  return Math.min(waistHeight - position.y, position.y - hemHeight, handClearance);
}
