import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import House from 'lucide-react-native/icons/house';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../components/common/AppText';
import { Logo } from '../components/common/Logo';
import { PressableScale } from '../components/common/PressableScale';
import { useIsTablet } from '../hooks/useIsTablet';
import { applyOpacity, TINT_OPACITY } from '../theme/themes';
import { spacing } from '../theme/tokens';
import { createStylesHook, useTheme } from '../theme/useTheme';
import type { TabName } from './types';

const TAB_ICONS = {
  Home: House,
  Exercises: Dumbbell,
  Programs: CalendarDays,
  Progress: ChartLine,
  Social: Users,
};

/** A bottom bar on phones and a side rail on tablets. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const isTablet = useIsTablet();
  return (
    <View
      role="tablist"
      style={
        isTablet
          ? [styles.rail, { paddingTop: insets.top + spacing.lg }]
          : [styles.bar, { paddingBottom: insets.bottom }]
      }
    >
      {isTablet && <Logo size={40} colors={colors} />}
      {state.routes.map((route, index) => {
        const name = route.name as TabName;
        const Icon = TAB_ICONS[name];
        const label = t(`common:tabs.${name}`);
        const isSelected = index === state.index;
        const color = isSelected ? 'accent' : 'textSecondary';
        return (
          <PressableScale
            key={route.key}
            role="tab"
            accessibilityLabel={label}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={[styles.tab, !isTablet && styles.barTab]}
          >
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              <Icon size={22} color={colors[color]} />
            </View>
            <AppText
              variant="caption"
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.2}
            >
              {label}
            </AppText>
          </PressableScale>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  rail: {
    width: 96,
    alignItems: 'center',
    gap: spacing.lg,
    borderEndWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { height: 64, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center', gap: 2 },
  barTab: { flex: 1 },
  pill: {
    width: 56,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 15,
    overflow: 'hidden',
  },
  selectedPill: { backgroundColor: applyOpacity(colors.accent, TINT_OPACITY) },
}));
