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
  illustration: ReactNode;
}

interface OptionCardProps extends OptionContent {
  isSelected: boolean;
  onSelect(): void;
}

export function OptionCard({
  title,
  description,
  illustration,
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
      style={[styles.card, isSelected && styles.selected]}
    >
      {illustration}
      <View style={styles.text}>
        <AppText variant="subheading">{title}</AppText>
        <AppText variant="label" color="textSecondary">
          {description}
        </AppText>
      </View>
      {isSelected ? (
        <CircleCheck size={24} color={colors.accent} />
      ) : (
        <Circle size={24} strokeWidth={1} color={colors.textSecondary} />
      )}
    </PressableCard>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, borderRadius: radius.button },
  selected: { borderColor: colors.accent, backgroundColor: applyOpacity(colors.accent, TINT_OPACITY) },
  text: { flex: 1, gap: 2 },
}));
