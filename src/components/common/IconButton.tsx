import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import type { ColorName } from '../../theme/themes';
import { MIN_TOUCH_SIZE, radius } from '../../theme/tokens';
import { createStylesHook, useTheme } from '../../theme/useTheme';
import { PressableScale, type PressableScaleProps } from './PressableScale';

interface IconButtonProps extends PressableScaleProps {
  icon: LucideIcon;
  color?: ColorName;
  /** Omits the circle behind the icon. */
  isPlain?: boolean;
}

export function IconButton({
  icon: Icon,
  color = 'textPrimary',
  isPlain,
  style,
  ...pressableProps
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <PressableScale style={[styles.button, !isPlain && styles.circle, style]} {...pressableProps}>
      <Icon size={22} color={colors[color]} />
    </PressableScale>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  button: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  circle: {
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
