import { Mesh, PlaneGeometry, ShaderMaterial, type Vector3 } from './threeModule';

const QUAD_SIZE = 0.24;

/** The quad faces the camera. Two rings that would overlap on screen merge at their midpoint. */
const VERTEX_SHADER = /* glsl */ `
uniform vec3 midpoint;
varying vec2 vCenterOffset;

const float MERGE_DISTANCE = 0.068;

void main() {
  vec4 joint = modelViewMatrix[3];
  vec4 center = viewMatrix * vec4(midpoint, 1.0);
  float screenDistance = distance(joint.xy * center.z / joint.z, center.xy);
  center = mix(center, joint, smoothstep(MERGE_DISTANCE, 1.06 * MERGE_DISTANCE, screenDistance));
  vCenterOffset = uv * 2.0 - 1.0;
  gl_Position = projectionMatrix * (center + vec4(position.xy, 0.0, 0.0));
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
  float glow = 0.26 * (1.0 - smoothstep(0.0, 0.28, ringDistance));
  float fill = 0.14 * step(radius, RING_RADIUS);
  gl_FragColor = vec4(AMBER, max(ring, max(glow, fill)));
}
`;

/** Returns the ring that marks the joint at fault. The caller keeps `midpoint` between all marked joints. */
export function createMarker(midpoint: Vector3): Mesh {
  const material = new ShaderMaterial({
    uniforms: { midpoint: { value: midpoint } },
    vertexShader: VERTEX_SHADER,
    fragmentShader: FRAGMENT_SHADER,
    transparent: true,
    depthTest: false,
  });
  const marker = new Mesh(new PlaneGeometry(QUAD_SIZE, QUAD_SIZE), material);
  marker.renderOrder = 1;
  return marker;
}
