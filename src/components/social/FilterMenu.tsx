import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';

import { MIN_TOUCH_SIZE, radius, spacing } from '../../theme/tokens';
import { createStylesHook, useTheme } from '../../theme/useTheme';
import { AppText } from '../common/AppText';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { PressableScale } from '../common/PressableScale';
import { Sheet } from '../common/Sheet';

interface FilterMenuProps<Value> {
  title: string;
  values: readonly Value[];
  selectedValue: Value;
  formatValue(value: Value): string;
  onSelect(value: Value): void;
}

/** A button that shows the selected value and opens a sheet with the others. */
export function FilterMenu<Value extends string>({
  title,
  values,
  selectedValue,
  formatValue,
  onSelect,
}: FilterMenuProps<Value>): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);

  function selectValue(value: Value): void {
    setIsOpen(false);
    onSelect(value);
  }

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
      <Sheet isOpen={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <ListGroup>
          {values.map((value) => (
            <PressableScale
              key={value}
              role="radio"
              accessibilityLabel={formatValue(value)}
              aria-checked={value === selectedValue}
              onPress={() => selectValue(value)}
            >
              <ListRow
                title={formatValue(value)}
                trailing={value === selectedValue && <Check size={20} color={colors.accent} />}
              />
            </PressableScale>
          ))}
        </ListGroup>
      </Sheet>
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
