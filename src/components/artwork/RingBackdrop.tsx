import type { ReactNode } from 'react';
import { View } from 'react-native';

import { applyOpacity, type ColorName } from '../../theme/themes';
import { radius } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

const DIAMETER_FRACTIONS = [0.52, 0.75, 0.98];

/** Concentric rings behind the artwork of an `ArtworkArea`, which centres them. */
export function RingBackdrop({ diameter, color }: { diameter: number; color: ColorName }): ReactNode {
  const tint = useTheme().colors[color];
  return DIAMETER_FRACTIONS.map((fraction, index) => (
    <View
      key={fraction}
      style={{
        position: 'absolute',
        width: diameter * fraction,
        height: diameter * fraction,
        borderRadius: radius.full,
        borderWidth: 1,
        borderColor: applyOpacity(tint, 0.3 / (index + 1)),
        backgroundColor: applyOpacity(tint, 0.1 / (index + 1) ** 2),
      }}
    />
  ));
}
