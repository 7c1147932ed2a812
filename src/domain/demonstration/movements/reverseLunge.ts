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

const START = { ...createStanding(FRONT_FOOT), arms: HANDS_ON_HIPS };
const MID_STEP = createStride(
  [0.025, 0.93, 0.26],
  FRONT_FOOT,
  createFoot([0.12, 0.04, 0.03], { heelLift: 26 }),
);
const TOE_TOUCH = createStride([0, 0.785, 0.02], FRONT_FOOT, { ...REAR_FOOT, heelLift: 44 });

export const reverseLunge = defineMovement({
  camera: { yawDegrees: -62, pitchDegrees: 8 },
  alternatesSides: true,
  form: SPLIT_FORM,
  mistakes: SPLIT_MISTAKES,
  createKeyframes: (form) =>
    createRoundTrip(
      [
        { posture: START, effort: REST_EFFORT, pauseSeconds: 0.4, moveSeconds: 0.38 },
        { posture: MID_STEP, effort: 0.4, moveSeconds: 0.38 },
        { posture: TOE_TOUCH, effort: 0.7, moveSeconds: 0.85 },
      ],
      { posture: createSplitBottom(form), effort: 1, pauseSeconds: 0.2 },
      0.85,
    ),
});
