import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';

import { APP_ICONS, type AppIconId } from '../../theme/appIcons';
import { Logo } from '../common/Logo';

export function AppIconPreview({ iconId, size }: { iconId: AppIconId; size: number }): ReactElement {
  const { gradient, logoColors } = APP_ICONS[iconId];
  return (
    <LinearGradient
      colors={gradient}
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.2,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Logo size={size * 0.74} colors={logoColors} />
    </LinearGradient>
  );
}
