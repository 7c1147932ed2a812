import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, Line } from 'react-native-svg';

import { findNearestIndex, type ChartLayout } from '../../../domain/progress/chartLayout';
import { formatNumber } from '../../../i18n/format';
import { spacing } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import { AppText } from '../../common/AppText';
import { ChartPlot } from './ChartPlot';

export const CHART_HEIGHT = 168;
/** Leaves room for the cursor at the edges, and centres each tick label on its grid line. */
const INSET = 9;
const DRAG_THRESHOLD = 6;

interface LineChartProps {
  layout: ChartLayout;
  color: string;
  selectedIndex: number;
  onSelectIndex(index: number): void;
}

function convertToSvgY(fraction: number): number {
  return INSET + (1 - fraction) * (CHART_HEIGHT - 2 * INSET);
}

/** Time runs in the reading direction. A tap or a horizontal drag selects the nearest point. */
export function LineChart({ layout, color, selectedIndex, onSelectIndex }: LineChartProps): ReactElement {
  const { i18n } = useTranslation();
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const isRtl = i18n.dir() === 'rtl';
  const positions = useMemo(
    () =>
      layout.positions.map(({ x, y }) => ({
        x: INSET + (isRtl ? 1 - x : x) * (width - 2 * INSET),
        y: convertToSvgY(y),
      })),
    [layout, width, isRtl],
  );
  const cursor = positions[selectedIndex];
  const gridYs = layout.ticks.map((_, index) => convertToSvgY(index / (layout.ticks.length - 1)));

  function selectNearestPoint({ x }: { x: number }): void {
    onSelectIndex(findNearestIndex(positions, x));
  }
  const gesture = Gesture.Race(
    Gesture.Pan().runOnJS(true).activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD]).onUpdate(selectNearestPoint),
    Gesture.Tap().runOnJS(true).maxDistance(DRAG_THRESHOLD).onEnd(selectNearestPoint),
  );

  return (
    <View style={styles.chart}>
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
          style={styles.plot}
        >
          {width > 0 && (
            <Svg width={width} height={CHART_HEIGHT}>
              {gridYs.map((y) => (
                <Line key={y} x1={0} x2={width} y1={y} y2={y} stroke={colors.border} />
              ))}
              <ChartPlot positions={positions} baselineY={gridYs[0]} color={color} />
              <Line
                x1={cursor.x}
                x2={cursor.x}
                y1={INSET}
                y2={gridYs[0]}
                stroke={color}
                strokeOpacity={0.5}
                strokeDasharray="3 4"
              />
              <Circle cx={cursor.x} cy={cursor.y} r={INSET} fill={color} opacity={0.25} />
              <Circle
                cx={cursor.x}
                cy={cursor.y}
                r={4.5}
                fill={colors.surface}
                stroke={color}
                strokeWidth={2.5}
              />
            </Svg>
          )}
        </View>
      </GestureDetector>
      <View style={styles.ticks}>
        {layout.ticks.map((tick) => (
          <AppText key={tick} variant="caption" color="textSecondary" isNumeric maxFontSizeMultiplier={1.3}>
            {formatNumber(tick)}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT, flexDirection: 'row', gap: spacing.sm },
  plot: { flex: 1 },
  ticks: { flexDirection: 'column-reverse', justifyContent: 'space-between', alignItems: 'flex-end' },
});
