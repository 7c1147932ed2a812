import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsLandscape } from '../../hooks/useIsLandscape';
import { applyOpacity } from '../../theme/themes';
import { radius, spacing } from '../../theme/tokens';
import { CAMERA_COLORS } from './cameraTheme';

interface LiveSetLayoutProps {
  header: ReactNode;
  banner: ReactNode;
  /** Fills the area in which the user appears. */
  stage: ReactNode;
  /** The count, or the placement guide. */
  panel: ReactNode;
  actions: ReactNode;
  /** In portrait, moves the panel off a user who is on the floor. */
  isPanelAtTop: boolean;
}

const STATUS_BAR_SCRIM = [
  applyOpacity(CAMERA_COLORS.background, 0.7),
  applyOpacity(CAMERA_COLORS.background, 0),
] as const;

/** Arranges the controls so that they leave the user in view. */
export function LiveSetLayout({
  header,
  banner,
  stage,
  panel,
  actions,
  isPanelAtTop,
}: LiveSetLayoutProps): ReactElement {
  const isLandscape = useIsLandscape();
  const insets = useSafeAreaInsets();
  const statusBarScrim = <LinearGradient colors={STATUS_BAR_SCRIM} style={{ height: insets.top }} />;

  if (isLandscape) {
    // Equal margins clear a cutout on either side, in either layout direction.
    const marginHorizontal = Math.max(insets.left, insets.right);
    return (
      <View style={[styles.column, { marginHorizontal, marginTop: insets.top, marginBottom: insets.bottom }]}>
        <View style={styles.topRow}>
          <View style={styles.headerColumn}>
            {header}
            {banner}
          </View>
          <View style={[styles.panel, styles.floatingPanel, styles.cornerPanel]}>{panel}</View>
        </View>
        <View style={styles.fill}>
          {stage}
          <View style={[styles.actions, styles.cornerActions]}>{actions}</View>
        </View>
      </View>
    );
  }

  const paddingBottom = Math.max(insets.bottom, spacing.lg);
  const actionRow = actions && <View style={styles.actions}>{actions}</View>;
  if (isPanelAtTop)
    return (
      <>
        {statusBarScrim}
        <View style={[styles.column, { paddingBottom }]}>
          {header}
          <View style={[styles.panel, styles.floatingPanel, styles.centered]}>{panel}</View>
          {banner}
          <View style={styles.fill}>{stage}</View>
          <View style={styles.centered}>{actionRow}</View>
        </View>
      </>
    );
  return (
    <>
      {statusBarScrim}
      <View style={styles.column}>
        {header}
        {banner}
        {stage}
      </View>
      <View style={[styles.panel, styles.bottomPanel, styles.centered, { paddingBottom }]}>
        {panel}
        {actionRow}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { flex: 1, gap: spacing.md, padding: spacing.md },
  centered: { width: '100%', maxWidth: 560, alignSelf: 'center' },
  topRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  headerColumn: { flex: 1, gap: spacing.md },
  panel: { gap: spacing.md, padding: spacing.lg, backgroundColor: CAMERA_COLORS.panel },
  floatingPanel: { borderRadius: radius.sheet },
  cornerPanel: { minWidth: 200, maxWidth: '50%' },
  bottomPanel: { borderTopStartRadius: radius.sheet, borderTopEndRadius: radius.sheet },
  actions: { flexDirection: 'row', gap: spacing.sm },
  cornerActions: { position: 'absolute', start: spacing.lg, bottom: spacing.lg },
});
