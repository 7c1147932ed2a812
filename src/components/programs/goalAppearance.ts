import type { Program } from '../../domain/training/programs/catalogue';
import type { Goal } from '../../domain/training/programs/types';
import type { ColorName } from '../../theme/themes';

export const GOAL_COLOR_NAMES: Record<Goal, ColorName> = {
  fitness: 'accent',
  strength: 'error',
  cardio: 'warning',
  core: 'success',
};

export function getProgramColorName(program: Program): ColorName {
  return GOAL_COLOR_NAMES[program.goals[0]];
}
