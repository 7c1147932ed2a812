import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';

import { useTheme } from '../../theme/useTheme';
import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';
import { PressableScale } from './PressableScale';
import { Sheet, type SheetProps } from './Sheet';

interface OptionSheetProps<Value> extends Omit<SheetProps, 'children'> {
  values: readonly Value[];
  selectedValue: Value;
  formatValue(value: Value): string;
  onSelect(value: Value): void;
}

/** A single choice, which closes once it is made. */
export function OptionSheet<Value extends string>({
  values,
  selectedValue,
  formatValue,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  const { colors } = useTheme();

  function selectValue(value: Value): void {
    sheetProps.onClose();
    onSelect(value);
  }

  return (
    <Sheet {...sheetProps}>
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
  );
}
