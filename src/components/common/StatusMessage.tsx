import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../../theme/themes';
import { spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { IconTile } from './IconTile';

interface StatusMessageProps {
  icon?: LucideIcon;
  /** A picture, for a message without `icon`. */
  artwork?: ReactNode;
  color?: ColorName;
  title: string;
  message: string;
  /** Buttons for the next step. */
  children?: ReactNode;
}

/** An empty, error, offline or denied state. */
export function StatusMessage({
  icon,
  artwork,
  color,
  title,
  message,
  children,
}: StatusMessageProps): ReactElement {
  return (
    <View style={styles.container}>
      {icon ? <IconTile icon={icon} color={color} size={72} /> : artwork}
      <AppText role="heading" variant="heading" isCentered style={styles.title}>
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered style={styles.message}>
        {message}
      </AppText>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  title: { marginTop: spacing.md },
  message: { maxWidth: 360 },
  actions: { width: '100%', maxWidth: 320, gap: spacing.sm, marginTop: spacing.lg },
});
