import type { ReactElement } from 'react';

import { AppText, type AppTextProps } from '../common/AppText';
import { CAMERA_COLORS } from './cameraTheme';

/** `AppText` in the camera's palette. */
export function CameraText({ color = 'textPrimary', style, ...textProps }: AppTextProps): ReactElement {
  return (
    <AppText maxFontSizeMultiplier={1.3} style={[{ color: CAMERA_COLORS[color] }, style]} {...textProps} />
  );
}
