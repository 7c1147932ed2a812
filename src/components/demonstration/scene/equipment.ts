import type { Point3 } from '../../../domain/demonstration/skeleton';
import type { Prop } from '../../../domain/demonstration/types';
import { EDGE_FADE_GLSL } from './edgeFade';
import { LIGHTING_GLSL } from './lighting';
import { OCCLUSION_GLSL } from './occlusion';
import { createRoundedBox } from './roundedBox';
import {
  CapsuleGeometry,
  LatheGeometry,
  Mesh,
  Quaternion,
  ShaderMaterial,
  Vector2,
  Vector3,
  type BufferGeometry,
} from './threeModule';

interface Finish {
  /** Linear RGB. */
  albedo: Point3;
  gloss: number;
  opacity: number;
}

const STEEL: Finish = { albedo: [0.11, 0.13, 0.17], gloss: 0.45, opacity: 1 };
const FOAM: Finish = { albedo: [0.05, 0.075, 0.11], gloss: 0.03, opacity: 1 };
/** The figure stays visible when the camera orbits behind the wall. */
const GLASS: Finish = { albedo: [0.3, 0.37, 0.48], gloss: 0, opacity: 0.3 };

const TUBE_RADIUS = 0.018;

const VERTEX_SHADER = /* glsl */ `
varying vec3 vNormal;
varying vec3 vViewPosition;
varying vec4 vClipPosition;
varying float vVisibility;
${OCCLUSION_GLSL}

void main() {
  vVisibility = mix(0.2, 1.0, calculateContactVisibility((modelMatrix * vec4(position, 1.0)).xyz));
  vNormal = normalMatrix * normal;
  vViewPosition = (modelViewMatrix * vec4(position, 1.0)).xyz;
  vClipPosition = projectionMatrix * vec4(vViewPosition, 1.0);
  gl_Position = vClipPosition;
}
`;

const FRAGMENT_SHADER = /* glsl */ `
uniform vec3 albedo;
uniform float gloss;
uniform float opacity;
varying vec3 vNormal;
varying vec3 vViewPosition;
varying vec4 vClipPosition;
varying float vVisibility;
${LIGHTING_GLSL}
${EDGE_FADE_GLSL}

void main() {
  vec3 color = shadeSurface(albedo, normalize(vNormal), normalize(-vViewPosition), vVisibility, gloss);
  gl_FragColor = vec4(color, opacity * calculateEdgeFade(vClipPosition, vec2(0.08)));
}
`;

function createMesh(geometry: BufferGeometry, finish: Finish, capsules: Float32Array): Mesh {
  const material = new ShaderMaterial({
    uniforms: {
      capsules: { value: capsules },
      albedo: { value: finish.albedo },
      gloss: { value: finish.gloss },
      opacity: { value: finish.opacity },
    },
    vertexShader: VERTEX_SHADER,
    fragmentShader: FRAGMENT_SHADER,
    transparent: true,
  });
  return new Mesh(geometry, material);
}

function createTube(start: Point3, end: Point3, radius = TUBE_RADIUS): BufferGeometry {
  const axis = new Vector3(...end).sub(new Vector3(...start));
  return new CapsuleGeometry(radius, axis.length(), 3, 12)
    .translate(0, axis.length() / 2, 0)
    .applyQuaternion(new Quaternion().setFromUnitVectors(new Vector3(0, 1, 0), axis.normalize()))
    .translate(...start);
}

/** Returns a post from the floor up to `top`, on a foot that runs along `footAxis`. */
function createPost([x, y, z]: Point3, footAxis: 'x' | 'z', footLength: number): BufferGeometry[] {
  const [reachX, reachZ] = footAxis === 'x' ? [footLength / 2, 0] : [0, footLength / 2];
  return [
    createTube([x, TUBE_RADIUS, z], [x, y, z]),
    createTube([x - reachX, TUBE_RADIUS, z - reachZ], [x + reachX, TUBE_RADIUS, z + reachZ]),
  ];
}

function createBenchFrame({ center, size }: Prop): BufferGeometry[] {
  return [-0.38, 0.38].flatMap((fraction) =>
    size.x > size.z
      ? createPost([center.x + fraction * size.x, center.y, center.z], 'z', size.z)
      : createPost([center.x, center.y, center.z + fraction * size.z], 'x', size.x),
  );
}

function createBarFrame({ center, size }: Prop): BufferGeometry[] {
  const left: Point3 = [center.x + size.x / 2, center.y, center.z];
  const right: Point3 = [center.x - size.x / 2, center.y, center.z];
  return [createTube(left, right, size.y / 2), ...createPost(left, 'z', 0.6), ...createPost(right, 'z', 0.6)];
}

function createSlab({ center, size }: Prop, radius: number): BufferGeometry {
  return createRoundedBox(new Vector3().copy(size), radius).translate(center.x, center.y, center.z);
}

export function createPropMeshes(prop: Prop, capsules: Float32Array): Mesh[] {
  switch (prop.kind) {
    case 'mat':
      return [createMesh(createSlab(prop, 0.05), FOAM, capsules)];
    case 'wall':
      return [createMesh(createSlab(prop, 0.015), GLASS, capsules)];
    case 'bar':
      return createBarFrame(prop).map((tube) => createMesh(tube, STEEL, capsules));
    case 'bench':
      return [
        createMesh(createSlab(prop, 0.025), FOAM, capsules),
        ...createBenchFrame(prop).map((tube) => createMesh(tube, STEEL, capsules)),
      ];
  }
}

/** Radius and height, from the handle to one end. Close pairs keep the shading of the faces flat. */
const DUMBBELL_HALF_PROFILE = [
  [0.015, 0.067],
  [0.015, 0.07],
  [0.018, 0.07],
  [0.05, 0.07],
  [0.053, 0.07],
  [0.06, 0.077],
  [0.06, 0.08],
  [0.06, 0.124],
  [0.06, 0.127],
  [0.053, 0.134],
  [0.05, 0.134],
  [0.02, 0.134],
  [0.018, 0.134],
  [0.015, 0.139],
  [0, 0.139],
];

/** The handle runs along Y. */
export function createDumbbell(capsules: Float32Array): Mesh {
  const profile = [
    ...DUMBBELL_HALF_PROFILE.map(([radius, height]) => new Vector2(radius, -height)).reverse(),
    ...DUMBBELL_HALF_PROFILE.map(([radius, height]) => new Vector2(radius, height)),
  ];
  return createMesh(new LatheGeometry(profile, 28), STEEL, capsules);
}
