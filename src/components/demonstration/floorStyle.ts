import type { Theme } from '../../theme/themes';
import type { FloorStyle } from './scene/floor';

export function getFloorStyle({ colors, isDark }: Theme): FloorStyle {
  return { color: colors.textSecondary, opacity: isDark ? 0.26 : 0.08 };
}
