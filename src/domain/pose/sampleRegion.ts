import { convertToBufferPoint, type PixelImage } from './pixelImage';
import { convertRegionPoint, type Region } from './region';
import type { Vector2 } from './types';

/** A square RGB model input whose values run from `minValue` (black) to 1 (white). */
export interface InputTensor {
  values: Float32Array<ArrayBuffer>;
  size: number;
  minValue: number;
}

/** Keeps rounding error from moving a sample outside the buffer. */
const EDGE_MARGIN_PIXELS = 1e-6;

export function createInputTensor(size: number, minValue: number): InputTensor {
  'worklet';
  return { values: new Float32Array(size * size * 3), size, minValue };
}

function locateSample(image: PixelImage, region: Region, size: number, column: number, row: number): Vector2 {
  'worklet';
  const point = convertRegionPoint(region, (column + 0.5) / size, (row + 0.5) / size);
  return convertToBufferPoint(image, point.x, point.y);
}

/** Returns the columns [first, end) for which `start + column * step` lies between 0 and `limit`. */
function clipColumns(start: number, step: number, limit: number): [number, number] {
  'worklet';
  const lowerCrossing = (EDGE_MARGIN_PIXELS - start) / step;
  const upperCrossing = (limit - EDGE_MARGIN_PIXELS - start) / step;
  return [
    Math.ceil(Math.min(lowerCrossing, upperCrossing)),
    Math.ceil(Math.max(lowerCrossing, upperCrossing)),
  ];
}

/**
 * Crops, rotates and resizes `region` into `tensor` with nearest-neighbour sampling.
 * Hermes interprets this loop on every frame, so rows are clipped up front and each pixel is read once.
 */
export function sampleRegion(image: PixelImage, region: Region, tensor: InputTensor): void {
  'worklet';
  const { pixels, pixelsPerRow } = image;
  const { values, size, minValue } = tensor;
  const [redMask, blueMask] = image.channelOrder === 'bgra' ? [0xff0000, 0xff] : [0xff, 0xff0000];
  const redScale = (1 - minValue) / redMask;
  const greenScale = (1 - minValue) / 0xff00;
  const blueScale = (1 - minValue) / blueMask;
  const origin = locateSample(image, region, size, 0, 0);
  const nextColumn = locateSample(image, region, size, 1, 0);
  const nextRow = locateSample(image, region, size, 0, 1);
  const stepX = nextColumn.x - origin.x;
  const stepY = nextColumn.y - origin.y;

  values.fill(0);
  for (let row = 0; row < size; row++) {
    const rowX = origin.x + row * (nextRow.x - origin.x);
    const rowY = origin.y + row * (nextRow.y - origin.y);
    const columnsInWidth = clipColumns(rowX, stepX, image.bufferWidth);
    const columnsInHeight = clipColumns(rowY, stepY, image.bufferHeight);
    const firstColumn = Math.max(0, columnsInWidth[0], columnsInHeight[0]);
    const endIndex = (row * size + Math.min(size, columnsInWidth[1], columnsInHeight[1])) * 3;
    let x = rowX + firstColumn * stepX;
    let y = rowY + firstColumn * stepY;
    for (let index = (row * size + firstColumn) * 3; index < endIndex; index += 3) {
      const pixel = pixels[(y | 0) * pixelsPerRow + (x | 0)];
      values[index] = (pixel & redMask) * redScale;
      values[index + 1] = (pixel & 0xff00) * greenScale;
      values[index + 2] = (pixel & blueMask) * blueScale;
      x += stepX;
      y += stepY;
    }
  }
  // Only the detector's input needs an offset, so the loop that runs on every frame leaves it out.
  if (minValue === 0) return;
  for (let index = 0; index < size * size * 3; index++) values[index] += minValue;
}
