import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useDirectionalIcons } from '../../hooks/useDirectionalIcons';
import { spacing } from '../../theme/tokens';
import { createStylesHook, useTheme } from '../../theme/useTheme';
import { AppText } from './AppText';
import { IconTile } from './IconTile';
import { PressableScale } from './PressableScale';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  /** The current setting, shown at the end of the row. */
  value?: string;
  icon?: LucideIcon;
  leading?: ReactNode;
  trailing?: ReactNode;
  isDestructive?: boolean;
  /** Tells screen readers that a pressable row is the current choice. */
  isSelected?: boolean;
  onPress?(): void;
}

/** A row of a `ListGroup`. */
export function ListRow({
  title,
  subtitle,
  value,
  icon,
  leading,
  trailing,
  isDestructive,
  isSelected,
  onPress,
}: ListRowProps): ReactElement {
  const { colors } = useTheme();
  const { ForwardIcon } = useDirectionalIcons();
  const styles = useStyles();
  const content = (
    <>
      {icon ? <IconTile icon={icon} color={isDestructive ? 'error' : 'accent'} /> : leading}
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <AppText weight="medium" color={isDestructive ? 'error' : 'textPrimary'} style={styles.lineItem}>
            {title}
          </AppText>
          {value !== undefined && (
            <AppText color="textSecondary" style={styles.lineItem}>
              {value}
            </AppText>
          )}
        </View>
        {subtitle !== undefined && (
          <AppText variant="label" color="textSecondary">
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing ?? (onPress && <ForwardIcon size={18} color={colors.textSecondary} />)}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <PressableScale
      accessibilityLabel={[title, value].filter(Boolean).join(', ')}
      accessibilityHint={subtitle}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </PressableScale>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  // The negative margin moves the first row's divider outside the group, which clips it.
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    marginTop: -1,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  text: { flex: 1 },
  // A value that does not fit beside the title moves below it.
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  lineItem: { flexShrink: 1 },
}));
