import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { speak, stop } from 'expo-speech';

import type { CameraSetServices } from '../services/cameraSetServices';
import { createVisionCameraService } from './camera/createVisionCameraService';

export function createCameraSetServices(): CameraSetServices {
  return {
    camera: createVisionCameraService(),
    speech: {
      speakText: (text, language) => void stop().then(() => speak(text, { language })),
      stopSpeaking: () => void stop(),
    },
    haptics: { playRepTick: () => void impactAsync(ImpactFeedbackStyle.Medium) },
  };
}
