/** Renders Android's notification icon, and the widget picker's previews, which have no text to translate. */
import sharp from 'sharp';

import { LOGO } from '../src/theme/logo';
import { THEMES } from '../src/theme/themes';
import { createIconSvg } from '../src/theme/widgetIcons';

const { colors } = THEMES.midnight;
const WIDGET_SIZE = 158;
const WIDGET_BACKGROUND = `<rect width="100%" height="100%" rx="24" fill="${colors.surface}"/>`;

function drawCapsule(x: number, y: number, width: number, height: number, color: string): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${Math.min(width, height) / 2}" fill="${color}"/>`;
}

function drawIcon(x: number, y: number, size: number, iconSvg: string): string {
  return `<svg x="${x}" y="${y}" width="${size}" height="${size}">${iconSvg}</svg>`;
}

const NOTIFICATION_ICON = [
  `<g fill="none" stroke="white" stroke-linecap="round" stroke-linejoin="round">
    <path d="${LOGO.limbsPath}" stroke-width="${LOGO.limbsWidth}"/>
    <path d="${LOGO.arcPath}" stroke-width="${LOGO.arcWidth}"/>
  </g>`,
  `<circle cx="${LOGO.joint.cx}" cy="${LOGO.joint.cy}" r="${LOGO.joint.r}" fill="white"/>`,
];

const CALORIES_PREVIEW = [
  WIDGET_BACKGROUND,
  drawCapsule(16, 20, 56, 18, colors.textPrimary),
  drawCapsule(16, 46, 40, 7, colors.textSecondary),
  drawIcon(120, 17, 22, createIconSvg('flame', colors.warning)),
  ...[28, 44, 18, 52, 36, 24, 64].map((height, index) =>
    drawCapsule(16 + index * 19, 142 - height, 12, height, colors.accent),
  ),
];

const WORKOUT_PREVIEW = [
  WIDGET_BACKGROUND,
  drawIcon(13, 17, 22, createIconSvg('play', colors.accent)),
  drawCapsule(16, 52, 100, 14, colors.textPrimary),
  drawCapsule(16, 74, 72, 7, colors.textSecondary),
  drawCapsule(16, 136, 126, 6, colors.border),
  drawCapsule(16, 136, 52, 6, colors.accent),
];

async function renderImage(
  name: string,
  shapes: string[],
  viewBoxSize: number,
  sizePx: number,
): Promise<void> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}"
    viewBox="0 0 ${viewBoxSize} ${viewBoxSize}">${shapes.join('')}</svg>`;
  await sharp(Buffer.from(svg)).toFile(`assets/images/${name}.png`);
}

void renderImage('notification-icon', NOTIFICATION_ICON, 100, 96);
void renderImage('widget-calories', CALORIES_PREVIEW, WIDGET_SIZE, WIDGET_SIZE * 3);
void renderImage('widget-workout', WORKOUT_PREVIEW, WIDGET_SIZE, WIDGET_SIZE * 3);
