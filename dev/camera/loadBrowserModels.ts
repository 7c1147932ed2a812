import { loadLiteRt } from '@litertjs/core';
import landmarkModelAsset from '@mediapipe/pose/pose_landmark_full.tflite';
import detectorAsset from '@mediapipe/pose/pose_solution_packed_assets.data';
import { Asset } from 'expo-asset';

import { compileModel, type LiteRtModels } from './liteRtEstimator';

let pendingModels: Promise<LiteRtModels> | undefined;

export function loadBrowserModels(): Promise<LiteRtModels> {
  pendingModels ??= loadLiteRt('/litert/').then(async () => ({
    detector: await compileModel(Asset.fromModule(detectorAsset).uri),
    landmarkModel: await compileModel(Asset.fromModule(landmarkModelAsset).uri),
  }));
  return pendingModels;
}
