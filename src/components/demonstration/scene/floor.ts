import { EDGE_FADE_GLSL } from './edgeFade';
import { OCCLUSION_GLSL } from './occlusion';
import { Color, Mesh, PlaneGeometry, ShaderMaterial, Vector3, type Box3 } from './threeModule';

export interface FloorStyle {
  /** #RRGGBB. */
  color: string;
  /** 0 leaves only the figure's shadow. */
  opacity: number;
}

const FLOOR_MARGIN = 0.55;
const GRID_SPACING = 0.04;

const VERTEX_SHADER = /* glsl */ `
varying float vVisibility;
varying vec2 vCenterOffset;
varying vec4 vClipPosition;
${OCCLUSION_GLSL}

void main() {
  vVisibility = calculateContactVisibility(position);
  vCenterOffset = uv * 2.0 - 1.0;
  vClipPosition = projectionMatrix * modelViewMatrix * vec4(position, 1.0);
  gl_Position = vClipPosition;
}
`;

const FRAGMENT_SHADER = /* glsl */ `
uniform vec3 floorColor;
uniform float floorOpacity;
varying float vVisibility;
varying vec2 vCenterOffset;
varying vec4 vClipPosition;
${EDGE_FADE_GLSL}

void main() {
  float fade = 1.0 - smoothstep(0.3, 1.0, length(vCenterOffset));
  fade *= calculateEdgeFade(vClipPosition, vec2(0.4, 0.14));
  float light = floorOpacity * fade;
  float shadow = 0.62 * smoothstep(0.08, 1.0, 1.0 - vVisibility) * fade;
  gl_FragColor = vec4(floorColor * light * vVisibility * (1.0 - shadow), light + shadow - light * shadow);
}
`;

/** Returns a translucent pool of light under `bounds`, with the figure's contact shadow. */
export function createFloor(bounds: Box3, style: FloorStyle, capsules: Float32Array): Mesh {
  const size = bounds.getSize(new Vector3()).addScalar(2 * FLOOR_MARGIN);
  const center = bounds.getCenter(new Vector3());
  const geometry = new PlaneGeometry(
    size.x,
    size.z,
    Math.ceil(size.x / GRID_SPACING),
    Math.ceil(size.z / GRID_SPACING),
  )
    .rotateX(-Math.PI / 2)
    .translate(center.x, 0, center.z);
  const material = new ShaderMaterial({
    uniforms: {
      capsules: { value: capsules },
      floorColor: { value: new Color(style.color).convertLinearToSRGB() },
      floorOpacity: { value: style.opacity },
    },
    vertexShader: VERTEX_SHADER,
    fragmentShader: FRAGMENT_SHADER,
    transparent: true,
    premultipliedAlpha: true,
    depthWrite: false,
  });
  const floor = new Mesh(geometry, material);
  // Drawn first and without depth, so that a mat at the same height covers it.
  floor.renderOrder = -1;
  return floor;
}
