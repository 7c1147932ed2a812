import Dumbbell from 'lucide-react-native/icons/dumbbell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getMonth, getYear, listMonths } from '../../../domain/progress/calendar';
import { groupItems } from '../../../domain/progress/collections';
import { formatDate, formatNumber } from '../../../i18n/format';
import { formatMonth } from '../../../i18n/formatProgress';
import { useHistoryStore } from '../../../store/historyStore';
import { applyOpacity, TINT_OPACITY } from '../../../theme/themes';
import { radius, spacing } from '../../../theme/tokens';
import { createStylesHook, useTheme } from '../../../theme/useTheme';
import { AppText } from '../../common/AppText';
import { PressableScale } from '../../common/PressableScale';

/** Months are YYYY-MM. */
interface MonthGridProps {
  year: string;
  selectedMonth: string;
  minMonth: string;
  maxMonth: string;
  onSelect(month: string): void;
}

/** The months of `year`, each with its session count. */
export function MonthGrid({
  year,
  selectedMonth,
  minMonth,
  maxMonth,
  onSelect,
}: MonthGridProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const sessions = useHistoryStore((history) => history.sessions);
  const yearSessions = sessions.filter((session) => getYear(session.localDate) === year);
  const sessionsByMonth = groupItems(yearSessions, (session) => getMonth(session.localDate));
  return (
    <View style={styles.grid}>
      {listMonths(year).map((month) => {
        const sessionCount = sessionsByMonth.get(month)?.length ?? 0;
        const isSelected = month === selectedMonth;
        return (
          <PressableScale
            key={month}
            accessibilityLabel={[
              formatMonth(month),
              t('progress:workoutCount', { count: sessionCount }),
            ].join(', ')}
            aria-selected={isSelected}
            disabled={month < minMonth || month > maxMonth}
            onPress={() => onSelect(month)}
            style={[styles.cell, sessionCount > 0 && styles.activeCell, isSelected && styles.selectedCell]}
          >
            <AppText variant="label" weight="semibold" isCentered maxFontSizeMultiplier={1.4}>
              {formatDate(`${month}-01`, { month: 'short' })}
            </AppText>
            <View style={styles.count}>
              <Dumbbell size={12} color={sessionCount > 0 ? colors.accent : colors.textSecondary} />
              <AppText variant="caption" color="textSecondary" isNumeric>
                {formatNumber(sessionCount)}
              </AppText>
            </View>
          </PressableScale>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, padding: spacing.sm, paddingTop: 0 },
  cell: {
    flexBasis: '21%',
    flexGrow: 1,
    minHeight: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    borderWidth: 1.5,
    borderColor: 'transparent',
    backgroundColor: colors.surfaceElevated,
  },
  activeCell: { backgroundColor: applyOpacity(colors.accent, TINT_OPACITY) },
  selectedCell: { borderColor: colors.accent },
  count: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
}));
