import { FakeCamera } from './FakeCamera';
import { FakeHaptics, FakeSpeech } from './fakeFeedback';
import { SyntheticPoseCamera } from './SyntheticPoseCamera';

export interface CameraSetFakes {
  camera: FakeCamera;
  speech: FakeSpeech;
  haptics: FakeHaptics;
}

export function createCameraSetFakes(): CameraSetFakes {
  return {
    camera: new FakeCamera(SyntheticPoseCamera),
    speech: new FakeSpeech(),
    haptics: new FakeHaptics(),
  };
}
