import type { CameraSetServices } from '../../src/services/cameraSetServices';
import type { Speech } from '../../src/services/feedback';
import { SpeechQueue } from '../../src/services/SpeechQueue';
import { FakeCamera } from './FakeCamera';
import {
  FakeAudioFocus,
  FakeHaptics,
  FakeScreenReader,
  FakeScreenWakeLock,
  FakeSpeech,
} from './fakeFeedback';
import { FakePush } from './FakePush';
import { FakePhotoLibrary, FakeVideoExporter, FakeVideoFiles } from './fakeVideoServices';

export interface CameraSetFakes extends CameraSetServices {
  camera: FakeCamera;
  speech: FakeSpeech;
  audioFocus: FakeAudioFocus;
  screenReader: FakeScreenReader;
  haptics: FakeHaptics;
  screenWakeLock: FakeScreenWakeLock;
  push: FakePush;
  videoFiles: FakeVideoFiles;
  videoExporter: FakeVideoExporter;
  photoLibrary: FakePhotoLibrary;
}

export function createCameraSetFakes(speechOutput?: Speech): CameraSetFakes {
  const speech = new FakeSpeech(speechOutput);
  const audioFocus = new FakeAudioFocus();
  const videoFiles = new FakeVideoFiles();
  return {
    camera: new FakeCamera(videoFiles),
    speech,
    audioFocus,
    speechQueue: new SpeechQueue(speech, audioFocus),
    screenReader: new FakeScreenReader(),
    haptics: new FakeHaptics(),
    screenWakeLock: new FakeScreenWakeLock(),
    push: new FakePush(),
    videoFiles,
    videoExporter: new FakeVideoExporter(videoFiles),
    photoLibrary: new FakePhotoLibrary(),
    VideoPlayer: () => null,
  };
}
