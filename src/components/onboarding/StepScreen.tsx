import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLandscape } from '../../hooks/useIsLandscape';
import { useIsTablet } from '../../hooks/useIsTablet';
import { spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../common/AppText';
import { Logo } from '../common/Logo';
import { Screen } from '../common/Screen';

interface StepScreenProps {
  /** Replaces the default header, which is a back button. */
  header?: ReactNode;
  title: string;
  message: string;
  /** Fixed to the bottom on a phone, and directly below `children` on a tablet. */
  action: ReactNode;
  children: ReactNode;
}

/** An onboarding step. Its heading is above the content, or beside it on a tablet in landscape. */
export function StepScreen({ header, title, message, action, children }: StepScreenProps): ReactElement {
  const { colors } = useTheme();
  const isTablet = useIsTablet();
  const isLandscape = useIsLandscape();
  const hasPanes = isTablet && isLandscape;
  return (
    <Screen navigationButton={header ? undefined : 'back'} isWide={hasPanes} footer={!isTablet && action}>
      {header}
      <View style={[styles.stack, isTablet && styles.centered, hasPanes && styles.panes]}>
        <View style={[styles.heading, hasPanes && styles.headingPane]}>
          {hasPanes && <Logo size={72} colors={colors} />}
          <AppText role="heading" variant={hasPanes ? 'display' : 'largeTitle'}>
            {title}
          </AppText>
          <AppText variant={hasPanes ? 'heading' : 'body'} weight="regular" color="textSecondary">
            {message}
          </AppText>
        </View>
        <View style={[styles.stack, hasPanes && styles.contentPane]}>
          {children}
          {isTablet && action}
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.lg },
  centered: { flexGrow: 1, justifyContent: 'center', paddingBottom: spacing.xxl },
  panes: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2 * spacing.xl,
    paddingHorizontal: 2 * spacing.xxl,
  },
  heading: { gap: spacing.xs, marginBottom: spacing.xs },
  headingPane: { flex: 1, gap: spacing.md },
  contentPane: { flex: 1.1 },
});
