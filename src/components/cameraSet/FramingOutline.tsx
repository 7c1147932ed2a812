import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatNumber } from '../../i18n/format';
import { radius } from '../../theme/tokens';
import { CameraText } from './CameraText';
import { CAMERA_COLORS } from './cameraTheme';

const COUNTDOWN_SIZE = 168;

/** Shows where to stand. It turns green, around the countdown, once `countdownSeconds` is set. */
export function FramingOutline({ countdownSeconds }: { countdownSeconds: number | null }): ReactElement {
  return (
    <View style={[styles.outline, countdownSeconds !== null && styles.ready]}>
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
    borderWidth: 4,
    borderStyle: 'dashed',
    borderColor: CAMERA_COLORS.textPrimary,
  },
  ready: { borderWidth: 8, borderStyle: 'solid', borderColor: CAMERA_COLORS.success },
  countdown: {
    width: COUNTDOWN_SIZE,
    height: COUNTDOWN_SIZE,
    alignItems: 'center',
    borderRadius: radius.full,
    backgroundColor: CAMERA_COLORS.plate,
  },
  seconds: { fontSize: 140, lineHeight: COUNTDOWN_SIZE },
});
