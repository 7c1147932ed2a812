import type { Vector2 } from './types';

/** A camera buffer with 4 bytes per pixel, in the sensor's own orientation. */
export interface PixelImage {
  /** One little-endian element per pixel. */
  pixels: Int32Array;
  bufferWidth: number;
  bufferHeight: number;
  /** At least `bufferWidth`, because rows can be padded. */
  pixelsPerRow: number;
  channelOrder: 'rgba' | 'bgra';
  /** Clockwise rotation that makes the buffer upright. */
  rotationDegrees: 0 | 90 | 180 | 270;
  /** True when each buffer row runs right to left. */
  isMirrored: boolean;
}

export interface ImageSize {
  width: number;
  height: number;
}

export function getUprightSize(image: PixelImage): ImageSize {
  'worklet';
  return image.rotationDegrees % 180 === 0
    ? { width: image.bufferWidth, height: image.bufferHeight }
    : { width: image.bufferHeight, height: image.bufferWidth };
}

/** Converts a point of the upright, unmirrored image to buffer coordinates. */
export function convertToBufferPoint(image: PixelImage, x: number, y: number): Vector2 {
  'worklet';
  const { bufferWidth, bufferHeight } = image;
  const point = {
    0: { x, y },
    90: { x: y, y: bufferHeight - x },
    180: { x: bufferWidth - x, y: bufferHeight - y },
    270: { x: bufferWidth - y, y: x },
  }[image.rotationDegrees];
  return image.isMirrored ? { x: bufferWidth - point.x, y: point.y } : point;
}
