import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { applyOpacity, TINT_OPACITY, type ColorName } from '../../theme/themes';
import { useTheme } from '../../theme/useTheme';

interface IconTileProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

/** A decorative icon on a tinted square. */
export function IconTile({ icon: Icon, color = 'accent', size = 36 }: IconTileProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.3,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: applyOpacity(colors[color], TINT_OPACITY),
      }}
    >
      <Icon size={size * 0.52} color={colors[color]} />
    </View>
  );
}
