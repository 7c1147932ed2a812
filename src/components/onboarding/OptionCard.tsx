import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { applyOpacity, TINT_OPACITY } from '../../theme/themes';
import { radius, spacing } from '../../theme/tokens';
import { createStylesHook, useTheme } from '../../theme/useTheme';
import { AppText } from '../common/AppText';
import { PressableCard } from '../common/Card';

export interface OptionContent {
  title: string;
  description: string;
  renderIllustration(size: number): ReactNode;
}

interface OptionCardProps extends OptionContent {
  illustrationSize: number;
  /** Puts the illustration above the text, not beside it. */
  isTile: boolean;
  isSelected: boolean;
  onSelect(): void;
}

export function OptionCard({
  title,
  description,
  renderIllustration,
  illustrationSize,
  isTile,
  isSelected,
  onSelect,
}: OptionCardProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <PressableCard
      role="radio"
      aria-checked={isSelected}
      accessibilityLabel={title}
      accessibilityHint={description}
      onPress={onSelect}
      style={[styles.card, isTile ? styles.tile : styles.row, isSelected && styles.selected]}
    >
      {renderIllustration(illustrationSize)}
      <View style={!isTile && styles.rowText}>
        <AppText variant="subheading" isCentered={isTile}>
          {title}
        </AppText>
        <AppText variant="label" color="textSecondary" isCentered={isTile}>
          {description}
        </AppText>
      </View>
      <View style={isTile && styles.tileIndicator}>
        {isSelected ? (
          <CircleCheck size={24} color={colors.accent} />
        ) : (
          <Circle size={24} strokeWidth={1} color={colors.textSecondary} />
        )}
      </View>
    </PressableCard>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { alignItems: 'center', padding: spacing.md, borderRadius: radius.button },
  row: { flexDirection: 'row' },
  rowText: { flex: 1 },
  tile: { flexGrow: 1, gap: spacing.sm },
  tileIndicator: { position: 'absolute', top: spacing.sm, end: spacing.sm },
  selected: { borderColor: colors.accent, backgroundColor: applyOpacity(colors.accent, TINT_OPACITY) },
}));
