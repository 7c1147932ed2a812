/** Renders the app icon and its transparent foreground, which the splash screen also uses. */
import { chromium } from '@playwright/test';

import { LOGO } from '../src/theme/logo';
import { THEMES } from '../src/theme/themes';
import { getChromiumLaunchOptions } from './chromium';

const { colors } = THEMES.midnight;

function createIconHtml(logoSize: number, background: string): string {
  return `<body style="margin:0;height:100vh;display:grid;place-items:center;background:${background}">
    <svg width="${logoSize}" viewBox="0 0 100 100" fill="none" stroke-linecap="round" stroke-linejoin="round">
      <path d="${LOGO.limbsPath}" stroke="${colors.textPrimary}" stroke-width="${LOGO.limbsWidth}"/>
      <path d="${LOGO.arcPath}" stroke="${colors.accent}" stroke-width="${LOGO.arcWidth}"/>
      <circle cx="${LOGO.joint.cx}" cy="${LOGO.joint.cy}" r="${LOGO.joint.r}" fill="${colors.accent}"/>
    </svg></body>`;
}

async function main(): Promise<void> {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });
  await page.setContent(
    createIconHtml(760, `linear-gradient(${colors.surfaceElevated}, ${colors.background})`),
  );
  await page.screenshot({ path: 'assets/images/icon.png' });
  await page.setContent(createIconHtml(520, 'transparent'));
  await page.screenshot({ path: 'assets/images/icon-foreground.png', omitBackground: true });
  await browser.close();
}

void main();
