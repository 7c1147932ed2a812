import sharp from 'sharp';

import { BUILT_IN_BACKGROUND_IDS, THEMES_OVER_IMAGE } from '../../src/theme/backgrounds';
import { formatHexColor } from '../../src/theme/mixColors';
import { calculateLuminance, findContrastFailures } from '../../test/contrast';

async function readColorsDarkestFirst(imagePath) {
  const pixels = await sharp(imagePath).raw().toBuffer();
  const packedColors = new Set();
  for (let offset = 0; offset < pixels.length; offset += 3) packedColors.add(pixels.readUIntBE(offset, 3));
  return [...packedColors]
    .map((color) => [color >> 16, (color >> 8) & 0xff, color & 0xff])
    .sort((first, second) => calculateLuminance(first) - calculateLuminance(second))
    .map(formatHexColor);
}

describe.each(BUILT_IN_BACKGROUND_IDS)('%s', (backgroundId) => {
  test.each(['dark', 'light'])('keeps 4.5:1 contrast at every pixel in each %s theme', async (variant) => {
    const isDark = variant === 'dark';
    const themes = Object.values(THEMES_OVER_IMAGE).filter((theme) => theme.isDark === isDark);

    const pixelColors = await readColorsDarkestFirst(`assets/backgrounds/${backgroundId}-${variant}.jpg`);

    const worstColor = pixelColors.at(isDark ? -1 : 0);
    expect(themes.flatMap(({ colors }) => findContrastFailures(colors, worstColor))).toEqual([]);
  });
});
