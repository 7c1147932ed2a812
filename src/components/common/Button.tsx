import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { ColorName } from '../../theme/themes';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AppText } from './AppText';
import { PressableScale, type PressableScaleProps } from './PressableScale';

type ButtonVariant = 'primary' | 'secondary' | 'text' | 'destructive' | 'pro';

const VARIANT_COLORS: Record<ButtonVariant, { fill?: ColorName; content: ColorName }> = {
  primary: { fill: 'accent', content: 'textOnAccent' },
  secondary: { fill: 'surfaceElevated', content: 'textPrimary' },
  text: { content: 'accent' },
  destructive: { fill: 'surfaceElevated', content: 'error' },
  pro: { fill: 'proFill', content: 'textOnProFill' },
};

interface ButtonProps extends Partial<PressableScaleProps> {
  label: string;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  isCompact?: boolean;
  /** Fills its cell of a `WrappingRow`. */
  isExpanded?: boolean;
  isLoading?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon: Icon,
  isCompact,
  isExpanded,
  isLoading,
  disabled,
  style,
  ...pressableProps
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { fill, content } = VARIANT_COLORS[variant];
  return (
    <PressableScale
      accessibilityLabel={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[
        styles.button,
        isCompact && styles.compact,
        isExpanded && styles.expanded,
        fill && { backgroundColor: colors[fill] },
        fill === 'surfaceElevated' && { borderColor: colors.border, borderWidth: 1 },
        style,
      ]}
      {...pressableProps}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[content]} />
      ) : (
        Icon && <Icon size={20} color={colors[content]} />
      )}
      <AppText
        variant={isCompact ? 'label' : 'body'}
        weight="semibold"
        color={content}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, borderRadius: radius.card },
  expanded: { flex: 1 },
  label: { flexShrink: 1 },
});
