import { speak, stop } from 'expo-speech';

import type { Speech } from '../../services/feedback';

export const systemSpeech: Speech = {
  speakText: (text, language) =>
    new Promise((resolve, reject) =>
      speak(text, {
        language,
        useApplicationAudioSession: true,
        onDone: () => resolve(),
        onStopped: () => resolve(),
        onError: reject,
      }),
    ),
  stopSpeaking: stop,
};
