import { speak, stop } from 'expo-speech';
import type { ReactElement } from 'react';

import type { PoseCameraProps } from '../../src/services/camera';
import { exposeToTests } from '../exposeToTests';
import { useCameraSourceStore } from './cameraSourceStore';
import { createCameraSetFakes, type CameraSetFakes } from './createCameraSetFakes';
import { FakeCamera } from './FakeCamera';
import { FakeSpeech } from './fakeFeedback';
import { SyntheticPoseCamera } from './SyntheticPoseCamera';
import { WebcamPoseCamera } from './WebcamPoseCamera';

function BrowserPoseCamera(props: PoseCameraProps): ReactElement {
  const { source, videoUrl } = useCameraSourceStore();
  if (source === 'synthetic') return <SyntheticPoseCamera {...props} />;
  return <WebcamPoseCamera {...props} videoUrl={source === 'video' ? videoUrl : null} />;
}

export function createBrowserCameraSetServices(): CameraSetFakes {
  exposeToTests({ useCameraSourceStore });
  return {
    ...createCameraSetFakes(),
    camera: new FakeCamera(BrowserPoseCamera),
    speech: new FakeSpeech({
      speakText: (text, language) => void stop().then(() => speak(text, { language })),
      stopSpeaking: () => void stop(),
    }),
  };
}
