import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { CameraSetServices } from '../services/cameraSetServices';
import { SpeechQueue } from '../services/SpeechQueue';
import { createVisionCameraService } from './camera/createVisionCameraService';
import { localPush } from './localPush';
import { ExpoVideoPlayer } from './setVideo/ExpoVideoPlayer';
import { photoLibrary } from './setVideo/photoLibrary';
import { videoExporter } from './setVideo/videoExporter';
import { videoFiles } from './setVideo/videoFiles';
import { createAudioFocus } from './speech/createAudioFocus';
import { systemScreenReader } from './speech/systemScreenReader';
import { systemSpeech } from './speech/systemSpeech';

const KEEP_AWAKE_TAG = 'workout';

export function createCameraSetServices(): CameraSetServices {
  return {
    camera: createVisionCameraService(),
    speechQueue: new SpeechQueue(systemSpeech, createAudioFocus()),
    screenReader: systemScreenReader,
    haptics: { playRepTick: () => void impactAsync(ImpactFeedbackStyle.Medium) },
    screenWakeLock: {
      acquireLock: () => activateKeepAwakeAsync(KEEP_AWAKE_TAG),
      releaseLock: () => deactivateKeepAwake(KEEP_AWAKE_TAG),
    },
    push: localPush,
    videoFiles,
    videoExporter,
    photoLibrary,
    VideoPlayer: ExpoVideoPlayer,
  };
}
