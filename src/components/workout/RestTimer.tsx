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
import { WrappingRow } from '../common/WrappingRow';

const ADJUSTMENT_SECONDS = 15;
/** The two adjust buttons with their gaps. */
const BUTTONS_WIDTH = 136;
/** The screen's header, progress bar and footer. */
const CHROME_HEIGHT = 210;
/** From this text size, the adjust buttons no longer fit beside the ring. */
const STACKED_FONT_SCALE = 1.15;

interface AdjustButtonProps {
  action: 'shorten' | 'extend';
  isExpanded?: boolean;
}

function AdjustButton({ action, isExpanded }: AdjustButtonProps): ReactElement {
  const { t } = useTranslation();
  const seconds = action === 'extend' ? ADJUSTMENT_SECONDS : -ADJUSTMENT_SECONDS;
  const duration = t('cameraSet:spokenSeconds', { count: ADJUSTMENT_SECONDS });
  return (
    <Button
      label={t(`workout:rest.${action}`, { value: ADJUSTMENT_SECONDS })}
      accessibilityLabel={t(`workout:rest.${action}Label`, { duration })}
      variant="secondary"
      isCompact
      isExpanded={isExpanded}
      style={styles.adjustButton}
      onPress={() => dispatchWorkoutAction({ type: 'adjust-rest', seconds })}
    />
  );
}

interface RestTimerProps {
  rest: RestPhase;
  pausedAtMs: number | null;
}

export function RestTimer({ rest, pausedAtMs }: RestTimerProps): ReactElement {
  const { t } = useTranslation();
  const { height, fontScale } = useWindowDimensions();
  const [columnWidth, setColumnWidth] = useState(0);
  const bpm = useHeartRateStore((heartRate) => heartRate.bpm);
  const remainingSeconds = useRestTimer(rest, pausedAtMs);
  const ringSize = clampValue(Math.min(columnWidth - BUTTONS_WIDTH, height - CHROME_HEIGHT), 140, 360);
  const isStacked = fontScale >= STACKED_FONT_SCALE;
  return (
    <View style={styles.timer} onLayout={({ nativeEvent }) => setColumnWidth(nativeEvent.layout.width)}>
      <View style={styles.ringRow}>
        {!isStacked && <AdjustButton action="shorten" />}
        <RingMeter
          size={ringSize}
          strokeWidth={ringSize / 18}
          fraction={(remainingSeconds * 1000) / rest.durationMs}
        >
          <AppText
            testID="rest-time"
            role="timer"
            accessibilityLabel={t('cameraSet:spokenSeconds', { count: remainingSeconds })}
            variant="hero"
            isNumeric
            maxFontSizeMultiplier={1}
            style={{ fontSize: ringSize * 0.29, lineHeight: ringSize * 0.38 }}
          >
            {formatClock(remainingSeconds)}
          </AppText>
          {bpm !== null && (
            <Tag icon={Heart} color="error" label={t('cameraSet:heartRate', { value: bpm })} />
          )}
        </RingMeter>
        {!isStacked && <AdjustButton action="extend" />}
      </View>
      {isStacked && (
        <WrappingRow minItemWidth={56}>
          <AdjustButton action="shorten" isExpanded />
          <AdjustButton action="extend" isExpanded />
        </WrappingRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  timer: { gap: spacing.md },
  ringRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-evenly', gap: spacing.sm },
  adjustButton: { minWidth: 56, minHeight: 56, paddingHorizontal: spacing.xs, borderRadius: radius.full },
});
