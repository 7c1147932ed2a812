import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { Page } from '@playwright/test';

const EXPO_GL_SOURCE_DIRECTORY = path.join(__dirname, '../../node_modules/expo-gl/common');

/** Counts the calls of each WebGL method and collects the arguments of `getParameter`. Call it before the launch. */
export async function recordWebGlCalls(page: Page) {
  await page.addInitScript(() => {
    const { prototype } = WebGL2RenderingContext;
    const callCounts = {};
    const parameters = new Set();
    globalThis.webGlLog = { callCounts, parameters };
    for (const [name, { value: method }] of Object.entries(Object.getOwnPropertyDescriptors(prototype))) {
      if (typeof method !== 'function' || name === 'constructor') continue;
      prototype[name] = function (...values) {
        callCounts[name] = (callCounts[name] ?? 0) + 1;
        if (name === 'getParameter') parameters.add(values[0]);
        return method.apply(this, values);
      };
    }
  });
}

export function getWebGlUsage(page: Page): Promise<{ methodNames: string[]; parameterNames: string[] }> {
  return page.evaluate(() => ({
    methodNames: Object.keys(webGlLog.callCounts),
    parameterNames: Object.keys(WebGL2RenderingContext).filter((name) =>
      webGlLog.parameters.has(WebGL2RenderingContext[name]),
    ),
  }));
}

/** Reads the installed expo-gl's C++ source. */
export function readExpoGlSupport() {
  const source = readdirSync(EXPO_GL_SOURCE_DIRECTORY)
    .filter((name) => name.endsWith('.cpp'))
    .map((name) => readFileSync(path.join(EXPO_GL_SOURCE_DIRECTORY, name), 'utf8'))
    .join('\n');
  const [rejectedCases] = source.match(/(case GL_\w+:\s+)+throw [^;]+getParameter\(\)/);
  return {
    methodNames: Array.from(source.matchAll(/^(?:SIMPLE_)?NATIVE_METHOD\(\s*(\w+)/gm), (match) => match[1]),
    rejectedParameterNames: rejectedCases.match(/(?<=case GL_)\w+/g),
  };
}

/** Needs `recordWebGlCalls`. */
export function isDrawing(page: Page): Promise<boolean> {
  return page.evaluate(async () => {
    const initialCount = webGlLog.callCounts.drawElements;
    for (let frame = 0; frame < 4; frame += 1) await new Promise(requestAnimationFrame);
    return webGlLog.callCounts.drawElements !== initialCount;
  });
}

export async function disableWebGl(page: Page) {
  await page.addInitScript(() => {
    const { getContext } = HTMLCanvasElement.prototype;
    HTMLCanvasElement.prototype.getContext = function (type, options) {
      return type.includes('webgl') ? null : getContext.call(this, type, options);
    };
  });
}

export function getFigureCanvas(page: Page) {
  return page.getByTestId('demonstration').locator('canvas');
}
