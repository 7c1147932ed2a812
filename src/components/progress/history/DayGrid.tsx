import Snowflake from 'lucide-react-native/icons/snowflake';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Calendar } from 'react-native-calendars';

import { DAYS_PER_WEEK } from '../../../domain/progress/calendar';
import { useFirstWeekdayIndex } from '../../../hooks/language/useFirstWeekdayIndex';
import { useDayStatus } from '../../../hooks/progress/useDayStatus';
import type { CalendarSelection } from '../../../hooks/progress/useHistoryList';
import { useCurrentWeek } from '../../../hooks/useCurrentWeek';
import { useToday } from '../../../hooks/useToday';
import { formatDate } from '../../../i18n/format';
import { radius, spacing } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import { AppText } from '../../common/AppText';
import { CalendarDay, CalendarDayContext } from './CalendarDay';

const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

interface DayGridProps {
  selection: CalendarSelection;
  onSelectDate(date: string | null): void;
}

function WeekdayHeader(): ReactElement {
  return (
    <View aria-hidden style={styles.weekdays}>
      {useCurrentWeek().map((date) => (
        <AppText key={date} variant="caption" color="textSecondary" isCentered style={styles.weekday}>
          {formatDate(date, { weekday: 'narrow' })}
        </AppText>
      ))}
    </View>
  );
}

/** The days of the selected month, above their legend. */
export function DayGrid({ selection, onSelectDate }: DayGridProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const today = useToday();
  const getDayStatus = useDayStatus();
  // The library counts from 0 for Sunday.
  const firstDay = (useFirstWeekdayIndex() + 1) % DAYS_PER_WEEK;
  return (
    <>
      <CalendarDayContext value={{ today, getDayStatus, selectedDate: selection.date, onSelectDate }}>
        <Calendar
          key={selection.month}
          current={`${selection.month}-01`}
          firstDay={firstDay}
          hideExtraDays
          customHeader={WeekdayHeader}
          dayComponent={CalendarDay}
          theme={CALENDAR_THEME}
        />
      </CalendarDayContext>
      <View aria-hidden style={styles.legend}>
        <View style={styles.legendItem}>
          <View style={[styles.legendDot, { backgroundColor: colors.accent }]} />
          <AppText variant="caption" color="textSecondary">
            {t('progress:history.activeLegend')}
          </AppText>
        </View>
        <View style={styles.legendItem}>
          <Snowflake size={14} color={colors.accent} />
          <AppText variant="caption" color="textSecondary">
            {t('progress:history.frozenLegend')}
          </AppText>
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  weekdays: { flexDirection: 'row', marginBottom: spacing.xs },
  weekday: { flex: 1 },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.lg,
    padding: spacing.sm,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  legendDot: { width: 10, height: 10, borderRadius: radius.full },
});
