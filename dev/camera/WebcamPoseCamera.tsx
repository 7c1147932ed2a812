import { useEffect, useImperativeHandle, useRef, type ReactElement } from 'react';

import type { BrowserCameraProps } from './browserCameraProps';
import { getPreviewStyle } from './getPreviewStyle';
import { readVideoPoses } from './readVideoPoses';
import { recordStream } from './recordStream';

/** Runs the app's pose pipeline on the file at `videoUrl`, or on the webcam when it is null. */
export function WebcamPoseCamera({
  videoUrl,
  position,
  isActive,
  recorderRef,
  videoFiles,
  onPoseFrame,
  onError,
}: BrowserCameraProps & { videoUrl: string | null }): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);

  useImperativeHandle(recorderRef, () => ({
    async startRecording(fileName) {
      if (videoUrl) return videoFiles.startRecording(fileName, videoUrl);
      return recordStream(videoRef.current?.srcObject as MediaStream, fileName, videoFiles);
    },
  }));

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

  return (
    <video ref={videoRef} src={videoUrl ?? undefined} muted playsInline style={getPreviewStyle(position)} />
  );
}
