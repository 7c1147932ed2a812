import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { clampValue } from '../../domain/math';
import { applyOpacity } from '../../theme/themes';
import { radius } from '../../theme/tokens';
import { CAMERA_COLORS } from './cameraTheme';

/** The part of the track below the target zone. */
const TARGET_FRACTION = 0.72;
const { accent, success } = CAMERA_COLORS;

/** Fills as the rep deepens, and turns green in the zone that counts. `progress` is 1 at its edge. */
export function RangeMeter({ progress }: { progress: SharedValue<number> }): ReactElement {
  const fillStyle = useAnimatedStyle(() => ({
    backgroundColor: progress.get() >= 1 ? success : accent,
    transform: [{ scaleY: clampValue(progress.get() * TARGET_FRACTION, 0.03, 1) }],
  }));
  return (
    <View aria-hidden style={styles.panel}>
      <View style={styles.track}>
        <Animated.View style={[styles.fill, fillStyle]} />
        <View style={styles.targetZone}>
          <Check size={18} strokeWidth={3.5} color={CAMERA_COLORS.textPrimary} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flex: 1,
    width: 36,
    maxHeight: 320,
    alignSelf: 'flex-end',
    marginTop: 'auto',
    padding: 4,
    borderRadius: radius.full,
    backgroundColor: CAMERA_COLORS.panel,
  },
  track: { flex: 1, borderRadius: radius.full, overflow: 'hidden' },
  fill: { position: 'absolute', inset: 0, transformOrigin: 'bottom' },
  targetZone: {
    height: `${100 * (1 - TARGET_FRACTION)}%`,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 4,
    borderColor: CAMERA_COLORS.textPrimary,
    backgroundColor: applyOpacity(success, 0.35),
  },
});
