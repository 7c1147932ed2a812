import { defineMovement } from '../authoring/defineMovement';
import { createProneTrunk, STANDING, type BodyLine } from '../authoring/postures';
import { createPair, type Posture } from '../posture';
import { LEG_LENGTHS } from '../solver/solveLeg';
import { createPushUpDefinition } from './pushUp';

/** From upright. At this pitch the pointed feet rest on the floor. */
const SHIN_PITCH = 93;

function createKneelingPlank(line: BodyLine): Posture {
  const trunk = createProneTrunk(line, LEG_LENGTHS.upper);
  return {
    ...STANDING,
    ...trunk,
    pivot: [0, 0.06, -0.34],
    legs: createPair({
      hipFlexion: trunk.pitch - line.legPitch,
      hipAbduction: 0,
      kneeFlexion: SHIN_PITCH - line.legPitch,
      plantarFlexion: 52,
    }),
  };
}

export const kneePushUp = defineMovement(createPushUpDefinition(createKneelingPlank, 0.39));
