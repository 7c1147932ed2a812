import fullModelAsset from '@mediapipe/pose/pose_landmark_full.tflite';
import liteModelAsset from '@mediapipe/pose/pose_landmark_lite.tflite';
import detectorAsset from '@mediapipe/pose/pose_solution_packed_assets.data';
import { Asset } from 'expo-asset';
import { Platform } from 'react-native';
import {
  loadTensorflowModel,
  type TensorflowModelDelegate,
  type TfliteModel,
} from 'react-native-fast-tflite';

export interface ModelOptions {
  variant: 'full' | 'lite';
  usesDelegate: boolean;
}

export interface PoseModels {
  options: ModelOptions;
  detector: TfliteModel;
  landmarkModel: TfliteModel;
}

/** Loads from a file URL, because fast-tflite cannot read a Metro asset id in an Android release build. */
async function loadModel(assetId: number, delegates: TensorflowModelDelegate[]): Promise<TfliteModel> {
  const { localUri } = await Asset.fromModule(assetId).downloadAsync();
  if (!localUri) throw new Error(`assetId=${assetId} has no localUri after download`);
  return loadTensorflowModel({ url: localUri }, delegates);
}

/** The detector always runs on the CPU. The landmark model moves there if its delegate fails to load. */
export async function loadPoseModels(options: ModelOptions): Promise<PoseModels> {
  const detector = await loadModel(detectorAsset, []);
  const assetId = options.variant === 'full' ? fullModelAsset : liteModelAsset;
  const delegate = Platform.OS === 'ios' ? 'core-ml' : 'android-gpu';
  const delegatedModel = options.usesDelegate ? await loadModel(assetId, [delegate]).catch(() => null) : null;
  return {
    options: { ...options, usesDelegate: delegatedModel !== null },
    detector,
    landmarkModel: delegatedModel ?? (await loadModel(assetId, [])),
  };
}
