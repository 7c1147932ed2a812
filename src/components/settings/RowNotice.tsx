import type { LucideIcon } from 'lucide-react-native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { applyOpacity, TINT_OPACITY, type ColorName } from '../../theme/themes';
import { radius, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';

interface RowNoticeProps {
  message: string;
  icon?: LucideIcon;
  color?: ColorName;
  action?: { label: string; onPress(): void };
}

/** Explains the state of the `ListRow` above it. Its action has a line of its own, so that the message can be long. */
export function RowNotice({
  message,
  icon: Icon = TriangleAlert,
  color = 'warning',
  action,
}: RowNoticeProps): ReactElement {
  const { colors } = useTheme();
  useAnnouncement(message);
  return (
    <View style={[styles.notice, { backgroundColor: applyOpacity(colors[color], TINT_OPACITY) }]}>
      <View style={styles.row}>
        <Icon size={20} color={colors[color]} />
        <AppText role="alert" variant="label" style={styles.message}>
          {message}
        </AppText>
      </View>
      {action && <Button variant="secondary" isCompact {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.lg,
    padding: spacing.md,
    borderRadius: radius.card,
  },
  row: { flexDirection: 'row', gap: spacing.md },
  message: { flex: 1 },
});
