import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { CameraSetView } from '../../domain/cameraSet/cameraSetView';
import { useScript } from '../../hooks/language/useScript';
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
  /** Buttons that share the last row, so that the panel hides less of the body. */
  actions?: ReactNode;
}

/** The width of m:ss as a multiple of its font size. */
const CLOCK_WIDTH_RATIO = 2.2;
/** The margins and padding on both sides of the count. */
const PANEL_INSETS = 72;

/** A clock at full size would overflow the panel of a small phone. */
function useCountFontSize(isHold: boolean): number {
  const { width, height } = useWindowDimensions();
  const fullSize = useIsTablet() ? 200 : 140;
  const panelWidth = width > height ? width / 2 : width;
  return isHold ? Math.min(fullSize, (panelWidth - PANEL_INSETS) / CLOCK_WIDTH_RATIO) : fullSize;
}

export function LiveCount({ view, target, isHold, isRecording, actions }: LiveCountProps): ReactElement {
  const { t } = useTranslation();
  const isTablet = useIsTablet();
  const fontSize = useCountFontSize(isHold);
  const hasLatinFont = useScript() === 'latin';
  const formatCount = isHold ? formatClock : formatNumber;
  const targetLabel = target > 0 && (
    <CameraText
      variant={isTablet ? 'display' : 'largeTitle'}
      color="textSecondary"
      isNumeric
      maxFontSizeMultiplier={1}
    >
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
            { fontSize, lineHeight: fontSize * 1.2, marginVertical: -fontSize * 0.17 },
          ]}
        >
          {formatCount(view.count)}
        </CameraText>
        {!isHold && (
          <View style={styles.sideColumn}>
            <LiveIndicators isRecording={isRecording} isStacked />
            {targetLabel}
          </View>
        )}
      </View>
      <View style={styles.detailRow}>
        {isHold ? (
          // A clock is too wide to have anything beside it.
          <View style={styles.holdDetails}>
            {targetLabel}
            <LiveIndicators isRecording={isRecording} />
          </View>
        ) : (
          <RepDots reps={view.reps} pendingCount={Math.max(0, target - view.count)} />
        )}
        {actions && <View style={styles.actions}>{actions}</View>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  countRow: { flexDirection: 'row' },
  count: { flexShrink: 1, paddingEnd: spacing.lg },
  tightDigits: { letterSpacing: -8 },
  sideColumn: { flexGrow: 1, justifyContent: 'space-between' },
  detailRow: {
    minHeight: 24,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    marginTop: spacing.xs,
  },
  holdDetails: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  actions: { minWidth: '38%', flexDirection: 'row' },
});
