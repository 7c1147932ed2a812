/** Stored in history, so an id is never renamed or removed. */
export const FAULT_IDS = [
  'insufficient-range',
  'excessive-range',
  'incomplete-lockout',
  'fast-tempo',
  'slow-tempo',
  'asymmetry',
  'knee-valgus',
  'stance-too-wide',
  'stance-too-narrow',
  'feet-too-far',
  'torso-lean',
  'torso-swing',
  'torso-too-upright',
  'hip-sag',
  'hip-pike',
  'elbow-drift',
  'bent-elbows',
  'bent-knees',
] as const;

export type FaultId = (typeof FAULT_IDS)[number];

/** One fault can need different words in different exercises. */
export type FormMessageId =
  | 'squat-depth'
  | 'lunge-depth'
  | 'bridge-height'
  | 'hinge-depth'
  | 'push-up-depth'
  | 'press-height'
  | 'row-height'
  | 'pull-up-height'
  | 'raise-height'
  | 'curl-height'
  | 'dip-depth'
  | 'extension-range'
  | 'sit-up-height'
  | 'crunch-height'
  | 'leg-raise-height'
  | 'jack-height'
  | 'knee-height'
  | 'knee-drive'
  | 'burpee-depth'
  | 'fast-tempo'
  | 'slow-tempo'
  | 'knee-valgus'
  | 'forward-lean'
  | 'backward-lean'
  | 'wall-lean'
  | 'torso-swing'
  | 'upright-torso'
  | 'wide-stance'
  | 'narrow-stance'
  | 'hip-sag'
  | 'hip-pike'
  | 'high-hips'
  | 'elbow-drift'
  | 'overhead-elbow-drift'
  | 'elbow-lockout'
  | 'hip-lockout'
  | 'arm-asymmetry'
  | 'bent-elbows'
  | 'bent-knees'
  | 'bent-trailing-leg'
  | 'distant-feet'
  | 'high-raise'
  | 'deep-dip'
  | 'high-crunch';
