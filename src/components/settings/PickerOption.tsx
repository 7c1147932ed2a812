import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { applyOpacity } from '../../theme/themes';
import { radius, spacing } from '../../theme/tokens';
import { createStylesHook, useTheme } from '../../theme/useTheme';
import { AppText } from '../common/AppText';
import { PressableScale } from '../common/PressableScale';

export const PREVIEW_WIDTH = 62;
export const PREVIEW_HEIGHT = 96;
const RING_INSET = 4;

interface PickerOptionProps {
  label: string;
  isSelected: boolean;
  /** Marks an option that needs Pro. */
  isLocked?: boolean;
  testID: string;
  onPress(): void;
  /** The preview. */
  children: ReactNode;
}

export function PickerOption({
  label,
  isSelected,
  isLocked,
  children,
  ...pressableProps
}: PickerOptionProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const BadgeIcon = isSelected ? Check : Lock;
  return (
    <PressableScale
      role="radio"
      accessibilityLabel={
        isLocked && !isSelected ? t('settings:appearance.lockedOption', { name: label }) : label
      }
      aria-checked={isSelected}
      style={styles.option}
      {...pressableProps}
    >
      <View style={[styles.ring, isSelected && styles.selectedRing]}>
        <View style={styles.preview}>
          {children}
          <View style={styles.outline} />
        </View>
        {(isSelected || isLocked) && (
          <View style={[styles.badge, { backgroundColor: isSelected ? colors.accent : colors.proFill }]}>
            <BadgeIcon
              size={11}
              strokeWidth={3}
              color={isSelected ? colors.textOnAccent : colors.textOnProFill}
            />
          </View>
        )}
      </View>
      <AppText variant="caption" color={isSelected ? 'accent' : 'textSecondary'}>
        {label}
      </AppText>
    </PressableScale>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  option: { alignItems: 'center', gap: spacing.xs },
  ring: {
    padding: RING_INSET / 2,
    borderWidth: RING_INSET / 2,
    borderRadius: radius.card + RING_INSET,
    borderColor: 'transparent',
  },
  selectedRing: { borderColor: colors.accent },
  preview: { overflow: 'hidden', borderRadius: radius.card },
  outline: {
    position: 'absolute',
    inset: 0,
    borderWidth: 1,
    borderRadius: radius.card,
    borderColor: applyOpacity(colors.textPrimary, 0.14),
  },
  badge: {
    position: 'absolute',
    bottom: -RING_INSET,
    end: -RING_INSET,
    padding: 4,
    borderWidth: 2,
    borderRadius: radius.full,
    borderColor: colors.surface,
  },
}));
