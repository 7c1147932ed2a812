import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import type { ColorName } from '../../theme/themes';
import { useTheme } from '../../theme/useTheme';

const RADIUS_FRACTIONS = [0.52, 0.75, 0.98];

/** Concentric rings behind the artwork of an `ArtworkArea`. */
export function RingBackdrop({ diameter, color }: { diameter: number; color: ColorName }): ReactElement {
  const { colors } = useTheme();
  const center = diameter / 2;
  return (
    <View style={styles.backdrop}>
      <Svg width={diameter} height={diameter}>
        {RADIUS_FRACTIONS.map((fraction, index) => (
          <Circle
            key={fraction}
            cx={center}
            cy={center}
            r={center * fraction}
            fill={colors[color]}
            fillOpacity={0.1 / (index + 1) ** 2}
            stroke={colors[color]}
            strokeOpacity={0.36 / (index + 1)}
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ backdrop: { position: 'absolute' } });
