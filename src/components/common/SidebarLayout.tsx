import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';

interface SidebarLayoutProps {
  /** False gives `children` the whole width, without remounting them. */
  sidebar: ReactElement | false;
  /** A list that scrolls and pads itself. */
  children: ReactNode;
}

/** A narrow column that stays in view beside a scrolling list. */
export function SidebarLayout({ sidebar, children }: SidebarLayoutProps): ReactElement {
  return (
    <View style={styles.row}>
      {sidebar && (
        <View testID="sidebar" style={styles.sidebar}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.sidebarContent}>
            {sidebar}
          </ScrollView>
        </View>
      )}
      <View style={styles.list}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  sidebar: { width: '42%' },
  sidebarContent: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.xs, paddingEnd: spacing.sm },
  list: { flex: 1 },
});
