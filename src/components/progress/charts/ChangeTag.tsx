import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';

import type { ChartMetric } from '../../../domain/progress/series';
import { useWeightUnit } from '../../../hooks/progress/useWeightUnit';
import { formatMetricValue } from '../../../i18n/formatProgress';
import { Tag } from '../../common/Tag';

/** Renders nothing for a `change` that rounds to zero. */
export function ChangeTag({ metric, change }: { metric: ChartMetric; change: number }): ReactElement | null {
  const unit = useWeightUnit();
  const label = formatMetricValue(metric, Math.abs(change), unit);
  if (label === formatMetricValue(metric, 0, unit)) return null;
  return change > 0 ? (
    <Tag label={label} icon={ArrowUp} color="success" />
  ) : (
    <Tag label={label} icon={ArrowDown} color="textSecondary" />
  );
}
