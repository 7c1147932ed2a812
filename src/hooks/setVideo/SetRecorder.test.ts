import { FakeVideoFiles } from '../../../dev/camera/fakeVideoServices';
import { SetRecorder } from './SetRecorder';

function createRecorder() {
  const videoFiles = new FakeVideoFiles();
  const stopNativeRecording = jest.fn();
  const recorder = new SetRecorder({ elapsedMs: 0, isLandscape: false }, videoFiles, jest.fn());
  recorder.attachRecorder({
    async startRecording(fileName) {
      const { completion, stopRecording } = videoFiles.startRecording(fileName);
      return { completion, stopRecording: stopNativeRecording.mockImplementation(stopRecording) };
    },
  });
  return { recorder, videoFiles, stopNativeRecording };
}

test('stops the native recording synchronously', async () => {
  const { recorder, stopNativeRecording } = createRecorder();
  recorder.startRecording();
  await new Promise(setImmediate);

  recorder.stopRecording();

  expect(stopNativeRecording).toHaveBeenCalledTimes(1);
});

test('deletes a recording that is discarded before it has started', async () => {
  const { recorder, videoFiles } = createRecorder();
  recorder.startRecording();

  await recorder.discardRecording();

  expect(videoFiles.listFileNames()).toEqual([]);
});
