import { addVectors, subtractVectors } from '../../pose/geometry';
import type { Posture } from '../posture';
import { type CenterBoneName, createVector } from '../skeleton';
import { X_AXIS, Z_AXIS } from './axes';
import { BIND, createChildJoint, type Joint } from './joint';
import {
  createRotation,
  multiplyRotations,
  rotateLocally,
  rotateVector,
  type Quaternion,
} from './quaternion';

export type Trunk = Record<CenterBoneName, Joint>;

const HIPS_TO_PELVIS = subtractVectors(BIND.pelvis, { ...BIND.thigh, x: 0 });

function createTilt(pitch: number, roll: number): Quaternion {
  return rotateLocally(createRotation(X_AXIS, pitch), Z_AXIS, roll);
}

function extendSpine(parent: Joint, name: CenterBoneName, bend: Quaternion): Joint {
  return createChildJoint(parent, name, multiplyRotations(parent.rotation, bend));
}

function shiftForward(joint: Joint, distance: number): Joint {
  return { ...joint, position: addVectors(joint.position, rotateVector(Z_AXIS, joint.rotation), distance) };
}

export function solveTrunk(posture: Posture): Trunk {
  const rotation = createTilt(posture.pitch, posture.roll);
  const pivotToPelvis = rotateVector(
    subtractVectors(HIPS_TO_PELVIS, createVector(posture.pivotOffset)),
    rotation,
  );
  const spineBend = createTilt(posture.spineFlexion / 3, posture.spineSideBend / 3);
  const neckBend = createRotation(X_AXIS, posture.neckFlexion / 2);

  const pelvis: Joint = {
    name: 'pelvis',
    position: addVectors(createVector(posture.pivot), pivotToPelvis),
    rotation,
  };
  const lumbar = extendSpine(pelvis, 'lumbar', spineBend);
  const thorax = extendSpine(lumbar, 'thorax', spineBend);
  const chest = extendSpine(thorax, 'chest', spineBend);
  const neck = extendSpine(chest, 'neck', neckBend);
  return {
    pelvis,
    // A breath moves the belly and the lower ribs only, so that supporting arms stay still.
    lumbar: shiftForward(lumbar, 0.008 * posture.breath),
    thorax: shiftForward(thorax, 0.014 * posture.breath),
    chest,
    neck,
    head: extendSpine(neck, 'head', neckBend),
  };
}
