import type { LucideIcon } from 'lucide-react-native';
import Flame from 'lucide-react-native/icons/flame';
import Heart from 'lucide-react-native/icons/heart';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Layers from 'lucide-react-native/icons/layers';
import Repeat from 'lucide-react-native/icons/repeat';
import Timer from 'lucide-react-native/icons/timer';
import Weight from 'lucide-react-native/icons/weight';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { calculateSetTotals, convertToMinutes } from '../../domain/progress/totals';
import { DEFAULT_BODY_WEIGHT_KG } from '../../domain/training/calories';
import type { Session } from '../../domain/training/session';
import { convertFromKg } from '../../domain/training/weight';
import { formatClock, formatNumber, formatWeight } from '../../i18n/format';
import { useProfileStore } from '../../store/profileStore';
import type { ColorName } from '../../theme/themes';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { StatTile } from '../common/StatTile';

const MIN_TILE_WIDTH = 100;

interface Total {
  icon: LucideIcon;
  label: string;
  amount: number;
  color?: ColorName;
  formatAmount?(amount: number): string;
}

export function SummaryTotals({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const { units, weightKg } = useProfileStore();
  const { reps, holdSeconds, volumeKg } = calculateSetTotals(session.sets);
  const minutes = convertToMinutes(session.durationSeconds);
  const setCount = session.sets.length;
  const calories = Math.round(session.calories);
  const volumeLabel = t('progress:totals.volume', { unit: t(`common:units.${units}`) });
  const totals: Total[] = [
    { icon: Timer, label: t('workoutSummary:totals.minutes', { count: minutes }), amount: minutes },
    { icon: Layers, label: t('workoutSummary:totals.sets', { count: setCount }), amount: setCount },
    { icon: Repeat, label: t('workoutSummary:totals.reps', { count: reps }), amount: reps, color: 'success' },
    {
      icon: Flame,
      label: t('workoutSummary:totals.calories', { count: calories }),
      amount: calories,
      color: 'warning',
    },
    { icon: Weight, label: volumeLabel, amount: convertFromKg(volumeKg, units) },
    { icon: Hourglass, label: t('workoutSummary:holdTime'), amount: holdSeconds, formatAmount: formatClock },
    { icon: Heart, label: t('progress:totals.heartRate'), amount: session.avgHeartRate ?? 0, color: 'error' },
  ];
  const shownTotals = totals.filter((total) => Math.round(total.amount) > 0);
  const cellStyle = [
    styles.cell,
    shownTotals.length === 4 && styles.halfWidthCell,
    { minWidth: MIN_TILE_WIDTH * Math.min(fontScale, 1.6) },
  ];
  return (
    <View style={styles.container}>
      <View style={styles.grid}>
        {shownTotals.map(({ amount, formatAmount = formatNumber, ...tileProps }) => (
          <View key={tileProps.label} style={cellStyle}>
            <StatTile {...tileProps} value={formatAmount(amount)} />
          </View>
        ))}
      </View>
      {weightKg === null && calories > 0 && (
        <AppText variant="caption" color="textSecondary">
          {t('workoutSummary:defaultBodyWeight', { weight: formatWeight(DEFAULT_BODY_WEIGHT_KG, units, 0) })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexBasis: '30%', flexGrow: 1, flexDirection: 'row' },
  halfWidthCell: { flexBasis: '45%' },
});
