import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, Path, RadialGradient, Stop } from 'react-native-svg';

import type { ColorName } from '../../theme/themes';
import { useTheme } from '../../theme/useTheme';

interface FigureBackdropProps {
  color?: ColorName;
  /** Puts the arc on the left. */
  isMirrored?: boolean;
}

/** A glow and the joint-angle arc. It fills its parent, behind the figure. */
export function FigureBackdrop({ color = 'accent', isMirrored }: FigureBackdropProps): ReactElement {
  const tint = useTheme().colors[color];
  const gradientId = useId();
  return (
    <View
      pointerEvents="none"
      style={[StyleSheet.absoluteFill, isMirrored && { transform: [{ scaleX: -1 }] }]}
    >
      <Svg width="100%" height="100%" viewBox="0 0 100 100" fill="none">
        <Defs>
          <RadialGradient id={gradientId}>
            <Stop offset={0} stopColor={tint} stopOpacity={0.26} />
            <Stop offset={1} stopColor={tint} stopOpacity={0.03} />
          </RadialGradient>
        </Defs>
        <Circle
          cx={50}
          cy={50}
          r={46}
          fill={`url(#${gradientId})`}
          stroke={tint}
          strokeOpacity={0.18}
          strokeWidth={0.5}
        />
        <Path d="M65.7 6.8 A46 46 0 0 1 95.3 42" stroke={tint} strokeWidth={1.4} strokeLinecap="round" />
        <Circle cx={95.3} cy={42} r={2} fill={tint} />
      </Svg>
    </View>
  );
}
