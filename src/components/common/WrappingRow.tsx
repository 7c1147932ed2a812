import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../theme/tokens';

interface WrappingRowProps {
  /** In points at the default text size. It grows with the text size. The default suits a button. */
  minItemWidth?: number;
  /** Elements with `flex: 1`. */
  children: ReactNode;
}

/** Divides its width equally among `children`, and wraps those that do not fit. */
export function WrappingRow({ minItemWidth = 132, children }: WrappingRowProps): ReactElement {
  const flexBasis = minItemWidth * useWindowDimensions().fontScale;
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={[styles.item, { flexBasis }]}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  item: { flexGrow: 1, flexShrink: 1, flexDirection: 'row' },
});
