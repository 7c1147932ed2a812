import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CameraSetView } from '../../domain/cameraSet/cameraSetView';
import { useScript } from '../../hooks/language/useScript';
import { useIsTablet } from '../../hooks/useIsTablet';
import { formatClock, formatNumber } from '../../i18n/format';
import { spacing } from '../../theme/tokens';
import { MIN_BUTTON_WIDTH } from './CameraButtons';
import { CameraText } from './CameraText';
import { LiveIndicators } from './LiveIndicators';
import { RepDots } from './RepDots';

interface LiveCountProps {
  view: CameraSetView;
  /** 0 for a set without a target. */
  target: number;
  isHold: boolean;
  isRecording: boolean;
  /** Buttons that share the count's rows, so that the panel hides less of the body. */
  actions?: ReactNode;
}

export function LiveCount({ view, target, isHold, isRecording, actions }: LiveCountProps): ReactElement {
  const { t } = useTranslation();
  const fontSize = useIsTablet() ? 200 : 140;
  const hasLatinFont = useScript() === 'latin';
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
          style={[
            styles.count,
            hasLatinFont && styles.tightDigits,
            { fontSize, lineHeight: fontSize * 1.2, marginVertical: -fontSize * 0.13 },
          ]}
        >
          {formatCount(view.count)}
        </CameraText>
        {!isHold && (
          <View style={[styles.sideColumn, Boolean(actions) && styles.wrappingColumn]}>
            <LiveIndicators isRecording={isRecording} />
            <View style={styles.targetRow}>
              {targetLabel}
              {actions && <View style={styles.actions}>{actions}</View>}
            </View>
          </View>
        )}
      </View>
      <View style={styles.detailRow}>
        {isHold ? (
          <>
            {targetLabel}
            <LiveIndicators isRecording={isRecording} />
            {actions}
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
  count: { flexShrink: 1, paddingEnd: spacing.sm },
  tightDigits: { letterSpacing: -8 },
  sideColumn: { flexGrow: 1, justifyContent: 'space-between', paddingVertical: spacing.xs },
  wrappingColumn: { flexBasis: MIN_BUTTON_WIDTH, paddingTop: 0 },
  targetRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  actions: { flexDirection: 'row', marginStart: 'auto', marginBottom: spacing.sm },
  detailRow: { minHeight: 24, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
});
