import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { getMuscleIndex } from '../../src/components/demonstration/scene/muscleIndices';
import { parseBodyGeometry } from '../../src/components/demonstration/scene/parseBodyGeometry';
import { EXERCISE_IDS } from '../../src/domain/exercises/catalogue';
import { MUSCLE_IDS } from '../../src/domain/exercises/types';
import { MODEL_PATH, THUMBNAIL_DIRECTORY } from './paths';

const modelBytes = new Uint8Array(readFileSync(MODEL_PATH));
const geometry = parseBodyGeometry(modelBytes.buffer);

test('the model is at most 1.5 MB', () => {
  expect(modelBytes.length).toBeLessThanOrEqual(1_500_000);
});

test('the model has at most 30,000 triangles', () => {
  expect(geometry.index.count / 3).toBeLessThanOrEqual(30_000);
});

test('the model has vertices for every muscle in the catalogue', () => {
  const muscles = geometry.getAttribute('_muscle');
  const muscleIndices = new Set(Array.from({ length: muscles.count }, (_, index) => muscles.getX(index)));

  expect(MUSCLE_IDS.filter((muscleId) => !muscleIndices.has(getMuscleIndex(muscleId)))).toEqual([]);
});

test('every exercise has a tile and an artwork', () => {
  const fileNames = EXERCISE_IDS.flatMap((id) => [`${id}-tile.webp`, `${id}.webp`]);

  expect(fileNames.filter((name) => !existsSync(path.join(THUMBNAIL_DIRECTORY, name)))).toEqual([]);
});

test('parseBodyGeometry rejects bytes that are not GLB', () => {
  expect(() => parseBodyGeometry(new TextEncoder().encode('<!doctype html>').buffer)).toThrow('glTF');
});
