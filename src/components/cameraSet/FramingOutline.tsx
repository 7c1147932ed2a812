import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatNumber } from '../../i18n/format';
import { applyOpacity } from '../../theme/themes';
import { radius } from '../../theme/tokens';
import { CameraText } from './CameraText';
import { CAMERA_COLORS } from './cameraTheme';

const COUNTDOWN_SIZE = 168;
const OUTLINE_WIDTH = 4;

/** Shows where to stand. It turns green, around the countdown, once `countdownSeconds` is set. */
export function FramingOutline({ countdownSeconds }: { countdownSeconds: number | null }): ReactElement {
  return (
    <View style={[styles.outline, countdownSeconds !== null && styles.ready]}>
      {countdownSeconds === null && <View style={styles.dashes} />}
      {countdownSeconds !== null && (
        <View style={styles.countdown}>
          <CameraText
            testID="countdown"
            weight="bold"
            maxFontSizeMultiplier={1}
            isNumeric
            style={styles.seconds}
          >
            {formatNumber(countdownSeconds)}
          </CameraText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  outline: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sheet,
    borderWidth: OUTLINE_WIDTH,
    // Dark between the white dashes, so that the outline shows on any wall.
    borderColor: applyOpacity(CAMERA_COLORS.background, 0.35),
  },
  dashes: {
    position: 'absolute',
    inset: -OUTLINE_WIDTH,
    borderRadius: radius.sheet,
    borderWidth: OUTLINE_WIDTH,
    borderStyle: 'dashed',
    borderColor: CAMERA_COLORS.textPrimary,
  },
  ready: { borderWidth: 2 * OUTLINE_WIDTH, borderColor: CAMERA_COLORS.success },
  countdown: {
    width: COUNTDOWN_SIZE,
    height: COUNTDOWN_SIZE,
    alignItems: 'center',
    borderRadius: radius.full,
    backgroundColor: CAMERA_COLORS.plate,
  },
  seconds: { fontSize: 140, lineHeight: COUNTDOWN_SIZE },
});
