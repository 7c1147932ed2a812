import type { Exercise } from '../../src/domain/exercises/catalogue';
import type { AthleteStep } from '../athlete/SyntheticAthlete';

const DEFAULT_REP_COUNT = 10;
const DEFAULT_HOLD_SECONDS = 30;

/** Returns a set that meets `target` (0 for none) and shows, midway, a fault that the camera can see. */
export function createDefaultSteps({ mode, formRules, placement }: Exercise, target: number): AthleteStep[] {
  const faultId = formRules.find(
    ({ metric, views }) => typeof metric === 'object' && views.includes(placement.view),
  )?.faultId;

  if (mode === 'hold') {
    const seconds = (target || DEFAULT_HOLD_SECONDS) / 2;
    return [
      { type: 'hold', seconds },
      { type: 'hold', seconds: 4, faultId },
      { type: 'hold', seconds },
      { type: 'break', seconds: 1 },
    ];
  }
  const cleanRepCount = Math.max(0, (target || DEFAULT_REP_COUNT) - 2);
  return [
    { type: 'rest', seconds: 0.5 },
    { type: 'reps', repCount: Math.floor(cleanRepCount / 2) },
    { type: 'reps', repCount: 2, faultId },
    { type: 'reps', repCount: Math.ceil(cleanRepCount / 2) },
  ];
}
