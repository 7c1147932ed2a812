/** Form rules that several exercises share. A definition spreads one to change its message or limits. */
import type { CameraView } from '../tracking/bodyFrame';
import type { LandmarkName } from '../pose/landmarks';
import type { FormMessageId } from './faults';
import type { FormRule } from './types';

export const ALL_VIEWS: readonly CameraView[] = ['front', 'oblique', 'side'];
export const PROFILE_VIEWS: readonly CameraView[] = ['side', 'oblique'];

export function createRangeRule(messageId: FormMessageId, landmark: LandmarkName): FormRule {
  return {
    faultId: 'insufficient-range',
    messageId,
    landmark,
    metric: 'rangeMargin',
    tolerance: 3,
    limit: -20,
    weight: 40,
    views: ALL_VIEWS,
  };
}

export function createTempoRule(minSeconds: number, landmark: LandmarkName): FormRule {
  return {
    faultId: 'fast-tempo',
    messageId: 'fast-tempo',
    landmark,
    metric: 'durationSeconds',
    tolerance: minSeconds,
    limit: minSeconds / 2,
    weight: 15,
    views: ALL_VIEWS,
  };
}

export const SLOW_TEMPO: FormRule = {
  faultId: 'slow-tempo',
  messageId: 'slow-tempo',
  landmark: 'knee',
  metric: 'durationSeconds',
  tolerance: 1.3,
  limit: 2.6,
  weight: 15,
  views: ALL_VIEWS,
};

export const KNEE_VALGUS: FormRule = {
  faultId: 'knee-valgus',
  messageId: 'knee-valgus',
  landmark: 'knee',
  metric: { measurement: 'kneeToAnkleWidth', statistic: 'peak' },
  tolerance: 0.97,
  limit: 0.65,
  weight: 40,
  views: ['front'],
};

export const TORSO_LEAN: FormRule = {
  faultId: 'torso-lean',
  messageId: 'forward-lean',
  landmark: 'shoulder',
  metric: { measurement: 'imageTorsoInclination', statistic: 'peak' },
  tolerance: 52,
  limit: 75,
  weight: 35,
  views: PROFILE_VIEWS,
};

export const BACKWARD_LEAN: FormRule = {
  ...TORSO_LEAN,
  messageId: 'backward-lean',
  tolerance: 14,
  limit: 32,
  weight: 25,
  views: ['side'],
};

export const TORSO_SWING: FormRule = {
  faultId: 'torso-swing',
  messageId: 'torso-swing',
  landmark: 'hip',
  metric: { measurement: 'signedTorsoLean', statistic: 'range' },
  tolerance: 12,
  limit: 30,
  weight: 25,
  views: PROFILE_VIEWS,
};

export const STANCE_TOO_NARROW: FormRule = {
  faultId: 'stance-too-narrow',
  messageId: 'narrow-stance',
  landmark: 'ankle',
  metric: { measurement: 'ankleToShoulderWidth', statistic: 'max' },
  tolerance: 1.4,
  limit: 0.9,
  weight: 25,
  views: ['front'],
};

export const HIP_SAG: FormRule = {
  faultId: 'hip-sag',
  messageId: 'hip-sag',
  landmark: 'hip',
  metric: { measurement: 'hipDeviation', statistic: 'median' },
  tolerance: 9,
  limit: 22,
  weight: 45,
  views: PROFILE_VIEWS,
};

export const HIP_PIKE: FormRule = {
  ...HIP_SAG,
  faultId: 'hip-pike',
  messageId: 'hip-pike',
  tolerance: -30,
  limit: -70,
  weight: 40,
};

export const ELBOW_DRIFT: FormRule = {
  faultId: 'elbow-drift',
  messageId: 'elbow-drift',
  landmark: 'elbow',
  metric: { measurement: 'shoulderAngle', statistic: 'max' },
  tolerance: 45,
  limit: 80,
  weight: 30,
  views: ALL_VIEWS,
};

export const ELBOW_LOCKOUT: FormRule = {
  faultId: 'incomplete-lockout',
  messageId: 'elbow-lockout',
  landmark: 'elbow',
  metric: { measurement: 'elbowAngle', statistic: 'start' },
  tolerance: 128,
  limit: 100,
  weight: 20,
  views: ALL_VIEWS,
};

export const HIP_LOCKOUT: FormRule = {
  ...ELBOW_LOCKOUT,
  messageId: 'hip-lockout',
  landmark: 'hip',
  metric: { measurement: 'hipAngle', statistic: 'start' },
  tolerance: 148,
  limit: 120,
};

export const ARM_ASYMMETRY: FormRule = {
  faultId: 'asymmetry',
  messageId: 'arm-asymmetry',
  landmark: 'elbow',
  metric: { measurement: 'shoulderAsymmetry', statistic: 'peak' },
  tolerance: 18,
  limit: 45,
  weight: 20,
  views: ['front'],
  namesSide: true,
};

export const BENT_ELBOWS: FormRule = {
  faultId: 'bent-elbows',
  messageId: 'bent-elbows',
  landmark: 'elbow',
  metric: { measurement: 'elbowAngle', statistic: 'peak' },
  tolerance: 120,
  limit: 80,
  weight: 20,
  views: ALL_VIEWS,
};

export const BENT_KNEES: FormRule = {
  faultId: 'bent-knees',
  messageId: 'bent-knees',
  landmark: 'knee',
  metric: { measurement: 'kneeAngle', statistic: 'peak' },
  tolerance: 130,
  limit: 90,
  weight: 25,
  views: PROFILE_VIEWS,
};

export const FEET_TOO_FAR: FormRule = {
  faultId: 'feet-too-far',
  messageId: 'distant-feet',
  landmark: 'ankle',
  metric: { measurement: 'kneeAngle', statistic: 'median' },
  tolerance: 108,
  limit: 135,
  weight: 20,
  views: PROFILE_VIEWS,
};
