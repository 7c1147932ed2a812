import dayjs from 'dayjs';
import Snowflake from 'lucide-react-native/icons/snowflake';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Calendar } from 'react-native-calendars';

import { DAYS_PER_WEEK, getMonth } from '../../../domain/progress/calendar';
import { useFirstWeekdayIndex } from '../../../hooks/language/useFirstWeekdayIndex';
import { useDayStatus } from '../../../hooks/progress/useDayStatus';
import type { CalendarSelection } from '../../../hooks/progress/useHistoryList';
import { useCurrentWeek } from '../../../hooks/useCurrentWeek';
import { useDirectionalIcons } from '../../../hooks/useDirectionalIcons';
import { useToday } from '../../../hooks/useToday';
import { formatDate } from '../../../i18n/format';
import { formatMonth } from '../../../i18n/formatProgress';
import { useHistoryStore } from '../../../store/historyStore';
import { radius, spacing } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import { AppText } from '../../common/AppText';
import { Card } from '../../common/Card';
import { IconButton } from '../../common/IconButton';
import { CalendarDay, CalendarDayContext } from './CalendarDay';

const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

interface HistoryCalendarProps {
  selection: CalendarSelection;
  /** Allows months before the first session. */
  isPastUnlimited?: boolean;
  onSelect(selection: CalendarSelection): void;
}

function WeekdayHeader(): ReactElement {
  return (
    <View aria-hidden style={styles.row}>
      {useCurrentWeek().map((date) => (
        <AppText key={date} variant="caption" color="textSecondary" isCentered style={styles.cell}>
          {formatDate(date, { weekday: 'narrow' })}
        </AppText>
      ))}
    </View>
  );
}

export function HistoryCalendar({
  selection,
  isPastUnlimited,
  onSelect,
}: HistoryCalendarProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { BackIcon, ForwardIcon } = useDirectionalIcons();
  const today = useToday();
  const getDayStatus = useDayStatus();
  const firstDate = useHistoryStore((history) => history.sessions.at(0)?.localDate ?? today);
  // The library counts from 0 for Sunday.
  const firstDay = (useFirstWeekdayIndex() + 1) % DAYS_PER_WEEK;
  const { month } = selection;

  function shiftMonth(monthCount: number): void {
    onSelect({ month: dayjs(month).add(monthCount, 'month').format('YYYY-MM'), date: null });
  }

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <IconButton
          icon={BackIcon}
          isPlain
          accessibilityLabel={t('progress:history.previousMonth')}
          disabled={!isPastUnlimited && month <= getMonth(firstDate)}
          onPress={() => shiftMonth(-1)}
        />
        <AppText role="heading" aria-live="polite" weight="semibold" isCentered style={styles.cell}>
          {formatMonth(month)}
        </AppText>
        <IconButton
          icon={ForwardIcon}
          isPlain
          accessibilityLabel={t('progress:history.nextMonth')}
          disabled={month >= getMonth(today)}
          onPress={() => shiftMonth(1)}
        />
      </View>
      <CalendarDayContext
        value={{
          today,
          getDayStatus,
          selectedDate: selection.date,
          onSelectDate: (date) => onSelect({ month, date }),
        }}
      >
        <Calendar
          key={month}
          current={`${month}-01`}
          firstDay={firstDay}
          hideExtraDays
          customHeader={WeekdayHeader}
          dayComponent={CalendarDay}
          theme={CALENDAR_THEME}
        />
      </CalendarDayContext>
      <View aria-hidden style={styles.legend}>
        <View style={[styles.legendDot, { backgroundColor: colors.accent }]} />
        <AppText variant="caption" color="textSecondary" style={styles.legendLabel}>
          {t('progress:history.activeLegend')}
        </AppText>
        <Snowflake size={14} color={colors.accent} />
        <AppText variant="caption" color="textSecondary">
          {t('progress:history.frozenLegend')}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', marginBottom: spacing.xs },
  cell: { flex: 1 },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: spacing.sm,
  },
  legendDot: { width: 10, height: 10, borderRadius: radius.full },
  legendLabel: { marginEnd: spacing.md },
});
