import { Children, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { ListRow, type ListRowProps } from '../common/ListRow';

interface PickerRowProps extends Pick<ListRowProps, 'title' | 'value' | 'icon'> {
  selectedIndex: number;
  children: ReactNode;
}

/** A row of a `ListGroup` with a scrolling line of `PickerOption`s below it. */
export function PickerRow({ selectedIndex, children, ...rowProps }: PickerRowProps): ReactElement {
  const { i18n } = useTranslation();
  const scrollView = useRef<ScrollView>(null);

  /** Even the narrowest phone shows half of the options. */
  function scrollToSelection(): void {
    if (selectedIndex < Children.count(children) / 2) return;
    // `scrollToEnd` goes to the right edge in either layout direction.
    if (i18n.dir() === 'rtl') scrollView.current?.scrollTo({ x: 0, animated: false });
    else scrollView.current?.scrollToEnd({ animated: false });
  }

  return (
    <>
      <ListRow {...rowProps} />
      <ScrollView
        ref={scrollView}
        horizontal
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={scrollToSelection}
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
