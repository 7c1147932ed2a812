import type { PhonePlacement } from './types';

/** From the 2024 Adult Compendium of Physical Activities, through a secondary transcription. */
export const MET_VALUES = {
  lightCalisthenics: 2.8,
  moderateCalisthenics: 3.8,
  vigorousCalisthenics: 7.5,
  resistanceTraining: 3.5,
  squatsAndDeadlifts: 5,
  vigorousIntervals: 11,
};

export const PLACEMENTS = {
  standingFront: { view: 'front', orientation: 'portrait', framing: 'full-body' },
  standingSide: { view: 'side', orientation: 'portrait', framing: 'full-body' },
  upperBodyFront: { view: 'front', orientation: 'portrait', framing: 'upper-body' },
  upperBodySide: { view: 'side', orientation: 'portrait', framing: 'upper-body' },
  floorFront: { view: 'front', orientation: 'landscape', framing: 'full-body' },
  floorSide: { view: 'side', orientation: 'landscape', framing: 'full-body' },
} satisfies Record<string, PhonePlacement>;
