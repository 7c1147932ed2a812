/** Renders assets/backgrounds. No scrim covers these images, so contrast.test.ts checks their pixels. */
import sharp from 'sharp';

import type { BuiltInBackgroundId } from '../../src/theme/backgrounds';
import { drawAurora, drawDunes, drawSummit, drawTide, HEIGHT, WIDTH, type Palette } from './drawings';

interface Design {
  drawShapes(palette: Palette): string;
  palettes: { dark: Palette; light: Palette };
}

const DESIGNS: Record<BuiltInBackgroundId, Design> = {
  aurora: {
    drawShapes: drawAurora,
    palettes: {
      dark: { sky: '#050818', glow: '#00403A', far: '#2E1A80', near: '#4A1258' },
      light: { sky: '#FAFBFF', glow: '#AEF0DC', far: '#DAD8FF', near: '#FDD8F0' },
    },
  },
  summit: {
    drawShapes: drawSummit,
    palettes: {
      dark: { sky: '#060A1C', glow: '#283052', far: '#143366', near: '#050914' },
      light: { sky: '#F3F8FF', glow: '#FFE6B8', far: '#C3DCF8', near: '#FAFCFF' },
    },
  },
  dunes: {
    drawShapes: drawDunes,
    palettes: {
      dark: { sky: '#170A20', glow: '#601F08', far: '#5E1830', near: '#12060F' },
      light: { sky: '#FFF7EE', glow: '#FFDB94', far: '#FFD0BC', near: '#FFF9F2' },
    },
  },
  tide: {
    drawShapes: drawTide,
    palettes: {
      dark: { sky: '#040B14', glow: '#004042', far: '#062F58', near: '#040B14' },
      light: { sky: '#FAFEFF', glow: '#A2EBE2', far: '#C6E4FB', near: '#FAFEFF' },
    },
  },
};

async function main(): Promise<void> {
  for (const [backgroundId, { drawShapes, palettes }] of Object.entries(DESIGNS)) {
    for (const [variant, palette] of Object.entries(palettes)) {
      const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
        <rect width="100%" height="100%" fill="${palette.sky}"/>${drawShapes(palette)}</svg>`;
      await sharp(Buffer.from(svg))
        .jpeg({ quality: 95, chromaSubsampling: '4:4:4' })
        .toFile(`assets/backgrounds/${backgroundId}-${variant}.jpg`);
    }
  }
}

void main();
