import { applyOpacity, THEMES } from '../../theme/themes';

/** Everything drawn over video uses the dark palette in every theme, on a panel that hides the video. */
export const CAMERA_COLORS = {
  ...THEMES.midnight.colors,
  panel: applyOpacity(THEMES.midnight.colors.background, 0.9),
};
