import { Children, useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { ListRow, type ListRowProps } from '../common/ListRow';

interface PickerRowProps extends Pick<ListRowProps, 'title' | 'value' | 'icon'> {
  selectedIndex: number;
  children: ReactNode;
}

/** A row of a `ListGroup` with a scrolling line of `PickerOption`s below it. */
export function PickerRow({ selectedIndex, children, ...rowProps }: PickerRowProps): ReactElement {
  const scrollView = useRef<ScrollView>(null);

  /** Even the narrowest phone shows half of the options. */
  function revealSelection(): void {
    if (selectedIndex >= Children.count(children) / 2) scrollView.current?.scrollToEnd({ animated: false });
  }

  return (
    <>
      <ListRow {...rowProps} />
      <ScrollView
        ref={scrollView}
        horizontal
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={revealSelection}
      >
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
