import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLandscape } from '../../hooks/useIsLandscape';
import { useIsTablet } from '../../hooks/useIsTablet';
import { spacing } from '../../theme/tokens';
import { Screen } from '../common/Screen';
import type { ScreenHeaderProps } from '../common/ScreenHeader';

const CONTENT_WIDTH = 420;

interface ArtworkScreenProps extends ScreenHeaderProps {
  /** An element that grows, such as an `ArtworkArea`. */
  artwork: ReactNode;
  /** Fixed to the bottom on a phone, and directly below `children` on a tablet. */
  actions?: ReactNode;
  /** Secondary text or links, which end the scrolling content. */
  footnote?: ReactNode;
  children: ReactNode;
}

/** A screen with one task. Its artwork is above the content, or beside it on a tablet in landscape. */
export function ArtworkScreen({
  artwork,
  actions,
  footnote,
  children,
  ...headerProps
}: ArtworkScreenProps): ReactElement {
  const isTablet = useIsTablet();
  const isLandscape = useIsLandscape();
  if (!isTablet)
    return (
      <Screen {...headerProps} footer={actions}>
        {artwork}
        {children}
        {footnote}
      </Screen>
    );

  return (
    <Screen {...headerProps} isWide>
      <View style={[styles.panes, isLandscape && styles.row]}>
        <View style={[styles.artwork, isLandscape && styles.sideArtwork]}>{artwork}</View>
        <View style={styles.content}>
          {children}
          {actions && <View style={styles.actions}>{actions}</View>}
          {footnote}
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.xxl,
    paddingHorizontal: spacing.xxl,
    paddingBottom: spacing.xxl,
  },
  row: { flexDirection: 'row', gap: 2 * spacing.xl },
  artwork: { flexGrow: 1, maxHeight: 520 },
  sideArtwork: { flexBasis: 0, maxHeight: '100%' },
  content: { width: CONTENT_WIDTH, alignSelf: 'center', gap: spacing.lg },
  actions: { gap: spacing.sm },
});
