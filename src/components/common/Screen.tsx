import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsTablet } from '../../hooks/useIsTablet';
import { MAX_CONTENT_WIDTH, spacing } from '../../theme/tokens';
import { ScreenBackground } from './ScreenBackground';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

interface ScreenProps extends ScreenHeaderProps {
  /** False gives `children` the whole area without padding, for a list that scrolls itself. */
  isScrollable?: boolean;
  /** Uses a tablet's full width, for a layout with columns. */
  isWide?: boolean;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({
  isScrollable = true,
  isWide,
  footer,
  children,
  ...headerProps
}: ScreenProps): ReactElement {
  const isTablet = useIsTablet();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined && !isTablet;
  const insets = useSafeAreaInsets();
  // A right-to-left layout swaps left and right padding, so both sides get the larger inset.
  const marginHorizontal = Math.max(insets.left, insets.right);
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <ScreenBackground />
      <SafeAreaView
        edges={isAboveTabBar ? ['top'] : ['top', 'bottom']}
        style={[styles.fill, { marginHorizontal }]}
      >
        <View style={[styles.fill, !isWide && styles.column]}>
          {(headerProps.title !== undefined || headerProps.navigationButton) && (
            <ScreenHeader {...headerProps} />
          )}
          {isScrollable ? (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          ) : (
            <View style={styles.fill}>{children}</View>
          )}
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.xs },
  footer: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.md },
});
