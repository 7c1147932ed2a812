import { defineMovement } from '../authoring/defineMovement';
import { createRoundTrip, REST_EFFORT } from '../authoring/keyframes';
import { createFoot } from '../authoring/limbs';
import { createStanding } from '../authoring/postures';
import {
  createSplitBottom,
  createStride,
  FRONT_FOOT,
  HANDS_ON_HIPS,
  REAR_FOOT,
  SPLIT_FORM,
  SPLIT_MISTAKES,
} from './splitSquat';

const START = { ...createStanding(REAR_FOOT), arms: HANDS_ON_HIPS };
const MID_STEP = createStride([-0.025, 0.94, -0.42], createFoot([0.12, 0.06, -0.08]), {
  ...REAR_FOOT,
  heelLift: 2,
});
const HEEL_STRIKE = createStride(
  [0, 0.79, -0.08],
  { ...FRONT_FOOT, heelLift: -10 },
  { ...REAR_FOOT, heelLift: 20 },
);

export const lunge = defineMovement({
  camera: { yawDegrees: 66, pitchDegrees: 8 },
  alternatesSides: true,
  form: SPLIT_FORM,
  mistakes: SPLIT_MISTAKES,
  createKeyframes: (form) =>
    createRoundTrip(
      [
        { posture: START, effort: REST_EFFORT, pauseSeconds: 0.4, moveSeconds: 0.38 },
        { posture: MID_STEP, effort: 0.35, moveSeconds: 0.36 },
        { posture: HEEL_STRIKE, effort: 0.7, moveSeconds: 0.8 },
      ],
      { posture: createSplitBottom(form), effort: 1, pauseSeconds: 0.2 },
      0.85,
    ),
});
