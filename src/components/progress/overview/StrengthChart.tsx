import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { hasMetric, STRENGTH_METRICS, type StrengthMetric } from '../../../domain/progress/series';
import type { ExerciseEntry } from '../../../domain/progress/sessions';
import { Chip } from '../../common/Chip';
import { ChipRow } from '../../common/ChipRow';
import { MetricChart } from '../charts/MetricChart';

/** Charts one of the metrics for which `entries` have values. */
export function StrengthChart({ entries }: { entries: readonly ExerciseEntry[] }): ReactElement {
  const { t } = useTranslation();
  const [preferredMetric, setPreferredMetric] = useState<StrengthMetric>('est1RM');
  const metrics = STRENGTH_METRICS.filter((metric) => hasMetric(entries, metric));
  const selectedMetric =
    metrics.length === 0 || metrics.includes(preferredMetric) ? preferredMetric : metrics[0];
  return (
    <>
      <ChipRow>
        {metrics.map((metric) => (
          <Chip
            key={metric}
            label={t(`progress:metrics.${metric}`)}
            isSelected={metric === selectedMetric}
            onPress={() => setPreferredMetric(metric)}
          />
        ))}
      </ChipRow>
      <MetricChart entries={entries} metric={selectedMetric} />
    </>
  );
}
