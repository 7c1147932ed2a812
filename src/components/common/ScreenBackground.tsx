import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSettingsStore } from '../../store/settingsStore';
import { getBackgroundImage } from '../../theme/backgroundImages';
import { useTheme } from '../../theme/useTheme';
import { CoverImage } from './CoverImage';
import { PhotoBackground } from './PhotoBackground';

export function ScreenBackground(): ReactElement {
  const { colors, isDark } = useTheme();
  const background = useSettingsStore((settings) => settings.background);
  const photoFileName = useSettingsStore((settings) => settings.photoFileName);
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}>
      {background === 'photo' && photoFileName !== null && <PhotoBackground fileName={photoFileName} />}
      {background !== 'photo' && background !== 'none' && (
        <CoverImage source={getBackgroundImage(background, isDark)} />
      )}
    </View>
  );
}
