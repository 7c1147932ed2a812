import i18next from 'i18next';
import { I18nManager } from 'react-native';

import type { LanguageServices, LayoutDirection } from '../../src/services/languageServices';
import { createLanguageFakes } from './createLanguageFakes';

const DIRECTION_KEY = 'dev.layoutDirection';

/** On a phone, `textAlign` is mirrored for a text, but not for an input. */
const TEXT_ALIGN_RULE = `
  [dir="rtl"] :not(input, textarea)[style*="text-align: left"] { text-align: right !important; }
  [dir="rtl"] :not(input, textarea)[style*="text-align: right"] { text-align: left !important; }`;

/** Android's system fonts. A desktop browser would fall back to whichever font has the glyphs. */
const SYSTEM_FONT_RULE = `:is(:lang(ar), :lang(hi), :lang(ja))[dir="auto"] {
  font-family: Roboto, 'Noto Sans', 'Noto Sans Arabic UI', 'Noto Sans Arabic', 'Noto Sans Devanagari', 'Noto Sans CJK JP', system-ui;
}`;

/** react-native-web's I18nManager does nothing. As on a phone, this direction changes only with a reload. */
function createBrowserLayoutDirection(): LayoutDirection {
  const currentDirection = localStorage.getItem(DIRECTION_KEY) === 'rtl' ? 'rtl' : 'ltr';
  document.documentElement.dir = currentDirection;
  I18nManager.isRTL = currentDirection === 'rtl';
  return {
    currentDirection,
    setNextDirection: (direction) => localStorage.setItem(DIRECTION_KEY, direction),
    reloadApp: async () => location.reload(),
  };
}

export function createBrowserLanguageServices(): LanguageServices {
  document.head.insertAdjacentHTML('beforeend', `<style>${TEXT_ALIGN_RULE} ${SYSTEM_FONT_RULE}</style>`);
  i18next.on('languageChanged', (language) => (document.documentElement.lang = language));
  return { ...createLanguageFakes(), layoutDirection: createBrowserLayoutDirection() };
}
