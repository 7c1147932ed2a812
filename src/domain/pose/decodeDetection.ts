import { convertRegionPoint, createBodyRegion, type Region } from './region';
import type { Vector2 } from './types';

export const DETECTOR_INPUT_SIZE = 224;

/** The detector's 2,254 SSD anchors, last layer first. */
const ANCHOR_LAYERS = [
  { firstIndex: 1960, gridSize: 7, anchorsPerCell: 6 },
  { firstIndex: 1568, gridSize: 14, anchorsPerCell: 2 },
  { firstIndex: 0, gridSize: 28, anchorsPerCell: 2 },
];
const VALUES_PER_ANCHOR = 12;
const HIP_CENTER_OFFSET = 4;
const BODY_TOP_OFFSET = 6;

function getAnchorCenter(anchorIndex: number): Vector2 {
  'worklet';
  const [layer] = ANCHOR_LAYERS.filter(({ firstIndex }) => anchorIndex >= firstIndex);
  const cellIndex = Math.floor((anchorIndex - layer.firstIndex) / layer.anchorsPerCell);
  return {
    x: ((cellIndex % layer.gridSize) + 0.5) / layer.gridSize,
    y: (Math.floor(cellIndex / layer.gridSize) + 0.5) / layer.gridSize,
  };
}

/** Returns the body region of the highest-scoring anchor, or null when its probability is under 0.5. */
export function decodeDetection(outputs: ArrayBuffer[], inputRegion: Region): Region | null {
  'worklet';
  const regressions = new Float32Array(outputs[0]);
  const logits = new Float32Array(outputs[1]);
  let bestIndex = 0;
  for (let index = 1; index < logits.length; index++) {
    if (logits[index] > logits[bestIndex]) bestIndex = index;
  }
  if (logits[bestIndex] < 0) return null;

  const anchor = getAnchorCenter(bestIndex);
  const decodePoint = (offset: number): Vector2 => {
    const index = bestIndex * VALUES_PER_ANCHOR + offset;
    return convertRegionPoint(
      inputRegion,
      anchor.x + regressions[index] / DETECTOR_INPUT_SIZE,
      anchor.y + regressions[index + 1] / DETECTOR_INPUT_SIZE,
    );
  };
  return createBodyRegion(decodePoint(HIP_CENTER_OFFSET), decodePoint(BODY_TOP_OFFSET));
}
