import { setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import { Platform } from 'react-native';

import { getAudioFocusModule } from '../../../modules/audio-focus';
import type { AudioFocus } from '../../services/feedback';

const audioSessionFocus: AudioFocus = {
  async duckOtherAudio() {
    // The mode is set every time, because playing a set video changes the shared audio session.
    await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' });
    await setIsAudioActiveAsync(true);
  },
  restoreOtherAudio: () => setIsAudioActiveAsync(false),
};

export function createAudioFocus(): AudioFocus {
  return Platform.OS === 'ios' ? audioSessionFocus : getAudioFocusModule();
}
