import type { ReactElement } from 'react';
import { Pressable, ScrollView, View } from 'react-native';

import type { RepRecord } from '../../domain/tracking/types';
import { formatNumber } from '../../i18n/format';
import { getScoreColorName } from '../../theme/scoreColor';
import { applyOpacity } from '../../theme/themes';
import { radius, spacing } from '../../theme/tokens';
import { createStylesHook, useTheme } from '../../theme/useTheme';
import { AppText } from '../common/AppText';

const MAX_BAR_HEIGHT = 64;

export interface RepSelectionProps {
  reps: RepRecord[];
  selectedIndex: number;
  onSelect(index: number): void;
}

/** Returns the position, from 1, of `reps[index]` among the counted reps. */
export function getRepNumber(reps: RepRecord[], index: number): number {
  return reps.slice(0, index + 1).filter((rep) => !rep.isPartial).length;
}

/**
 * A bar per rep. Its height is the range, its colour the score, and a partial rep is hollow. Screen readers
 * use the buttons of `RepDetails` instead.
 */
export function RepChart({ reps, selectedIndex, onSelect }: RepSelectionProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const maxRangeDegrees = Math.max(...reps.map((rep) => rep.rangeDegrees));
  return (
    <ScrollView horizontal aria-hidden contentContainerStyle={styles.chart}>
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
              { height: (MAX_BAR_HEIGHT * rangeDegrees) / maxRangeDegrees },
              isPartial ? styles.partial : { backgroundColor: colors[getScoreColorName(score)] },
            ]}
          />
          <AppText variant="caption" color="textSecondary" isNumeric isCentered maxFontSizeMultiplier={1}>
            {isPartial ? '–' : formatNumber(getRepNumber(reps, index))}
          </AppText>
        </Pressable>
      ))}
    </ScrollView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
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
  bar: { marginHorizontal: spacing.xs, borderRadius: 5 },
  partial: { borderWidth: 2, borderColor: colors.warning },
}));
