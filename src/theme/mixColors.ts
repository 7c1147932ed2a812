/** Returns the red, green and blue values (0 to 255) of a #RRGGBB colour. */
export function parseChannels(hexColor: string): number[] {
  return [1, 3, 5].map((index) => parseInt(hexColor.slice(index, index + 2), 16));
}

export function formatHexColor(channels: number[]): string {
  return `#${channels.map((channel) => Math.round(channel).toString(16).padStart(2, '0')).join('')}`;
}

/** Returns the opaque colour that results from drawing `topColor` at `opacity` (0 to 1) over `baseColor`. */
export function mixColors(baseColor: string, topColor: string, opacity: number): string {
  const topChannels = parseChannels(topColor);
  return formatHexColor(
    parseChannels(baseColor).map((channel, index) => channel + (topChannels[index] - channel) * opacity),
  );
}
