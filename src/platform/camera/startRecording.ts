import type { CameraVideoOutput } from 'react-native-vision-camera';

import type { Recording } from '../../services/camera';
import { createVideoDirectory, getVideoFile } from '../setVideo/videoFiles';

/** Bounds the file when a set is left running. */
const MAX_DURATION_SECONDS = 15 * 60;

/** `stopRecording` rejects when the recording has already ended, which `completion` reports. */
function ignoreStopError(): void {}

export async function startRecording(videoOutput: CameraVideoOutput, fileName: string): Promise<Recording> {
  createVideoDirectory();
  const filePath = decodeURIComponent(getVideoFile(fileName).uri.replace('file://', ''));
  const recorder = await videoOutput.createRecorder({ filePath, maxDuration: MAX_DURATION_SECONDS });
  let pendingStart: Promise<void> | undefined;
  const completion = new Promise<void>((resolve, reject) => {
    pendingStart = recorder.startRecording(() => resolve(), reject);
  });
  await pendingStart;
  return { completion, stopRecording: () => void recorder.stopRecording().catch(ignoreStopError) };
}
