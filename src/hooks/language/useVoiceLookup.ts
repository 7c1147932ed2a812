import { useEffect } from 'react';

import { useServices } from '../../services/ServicesContext';
import { useVoiceStore } from '../../store/voiceStore';
import { useIsForeground } from '../useIsForeground';

/** Looks again on each return to the app, because the user may have installed a voice meanwhile. */
export function useVoiceLookup(localeTag: string): void {
  const { speechVoices } = useServices();
  const isForeground = useIsForeground();
  useEffect(() => {
    if (!isForeground) return;
    speechVoices.findVoiceLanguage(localeTag).then(
      (voiceLanguage) => useVoiceStore.setState({ voiceLanguage }),
      // Some Android engines can speak but cannot list their voices.
      () => useVoiceStore.setState({ voiceLanguage: undefined }),
    );
  }, [isForeground, localeTag, speechVoices]);
}
