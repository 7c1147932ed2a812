import { memo, useId, type ReactElement } from 'react';
import { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { averagePositions, type ChartPosition } from '../../../domain/progress/chartLayout';

const MAX_MARKED_POINT_COUNT = 16;
/** A longer series is drawn faintly, behind a line through its averages. */
const MAX_LINE_POINT_COUNT = 70;
const AVERAGE_POINT_COUNT = 36;

interface ChartPlotProps {
  /** In SVG coordinates. */
  positions: readonly ChartPosition[];
  baselineY: number;
  color: string;
}

function createLinePath(positions: readonly ChartPosition[]): string {
  return `M${positions.map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`).join('L')}`;
}

/** Memoized, so that moving the touch cursor does not rebuild the paths. */
export const ChartPlot = memo(function ChartPlot({
  positions,
  baselineY,
  color,
}: ChartPlotProps): ReactElement {
  const gradientId = useId();
  const isDense = positions.length > MAX_LINE_POINT_COUNT;
  const linePositions = isDense ? averagePositions(positions, AVERAGE_POINT_COUNT) : positions;
  const exactPath = createLinePath(positions);
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0} stopColor={color} stopOpacity={0.28} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={`${exactPath}V${baselineY}H${positions[0].x}Z`} fill={`url(#${gradientId})`} />
      {isDense && (
        <Path d={exactPath} fill="none" stroke={color} strokeOpacity={0.3} strokeLinejoin="round" />
      )}
      <Path
        d={createLinePath(linePositions)}
        fill="none"
        stroke={color}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {positions.length <= MAX_MARKED_POINT_COUNT &&
        positions.map(({ x, y }) => <Circle key={x} cx={x} cy={y} r={3.5} fill={color} />)}
    </>
  );
});
