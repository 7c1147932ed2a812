import type { LucideIcon } from 'lucide-react-native';
import Flame from 'lucide-react-native/icons/flame';
import Repeat from 'lucide-react-native/icons/repeat';
import Timer from 'lucide-react-native/icons/timer';

import type { Metric } from '../../api/types';
import type { ColorName } from '../../theme/themes';

export const METRICS: Metric[] = ['reps', 'minutes', 'calories'];

export const METRIC_STYLES: Record<Metric, { icon: LucideIcon; color: ColorName }> = {
  reps: { icon: Repeat, color: 'accent' },
  minutes: { icon: Timer, color: 'success' },
  calories: { icon: Flame, color: 'warning' },
};
