import { useCallback, useEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';
import {
  CommonResolutions,
  useFrameOutput,
  type CameraFrameOutput,
  type Frame,
} from 'react-native-vision-camera';
import { scheduleOnRN } from 'react-native-worklets';

import { calculatePercentile } from '../../domain/math';
import type { PoseFrame } from '../../domain/pose/types';
import type { PoseCameraProps } from '../../services/camera';
import { createPixelImage, estimateFramePose } from './estimateFramePose';
import type { PoseModelCache } from './PoseModelCache';
import type { ModelOptions, PoseModels } from './poseModels';

/** `Frame.timestamp` is in seconds on iOS and nanoseconds on Android. */
const MS_PER_TIMESTAMP_UNIT = Platform.OS === 'ios' ? 1000 : 1e-6;
/** The lite model replaces the full one when the median frame takes longer than this. */
const MAX_FULL_MODEL_DURATION_MS = 1000 / 15;
const DURATION_SAMPLE_COUNT = 20;
/**
 * The overlay needs frames with the preview's aspect ratio: the video's on iOS, and 4:3 on Android.
 * iOS rotates the buffers itself, because `Frame.orientation` has the wrong sign for its front camera.
 */
const BUFFER_OPTIONS =
  Platform.OS === 'ios'
    ? { targetResolution: CommonResolutions.VGA_16_9, enablePhysicalBufferRotation: true }
    : { targetResolution: CommonResolutions.VGA_4_3, enablePhysicalBufferRotation: false };

interface PoseFrameOutputOptions extends Pick<PoseCameraProps, 'onPoseFrame' | 'onError'> {
  /** True when the camera's `mirrorMode` is `on`. */
  isOutputMirrored: boolean;
}

/** Frames that arrive during inference are dropped by design. Without a handler VisionCamera logs each one. */
function ignoreDroppedFrame(): void {}

export function usePoseFrameOutput(
  modelCache: PoseModelCache,
  { isOutputMirrored, onPoseFrame, onError }: PoseFrameOutputOptions,
): CameraFrameOutput {
  const [models, setModels] = useState<PoseModels | null>(null);
  const durationsMs = useRef<number[]>([]);

  useEffect(() => {
    modelCache.getModels().then(setModels, onError);
  }, [modelCache, onError]);

  const switchModels = useCallback(
    (options: ModelOptions) => {
      modelCache.changeOptions(options);
      modelCache.getModels().then(setModels, onError);
    },
    [modelCache, onError],
  );

  const handleResult = useCallback(
    (poseFrame: PoseFrame, durationMs: number) => {
      onPoseFrame(poseFrame);
      if (!poseFrame.pose || models?.options.variant !== 'full') return;
      durationsMs.current.push(durationMs);
      if (durationsMs.current.length < DURATION_SAMPLE_COUNT) return;
      const medianDurationMs = calculatePercentile(durationsMs.current.splice(0), 0.5);
      if (medianDurationMs > MAX_FULL_MODEL_DURATION_MS) switchModels({ ...models.options, variant: 'lite' });
    },
    [models, onPoseFrame, switchModels],
  );

  const handleFailure = useCallback(
    (message: string) => {
      if (models?.options.usesDelegate) switchModels({ ...models.options, usesDelegate: false });
      else onError(new Error(message));
    },
    [models, onError, switchModels],
  );

  const processFrame = useCallback(
    (frame: Frame) => {
      'worklet';
      try {
        if (!models) return;
        const startMs = performance.now();
        const image = createPixelImage(frame, isOutputMirrored);
        const poseFrame = estimateFramePose(image, models, frame.timestamp * MS_PER_TIMESTAMP_UNIT);
        scheduleOnRN(handleResult, poseFrame, performance.now() - startMs);
      } catch (error) {
        scheduleOnRN(handleFailure, String(error));
      } finally {
        frame.dispose();
      }
    },
    [models, isOutputMirrored, handleResult, handleFailure],
  );

  return useFrameOutput({
    ...BUFFER_OPTIONS,
    pixelFormat: 'rgb',
    onFrame: processFrame,
    onFrameDropped: ignoreDroppedFrame,
  });
}
