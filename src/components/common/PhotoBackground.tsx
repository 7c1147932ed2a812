import { BlurTargetView, BlurView } from 'expo-blur';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../services/ServicesContext';
import { PHOTO_SCRIM_OPACITY } from '../../theme/backgrounds';
import { applyOpacity } from '../../theme/themes';
import { useTheme } from '../../theme/useTheme';
import { CoverImage } from './CoverImage';

/** The user's photo, behind a blur and a scrim. The scrim alone keeps text at 4.5:1 contrast. */
export function PhotoBackground({ fileName }: { fileName: string }): ReactElement {
  const { colors, isDark } = useTheme();
  const { backgroundPhotos } = useServices();
  const blurTarget = useRef<View>(null);
  return (
    <>
      <BlurTargetView ref={blurTarget} style={StyleSheet.absoluteFill}>
        <CoverImage testID="background-photo" source={{ uri: backgroundPhotos.getPhotoUri(fileName) }} />
      </BlurTargetView>
      <BlurView
        blurTarget={blurTarget}
        blurMethod="dimezisBlurViewSdk31Plus"
        intensity={16}
        tint={isDark ? 'dark' : 'light'}
        style={StyleSheet.absoluteFill}
      />
      <View
        style={[
          StyleSheet.absoluteFill,
          { backgroundColor: applyOpacity(colors.background, PHOTO_SCRIM_OPACITY) },
        ]}
      />
    </>
  );
}
