import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { ListRow, type ListRowProps } from '../common/ListRow';

interface PickerRowProps extends Pick<ListRowProps, 'title' | 'value' | 'icon'> {
  children: ReactNode;
}

/** A row of a `ListGroup` with a scrolling line of `PickerOption`s below it. */
export function PickerRow({ children, ...rowProps }: PickerRowProps): ReactElement {
  return (
    <>
      <ListRow {...rowProps} />
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <View role="radiogroup" accessibilityLabel={rowProps.title} style={styles.options}>
          {children}
        </View>
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  options: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.lg,
  },
});
