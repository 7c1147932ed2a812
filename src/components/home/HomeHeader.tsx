import { useNavigation } from '@react-navigation/native';
import Flame from 'lucide-react-native/icons/flame';
import Settings from 'lucide-react-native/icons/settings';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDayPeriod } from '../../hooks/home/useDayPeriod';
import { useStreak } from '../../hooks/progress/useStreak';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useToday } from '../../hooks/useToday';
import { formatNumber } from '../../i18n/format';
import { formatWeekdayDate } from '../../i18n/formatProgress';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../theme/tokens';
import { createStylesHook, useTheme } from '../../theme/useTheme';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { PressableScale } from '../common/PressableScale';
import { StreakSheet } from '../progress/StreakSheet';

export function HomeHeader(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  const today = useToday();
  const dayPeriod = useDayPeriod();
  const streak = useStreak();
  const [isStreakOpen, setIsStreakOpen] = useState(false);
  const flameColor = streak.current > 0 ? colors.warning : colors.textSecondary;
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <AppText variant="label" weight="medium" color="textSecondary" maxFontSizeMultiplier={1.5}>
          {formatWeekdayDate(today)}
        </AppText>
        <AppText
          role="heading"
          variant={isCompact ? 'heading' : 'title'}
          weight="bold"
          maxFontSizeMultiplier={1.5}
        >
          {t(`home:greeting.${dayPeriod}`)}
        </AppText>
      </View>
      <PressableScale
        accessibilityLabel={t('home:streak', { count: streak.current })}
        onPress={() => setIsStreakOpen(true)}
        style={styles.streak}
      >
        <Flame size={20} color={flameColor} fill={streak.isActiveToday ? flameColor : 'none'} />
        <AppText weight="bold" maxFontSizeMultiplier={1.3}>
          {formatNumber(streak.current)}
        </AppText>
      </PressableScale>
      <IconButton
        icon={Settings}
        accessibilityLabel={t('home:settings')}
        onPress={() => navigation.navigate('Settings')}
      />
      {isStreakOpen && <StreakSheet streak={streak} onClose={() => setIsStreakOpen(false)} />}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginTop: spacing.md },
  titles: { flex: 1 },
  streak: {
    height: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
