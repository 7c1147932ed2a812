import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { applyOpacity, type ColorName } from '../../theme/themes';
import { radius, spacing } from '../../theme/tokens';
import { createStylesHook, useTheme } from '../../theme/useTheme';
import { AppText } from './AppText';
import { Button } from './Button';

interface NoticeProps {
  message: string;
  icon?: LucideIcon;
  color?: ColorName;
  /** Has the screen reader say `message`. The default is true only for an error. */
  isAnnounced?: boolean;
  /** Separates the notice from the content that it covers. */
  isFloating?: boolean;
  action?: { label: string; onPress(): void };
}

/** A one-sentence banner with an optional action. */
export function Notice({
  message,
  icon: Icon,
  color = 'accent',
  isAnnounced = color === 'error',
  isFloating,
  action,
}: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  useAnnouncement(isAnnounced ? message : undefined);
  return (
    <View style={[styles.notice, isFloating && styles.floating]}>
      {Icon && <Icon size={20} color={colors[color]} />}
      <AppText role="alert" variant="label" style={styles.message}>
        {message}
      </AppText>
      {action && <Button variant="text" isCompact style={styles.action} {...action} />}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceElevated,
  },
  floating: { borderColor: applyOpacity(colors.textSecondary, 0.5), boxShadow: '0 6px 24px #00000066' },
  message: { flex: 1, paddingVertical: spacing.md },
  action: { maxWidth: '45%', paddingHorizontal: spacing.sm, marginEnd: -spacing.sm },
}));
