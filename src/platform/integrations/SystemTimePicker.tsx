import { DateTimePicker } from '@expo/ui/community/datetime-picker';
import dayjs from 'dayjs';
import { useCalendars } from 'expo-localization';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { convertTimeToDate } from '../../domain/integrations/reminders';
import type { TimePickerProps } from '../../services/integrationServices';
import { useTheme } from '../../theme/useTheme';

/** The wheel on iOS and the clock dial on Android. */
export function SystemTimePicker({ time, onChange }: TimePickerProps): ReactElement {
  const { colors, isDark } = useTheme();
  const [calendar] = useCalendars();
  // Android's dial returns to hour selection whenever `value` changes, so it gets only the initial time.
  const [initialTime] = useState(time);
  const isIos = Platform.OS === 'ios';
  return (
    <DateTimePicker
      mode="time"
      presentation="inline"
      display={isIos ? 'spinner' : 'default'}
      value={convertTimeToDate(isIos ? time : initialTime)}
      is24Hour={calendar.uses24hourClock ?? undefined}
      accentColor={colors.accent}
      themeVariant={isDark ? 'dark' : 'light'}
      onValueChange={(_, date) => onChange(dayjs(date).format('HH:mm'))}
    />
  );
}
