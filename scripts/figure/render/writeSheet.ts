import { mkdirSync } from 'node:fs';
import path from 'node:path';

import sharp from 'sharp';

import { getFloorStyle } from '../../../src/components/demonstration/floorStyle';
import { THEMES } from '../../../src/theme/themes';
import { renderShots } from './renderShots';
import type { Shot } from './shot';

export type SheetCell = Omit<Shot, 'floorStyle' | 'width' | 'height'> & { label?: string };

interface SheetLayout {
  columnCount: number;
  cellSize: number;
}

const THEME = THEMES.midnight;
const LABEL_HEIGHT = 22;

function createLabel(text: string, width: number): Buffer {
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${LABEL_HEIGHT}">
      <text x="50%" y="17" text-anchor="middle" font-family="sans-serif" font-size="14"
        fill="${THEME.colors.textSecondary}">${text}</text>
    </svg>`,
  );
}

/** Renders `cells` into a grid. The extension of `outputPath` selects the image format. */
export async function writeSheet(
  outputPath: string,
  cells: SheetCell[],
  { columnCount, cellSize }: SheetLayout,
): Promise<void> {
  const floorStyle = getFloorStyle(THEME);
  const images = await renderShots(
    cells.map((cell) => ({ ...cell, floorStyle, width: cellSize, height: cellSize })),
  );
  const rowHeight = cellSize + LABEL_HEIGHT;
  const layers = cells.flatMap(({ label }, index) => {
    const left = (index % columnCount) * cellSize;
    const top = Math.floor(index / columnCount) * rowHeight;
    const picture = { input: images[index], left, top: top + LABEL_HEIGHT };
    return label ? [picture, { input: createLabel(label, cellSize), left, top }] : [picture];
  });
  const width = columnCount * cellSize;
  const height = Math.ceil(cells.length / columnCount) * rowHeight;
  mkdirSync(path.dirname(outputPath), { recursive: true });
  await sharp({ create: { width, height, channels: 3, background: THEME.colors.background } })
    .composite(layers)
    .toFile(outputPath);
}
