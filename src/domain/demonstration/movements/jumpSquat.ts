import { defineMovement } from '../authoring/defineMovement';
import { createJump } from '../authoring/jump';
import { createArm, createArms } from '../authoring/limbs';
import { createStanding } from '../authoring/postures';
import type { Posture } from '../posture';
import { createSquatBottom, createSquatFoot, SQUAT_FORM, SQUAT_MISTAKE_YAWS, SQUAT_MISTAKES } from './squat';

const JUMP_ARMS = {
  takeoff: createArm({ flexion: 75, abduction: 24, elbowFlexion: 45 }),
  apex: createArm({ flexion: 135, abduction: 30, elbowFlexion: 30 }),
  landing: createArm({ flexion: 70, abduction: 14, elbowFlexion: 40 }),
};

export const jumpSquat = defineMovement({
  camera: { yawDegrees: 58, pitchDegrees: 6 },
  mistakeYawDegrees: SQUAT_MISTAKE_YAWS,
  form: { ...SQUAT_FORM, hipY: 0.5, pitch: 40 },
  mistakes: SQUAT_MISTAKES,
  createKeyframes(form) {
    const foot = createSquatFoot(form);
    const landed: Posture = {
      ...createStanding(foot),
      pivot: [0, 0.93, -0.03],
      pitch: 8,
      arms: createArms({ flexion: 42, abduction: 20, elbowFlexion: 42 }),
    };
    const loaded = {
      ...createSquatBottom(form),
      arms: createArms({ flexion: -22, abduction: 25, elbowFlexion: 16 }),
    };
    return [
      { posture: landed, effort: 0.6, moveSeconds: 0.55 },
      { posture: loaded, effort: 0.8, pauseSeconds: 0.15, moveSeconds: 0.38, isMistakePeak: true },
      ...createJump({ foot, height: 0.26, arms: JUMP_ARMS }),
    ];
  },
});
