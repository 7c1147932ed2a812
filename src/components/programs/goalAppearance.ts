import type { LucideIcon } from 'lucide-react-native';
import BicepsFlexed from 'lucide-react-native/icons/biceps-flexed';
import Flame from 'lucide-react-native/icons/flame';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Target from 'lucide-react-native/icons/target';

import type { Program } from '../../domain/training/programs/catalogue';
import type { Goal } from '../../domain/training/programs/types';
import type { ColorName } from '../../theme/themes';

export const GOAL_APPEARANCE: Record<Goal, { icon: LucideIcon; color: ColorName }> = {
  fitness: { icon: HeartPulse, color: 'accent' },
  strength: { icon: BicepsFlexed, color: 'error' },
  cardio: { icon: Flame, color: 'warning' },
  core: { icon: Target, color: 'success' },
};

export function getProgramColorName(program: Program): ColorName {
  return GOAL_APPEARANCE[program.goals[0]].color;
}
