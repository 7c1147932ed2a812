import CirclePlay from 'lucide-react-native/icons/circle-play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatNumber } from '../../i18n/format';
import { applyOpacity } from '../../theme/themes';
import { radius, spacing } from '../../theme/tokens';
import { CameraChip } from './CameraButtons';
import { CameraText } from './CameraText';
import { CAMERA_COLORS } from './cameraTheme';

const COUNTDOWN_SIZE = 168;
const OUTLINE_WIDTH = 4;

interface FramingOutlineProps {
  countdownSeconds: number | null;
  onOpenInstructions(): void;
}

/** Shows where to stand. It turns green, around the countdown, once `countdownSeconds` is set. */
export function FramingOutline({ countdownSeconds, onOpenInstructions }: FramingOutlineProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={[styles.outline, countdownSeconds !== null && styles.ready]}>
      {countdownSeconds === null ? (
        <View style={styles.dashes}>
          <CameraChip icon={CirclePlay} label={t('library:detail.steps')} onPress={onOpenInstructions} />
        </View>
      ) : (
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
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    padding: spacing.sm,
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
    backgroundColor: CAMERA_COLORS.panel,
  },
  seconds: { fontSize: 140, lineHeight: COUNTDOWN_SIZE },
});
