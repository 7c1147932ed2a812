/** Reads the subset of GLB that scripts/figure writes: one primitive whose attributes are not interleaved. */
import { BufferAttribute, BufferGeometry } from './threeModule';

const GLB_MAGIC = 0x46546c67;
const FILE_HEADER_BYTES = 12;
const CHUNK_HEADER_BYTES = 8;

const ITEM_SIZES = { SCALAR: 1, VEC2: 2, VEC3: 3, VEC4: 4 };
const ARRAY_TYPES = {
  5120: Int8Array,
  5121: Uint8Array,
  5122: Int16Array,
  5123: Uint16Array,
  5126: Float32Array,
};

interface GltfJson {
  meshes: { primitives: { indices: number; attributes: Record<string, number> }[] }[];
  bufferViews: { byteOffset: number }[];
  accessors: {
    bufferView: number;
    byteOffset: number;
    count: number;
    type: keyof typeof ITEM_SIZES;
    componentType: keyof typeof ARRAY_TYPES;
    normalized?: boolean;
  }[];
}

/** Each attribute takes its glTF name in lower case. */
export function parseBodyGeometry(glbBytes: ArrayBuffer): BufferGeometry {
  const view = new DataView(glbBytes);
  if (view.getUint32(0, true) !== GLB_MAGIC) throw new Error('glbBytes must start with the magic "glTF"');
  const jsonOffset = FILE_HEADER_BYTES + CHUNK_HEADER_BYTES;
  const jsonLength = view.getUint32(FILE_HEADER_BYTES, true);
  const json: GltfJson = JSON.parse(
    new TextDecoder().decode(new Uint8Array(glbBytes, jsonOffset, jsonLength)),
  );
  const binaryOffset = jsonOffset + jsonLength + CHUNK_HEADER_BYTES;

  function readAccessor(index: number): BufferAttribute {
    const { bufferView, byteOffset, count, type, componentType, normalized } = json.accessors[index];
    const start = binaryOffset + json.bufferViews[bufferView].byteOffset + byteOffset;
    const values = new ARRAY_TYPES[componentType](glbBytes, start, count * ITEM_SIZES[type]);
    return new BufferAttribute(values, ITEM_SIZES[type], normalized);
  }

  const { indices, attributes } = json.meshes[0].primitives[0];
  const geometry = new BufferGeometry().setIndex(readAccessor(indices));
  for (const [name, index] of Object.entries(attributes))
    geometry.setAttribute(name.toLowerCase(), readAccessor(index));
  return geometry;
}
