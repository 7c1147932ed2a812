import { loadAndCompile, Tensor, type CompiledModel } from '@litertjs/core';

import type { PixelImage } from '../../src/domain/pose/pixelImage';
import {
  applyDetectorOutput,
  applyLandmarkOutput,
  createPoseEstimator,
  prepareDetectorInput,
  prepareLandmarkInput,
} from '../../src/domain/pose/poseEstimator';
import type { PoseFrame } from '../../src/domain/pose/types';

export interface LiteRtModels {
  detector: CompiledModel;
  landmarkModel: CompiledModel;
}

export function compileModel(source: string | Uint8Array): Promise<CompiledModel> {
  return loadAndCompile(source, { accelerator: 'wasm' });
}

export async function runModel(model: CompiledModel, input: ArrayBuffer): Promise<ArrayBuffer[]> {
  const inputTensor = new Tensor(new Float32Array(input), Array.from(model.getInputDetails()[0].shape));
  const outputTensors = await model.run([inputTensor]);
  const outputs = outputTensors.map((tensor) => tensor.toTypedArray().buffer as ArrayBuffer);
  for (const tensor of [inputTensor, ...outputTensors]) tensor.delete();
  return outputs;
}

/** Returns a function that runs the app's pose pipeline on consecutive frames of one video. */
export function createLiteRtEstimator(
  models: LiteRtModels,
): (image: PixelImage, timestampMs: number) => Promise<PoseFrame> {
  const estimator = createPoseEstimator();
  return async (image, timestampMs) => {
    const detectorInput = prepareDetectorInput(estimator, image);
    if (detectorInput) applyDetectorOutput(estimator, image, await runModel(models.detector, detectorInput));
    const landmarkInput = prepareLandmarkInput(estimator, image);
    const outputs = landmarkInput && (await runModel(models.landmarkModel, landmarkInput));
    return applyLandmarkOutput(estimator, image, outputs, timestampMs);
  };
}

export function createUprightImage(rgbaBuffer: ArrayBufferLike, width: number, height: number): PixelImage {
  return {
    pixels: new Int32Array(rgbaBuffer),
    bufferWidth: width,
    bufferHeight: height,
    pixelsPerRow: width,
    channelOrder: 'rgba',
    rotationDegrees: 0,
    isMirrored: false,
  };
}
