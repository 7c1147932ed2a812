import Flame from 'lucide-react-native/icons/flame';
import Repeat from 'lucide-react-native/icons/repeat';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { addDays, DAYS_PER_WEEK } from '../../domain/progress/calendar';
import type { Totals } from '../../domain/progress/totals';
import { useDailyTotals } from '../../hooks/progress/useDailyTotals';
import { useToday } from '../../hooks/useToday';
import { formatNumber } from '../../i18n/format';
import { spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { WrappingRow } from '../common/WrappingRow';

const MIN_BAR_HEIGHT = 3;
const MAX_BAR_HEIGHT = 24;

const METRICS = [
  { id: 'calories', icon: Flame, color: 'warning', getValue: (totals: Totals) => totals.calories },
  { id: 'minutes', icon: Timer, color: 'accent', getValue: (totals: Totals) => totals.durationSeconds / 60 },
  { id: 'reps', icon: Repeat, color: 'success', getValue: (totals: Totals) => totals.reps },
] as const;

/** Today's totals, each above a bar chart of the last seven days. */
export function ActivityTiles(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const today = useToday();
  const days = useDailyTotals(addDays(today, 1 - DAYS_PER_WEEK), today);
  return (
    <WrappingRow minItemWidth={80}>
      {METRICS.map(({ id, icon: Icon, color, getValue }) => {
        const values = days.map(getValue);
        const maxValue = Math.max(1, ...values);
        return (
          <Card key={id} accessible style={styles.tile}>
            <View>
              <View style={styles.header}>
                <AppText
                  testID={`today-${id}`}
                  variant="title"
                  isNumeric
                  numberOfLines={1}
                  adjustsFontSizeToFit
                  style={styles.value}
                >
                  {formatNumber(values[DAYS_PER_WEEK - 1])}
                </AppText>
                <Icon size={16} color={colors[color]} />
              </View>
              <AppText variant="caption" color="textSecondary">
                {t(`home:totals.${id}`)}
              </AppText>
            </View>
            <View style={styles.chart}>
              {days.map(({ date }, index) => (
                <View
                  key={date}
                  style={[
                    styles.bar,
                    date !== today && styles.pastBar,
                    { height: (MAX_BAR_HEIGHT * values[index]) / maxValue, backgroundColor: colors[color] },
                  ]}
                />
              ))}
            </View>
          </Card>
        );
      })}
    </WrappingRow>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, justifyContent: 'space-between', gap: spacing.sm, padding: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center' },
  value: { flex: 1 },
  chart: { height: MAX_BAR_HEIGHT, flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xs },
  bar: { flex: 1, minHeight: MIN_BAR_HEIGHT, borderRadius: 2 },
  pastBar: { opacity: 0.3 },
});
