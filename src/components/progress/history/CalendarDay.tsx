import { createContext, useContext, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DateData } from 'react-native-calendars';

import type { DayStatus } from '../../../hooks/progress/useDayStatus';
import { formatWeekdayDate } from '../../../i18n/formatProgress';
import { MIN_TOUCH_SIZE, radius } from '../../../theme/tokens';
import { createStylesHook } from '../../../theme/useTheme';
import { PressableScale } from '../../common/PressableScale';
import { DayMarker } from '../DayMarker';

interface CalendarDayState {
  today: string;
  selectedDate: string | null;
  getDayStatus(date: string): DayStatus;
  onSelectDate(date: string | null): void;
}

/** react-native-calendars passes only its own props to a day component. */
export const CalendarDayContext = createContext<CalendarDayState | null>(null);

export function CalendarDay({ date: dateData }: { date?: DateData }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const state = useContext(CalendarDayContext);
  if (!state || !dateData) return null;
  const date = dateData.dateString;
  const status = state.getDayStatus(date);
  const isSelected = date === state.selectedDate;
  return (
    <PressableScale
      testID={`calendar-day-${status}`}
      accessibilityLabel={t(`progress:days.${status}`, { date: formatWeekdayDate(date) })}
      aria-selected={isSelected}
      disabled={date > state.today && status === 'inactive'}
      onPress={() => state.onSelectDate(isSelected ? null : date)}
      style={[styles.day, isSelected && styles.selected]}
    >
      <DayMarker date={date} status={status} isToday={date === state.today} />
    </PressableScale>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  day: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  selected: { borderWidth: 2, borderColor: colors.textPrimary },
}));
