import { getAvailableVoicesAsync } from 'expo-speech';
import { Platform } from 'react-native';

import type { SpeechVoices } from '../../services/languageServices';

function getLanguageCode(localeTag: string): string {
  return localeTag.split('-')[0];
}

export const systemVoices: SpeechVoices = {
  async findVoiceLanguage(localeTag) {
    const voiceTags = (await getAvailableVoicesAsync()).map((voice) => voice.language);
    // On Android expo-speech passes the value to `Locale(language)`, which does not parse a region.
    if (Platform.OS === 'ios' && voiceTags.includes(localeTag)) return localeTag;
    const languageCode = getLanguageCode(localeTag);
    return voiceTags.map(getLanguageCode).includes(languageCode) ? languageCode : null;
  },
};
