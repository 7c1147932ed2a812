import { createCapsule, createDifference, createEllipsoid, createLoft, createUnion } from './fields';

const cranium = createEllipsoid([0, 1.72, 0.052], [0.076, 0.08, 0.099]);
const jaw = createLoft(
  [
    [157.4, 0, 2.6, 14.4, 9.5],
    [159.5, 0, 4.8, 14.7, 4.5],
    [162, 0, 6.2, 14.8, 2],
    [167, 0, 6.8, 14.6, 1],
    [171, 0, 6.6, 14.7, 1],
    [175, 0, 4.6, 12.6, 2],
  ],
  2.2,
);
const eyeSocket = createEllipsoid([0.034, 1.688, 0.157], [0.023, 0.009, 0.02]);
const nose = createCapsule([0, 1.694, 0.143], [0, 1.654, 0.16], 0.005, 0.0085);
const nostril = createEllipsoid([0.01, 1.65, 0.15], [0.008, 0.006, 0.009]);
const eye = createEllipsoid([0.032, 1.686, 0.123], [0.018, 0.01, 0.014]);
const brow = createCapsule([0.012, 1.704, 0.141], [0.046, 1.707, 0.127], 0.007, 0.006);
const upperLip = createEllipsoid([0, 1.6255, 0.138], [0.025, 0.006, 0.0155]);
const lowerLip = createEllipsoid([0, 1.615, 0.137], [0.022, 0.006, 0.015]);
const chin = createEllipsoid([0, 1.59, 0.132], [0.022, 0.014, 0.018]);
const ear = createDifference(
  createEllipsoid([0.073, 1.678, 0.045], [0.009, 0.027, 0.016]),
  createEllipsoid([0.083, 1.677, 0.049], [0.007, 0.015, 0.009]),
  0.004,
);

export const head = createUnion(
  createDifference(createUnion(cranium, [jaw, 0.012]), eyeSocket, 0.018),
  [nose, 0.01],
  [nostril, 0.005],
  [eye, 0.003],
  [brow, 0.012],
  [upperLip, 0.004],
  [lowerLip, 0.003],
  [chin, 0.008],
  [ear, 0.006],
);
