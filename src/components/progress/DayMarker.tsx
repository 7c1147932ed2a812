import Snowflake from 'lucide-react-native/icons/snowflake';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { DayStatus } from '../../hooks/progress/useDayStatus';
import { formatDayNumber } from '../../i18n/formatProgress';
import { applyOpacity, TINT_OPACITY } from '../../theme/themes';
import { createStylesHook, useTheme } from '../../theme/useTheme';
import { AppText } from '../common/AppText';

const MARKER_SIZE = 34;

interface DayMarkerProps {
  date: string;
  status: DayStatus;
  isToday: boolean;
}

/** A day of the week strip or the calendar: filled when trained, and a snowflake when frozen. */
export function DayMarker({ date, status, isToday }: DayMarkerProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const inactiveColor = isToday ? 'accent' : 'textSecondary';
  return (
    <View style={[styles.marker, status !== 'inactive' && styles[status], isToday && styles.today]}>
      {status === 'frozen' ? (
        <Snowflake size={18} color={colors.accent} />
      ) : (
        <AppText
          variant="label"
          weight="semibold"
          color={status === 'active' ? 'textOnAccent' : inactiveColor}
          isNumeric
          maxFontSizeMultiplier={1.3}
        >
          {formatDayNumber(date)}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: MARKER_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  active: { backgroundColor: colors.accent },
  frozen: { backgroundColor: applyOpacity(colors.accent, TINT_OPACITY) },
  today: { borderWidth: 1.5, borderColor: colors.accent },
}));
