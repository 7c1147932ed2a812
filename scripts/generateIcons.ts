/** Renders each app icon: one opaque image for iOS, and two adaptive layers for Android. */
import sharp, { type Sharp } from 'sharp';

import { APP_ICON_IDS, APP_ICONS, type AppIconId } from '../src/theme/appIcons';
import { LOGO } from '../src/theme/logo';

const ICON_SIZE = 1024;
const IOS_LOGO_SIZE = 760;
/** A launcher can crop all but the central 61% of an adaptive icon. */
const ANDROID_LOGO_SIZE = 520;

function drawBackground(iconId: AppIconId): string {
  const [topColor, bottomColor] = APP_ICONS[iconId].gradient;
  return `<linearGradient id="fill" x2="0" y2="1">
      <stop stop-color="${topColor}"/><stop offset="1" stop-color="${bottomColor}"/>
    </linearGradient>
    <rect width="100%" height="100%" fill="url(#fill)"/>`;
}

function drawLogo(iconId: AppIconId, size: number): string {
  const { textPrimary, accent } = APP_ICONS[iconId].logoColors;
  const offset = (ICON_SIZE - size) / 2;
  return `<g transform="translate(${offset} ${offset}) scale(${size / 100})"
      fill="none" stroke-linecap="round" stroke-linejoin="round">
      <path d="${LOGO.limbsPath}" stroke="${textPrimary}" stroke-width="${LOGO.limbsWidth}"/>
      <path d="${LOGO.arcPath}" stroke="${accent}" stroke-width="${LOGO.arcWidth}"/>
      <circle cx="${LOGO.joint.cx}" cy="${LOGO.joint.cy}" r="${LOGO.joint.r}" fill="${accent}"/>
    </g>`;
}

function renderSvg(shapes: string): Sharp {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${ICON_SIZE}" height="${ICON_SIZE}">${shapes}</svg>`;
  return sharp(Buffer.from(svg));
}

async function main(): Promise<void> {
  for (const iconId of APP_ICON_IDS) {
    const basePath = `assets/images/icon-${iconId}`;
    // The App Store rejects an icon with an alpha channel.
    await renderSvg(drawBackground(iconId) + drawLogo(iconId, IOS_LOGO_SIZE))
      .removeAlpha()
      .toFile(`${basePath}.png`);
    await renderSvg(drawLogo(iconId, ANDROID_LOGO_SIZE)).toFile(`${basePath}-foreground.png`);
    await renderSvg(drawBackground(iconId)).toFile(`${basePath}-background.png`);
  }
}

void main();
