import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../theme/tokens';

interface ButtonRowProps {
  /** At the default text size. */
  minButtonWidth?: number;
  children: ReactNode;
}

/** Buttons of equal width, which stack when text is large. */
export function ButtonRow({ minButtonWidth = 132, children }: ButtonRowProps): ReactElement {
  const flexBasis = minButtonWidth * useWindowDimensions().fontScale;
  return (
    <View style={styles.row}>
      {Children.map(children, (button) => button && <View style={{ flexGrow: 1, flexBasis }}>{button}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
});
