import i18next from 'i18next';
import { z } from 'zod';
import { create } from 'zustand';

import { createPersistedStore } from './persistence/createPersistedStore';
import { showToast } from './toastStore';

/** `voiceLanguage` is undefined until the device has listed its voices, and null if none of them fits. */
export const useVoiceStore = create<{ voiceLanguage?: string | null }>(() => ({}));

const noticeStore = createPersistedStore(
  'missingVoiceNotices',
  z.object({ languages: z.array(z.string()) }),
  {
    languages: [],
  },
);

function showMissingVoiceNoticeOnce(): void {
  const { languages } = noticeStore.getState();
  if (languages.includes(i18next.language)) return;
  void noticeStore.saveState({ languages: [...languages, i18next.language] });
  showToast({ message: i18next.t('settings:language.noVoice') });
}

/** Returns the language to speak in. Without a voice it returns null, and tells the user once per language. */
export function requestVoiceLanguage(): string | null {
  const { voiceLanguage = i18next.language } = useVoiceStore.getState();
  if (voiceLanguage === null) showMissingVoiceNoticeOnce();
  return voiceLanguage;
}
