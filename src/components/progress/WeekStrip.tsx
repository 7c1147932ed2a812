import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDayStatus } from '../../hooks/progress/useDayStatus';
import { useCurrentWeek } from '../../hooks/useCurrentWeek';
import { useToday } from '../../hooks/useToday';
import { formatDate } from '../../i18n/format';
import { formatWeekdayDate } from '../../i18n/formatProgress';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { DayMarker } from './DayMarker';

/** The current week, with trained and frozen days. It has no card of its own. */
export function WeekStrip(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const weekDates = useCurrentWeek();
  const getDayStatus = useDayStatus();
  return (
    <View style={styles.strip}>
      {weekDates.map((date) => (
        <View
          key={date}
          accessible
          role="img"
          accessibilityLabel={t(`progress:days.${getDayStatus(date)}`, { date: formatWeekdayDate(date) })}
          style={styles.day}
        >
          <AppText
            variant="caption"
            weight={date === today ? 'bold' : 'medium'}
            color={date === today ? 'textPrimary' : 'textSecondary'}
          >
            {formatDate(date, { weekday: 'narrow' })}
          </AppText>
          <DayMarker date={date} status={getDayStatus(date)} isToday={date === today} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', justifyContent: 'space-between' },
  day: { alignItems: 'center', gap: spacing.sm },
});
