import dayjs from 'dayjs';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getMonth, getYear } from '../../../domain/progress/calendar';
import type { CalendarSelection } from '../../../hooks/progress/useHistoryList';
import { useToday } from '../../../hooks/useToday';
import { formatMonth, formatYear } from '../../../i18n/formatProgress';
import { useHistoryStore } from '../../../store/historyStore';
import { spacing } from '../../../theme/tokens';
import { Card } from '../../common/Card';
import { CalendarHeader } from './CalendarHeader';
import { DayGrid } from './DayGrid';
import { MonthGrid } from './MonthGrid';

const EPOCH_MONTH = '1970-01';

interface HistoryCalendarProps {
  selection: CalendarSelection;
  /** Allows months before the first session. */
  isPastUnlimited?: boolean;
  onSelect(selection: CalendarSelection): void;
}

/** Shows the days of a month. Its title switches to the months of a year. */
export function HistoryCalendar({
  selection,
  isPastUnlimited,
  onSelect,
}: HistoryCalendarProps): ReactElement {
  // Re-renders the formatted title when the language changes.
  useTranslation();
  const today = useToday();
  const firstDate = useHistoryStore((history) => history.sessions.at(0)?.localDate ?? today);
  const [shownYear, setShownYear] = useState<string | null>(null);
  const { month } = selection;
  const minMonth = isPastUnlimited ? EPOCH_MONTH : getMonth(firstDate);
  const maxMonth = getMonth(today);

  function selectMonth(newMonth: string): void {
    setShownYear(null);
    if (newMonth !== month) onSelect({ month: newMonth, date: null });
  }

  if (shownYear !== null)
    return (
      <Card style={styles.card}>
        <CalendarHeader
          period="year"
          title={formatYear(shownYear)}
          hasPrevious={shownYear > getYear(minMonth)}
          hasNext={shownYear < getYear(maxMonth)}
          onShift={(yearCount) => setShownYear(String(Number(shownYear) + yearCount))}
          onPressTitle={() => setShownYear(null)}
        />
        <MonthGrid
          year={shownYear}
          selectedMonth={month}
          minMonth={minMonth}
          maxMonth={maxMonth}
          onSelect={selectMonth}
        />
      </Card>
    );

  return (
    <Card style={styles.card}>
      <CalendarHeader
        period="month"
        title={formatMonth(month)}
        hasPrevious={month > minMonth}
        hasNext={month < maxMonth}
        onShift={(monthCount) => selectMonth(dayjs(month).add(monthCount, 'month').format('YYYY-MM'))}
        onPressTitle={() => setShownYear(getYear(month))}
      />
      <DayGrid selection={selection} onSelectDate={(date) => onSelect({ month, date })} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, padding: spacing.xs } });
