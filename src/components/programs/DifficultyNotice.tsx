import Gauge from 'lucide-react-native/icons/gauge';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Enrollment } from '../../domain/training/plan';
import { formatNumber } from '../../i18n/format';
import { InfoCard } from '../common/InfoCard';

function formatPercent(fraction: number): string {
  return formatNumber(fraction, { style: 'percent' });
}

/** Shows the difficulty factor, and why the last workout changed it or else what would. */
export function DifficultyNotice({ enrollment }: { enrollment: Enrollment }): ReactElement {
  const { t } = useTranslation();
  const percent = formatPercent(enrollment.difficultyFactor);
  if (!enrollment.lastAdjustment)
    return (
      <InfoCard
        icon={Gauge}
        title={t('programs:difficulty.unchanged.title', { percent })}
        message={t('programs:difficulty.unchanged.message')}
      />
    );

  const { direction, completion, formScore } = enrollment.lastAdjustment;
  return (
    <InfoCard
      icon={direction === 'up' ? TrendingUp : TrendingDown}
      color={direction === 'up' ? 'success' : 'accent'}
      title={t(`programs:difficulty.${direction}.title`, { percent })}
      message={t(`programs:difficulty.${direction}.message`, {
        completion: formatPercent(completion),
        formScore: Math.round(formScore ?? 0),
      })}
    />
  );
}
