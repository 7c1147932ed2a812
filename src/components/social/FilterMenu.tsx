import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ComponentProps, type ReactElement } from 'react';

import { MIN_TOUCH_SIZE, radius, spacing } from '../../theme/tokens';
import { createStylesHook, useTheme } from '../../theme/useTheme';
import { AppText } from '../common/AppText';
import { OptionSheet } from '../common/OptionSheet';
import { PressableScale } from '../common/PressableScale';

type FilterMenuProps<Value extends string> = Omit<
  ComponentProps<typeof OptionSheet<Value>>,
  'isOpen' | 'onClose'
>;

/** A button that shows the selected value and opens a sheet with the others. */
export function FilterMenu<Value extends string>(optionProps: FilterMenuProps<Value>): ReactElement {
  const { title, selectedValue, formatValue } = optionProps;
  const { colors } = useTheme();
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PressableScale
        accessibilityLabel={title}
        aria-valuetext={formatValue(selectedValue)}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <AppText variant="label" weight="semibold" style={styles.label}>
          {formatValue(selectedValue)}
        </AppText>
        <ChevronDown size={16} color={colors.accent} />
      </PressableScale>
      <OptionSheet {...optionProps} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  button: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  label: { flexShrink: 1 },
}));
