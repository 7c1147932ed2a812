import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLandscape } from '../../hooks/useIsLandscape';
import { useIsTablet } from '../../hooks/useIsTablet';
import { spacing } from '../../theme/tokens';

interface StepColumnsProps {
  first: ReactNode;
  second: ReactNode;
  /** Applies to tablets only: on a phone the shorter column would be centred below the fold. */
  isCentered?: boolean;
}

/** Two columns in landscape, and one in portrait. */
export function StepColumns({ first, second, isCentered }: StepColumnsProps): ReactElement {
  const isLandscape = useIsLandscape();
  const isTablet = useIsTablet();
  const columnStyle = [styles.column, isLandscape && styles.half];
  return (
    <View
      style={[
        styles.column,
        isLandscape && styles.row,
        isLandscape && isTablet && isCentered && styles.centered,
      ]}
    >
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
