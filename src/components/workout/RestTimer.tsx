import Heart from 'lucide-react-native/icons/heart';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { clampValue } from '../../domain/math';
import type { RestPhase } from '../../domain/workout/workout';
import { useRestTimer } from '../../hooks/workout/useRestTimer';
import { formatClock } from '../../i18n/format';
import { useHeartRateStore } from '../../store/heartRateStore';
import { dispatchWorkoutAction } from '../../store/workoutStore';
import { radius, spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { RingMeter } from '../common/RingMeter';
import { Tag } from '../common/Tag';

const ADJUSTMENT_SECONDS = 15;
/** The two adjust buttons with their gaps. */
const BUTTONS_WIDTH = 136;
/** The screen's header, progress bar and footer. */
const CHROME_HEIGHT = 210;

function AdjustButton({ seconds }: { seconds: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      label={t(seconds < 0 ? 'workout:rest.shorten' : 'workout:rest.extend', { value: Math.abs(seconds) })}
      variant="secondary"
      isCompact
      style={styles.adjustButton}
      onPress={() => dispatchWorkoutAction({ type: 'adjust-rest', seconds })}
    />
  );
}

export function RestTimer({
  rest,
  pausedAtMs,
}: {
  rest: RestPhase;
  pausedAtMs: number | null;
}): ReactElement {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const [columnWidth, setColumnWidth] = useState(0);
  const bpm = useHeartRateStore((heartRate) => heartRate.bpm);
  const remainingSeconds = useRestTimer(rest, pausedAtMs);
  const ringSize = clampValue(Math.min(columnWidth - BUTTONS_WIDTH, height - CHROME_HEIGHT), 140, 360);
  return (
    <View style={styles.timer} onLayout={({ nativeEvent }) => setColumnWidth(nativeEvent.layout.width)}>
      <AdjustButton seconds={-ADJUSTMENT_SECONDS} />
      <RingMeter
        size={ringSize}
        strokeWidth={ringSize / 18}
        fraction={(remainingSeconds * 1000) / rest.durationMs}
      >
        <AppText
          testID="rest-time"
          role="timer"
          variant="hero"
          isNumeric
          maxFontSizeMultiplier={1}
          style={{ fontSize: ringSize * 0.29, lineHeight: ringSize * 0.38 }}
        >
          {formatClock(remainingSeconds)}
        </AppText>
        {bpm !== null && <Tag icon={Heart} color="error" label={t('cameraSet:heartRate', { value: bpm })} />}
      </RingMeter>
      <AdjustButton seconds={ADJUSTMENT_SECONDS} />
    </View>
  );
}

const styles = StyleSheet.create({
  timer: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-evenly', gap: spacing.sm },
  adjustButton: { width: 56, minHeight: 56, paddingHorizontal: 0, borderRadius: radius.full },
});
