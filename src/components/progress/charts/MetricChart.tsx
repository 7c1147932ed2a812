import ChartLine from 'lucide-react-native/icons/chart-line';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { createChartLayout } from '../../../domain/progress/chartLayout';
import {
  createSeries,
  isWeightMetric,
  type ChartMetric,
  type SeriesPoint,
} from '../../../domain/progress/series';
import type { ExerciseEntry } from '../../../domain/progress/sessions';
import { convertFromKg } from '../../../domain/training/weight';
import { useWeightUnit } from '../../../hooks/progress/useWeightUnit';
import { formatMediumDate, formatMetricValue, formatSeriesSummary } from '../../../i18n/formatProgress';
import { spacing } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import { AppText } from '../../common/AppText';
import { IconTile } from '../../common/IconTile';
import { ChangeTag } from './ChangeTag';
import { CHART_HEIGHT, LineChart } from './LineChart';

const MAX_FORM_SCORE = 100;

function SeriesChart({ points, metric }: { points: SeriesPoint[]; metric: ChartMetric }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const unit = useWeightUnit();
  const [selectedDate, setSelectedDate] = useState<string | null>(null);
  const layout = useMemo(() => {
    const scale = isWeightMetric(metric) ? convertFromKg(1, unit) : 1;
    return createChartLayout(
      points.map(({ date, value }) => ({ date, value: Number((value * scale).toFixed(2)) })),
      metric === 'formScore' ? MAX_FORM_SCORE : Infinity,
    );
  }, [points, metric, unit]);
  const firstPoint = points[0];
  const lastPoint = points[points.length - 1];
  const selectedPoint = points.find((point) => point.date === selectedDate) ?? lastPoint;
  return (
    <View
      testID={`chart-${metric}`}
      accessible
      role="img"
      accessibilityLabel={formatSeriesSummary(points, metric, unit)}
      style={styles.chart}
    >
      <View style={styles.row}>
        <View testID="chart-readout">
          <AppText variant="largeTitle" isNumeric>
            {formatMetricValue(metric, selectedPoint.value, unit)}
          </AppText>
          <AppText variant="label" color="textSecondary">
            {formatMediumDate(selectedPoint.date)}
          </AppText>
        </View>
        <ChangeTag metric={metric} change={selectedPoint.value - firstPoint.value} />
      </View>
      <LineChart
        layout={layout}
        color={metric === 'formScore' ? colors.success : colors.accent}
        selectedIndex={points.indexOf(selectedPoint)}
        onSelectIndex={(index) => setSelectedDate(points[index].date)}
      />
      {points.length === 1 ? (
        <AppText variant="caption" color="textSecondary" isCentered>
          {t('progress:chart.singlePoint')}
        </AppText>
      ) : (
        <View style={styles.row}>
          {[firstPoint, lastPoint].map(({ date }) => (
            <AppText key={date} variant="caption" color="textSecondary">
              {formatMediumDate(date)}
            </AppText>
          ))}
        </View>
      )}
    </View>
  );
}

interface MetricChartProps {
  entries: readonly ExerciseEntry[];
  metric: ChartMetric;
}

/** A line chart under a readout of its selected point, which is the latest one until the chart is touched. */
export function MetricChart({ entries, metric }: MetricChartProps): ReactElement {
  const { t } = useTranslation();
  const points = useMemo(() => createSeries(entries, metric), [entries, metric]);
  if (points.length > 0) return <SeriesChart points={points} metric={metric} />;
  return (
    <View style={styles.empty}>
      <IconTile icon={ChartLine} color="textSecondary" size={48} />
      <AppText variant="label" color="textSecondary" isCentered>
        {t('progress:chart.empty')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  empty: { minHeight: CHART_HEIGHT, alignItems: 'center', justifyContent: 'center', gap: spacing.md },
});
