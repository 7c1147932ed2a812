import i18next from 'i18next';
import { useSyncExternalStore } from 'react';

import { FALLBACK_LANGUAGE, isLanguage, type Language } from '../../i18n/languages';

function subscribeToLanguage(onChange: () => void): () => void {
  i18next.on('languageChanged', onChange);
  return () => i18next.off('languageChanged', onChange);
}

function getLanguage(): Language {
  return isLanguage(i18next.language) ? i18next.language : FALLBACK_LANGUAGE;
}

/** Every text calls this, so it avoids the cost of `useTranslation`. */
export function useLanguage(): Language {
  return useSyncExternalStore(subscribeToLanguage, getLanguage);
}
