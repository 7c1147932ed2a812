import { readFileSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';
import { buildSync } from 'esbuild';
import sharp from 'sharp';

import { getChromiumLaunchOptions } from '../../chromium';
import { MODEL_PATH } from '../paths';
import type { Shot } from './shot';

const SUPERSAMPLING = 2;

function bundlePage(): string {
  const modelDataUrl = `data:model/gltf-binary;base64,${readFileSync(MODEL_PATH, 'base64')}`;
  const { outputFiles } = buildSync({
    entryPoints: [path.join(__dirname, 'page.ts')],
    define: { MODEL_DATA_URL: JSON.stringify(modelDataUrl) },
    bundle: true,
    write: false,
  });
  return outputFiles[0].text;
}

/** Returns a transparent PNG for each of `shots`. */
export async function renderShots(shots: Shot[]): Promise<Buffer[]> {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    const page = await browser.newPage();
    // three reports a shader that does not compile only to the console.
    const errorMessages: string[] = [];
    page.on('console', (message) => {
      if (message.type() === 'error') errorMessages.push(message.text());
    });
    await page.addScriptTag({ content: bundlePage() });

    const images: Buffer[] = [];
    for (const shot of shots) {
      const largeShot = { ...shot, width: shot.width * SUPERSAMPLING, height: shot.height * SUPERSAMPLING };
      const dataUrl = await page.evaluate((pageShot) => drawShot(pageShot), largeShot);
      if (errorMessages.length > 0) throw new Error(errorMessages.join('\n'));
      const largeImage = Buffer.from(dataUrl.split(',')[1], 'base64');
      images.push(
        await sharp(largeImage).resize(shot.width, shot.height).png({ compressionLevel: 1 }).toBuffer(),
      );
    }
    return images;
  } finally {
    await browser.close();
  }
}
