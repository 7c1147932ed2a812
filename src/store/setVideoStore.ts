import { z } from 'zod';
import { create } from 'zustand';

import { setVideoSchema, type SetVideo, type VideoOwners } from '../domain/setVideo/setVideo';
import { createPersistedStore } from './persistence/createPersistedStore';

/** The temporary videos. They are persisted so that a resumed workout still has them. */
export const useSetVideoStore = createPersistedStore(
  'set-videos',
  z.object({ videos: z.array(setVideoSchema) }),
  { videos: [] },
);

interface VideoActivity extends Omit<VideoOwners, 'workout'> {
  /** The set whose recording is still being written. */
  finalizingId: string | null;
  /** 0 to 1, for the first video in `exportQueue`. */
  exportProgress: number;
  isPhotoAccessDenied: boolean;
}

export const useVideoActivityStore = create<VideoActivity>(() => ({
  summaryWorkoutId: null,
  exportQueue: [],
  finalizingId: null,
  exportProgress: 0,
  isPhotoAccessDenied: false,
}));

export function addSetVideo(video: SetVideo): void {
  void useSetVideoStore.saveState({ videos: [...useSetVideoStore.getState().videos, video] });
}

export function updateSetVideo(videoId: string, changes: Partial<SetVideo>): void {
  const { videos } = useSetVideoStore.getState();
  void useSetVideoStore.saveState({
    videos: videos.map((video) => (video.id === videoId ? { ...video, ...changes } : video)),
  });
}

export function enqueueExport(videoId: string): void {
  useVideoActivityStore.setState(({ exportQueue }) => ({
    exportQueue: [...new Set([...exportQueue, videoId])],
  }));
}

export function dequeueExport(videoId: string): void {
  useVideoActivityStore.setState(({ exportQueue }) => ({
    exportQueue: exportQueue.filter((id) => id !== videoId),
    exportProgress: 0,
  }));
}
