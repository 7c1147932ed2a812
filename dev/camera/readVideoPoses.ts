import type { PoseFrame } from '../../src/domain/pose/types';
import { useLiveSetStore } from '../../src/store/liveSetStore';
import { createLiteRtEstimator, createUprightImage } from './liteRtEstimator';
import { loadBrowserModels } from './loadBrowserModels';

const MAX_FRAME_SIZE = 640;
const FILE_FRAME_INTERVAL_MS = 1000 / 15;

/** Like a camera's clock, it never restarts. */
let fileClockMs = 0;

function seekVideo(video: HTMLVideoElement, seconds: number): Promise<unknown> {
  video.currentTime = seconds;
  return new Promise((resolve) => video.addEventListener('seeked', resolve, { once: true }));
}

/** Yields a webcam's poses in real time. A file is stepped frame by frame, so a slow computer skips none. */
export async function* readVideoPoses(video: HTMLVideoElement): AsyncGenerator<PoseFrame> {
  const estimatePose = createLiteRtEstimator(await loadBrowserModels());
  const isFile = video.srcObject === null;
  await video.play();
  if (isFile) video.pause();

  const scale = MAX_FRAME_SIZE / Math.max(video.videoWidth, video.videoHeight);
  const width = Math.round(video.videoWidth * scale);
  const height = Math.round(video.videoHeight * scale);
  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('OffscreenCanvas has no 2d context');

  let fileTimeMs = 0;
  while (true) {
    fileClockMs += FILE_FRAME_INTERVAL_MS;
    await (isFile ? seekVideo(video, fileTimeMs / 1000) : new Promise(requestAnimationFrame));
    // A file waits on its first frame through framing and the countdown.
    if (useLiveSetStore.getState().liveSet?.isRunning) fileTimeMs += FILE_FRAME_INTERVAL_MS;
    context.drawImage(video, 0, 0, width, height);
    const image = createUprightImage(context.getImageData(0, 0, width, height).data.buffer, width, height);
    yield await estimatePose(image, isFile ? fileClockMs : performance.now());
  }
}
