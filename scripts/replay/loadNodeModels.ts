import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { compileFunction } from 'node:vm';

import { loadLiteRt } from '@litertjs/core';

import { compileModel, type LiteRtModels } from '../../dev/camera/liteRtEstimator';

const WASM_DIRECTORY = path.resolve('node_modules/@litertjs/core/wasm');
const MODEL_DIRECTORY = path.resolve('node_modules/@mediapipe/pose');

/** LiteRT loads its Emscripten module through the Web Worker function of this name, which Node lacks. */
function importScripts(scriptPath: string): void {
  const source = `${readFileSync(scriptPath, 'utf8')};globalThis.ModuleFactory = ModuleFactory;`;
  compileFunction(source, ['require', '__dirname', '__filename'])(
    createRequire(scriptPath),
    WASM_DIRECTORY,
    scriptPath,
  );
}

function printRuntimeError(line: string): void {
  if (!/^(INFO|WARNING):/.test(line)) console.error(line);
}

/** Starts LiteRT, so a process calls it once. */
export async function loadNodeModels(variant: 'lite' | 'full'): Promise<LiteRtModels> {
  Object.assign(globalThis, { self: globalThis, importScripts, Module: { printErr: printRuntimeError } });
  globalThis.navigator ??= {} as Navigator;
  await loadLiteRt(WASM_DIRECTORY);
  const readModel = (fileName: string): Uint8Array =>
    new Uint8Array(readFileSync(path.join(MODEL_DIRECTORY, fileName)));
  return {
    detector: await compileModel(readModel('pose_solution_packed_assets.data')),
    landmarkModel: await compileModel(readModel(`pose_landmark_${variant}.tflite`)),
  };
}
