import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';

import type { PoseFrame } from '../../src/domain/pose/types';

interface Trace {
  width: number;
  height: number;
  frames: { timestampMs: number; landmarks: number[][] | null; worldLandmarks: number[][] | null }[];
}

export function readTrace(inputPath: string): PoseFrame[] {
  const trace: Trace = JSON.parse(gunzipSync(readFileSync(inputPath)).toString());
  return trace.frames.map(({ timestampMs, landmarks, worldLandmarks }) => ({
    timestampMs,
    imageWidth: trace.width,
    imageHeight: trace.height,
    pose: landmarks &&
      worldLandmarks && {
        landmarks: landmarks.map(([x, y, , visibility]) => ({ x, y, visibility })),
        worldLandmarks: worldLandmarks.map(([x, y, z]) => ({ x, y, z })),
      },
  }));
}
