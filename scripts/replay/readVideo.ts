import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';

import {
  createLiteRtEstimator,
  createUprightImage,
  type LiteRtModels,
} from '../../dev/camera/liteRtEstimator';
import type { ImageSize } from '../../src/domain/pose/pixelImage';
import type { PoseFrame } from '../../src/domain/pose/types';

/** Frames are decoded at the rate and size that the phone's camera delivers. */
const FRAME_RATE = 30;
const VIDEO_FILTER = `fps=${FRAME_RATE},scale=640:640:force_original_aspect_ratio=decrease`;

/** Reads the size from the header of the first frame as a PPM image, after rotation and scaling. */
function readFrameSize(inputArguments: string[]): ImageSize {
  const image = execFileSync(
    'ffmpeg',
    [...inputArguments, '-frames:v', '1', '-c:v', 'ppm', '-f', 'image2pipe', '-'],
    { maxBuffer: 2 ** 22, stdio: 'pipe' },
  );
  const [, width, height] = image.toString('ascii', 0, 20).split(/\s/).map(Number);
  return { width, height };
}

export async function readVideo(inputPath: string, models: LiteRtModels): Promise<PoseFrame[]> {
  const inputArguments = ['-v', 'error', '-i', inputPath, '-vf', VIDEO_FILTER];
  const { width, height } = readFrameSize(inputArguments);
  const decoder = spawn('ffmpeg', [...inputArguments, '-pix_fmt', 'rgba', '-f', 'rawvideo', '-'], {
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const decoderExit = once(decoder, 'close');
  const estimatePose = createLiteRtEstimator(models);
  const frameBuffer = Buffer.alloc(width * height * 4);
  const image = createUprightImage(frameBuffer.buffer, width, height);
  const frames: PoseFrame[] = [];

  let frameOffset = 0;
  for await (const chunk of decoder.stdout as AsyncIterable<Buffer>) {
    let chunkOffset = 0;
    while (chunkOffset < chunk.length) {
      const byteCount = chunk.copy(frameBuffer, frameOffset, chunkOffset);
      chunkOffset += byteCount;
      frameOffset = (frameOffset + byteCount) % frameBuffer.length;
      if (frameOffset === 0) frames.push(await estimatePose(image, (frames.length * 1000) / FRAME_RATE));
    }
  }
  const [exitCode] = await decoderExit;
  if (exitCode !== 0) throw new Error(`ffmpeg exited with code ${exitCode} for inputPath=${inputPath}`);
  return frames;
}
