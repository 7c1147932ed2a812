import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, radius, spacing } from '../../theme/tokens';
import { PressableScale, type PressableScaleProps } from '../common/PressableScale';
import { CameraText } from './CameraText';
import { CAMERA_COLORS } from './cameraTheme';

const LARGE_BUTTON_SIZE = 60;

interface CameraIconButtonProps extends PressableScaleProps {
  icon: LucideIcon;
  /** Matches the height of a `CameraButton`. */
  isLarge?: boolean;
}

export function CameraIconButton({
  icon: Icon,
  isLarge,
  ...pressableProps
}: CameraIconButtonProps): ReactElement {
  return (
    <PressableScale style={[styles.iconButton, isLarge && styles.largeIconButton]} {...pressableProps}>
      <Icon size={22} color={CAMERA_COLORS.textPrimary} />
    </PressableScale>
  );
}

interface CameraButtonProps {
  label: string;
  onPress(): void;
}

export function CameraButton({ label, onPress }: CameraButtonProps): ReactElement {
  return (
    <PressableScale accessibilityLabel={label} onPress={onPress} style={styles.button}>
      <CameraText variant="heading" weight="bold" color="textOnAccent" isCentered>
        {label}
      </CameraText>
    </PressableScale>
  );
}

export function CameraChip({
  icon: Icon,
  label,
  onPress,
}: CameraButtonProps & { icon: LucideIcon }): ReactElement {
  return (
    <PressableScale accessibilityLabel={label} onPress={onPress} style={styles.chip}>
      <Icon size={20} color={CAMERA_COLORS.accent} />
      <CameraText variant="label" weight="semibold">
        {label}
      </CameraText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  iconButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: CAMERA_COLORS.panel,
  },
  largeIconButton: {
    width: LARGE_BUTTON_SIZE,
    height: LARGE_BUTTON_SIZE,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: CAMERA_COLORS.border,
    backgroundColor: CAMERA_COLORS.surfaceElevated,
  },
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.full,
    backgroundColor: CAMERA_COLORS.panel,
  },
  button: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 104,
    minHeight: LARGE_BUTTON_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radius.button,
    backgroundColor: CAMERA_COLORS.accent,
  },
});
