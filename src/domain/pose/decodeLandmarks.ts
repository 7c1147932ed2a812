import { LANDMARK_COUNT } from './landmarks';
import type { ImageSize } from './pixelImage';
import { convertRegionPoint, createBodyRegion, type Region } from './region';
import type { Pose, Vector2 } from './types';

export const LANDMARK_INPUT_SIZE = 256;

const OUTPUT_INDEX = { landmarks: 0, presence: 1, worldLandmarks: 4 };
/** x, y, z, visibility logit, presence logit. */
const VALUES_PER_LANDMARK = 5;
const HIP_CENTER_INDEX = 33;
const BODY_TOP_INDEX = 34;
const MIN_PRESENCE = 0.5;

/** Returns the pose and the region for the next frame, or null when `region` contains no person. */
export function decodeLandmarks(
  outputs: ArrayBuffer[],
  region: Region,
  imageSize: ImageSize,
): { pose: Pose; nextRegion: Region } | null {
  'worklet';
  const hasPerson = new Float32Array(outputs[OUTPUT_INDEX.presence])[0] >= MIN_PRESENCE;
  if (!hasPerson) return null;

  const imageValues = new Float32Array(outputs[OUTPUT_INDEX.landmarks]);
  const worldValues = new Float32Array(outputs[OUTPUT_INDEX.worldLandmarks]);
  const cosine = Math.cos(region.rotationRadians);
  const sine = Math.sin(region.rotationRadians);
  const decodePoint = (index: number): Vector2 =>
    convertRegionPoint(
      region,
      imageValues[index * VALUES_PER_LANDMARK] / LANDMARK_INPUT_SIZE,
      imageValues[index * VALUES_PER_LANDMARK + 1] / LANDMARK_INPUT_SIZE,
    );

  const pose: Pose = { landmarks: [], worldLandmarks: [] };
  for (let index = 0; index < LANDMARK_COUNT; index++) {
    const point = decodePoint(index);
    const visibility = 1 / (1 + Math.exp(-imageValues[index * VALUES_PER_LANDMARK + 3]));
    pose.landmarks.push({ x: point.x / imageSize.width, y: point.y / imageSize.height, visibility });
    const x = worldValues[index * 3];
    const y = worldValues[index * 3 + 1];
    const z = worldValues[index * 3 + 2];
    pose.worldLandmarks.push({ x: x * cosine - y * sine, y: x * sine + y * cosine, z });
  }
  return { pose, nextRegion: createBodyRegion(decodePoint(HIP_CENTER_INDEX), decodePoint(BODY_TOP_INDEX)) };
}
