import type { Page } from '@playwright/test';

export async function countDrawCalls(page: Page) {
  await page.addInitScript(() => {
    const { drawElements } = WebGL2RenderingContext.prototype;
    globalThis.drawCallCount = 0;
    WebGL2RenderingContext.prototype.drawElements = function (...parameters) {
      globalThis.drawCallCount += 1;
      drawElements.apply(this, parameters);
    };
  });
}

/** Needs `countDrawCalls` before the launch. */
export function isDrawing(page: Page): Promise<boolean> {
  return page.evaluate(async () => {
    const initialCount = globalThis.drawCallCount;
    for (let frame = 0; frame < 4; frame += 1) await new Promise(requestAnimationFrame);
    return globalThis.drawCallCount > initialCount;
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
