/** SVG markup for each built-in background. The detail is near the top, where cards cover the least. */
import { mixColors } from '../../src/theme/mixColors';

export const WIDTH = 1440;
export const HEIGHT = 2160;

export interface Palette {
  sky: string;
  glow: string;
  far: string;
  near: string;
}

const LAYER_COUNT = 7;

/** Draws layers from back to front. `drawLayer` receives the fill for its index. */
function drawLayers({ far, near }: Palette, drawLayer: (index: number, fill: string) => string): string {
  return Array.from({ length: LAYER_COUNT }, (_, index) => {
    const topColor = mixColors(far, near, index / (LAYER_COUNT + 1));
    return `<linearGradient id="layer${index}" x2="0" y2="1">
        <stop stop-color="${topColor}"/><stop offset="0.3" stop-color="${mixColors(topColor, near, 0.85)}"/>
      </linearGradient>${drawLayer(index, `url(#layer${index})`)}`;
  }).join('');
}

/** Fills the area below the curve `getY`, sampled every `stepWidth` pixels. */
function drawRidge(getY: (x: number) => number, stepWidth: number, fill: string): string {
  const points = Array.from({ length: WIDTH / stepWidth + 1 }, (_, index) => {
    const x = index * stepWidth;
    return `${x},${getY(x).toFixed(1)}`;
  });
  return `<polygon points="0,${HEIGHT} ${points.join(' ')} ${WIDTH},${HEIGHT}" fill="${fill}"/>`;
}

function drawSun({ glow }: Palette, centerX: number, centerY: number, radius: number): string {
  return `<radialGradient id="halo">
      <stop stop-color="${glow}" stop-opacity="0.7"/><stop offset="1" stop-color="${glow}" stop-opacity="0"/>
    </radialGradient>
    <circle cx="${centerX}" cy="${centerY}" r="${radius * 6}" fill="url(#halo)"/>
    <circle cx="${centerX}" cy="${centerY}" r="${radius}" fill="${glow}"/>`;
}

/** Draws vertical rays along a curve that rises from `baseY` at the left edge. */
function drawRays(color: string, baseY: number): string {
  const rayWidth = 2;
  const rays = Array.from({ length: WIDTH / rayWidth }, (_, index) => {
    const x = index * rayWidth;
    const peakY = baseY - x * 0.3 + 90 * Math.sin(x / 190 + baseY);
    const height = 700 + 110 * Math.sin(x / 83 + baseY) + 36 * Math.sin(x / 19) + 14 * Math.sin(x / 7);
    return `<rect x="${x}" y="${peakY - height * 0.76}" width="${rayWidth}" height="${height}" fill="url(#ray${baseY})"/>`;
  });
  return `<linearGradient id="ray${baseY}" x2="0" y2="1">
      <stop stop-color="${color}" stop-opacity="0"/><stop offset="0.4" stop-color="${color}" stop-opacity="0.35"/>
      <stop offset="0.76" stop-color="${color}"/><stop offset="1" stop-color="${color}" stop-opacity="0"/>
    </linearGradient>${rays.join('')}`;
}

export function drawAurora({ glow, far, near }: Palette): string {
  return drawRays(far, 2200) + drawRays(near, 1500) + drawRays(far, 860) + drawRays(glow, 480);
}

export function drawSummit(palette: Palette): string {
  const ridges = drawLayers(palette, (index, fill) => {
    const getY = (x: number): number =>
      210 +
      index * 250 +
      260 * Math.abs(Math.sin(x / 310 + index * 2.1 + 0.7)) +
      46 * Math.abs(Math.sin(x / 67 + index)) +
      7 * Math.sin(x / 13);
    return drawRidge(getY, 20, fill);
  });
  return drawSun(palette, 1010, 190, 90) + ridges;
}

export function drawDunes(palette: Palette): string {
  const ridges = drawLayers(palette, (index, fill) =>
    drawRidge((x) => 380 + index * 245 + 120 * Math.sin(x / 300 + index * 2.6 + 3.6), 4, fill),
  );
  return drawSun(palette, 960, 290, 170) + ridges;
}

export function drawTide({ far, near, glow }: Palette): string {
  const ringCount = 12;
  return Array.from({ length: ringCount }, (_, index) => {
    const fraction = (index + 1) / ringCount;
    const fill = mixColors(near, mixColors(far, glow, fraction ** 3), Math.min(1, fraction * 1.3));
    return `<circle cx="1200" cy="0" r="${(ringCount - index) * 195}" fill="${fill}"
      stroke="${near}" stroke-opacity="0.35" stroke-width="4"/>`;
  }).join('');
}
