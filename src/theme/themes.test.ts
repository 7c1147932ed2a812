import {
  calculateContrastRatio,
  FILL_COLOR_NAMES,
  findContrastFailures,
  MIN_CONTRAST_RATIO,
} from '../../test/contrast';
import { PHOTO_SCRIM_OPACITY, THEMES_OVER_IMAGE } from './backgrounds';
import { mixColors } from './mixColors';
import { THEME_IDS, THEMES } from './themes';

test('calculates the WCAG ratio of the lightest grey that passes on white', () => {
  expect(calculateContrastRatio('#767676', '#FFFFFF')).toBeCloseTo(4.54, 2);
});

describe.each(THEME_IDS)('%s keeps 4.5:1 contrast', (themeId) => {
  describe.each([
    ['without an image', THEMES[themeId].colors],
    ['with an image', THEMES_OVER_IMAGE[themeId].colors],
  ])('%s', (_, colors) => {
    test.each(['background', 'surface', 'surfaceElevated'])('on %s and its tints', (surfaceName) => {
      expect(findContrastFailures(colors, colors[surfaceName])).toEqual([]);
    });

    test.each(FILL_COLOR_NAMES)('on a solid %s fill', (fillName) => {
      expect(calculateContrastRatio(colors.textOnAccent, colors[fillName])).toBeGreaterThanOrEqual(
        MIN_CONTRAST_RATIO,
      );
    });
  });

  test('on the Pro fill', () => {
    const { textOnProFill, proFill } = THEMES[themeId].colors;

    expect(calculateContrastRatio(textOnProFill, proFill)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });

  test.each(['#FFFFFF', '#000000'])('over a photo that is all %s', (photoColor) => {
    const { colors } = THEMES_OVER_IMAGE[themeId];

    const scrimmedColor = mixColors(photoColor, colors.background, PHOTO_SCRIM_OPACITY);

    expect(findContrastFailures(colors, scrimmedColor)).toEqual([]);
  });
});
