import {
  Document,
  NodeIO,
  VertexLayout,
  type Accessor,
  type GLTF,
  type Skin,
  type TypedArray,
} from '@gltf-transform/core';
import { Matrix4, Vector3 } from 'three';

import { getMuscleIndex } from '../../../src/components/demonstration/scene/muscleIndices';
import { BIND_POSITIONS, BONE_INDEX, BONES } from '../../../src/domain/demonstration/skeleton';
import { MUSCLE_IDS } from '../../../src/domain/exercises/types';
import { calculateSum } from '../../../src/domain/math';
import type { FigureMesh, FigureVertex } from './buildFigureMesh';
import { MAX_INFLUENCE_COUNT } from './skinWeights';

const MAX_BYTE = 255;
const MAX_INT8 = 127;
const MAX_INT16 = 32767;

function padInfluenceValues(values: number[]): number[] {
  return Array.from({ length: MAX_INFLUENCE_COUNT }, (_, index) => values[index] ?? 0);
}

/** glTF requires the bytes to sum to exactly 255. */
function encodeWeights({ influences }: FigureVertex): number[] {
  const weights = padInfluenceValues(influences.map(({ weight }) => Math.round(weight * MAX_BYTE)));
  weights[0] += MAX_BYTE - calculateSum(weights);
  return weights;
}

function encodeJoints({ influences }: FigureVertex): number[] {
  return padInfluenceValues(influences.map(({ boneIndex }) => boneIndex));
}

/** The fourth component pads the attribute to the 4-byte alignment that glTF requires. */
function quantizeVector(vector: Vector3, scale: number): number[] {
  return [...vector.clone().multiplyScalar(scale).round(), 0];
}

function createAccessor(document: Document, type: GLTF.AccessorType, array: TypedArray): Accessor {
  return document.createAccessor().setType(type).setArray(array);
}

function createSkin(document: Document): Skin {
  const skin = document.createSkin();
  for (const { name, parent, bindPosition } of BONES) {
    const parentPosition = parent ? new Vector3(...BIND_POSITIONS[parent]) : new Vector3();
    const node = document
      .createNode(name)
      .setTranslation(new Vector3(...bindPosition).sub(parentPosition).toArray());
    if (parent) skin.listJoints()[BONE_INDEX[parent]].addChild(node);
    skin.addJoint(node);
  }
  const inverseBindMatrices = BONES.flatMap(
    ({ bindPosition }) => new Matrix4().makeTranslation(...bindPosition).invert().elements,
  );
  return skin.setInverseBindMatrices(createAccessor(document, 'MAT4', new Float32Array(inverseBindMatrices)));
}

/** The file has no images and no compression, which need APIs that React Native lacks. */
export function encodeGlb({ vertices, indices }: FigureMesh): Promise<Uint8Array> {
  const document = new Document();
  document.createBuffer();
  const primitive = document
    .createPrimitive()
    .setIndices(createAccessor(document, 'SCALAR', new Uint16Array(indices)));

  function addAttribute(name: string, type: GLTF.AccessorType, array: TypedArray): Accessor {
    const accessor = createAccessor(document, type, array);
    primitive.setAttribute(name, accessor);
    return accessor;
  }

  function collectFloats(getValues: (vertex: FigureVertex) => number[]): Float32Array<ArrayBuffer> {
    return new Float32Array(vertices.flatMap(getValues));
  }

  addAttribute(
    'POSITION',
    'VEC3',
    collectFloats((vertex) => vertex.position.toArray()),
  );
  addAttribute(
    'NORMAL',
    'VEC3',
    collectFloats((vertex) => vertex.normal.toArray()),
  );
  addAttribute('JOINTS_0', 'VEC4', new Uint8Array(vertices.flatMap(encodeJoints)));
  addAttribute('WEIGHTS_0', 'VEC4', new Uint8Array(vertices.flatMap(encodeWeights))).setNormalized(true);
  addAttribute(
    '_MUSCLE',
    'VEC3',
    collectFloats((vertex) => [
      getMuscleIndex(vertex.tissue),
      vertex.outlineDistance,
      vertex.fiberCoordinate,
    ]),
  );
  addAttribute(
    '_SURFACE',
    'VEC2',
    collectFloats((vertex) => [vertex.shortsDepth, vertex.ambientVisibility]),
  );

  const offsets = vertices.flatMap(({ corrective }) => quantizeVector(corrective.offset, MAX_INT16));
  addAttribute('_CORRECTIVE_OFFSET', 'VEC4', new Int16Array(offsets)).setNormalized(true);
  const normalChanges = vertices.flatMap(({ corrective }) =>
    quantizeVector(corrective.normalChange, MAX_INT8 / 2),
  );
  addAttribute('_CORRECTIVE_NORMAL', 'VEC4', new Int8Array(normalChanges)).setNormalized(true);

  const skin = createSkin(document);
  const figure = document
    .createNode('figure')
    .setMesh(document.createMesh().addPrimitive(primitive))
    .setSkin(skin)
    .setExtras({ muscleIds: MUSCLE_IDS });
  const scene = document.createScene().addChild(skin.listJoints()[0]).addChild(figure);
  document.getRoot().setDefaultScene(scene);
  return new NodeIO().setVertexLayout(VertexLayout.SEPARATE).writeBinary(document);
}
