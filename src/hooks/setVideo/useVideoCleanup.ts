import { useEffect } from 'react';

import { isVideoInUse } from '../../domain/setVideo/setVideo';
import { useServices } from '../../services/ServicesContext';
import type { VideoFiles } from '../../services/setVideo';
import { useSetVideoStore, useVideoActivityStore } from '../../store/setVideoStore';
import { useWorkoutStore } from '../../store/workoutStore';

/** Removes what a killed app left behind: files without a video, and videos whose file was purged. */
function removeOrphans(videoFiles: VideoFiles): void {
  const { videos } = useSetVideoStore.getState();
  const fileNames = videoFiles.listFileNames();
  for (const fileName of fileNames)
    if (!videos.some((video) => video.fileName === fileName)) videoFiles.deleteFile(fileName);
  const intactVideos = videos.filter((video) => fileNames.includes(video.fileName));
  if (intactVideos.length < videos.length) void useSetVideoStore.saveState({ videos: intactVideos });
}

/** Deletes each temporary video as soon as the user can no longer play or save it. */
export function useVideoCleanup(): void {
  const { videoFiles } = useServices();
  const videos = useSetVideoStore((state) => state.videos);
  const workout = useWorkoutStore((state) => state.workout);
  const summaryWorkoutId = useVideoActivityStore((state) => state.summaryWorkoutId);
  const exportQueue = useVideoActivityStore((state) => state.exportQueue);

  useEffect(() => {
    removeOrphans(videoFiles);
    return useSetVideoStore.subscribe((state, previousState) => {
      for (const { id, fileName } of previousState.videos)
        if (!state.videos.some((video) => video.id === id)) videoFiles.deleteFile(fileName);
    });
  }, [videoFiles]);

  useEffect(() => {
    const storedVideos = useSetVideoStore.getState().videos;
    const usedVideos = storedVideos.filter((video) =>
      isVideoInUse(video, { workout, summaryWorkoutId, exportQueue }),
    );
    if (usedVideos.length < storedVideos.length) void useSetVideoStore.saveState({ videos: usedVideos });
  }, [exportQueue, summaryWorkoutId, videos, workout]);
}
