import { useId, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

/** `x` and `radius` are fractions of the card's width, and `y` of its height. */
const GLOWS = [
  { x: 1, y: 0.05, radius: 0.85, color: '#0891B2', opacity: 0.5 },
  { x: -0.1, y: 0.5, radius: 0.7, color: '#DB2777', opacity: 0.32 },
  { x: 1, y: 0.95, radius: 0.85, color: '#6D28D9', opacity: 0.45 },
];

export function CardGlow({ width, height }: { width: number; height: number }): ReactElement {
  const idPrefix = useId();
  return (
    <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
      <Defs>
        {GLOWS.map(({ color, opacity }, index) => (
          <RadialGradient key={color} id={idPrefix + index}>
            <Stop offset={0} stopColor={color} stopOpacity={opacity} />
            <Stop offset={0.5} stopColor={color} stopOpacity={opacity / 3} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </RadialGradient>
        ))}
      </Defs>
      {GLOWS.map(({ x, y, radius, color }, index) => (
        <Circle
          key={color}
          cx={x * width}
          cy={y * height}
          r={radius * width}
          fill={`url(#${idPrefix + index})`}
        />
      ))}
    </Svg>
  );
}
