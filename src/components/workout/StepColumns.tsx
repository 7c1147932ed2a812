import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useIsTablet } from '../../hooks/useIsTablet';
import { spacing } from '../../theme/tokens';

const MIN_TWO_COLUMN_WIDTH = 640;

interface StepColumnsProps {
  first: ReactNode;
  second: ReactNode;
  /** Applies to tablets only: on a phone the shorter column would be centred below the fold. */
  isCentered?: boolean;
}

/** Two columns on a tablet or on a phone that lies on its side, and one otherwise. */
export function StepColumns({ first, second, isCentered }: StepColumnsProps): ReactElement {
  const isSideBySide = useWindowDimensions().width >= MIN_TWO_COLUMN_WIDTH;
  const isTablet = useIsTablet();
  const columnStyle = [styles.column, isSideBySide && styles.half];
  return (
    <View style={[styles.column, isSideBySide && styles.row, isTablet && isCentered && styles.centered]}>
      <View style={columnStyle}>{first}</View>
      <View style={columnStyle}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  centered: { flexGrow: 1, alignItems: 'center' },
  half: { flex: 1 },
});
