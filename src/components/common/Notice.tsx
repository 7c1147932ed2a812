import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { ColorName } from '../../theme/themes';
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
  action?: { label: string; onPress(): void };
}

/** A one-sentence banner with an optional action. */
export function Notice({
  message,
  icon: Icon,
  color = 'accent',
  isAnnounced = color === 'error',
  action,
}: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  useAnnouncement(isAnnounced ? message : undefined);
  return (
    <View style={styles.notice}>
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
  message: { flex: 1, paddingVertical: spacing.md },
  action: { maxWidth: '45%', paddingHorizontal: spacing.sm, marginEnd: -spacing.sm },
}));
