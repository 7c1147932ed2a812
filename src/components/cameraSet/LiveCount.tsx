import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CameraSetView } from '../../domain/cameraSet/cameraSetView';
import { useIsTablet } from '../../hooks/useIsTablet';
import { formatClock, formatNumber } from '../../i18n/format';
import { spacing } from '../../theme/tokens';
import { CameraText } from './CameraText';
import { LiveIndicators } from './LiveIndicators';
import { RepDots } from './RepDots';

interface LiveCountProps {
  view: CameraSetView;
  /** 0 for a set without a target. */
  target: number;
  isHold: boolean;
  isRecording: boolean;
}

export function LiveCount({ view, target, isHold, isRecording }: LiveCountProps): ReactElement {
  const { t } = useTranslation();
  const fontSize = useIsTablet() ? 200 : 140;
  const formatCount = isHold ? formatClock : formatNumber;
  const targetLabel = target > 0 && (
    <CameraText variant={isHold ? 'title' : 'largeTitle'} color="textSecondary" isNumeric>
      {t('cameraSet:target', { target: formatCount(target) })}
    </CameraText>
  );
  return (
    <View>
      <View style={styles.countRow}>
        <CameraText
          testID="live-count"
          weight="bold"
          color={target > 0 && view.count >= target ? 'success' : 'textPrimary'}
          isNumeric
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1}
          // A line shorter than the font's own clips digits on iOS, so margins remove the leading instead.
          style={[styles.count, { fontSize, lineHeight: fontSize * 1.2, marginVertical: -fontSize * 0.13 }]}
        >
          {formatCount(view.count)}
        </CameraText>
        {!isHold && (
          <View style={styles.sideColumn}>
            <LiveIndicators isRecording={isRecording} />
            {targetLabel}
          </View>
        )}
      </View>
      <View style={styles.detailRow}>
        {isHold ? (
          <>
            {targetLabel}
            <LiveIndicators isRecording={isRecording} />
          </>
        ) : (
          <RepDots reps={view.reps} pendingCount={Math.max(0, target - view.count)} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  countRow: { flexDirection: 'row', gap: spacing.sm },
  count: { flexShrink: 1, letterSpacing: -8, paddingEnd: spacing.sm },
  sideColumn: { flexGrow: 1, justifyContent: 'space-between', paddingVertical: spacing.xs },
  detailRow: { minHeight: 24, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
