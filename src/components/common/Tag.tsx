import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyOpacity, type ColorName } from '../../theme/themes';
import { radius, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AppText } from './AppText';

interface TagProps {
  label: string;
  color?: ColorName;
  icon?: LucideIcon;
}

export function Tag({ label, color = 'accent', icon: Icon }: TagProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.tag, { borderColor: applyOpacity(colors[color], 0.45) }]}>
      {Icon && <Icon size={12} color={colors[color]} />}
      <AppText variant="caption" weight="semibold" color={color}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderWidth: 1,
    borderRadius: radius.full,
  },
});
