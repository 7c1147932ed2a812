/**
 * BlazePose's detect-then-track loop, split at the two model calls so that a synchronous runtime
 * (the camera worklet) and an asynchronous one (LiteRT) share every other step.
 */
import { decodeDetection, DETECTOR_INPUT_SIZE } from './decodeDetection';
import { decodeLandmarks, LANDMARK_INPUT_SIZE } from './decodeLandmarks';
import { getUprightSize, type PixelImage } from './pixelImage';
import type { Region } from './region';
import { createInputTensor, sampleRegion, type InputTensor } from './sampleRegion';
import type { PoseFrame } from './types';

export interface PoseEstimator {
  /** Null when no person is tracked, in which case the detector must run. */
  region: Region | null;
  detectorTensor: InputTensor;
  landmarkTensor: InputTensor;
}

export function createPoseEstimator(): PoseEstimator {
  'worklet';
  return {
    region: null,
    detectorTensor: createInputTensor(DETECTOR_INPUT_SIZE, -1),
    landmarkTensor: createInputTensor(LANDMARK_INPUT_SIZE, 0),
  };
}

function createFullImageRegion(image: PixelImage): Region {
  'worklet';
  const { width, height } = getUprightSize(image);
  return { centerX: width / 2, centerY: height / 2, size: Math.max(width, height), rotationRadians: 0 };
}

/** Returns the detector's input, or null while a person is tracked. */
export function prepareDetectorInput(estimator: PoseEstimator, image: PixelImage): ArrayBuffer | null {
  'worklet';
  if (estimator.region) return null;
  sampleRegion(image, createFullImageRegion(image), estimator.detectorTensor);
  return estimator.detectorTensor.values.buffer;
}

export function applyDetectorOutput(
  estimator: PoseEstimator,
  image: PixelImage,
  outputs: ArrayBuffer[],
): void {
  'worklet';
  estimator.region = decodeDetection(outputs, createFullImageRegion(image));
}

/** Returns the landmark model's input, or null when no person was detected. */
export function prepareLandmarkInput(estimator: PoseEstimator, image: PixelImage): ArrayBuffer | null {
  'worklet';
  if (!estimator.region) return null;
  sampleRegion(image, estimator.region, estimator.landmarkTensor);
  return estimator.landmarkTensor.values.buffer;
}

/** Builds the frame's result and advances the region. `outputs` is null when the landmark model did not run. */
export function applyLandmarkOutput(
  estimator: PoseEstimator,
  image: PixelImage,
  outputs: ArrayBuffer[] | null,
  timestampMs: number,
): PoseFrame {
  'worklet';
  const imageSize = getUprightSize(image);
  const result = outputs && estimator.region && decodeLandmarks(outputs, estimator.region, imageSize);
  estimator.region = result ? result.nextRegion : null;
  return {
    timestampMs,
    imageWidth: imageSize.width,
    imageHeight: imageSize.height,
    pose: result ? result.pose : null,
  };
}
