import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsTablet } from '../../hooks/useIsTablet';
import { spacing } from '../../theme/tokens';
import { FadeInView } from './FadeInView';

/** Two equal columns on a tablet. On a phone, `end` follows `start`. */
export function Columns({ start, end }: { start: ReactNode; end: ReactNode }): ReactElement {
  const isTablet = useIsTablet();
  const columnStyle = [styles.stack, isTablet && styles.column];
  return (
    <View style={[styles.stack, isTablet && styles.row]}>
      <FadeInView style={columnStyle}>{start}</FadeInView>
      <FadeInView index={1} style={columnStyle}>
        {end}
      </FadeInView>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  column: { flex: 1 },
});
