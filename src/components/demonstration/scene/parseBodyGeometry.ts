import { Mesh, type BufferGeometry } from 'three';
import { GLTFLoader } from 'three/examples/jsm/loaders/GLTFLoader.js';

export async function parseBodyGeometry(glbBytes: ArrayBuffer): Promise<BufferGeometry> {
  const { scene } = await new GLTFLoader().parseAsync(glbBytes, '');
  const figure = scene.getObjectByName('figure');
  if (!(figure instanceof Mesh)) throw new Error('glbBytes must contain a mesh named "figure"');
  return figure.geometry;
}
