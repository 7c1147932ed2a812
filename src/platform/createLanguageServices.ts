import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

import type { LanguageServices } from '../services/languageServices';
import { systemVoices } from './speech/systemVoices';

export function createLanguageServices(): LanguageServices {
  return {
    layoutDirection: {
      currentDirection: I18nManager.isRTL ? 'rtl' : 'ltr',
      setNextDirection(direction) {
        // While it is allowed, an Arabic device is right-to-left in every language.
        I18nManager.allowRTL(direction === 'rtl');
        I18nManager.forceRTL(direction === 'rtl');
      },
      reloadApp: () => reloadAppAsync('Layout direction changed'),
    },
    speechVoices: systemVoices,
  };
}
