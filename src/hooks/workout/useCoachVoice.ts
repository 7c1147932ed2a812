import { useCallback, useEffect, useEffectEvent } from 'react';

import { useServices } from '../../services/ServicesContext';
import type { Utterance } from '../../services/SpeechQueue';
import { useSettingsStore } from '../../store/settingsStore';
import { requestVoiceLanguage } from '../../store/voiceStore';

/** Returns a function that speaks in the app's language, or through a screen reader if the voice is muted or missing. */
export function useCoachVoice(): (utterance: Utterance) => void {
  const { screenReader, speechQueue } = useServices();
  return useCallback(
    (utterance) => {
      const voiceLanguage = useSettingsStore.getState().voice ? requestVoiceLanguage() : null;
      if (voiceLanguage !== null) speechQueue.enqueueUtterance(utterance, voiceLanguage);
      else screenReader.announceText(utterance.text, { isQueued: utterance.kind !== 'count' });
    },
    [screenReader, speechQueue],
  );
}

/** Speaks `text` once, replacing any other speech. */
export function useSpeakOnMount(text: string): void {
  const { speechQueue } = useServices();
  const speakUtterance = useCoachVoice();
  const speakText = useEffectEvent(() => {
    speechQueue.clearQueue();
    speakUtterance({ kind: 'announcement', text });
  });
  useEffect(() => speakText(), []);
}
