import { useCallback, useEffect, useEffectEvent } from 'react';

import { useServices } from '../../services/ServicesContext';
import type { Utterance } from '../../services/SpeechQueue';
import { useSettingsStore } from '../../store/settingsStore';
import { requestVoiceLanguage } from '../../store/voiceStore';

/** Returns a function that speaks in the app's language, unless the voice is muted or missing. */
export function useCoachVoice(): (utterance: Utterance) => void {
  const { speechQueue } = useServices();
  return useCallback(
    (utterance) => {
      if (!useSettingsStore.getState().voice) return;
      const voiceLanguage = requestVoiceLanguage();
      if (voiceLanguage !== null) speechQueue.enqueueUtterance(utterance, voiceLanguage);
    },
    [speechQueue],
  );
}

/** Speaks `text` in place of any other speech, once, on mount. */
export function useAnnouncement(text: string): void {
  const { speechQueue } = useServices();
  const speakUtterance = useCoachVoice();
  const announceText = useEffectEvent(() => {
    speechQueue.clearQueue();
    speakUtterance({ kind: 'announcement', text });
  });
  useEffect(() => announceText(), []);
}
