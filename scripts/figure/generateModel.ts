/** Generates the skinned figure. It reads no input file, so the output is reproducible. */
import { writeFile } from 'node:fs/promises';

import { buildFigureMesh } from './model/buildFigureMesh';
import { encodeGlb } from './model/encodeGlb';
import { simplifyMesh } from './model/simplifyMesh';
import { MODEL_PATH } from './paths';

const TRIANGLE_COUNT = 28_000;

async function generateModel(): Promise<void> {
  const mesh = await simplifyMesh(buildFigureMesh(), TRIANGLE_COUNT);
  const bytes = await encodeGlb(mesh);
  await writeFile(MODEL_PATH, bytes);
  console.log(`${MODEL_PATH}: ${mesh.indices.length / 3} triangles, ${bytes.length} bytes`);
}

void generateModel();
