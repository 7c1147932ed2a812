import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView, type VideoPlayer } from 'expo-video';
import { useEffect, type ReactElement } from 'react';

import type { VideoPlayerProps } from '../../services/setVideo';

const TIME_UPDATE_INTERVAL_SECONDS = 0.1;

function configurePlayer(player: VideoPlayer): void {
  player.loop = true;
  player.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SECONDS;
}

/** On iOS each audio property resets the audio session, so setting one on mount would stop the ducking. */
function startPlayer(player: VideoPlayer): void {
  player.muted = true;
  player.audioMixingMode = 'mixWithOthers';
  player.play();
}

function seekPlayer(player: VideoPlayer, timeMs: number): void {
  player.currentTime = timeMs / 1000;
}

export function ExpoVideoPlayer({
  uri,
  isPlaying,
  seekRequest,
  onTimeChange,
}: VideoPlayerProps): ReactElement {
  const player = useVideoPlayer(uri, configurePlayer);
  useEventListener(player, 'timeUpdate', ({ currentTime }) => onTimeChange(currentTime * 1000));

  useEffect(() => {
    if (seekRequest) seekPlayer(player, seekRequest.timeMs);
  }, [player, seekRequest]);

  useEffect(() => {
    if (isPlaying) startPlayer(player);
    else player.pause();
  }, [isPlaying, player]);

  // Android clips only a texture view to its parent's rounded corners.
  return (
    <VideoView
      player={player}
      nativeControls={false}
      contentFit="contain"
      surfaceType="textureView"
      allowsVideoFrameAnalysis={false}
      style={{ width: '100%', height: '100%' }}
    />
  );
}
