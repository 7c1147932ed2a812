import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ThemeColors } from '../../src/theme/themes';

const SHAPE = { height: 4, borderRadius: 2 };

export function PreviewMeter({ fraction, colors }: { fraction: number; colors: ThemeColors }): ReactElement {
  return (
    <View style={{ ...SHAPE, alignSelf: 'stretch', backgroundColor: colors.border }}>
      <View style={{ ...SHAPE, width: `${Math.min(1, fraction) * 100}%`, backgroundColor: colors.accent }} />
    </View>
  );
}
