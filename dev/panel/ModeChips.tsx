import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../src/components/common/Chip';
import { spacing } from '../../src/theme/tokens';

interface ModeChipsProps<Mode> {
  modes: readonly Mode[];
  selectedMode: Mode;
  onSelect(mode: Mode): void;
}

export function ModeChips<Mode extends string>({
  modes,
  selectedMode,
  onSelect,
}: ModeChipsProps<Mode>): ReactElement {
  return (
    <View style={styles.chips}>
      {modes.map((mode) => (
        <Chip key={mode} label={mode} isSelected={mode === selectedMode} onPress={() => onSelect(mode)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
