import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '../../theme/themes';
import { spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AppText } from './AppText';
import { Card } from './Card';

interface StatTileProps {
  icon: LucideIcon;
  value: string;
  label: string;
  color?: ColorName;
}

/** Shares the width of its row equally with its siblings. */
export function StatTile({ icon: Icon, value, label, color = 'accent' }: StatTileProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Card accessible style={styles.tile}>
      <Icon size={18} color={colors[color]} />
      <AppText variant="title" isNumeric numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({ tile: { flex: 1, gap: spacing.xs, padding: spacing.md } });
