import type { Recording } from '../../src/services/camera';
import type { FakeVideoFiles } from './fakeVideoServices';

/** Records `stream` in memory, and adds its object URL to `videoFiles` when it stops. */
export function recordStream(stream: MediaStream, fileName: string, videoFiles: FakeVideoFiles): Recording {
  const recorder = new MediaRecorder(stream);
  const completion = new Promise<void>((resolve, reject) => {
    recorder.onerror = reject;
    recorder.ondataavailable = ({ data }) => {
      videoFiles.addFile(fileName, URL.createObjectURL(data));
      resolve();
    };
  });
  recorder.start();
  return { completion, stopRecording: () => recorder.stop() };
}
