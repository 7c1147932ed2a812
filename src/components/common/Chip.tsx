import type { ReactElement } from 'react';
import { View } from 'react-native';

import { applyOpacity, TINT_OPACITY } from '../../theme/themes';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useTheme';
import { AppText } from './AppText';
import { PressableScale } from './PressableScale';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress(): void;
}

export function Chip({ label, isSelected, onPress }: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <PressableScale
      accessibilityLabel={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.touchArea}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        <AppText
          variant="label"
          weight={isSelected ? 'semibold' : 'medium'}
          color={isSelected ? 'accent' : 'textSecondary'}
        >
          {label}
        </AppText>
      </View>
    </PressableScale>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  touchArea: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  chip: {
    paddingHorizontal: spacing.lg,
    paddingVertical: 7,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: applyOpacity(colors.accent, TINT_OPACITY) },
}));
