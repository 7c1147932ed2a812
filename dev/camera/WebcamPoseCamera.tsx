import { useEffect, useRef, type ReactElement } from 'react';

import type { PoseCameraProps } from '../../src/services/camera';
import { readVideoPoses } from './readVideoPoses';

/** Runs the app's pose pipeline on the file at `videoUrl`, or on the webcam when it is null. */
export function WebcamPoseCamera({
  videoUrl,
  position,
  isActive,
  onPoseFrame,
  onError,
}: PoseCameraProps & { videoUrl: string | null }): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);

  useEffect(() => {
    let isStopped = false;

    async function streamPoses(video: HTMLVideoElement): Promise<void> {
      const stream = videoUrl ? null : await navigator.mediaDevices.getUserMedia({ video: true });
      video.srcObject = stream;
      try {
        for await (const frame of readVideoPoses(video)) {
          if (isStopped) return;
          onPoseFrame(frame);
        }
      } finally {
        stream?.getTracks().forEach((track) => track.stop());
      }
    }

    if (isActive && videoRef.current) streamPoses(videoRef.current).catch(onError);
    return () => {
      isStopped = true;
    };
  }, [isActive, onError, onPoseFrame, videoUrl]);

  const transform = position === 'front' ? 'scaleX(-1)' : undefined;
  return (
    <video
      ref={videoRef}
      src={videoUrl ?? undefined}
      muted
      playsInline
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'cover', transform }}
    />
  );
}
