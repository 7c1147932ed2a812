import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Pressable, ScrollView, View } from 'react-native';

import { useIsTablet } from '../../hooks/useIsTablet';
import { formatNumber } from '../../i18n/format';
import { getScoreColorName } from '../../theme/scoreColor';
import { applyOpacity } from '../../theme/themes';
import { radius, spacing } from '../../theme/tokens';
import { createStylesHook, useTheme } from '../../theme/useTheme';
import { AppText } from '../common/AppText';
import { getRepNumber, type RepSelectionProps } from './repSelection';

/**
 * A bar per rep. Its height is the range and its colour the score. A low score has a warning sign, and a
 * partial rep is hollow. Screen readers use the buttons of `RepDetails` instead.
 */
export function RepChart({ reps, selectedIndex, onSelect }: RepSelectionProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const maxBarHeight = useIsTablet() ? 128 : 64;
  const maxRangeDegrees = Math.max(...reps.map((rep) => rep.rangeDegrees));
  return (
    <ScrollView horizontal aria-hidden style={styles.scrollView} contentContainerStyle={styles.chart}>
      {reps.map(({ endMs, score, rangeDegrees, isPartial }, index) => (
        <Pressable
          key={endMs}
          testID="rep-bar"
          tabIndex={-1}
          onPress={() => onSelect(index)}
          style={[styles.column, index === selectedIndex && styles.selected]}
        >
          <View
            style={[
              styles.bar,
              { height: (maxBarHeight * rangeDegrees) / maxRangeDegrees },
              isPartial ? styles.partial : { backgroundColor: colors[getScoreColorName(score)] },
            ]}
          >
            {!isPartial && getScoreColorName(score) !== 'success' && (
              <TriangleAlert size={14} strokeWidth={2.5} color={colors.background} />
            )}
          </View>
          <AppText variant="caption" color="textSecondary" isNumeric isCentered maxFontSizeMultiplier={1}>
            {isPartial ? '–' : formatNumber(getRepNumber(reps, index))}
          </AppText>
        </Pressable>
      ))}
    </ScrollView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  scrollView: { flexGrow: 0 },
  chart: { flexGrow: 1 },
  column: {
    flex: 1,
    minWidth: 26,
    maxWidth: 56,
    justifyContent: 'flex-end',
    gap: 2,
    paddingTop: spacing.xs,
    borderRadius: radius.small,
  },
  selected: { backgroundColor: applyOpacity(colors.textPrimary, 0.1) },
  bar: { alignItems: 'center', justifyContent: 'center', marginHorizontal: spacing.xs, borderRadius: 5 },
  partial: { borderWidth: 2, borderColor: colors.warning },
}));
