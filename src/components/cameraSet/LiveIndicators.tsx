import Circle from 'lucide-react-native/icons/circle';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatNumber } from '../../i18n/format';
import { useHeartRateStore } from '../../store/heartRateStore';
import { spacing } from '../../theme/tokens';
import { CameraText } from './CameraText';
import { CAMERA_COLORS } from './cameraTheme';

interface LiveIndicatorsProps {
  isRecording: boolean;
  isStacked?: boolean;
}

/** The watch's heart rate and the recording indicator. */
export function LiveIndicators({ isRecording, isStacked }: LiveIndicatorsProps): ReactElement {
  const { t } = useTranslation();
  const bpm = useHeartRateStore((heartRate) => heartRate.bpm);
  return (
    <View style={isStacked ? styles.column : styles.row}>
      {bpm !== null && (
        <View
          accessible
          accessibilityLabel={t('cameraSet:heartRate', { value: bpm })}
          style={styles.indicator}
        >
          <Heart size={18} color={CAMERA_COLORS.error} fill={CAMERA_COLORS.error} />
          <CameraText variant="title" isNumeric>
            {formatNumber(bpm)}
          </CameraText>
        </View>
      )}
      {isRecording && (
        <View style={styles.indicator}>
          <Circle size={11} color={CAMERA_COLORS.error} fill={CAMERA_COLORS.error} />
          <CameraText variant="caption" weight="bold" color="textSecondary">
            {t('cameraSet:recording')}
          </CameraText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'flex-end' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  indicator: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
