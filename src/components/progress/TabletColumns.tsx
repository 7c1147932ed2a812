import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsTablet } from '../../hooks/useIsTablet';
import { spacing } from '../../theme/tokens';

/** Stacks `children` on a phone, and puts two in each row on a tablet. */
export function TabletColumns({ children }: { children: ReactNode }): ReactElement {
  const width = useIsTablet() ? '50%' : '100%';
  return (
    <View style={styles.grid}>
      {Children.map(children, (child) => (
        <View style={[styles.cell, { width }]}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.sm },
  cell: { gap: spacing.lg, padding: spacing.sm },
});
