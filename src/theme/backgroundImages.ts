import auroraDark from '../../assets/backgrounds/aurora-dark.jpg';
import auroraLight from '../../assets/backgrounds/aurora-light.jpg';
import dunesDark from '../../assets/backgrounds/dunes-dark.jpg';
import dunesLight from '../../assets/backgrounds/dunes-light.jpg';
import summitDark from '../../assets/backgrounds/summit-dark.jpg';
import summitLight from '../../assets/backgrounds/summit-light.jpg';
import tideDark from '../../assets/backgrounds/tide-dark.jpg';
import tideLight from '../../assets/backgrounds/tide-light.jpg';
import type { BuiltInBackgroundId } from './backgrounds';

const IMAGES: Record<BuiltInBackgroundId, { dark: number; light: number }> = {
  aurora: { dark: auroraDark, light: auroraLight },
  summit: { dark: summitDark, light: summitLight },
  dunes: { dark: dunesDark, light: dunesLight },
  tide: { dark: tideDark, light: tideLight },
};

export function getBackgroundImage(backgroundId: BuiltInBackgroundId, isDark: boolean): number {
  return IMAGES[backgroundId][isDark ? 'dark' : 'light'];
}
