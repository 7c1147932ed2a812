import { Mesh, PlaneGeometry, ShaderMaterial } from './threeModule';

const MARKER_DIAMETER = 0.26;

/** The quad faces the camera. */
const VERTEX_SHADER = /* glsl */ `
varying vec2 vCenterOffset;

void main() {
  vCenterOffset = uv * 2.0 - 1.0;
  gl_Position = projectionMatrix * (modelViewMatrix[3] + vec4(position.xy, 0.0, 0.0));
}
`;

/** The ring lies on the figure, whose colours are the same in every theme. */
const FRAGMENT_SHADER = /* glsl */ `
varying vec2 vCenterOffset;

const vec3 AMBER = vec3(1.0, 0.75, 0.1);
const float RING_RADIUS = 0.7;

void main() {
  float radius = length(vCenterOffset);
  float ringDistance = abs(radius - RING_RADIUS);
  float ring = 1.0 - smoothstep(0.04, 0.04 + fwidth(radius), ringDistance);
  float glow = 0.35 * (1.0 - smoothstep(0.0, 0.28, ringDistance));
  float fill = 0.2 * step(radius, RING_RADIUS);
  gl_FragColor = vec4(AMBER, max(ring, max(glow, fill)));
}
`;

/** Returns the ring that marks the joint at fault. It is drawn over the body. */
export function createMarker(): Mesh {
  const material = new ShaderMaterial({
    vertexShader: VERTEX_SHADER,
    fragmentShader: FRAGMENT_SHADER,
    transparent: true,
    depthTest: false,
  });
  const marker = new Mesh(new PlaneGeometry(MARKER_DIAMETER, MARKER_DIAMETER), material);
  marker.renderOrder = 1;
  return marker;
}
