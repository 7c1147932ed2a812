import { mixColors, parseChannels } from '../src/theme/mixColors';
import { TINT_OPACITY } from '../src/theme/themes';

export const MIN_CONTRAST_RATIO = 4.5;
export const FILL_COLOR_NAMES = ['accent', 'proAccent', 'success', 'warning', 'error'];
const NEUTRAL_TEXT_NAMES = ['textPrimary', 'textSecondary'];

/** Returns the WCAG relative luminance of red, green and blue values from 0 to 255. */
export function calculateLuminance(channels) {
  const [red, green, blue] = channels
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

export function calculateContrastRatio(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(
    (color) => calculateLuminance(parseChannels(color)) + 0.05,
  );
  return Math.max(...luminances) / Math.min(...luminances);
}

/** Returns the text colours that are below 4.5:1 on `surfaceColor`, or on a tint drawn over it. */
export function findContrastFailures(colors, surfaceColor) {
  const plainPairs = [...NEUTRAL_TEXT_NAMES, ...FILL_COLOR_NAMES].map((textName) => ({ textName }));
  const tintedPairs = FILL_COLOR_NAMES.flatMap((tintName) =>
    [...NEUTRAL_TEXT_NAMES, tintName].map((textName) => ({ textName, tintName })),
  );
  return [...plainPairs, ...tintedPairs].flatMap(({ textName, tintName }) => {
    const backgroundColor = tintName ? mixColors(surfaceColor, colors[tintName], TINT_OPACITY) : surfaceColor;
    const ratio = calculateContrastRatio(colors[textName], backgroundColor);
    return ratio >= MIN_CONTRAST_RATIO
      ? []
      : `${textName} on ${surfaceColor}, tint=${tintName}: ${ratio.toFixed(2)}`;
  });
}
