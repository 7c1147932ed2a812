import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSetVideoStore, useVideoActivityStore } from '../../store/setVideoStore';
import { AppText } from '../common/AppText';

/** Shown above Done, because the list of videos can be scrolled out of view. */
export function UnsavedVideoWarning({ sessionId }: { sessionId: string }): ReactElement | null {
  const { t } = useTranslation();
  const videos = useSetVideoStore((state) => state.videos);
  const exportQueue = useVideoActivityStore((state) => state.exportQueue);
  const unsavedVideos = videos.filter(
    ({ id, workoutId, isSaved }) => workoutId === sessionId && !isSaved && !exportQueue.includes(id),
  );
  if (unsavedVideos.length === 0) return null;
  return (
    <AppText variant="caption" color="textSecondary" isCentered>
      {t('workoutSummary:unsavedVideos', { count: unsavedVideos.length })}
    </AppText>
  );
}
