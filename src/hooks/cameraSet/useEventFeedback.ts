import { useCallback } from 'react';

import type { CameraSetEvent } from '../../domain/cameraSet/types';
import { createEventUtterance, formatBanner } from '../../i18n/formatCameraSet';
import { useServices } from '../../services/ServicesContext';
import { useCoachVoice } from '../workout/useCoachVoice';

/** Returns a function that plays an event's speech and haptic. */
export function useEventFeedback(): (event: CameraSetEvent) => void {
  const { haptics, screenReader, speechQueue } = useServices();
  const speakUtterance = useCoachVoice();
  return useCallback(
    (event) => {
      if (event.type === 'rep') haptics.playRepTick();
      // The user is in position, so placement and framing instructions are obsolete.
      if (event.type === 'countdown') speechQueue.clearQueue();
      // The coach does not say this, because a user who moves the phone is looking at it.
      if (event.type === 'phone-motion' && event.isMoving)
        screenReader.announceText(formatBanner({ kind: 'phone-moving' }));
      const utterance = createEventUtterance(event);
      if (utterance) speakUtterance(utterance);
    },
    [haptics, screenReader, speakUtterance, speechQueue],
  );
}
