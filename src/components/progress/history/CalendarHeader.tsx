import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useChangeAnnouncement } from '../../../hooks/useChangeAnnouncement';
import { useDirectionalIcons } from '../../../hooks/useDirectionalIcons';
import { MIN_TOUCH_SIZE, spacing } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import { AppText } from '../../common/AppText';
import { IconButton } from '../../common/IconButton';
import { PressableScale } from '../../common/PressableScale';

const LABEL_KEYS = {
  month: { previous: 'progress:history.previousMonth', next: 'progress:history.nextMonth' },
  year: { previous: 'progress:history.previousYear', next: 'progress:history.nextYear' },
} as const;

interface CalendarHeaderProps {
  period: 'month' | 'year';
  title: string;
  hasPrevious: boolean;
  hasNext: boolean;
  onShift(periodCount: number): void;
  onPressTitle(): void;
}

export function CalendarHeader({
  period,
  title,
  hasPrevious,
  hasNext,
  onShift,
  onPressTitle,
}: CalendarHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { BackIcon, ForwardIcon } = useDirectionalIcons();
  const DisclosureIcon = period === 'year' ? ChevronUp : ChevronDown;
  useChangeAnnouncement(title);
  return (
    <View style={styles.header}>
      <IconButton
        icon={BackIcon}
        isPlain
        accessibilityLabel={t(LABEL_KEYS[period].previous)}
        disabled={!hasPrevious}
        onPress={() => onShift(-1)}
      />
      <PressableScale
        testID="calendar-title"
        accessibilityLabel={title}
        aria-expanded={period === 'year'}
        onPress={onPressTitle}
        style={styles.titleButton}
      >
        <AppText weight="semibold" isCentered maxFontSizeMultiplier={1.5} style={styles.title}>
          {title}
        </AppText>
        <DisclosureIcon size={18} color={colors.accent} />
      </PressableScale>
      <IconButton
        icon={ForwardIcon}
        isPlain
        accessibilityLabel={t(LABEL_KEYS[period].next)}
        disabled={!hasNext}
        onPress={() => onShift(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', marginBottom: spacing.xs },
  titleButton: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  title: { flexShrink: 1 },
});
