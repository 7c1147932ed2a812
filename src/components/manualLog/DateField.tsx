import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { addDays, getMonth, getYear } from '../../domain/progress/calendar';
import type { CalendarSelection } from '../../hooks/progress/useHistoryList';
import { useToday } from '../../hooks/useToday';
import { formatDate } from '../../i18n/format';
import { radius, spacing } from '../../theme/tokens';
import { createStylesHook, useTheme } from '../../theme/useTheme';
import { AppText } from '../common/AppText';
import { PressableScale } from '../common/PressableScale';
import { Sheet } from '../common/Sheet';
import { HistoryCalendar } from '../progress/history/HistoryCalendar';

interface DateFieldProps {
  localDate: string;
  onChange(localDate: string): void;
}

export function DateField({ localDate, onChange }: DateFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const [month, setMonth] = useState(getMonth(localDate));
  const relativeNames = {
    [today]: t('manualLog:date.today'),
    [addDays(today, -1)]: t('manualLog:date.yesterday'),
  };
  const year = getYear(localDate) === getYear(today) ? undefined : 'numeric';
  const dateText =
    relativeNames[localDate] ?? formatDate(localDate, { year, month: 'short', day: 'numeric' });
  const label = t('manualLog:date.label');

  function openCalendar(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function applySelection(selection: CalendarSelection): void {
    if (selection.month !== month) return setMonth(selection.month);
    // The calendar reports a press on the selected day as a null date.
    onChange(selection.date ?? localDate);
    setIsOpen(false);
  }

  return (
    <View style={styles.container}>
      <AppText variant="label" weight="medium" color="textSecondary">
        {label}
      </AppText>
      <PressableScale
        testID="log-date"
        accessibilityLabel={`${label}, ${dateText}`}
        onPress={openCalendar}
        style={styles.field}
      >
        <AppText weight="medium" style={styles.value}>
          {dateText}
        </AppText>
        <CalendarDays size={18} color={colors.textSecondary} />
      </PressableScale>
      <Sheet isOpen={isOpen} title={t('manualLog:date.pickerTitle')} onClose={() => setIsOpen(false)}>
        <HistoryCalendar selection={{ month, date: localDate }} isPastUnlimited onSelect={applySelection} />
      </Sheet>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  container: { flex: 1, gap: spacing.xs },
  field: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceElevated,
  },
  value: { flex: 1 },
}));
