import type { Frame } from 'react-native-vision-camera';

import type { PixelImage } from '../../domain/pose/pixelImage';
import {
  applyDetectorOutput,
  applyLandmarkOutput,
  createPoseEstimator,
  prepareDetectorInput,
  prepareLandmarkInput,
  type PoseEstimator,
} from '../../domain/pose/poseEstimator';
import type { PoseFrame } from '../../domain/pose/types';
import type { PoseModels } from './poseModels';

declare global {
  /** State of the camera's worklet runtime. A worklet has no module scope to keep it in. */
  var poseEstimator: PoseEstimator | undefined;
}

const ROTATION_BY_ORIENTATION = { up: 0, left: 90, down: 180, right: 270 } as const;

export function createPixelImage(frame: Frame, isOutputMirrored: boolean): PixelImage {
  'worklet';
  return {
    pixels: new Int32Array(frame.getPixelBuffer()),
    bufferWidth: frame.width,
    bufferHeight: frame.height,
    pixelsPerRow: frame.bytesPerRow / 4,
    channelOrder: frame.pixelFormat === 'rgb-bgra-8-bit' ? 'bgra' : 'rgba',
    rotationDegrees: ROTATION_BY_ORIENTATION[frame.orientation],
    // `frame.isMirrored` means that the buffer's mirroring differs from the output's.
    isMirrored: isOutputMirrored !== frame.isMirrored,
  };
}

export function estimateFramePose(image: PixelImage, models: PoseModels, timestampMs: number): PoseFrame {
  'worklet';
  const estimator = (globalThis.poseEstimator ??= createPoseEstimator());
  const detectorInput = prepareDetectorInput(estimator, image);
  if (detectorInput) applyDetectorOutput(estimator, image, models.detector.runSync([detectorInput]));
  const landmarkInput = prepareLandmarkInput(estimator, image);
  const outputs = landmarkInput && models.landmarkModel.runSync([landmarkInput]);
  return applyLandmarkOutput(estimator, image, outputs, timestampMs);
}
