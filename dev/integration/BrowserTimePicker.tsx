import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TimePickerProps } from '../../src/services/integrationServices';
import { fontFamilies, radius, spacing, textVariants } from '../../src/theme/tokens';
import { useTheme } from '../../src/theme/useTheme';

/** The system's picker renders nothing in a browser. */
export function BrowserTimePicker({ time, onChange }: TimePickerProps): ReactElement {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  return (
    <input
      type="time"
      aria-label={t('integrations:reminders.time')}
      defaultValue={time}
      // The value is empty while a part of the time is cleared.
      onChange={({ target }) => target.value && onChange(target.value)}
      style={{
        alignSelf: 'center',
        margin: spacing.lg,
        padding: spacing.lg,
        border: 'none',
        borderRadius: radius.card,
        background: colors.surfaceElevated,
        color: colors.textPrimary,
        colorScheme: isDark ? 'dark' : 'light',
        fontFamily: fontFamilies.semibold,
        fontSize: textVariants.largeTitle.fontSize,
      }}
    />
  );
}
