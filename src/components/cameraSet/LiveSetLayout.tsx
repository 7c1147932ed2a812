import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsLandscape } from '../../hooks/workout/useIsLandscape';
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
}

const STATUS_BAR_SCRIM = [
  applyOpacity(CAMERA_COLORS.background, 0.7),
  applyOpacity(CAMERA_COLORS.background, 0),
] as const;

/** Arranges the controls around the user, who is in the middle in portrait and near the floor in landscape. */
export function LiveSetLayout({ header, banner, stage, panel, actions }: LiveSetLayoutProps): ReactElement {
  const isLandscape = useIsLandscape();
  const insets = useSafeAreaInsets();

  if (isLandscape)
    return (
      <SafeAreaView style={styles.column}>
        <View style={styles.topRow}>
          <View style={styles.headerColumn}>
            {header}
            {banner}
          </View>
          <View style={[styles.plate, styles.cornerPanel]}>{panel}</View>
        </View>
        <View style={styles.fill}>
          {stage}
          <View style={[styles.actions, styles.cornerActions]}>{actions}</View>
        </View>
      </SafeAreaView>
    );
  return (
    <>
      <LinearGradient colors={STATUS_BAR_SCRIM} style={{ height: insets.top }} />
      <View style={styles.column}>
        {header}
        {banner}
        {stage}
      </View>
      <View
        style={[styles.plate, styles.bottomPanel, { paddingBottom: Math.max(insets.bottom, spacing.lg) }]}
      >
        {panel}
        {actions && <View style={styles.actions}>{actions}</View>}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { flex: 1, gap: spacing.md, padding: spacing.md },
  topRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  headerColumn: { flex: 1, gap: spacing.md },
  plate: { gap: spacing.md, padding: spacing.lg, backgroundColor: CAMERA_COLORS.plate },
  cornerPanel: { minWidth: 200, maxWidth: '50%', borderRadius: radius.sheet },
  bottomPanel: { borderTopStartRadius: radius.sheet, borderTopEndRadius: radius.sheet },
  actions: { flexDirection: 'row', gap: spacing.sm },
  cornerActions: { position: 'absolute', start: spacing.lg, bottom: spacing.lg },
});
