import { BONE_COUNT, BONE_INDEX } from '../../../domain/demonstration/skeleton';
import { DUAL_QUATERNION_SHARE } from './dualQuaternions';
import { LIGHTING_GLSL } from './lighting';
import { MUSCLE_INDEX_COUNT } from './muscleIndices';
import { OCCLUSION_GLSL } from './occlusion';

const VARYINGS_GLSL = /* glsl */ `
varying vec3 vNormal;
varying vec3 vViewPosition;
varying vec3 vBindPosition;
varying float vIsMuscle;
varying float vHighlight;
varying float vOutlineDistance;
varying float vFiberCoordinate;
varying float vShortsDepth;
varying float vVisibility;
`;

/** Bones are uniforms because three's SkinnedMesh needs a float texture, which not every phone supports. */
export const BODY_VERTEX_SHADER = /* glsl */ `
attribute vec4 joints_0;
attribute vec4 weights_0;
attribute vec3 _muscle; // Muscle index, outline distance, fibre coordinate.
attribute vec2 _surface; // Shorts depth, ambient visibility.
attribute vec4 _corrective_offset;
attribute vec4 _corrective_normal; // Half of the change.
uniform vec2 shoulderCorrectiveWeights; // Left, right.
uniform vec2 hipCorrectiveWeights;
uniform vec4 bones[${BONE_COUNT * 2}];
uniform float highlights[${MUSCLE_INDEX_COUNT}];
uniform float effort;
${VARYINGS_GLSL}
${OCCLUSION_GLSL}

const float MAX_MUSCLE_SWELL = 0.006;
const float MID_TORSO_HEIGHT = 1.15;

vec3 rotateVector(vec4 rotation, vec3 vector) {
  return vector + 2.0 * cross(rotation.xyz, cross(rotation.xyz, vector) + rotation.w * vector);
}

vec3 transformPoint(vec4 real, vec4 dual, vec3 point) {
  return rotateVector(real, point) + 2.0 * (real.w * dual.xyz - dual.w * real.xyz + cross(real.xyz, dual.xyz));
}

void main() {
  vIsMuscle = step(0.5, _muscle.x);
  vHighlight = highlights[int(_muscle.x + 0.5)];
  vOutlineDistance = _muscle.y;
  vFiberCoordinate = _muscle.z;
  vShortsDepth = _surface.x;
  vBindPosition = position;

  // The swell is 0 on a muscle's outline, so seams stay closed.
  float swell = MAX_MUSCLE_SWELL * effort * vHighlight * vOutlineDistance * (2.0 - vOutlineDistance);
  vec3 bindPosition = position + normal * swell;

  vec4 firstRotation = bones[int(joints_0.x) * 2];
  vec3 linearPosition = vec3(0.0);
  vec4 real = vec4(0.0);
  vec4 dual = vec4(0.0);
  for (int slot = 0; slot < 4; slot++) {
    vec4 boneReal = bones[int(joints_0[slot]) * 2];
    vec4 boneDual = bones[int(joints_0[slot]) * 2 + 1];
    linearPosition += weights_0[slot] * transformPoint(boneReal, boneDual, bindPosition);
    float signedWeight = dot(boneReal, firstRotation) < 0.0 ? -weights_0[slot] : weights_0[slot];
    real += signedWeight * boneReal;
    dual += signedWeight * boneDual;
  }
  dual /= length(real);
  real = normalize(real);

  bool isUpperBody = position.y > MID_TORSO_HEIGHT;
  vec4 trunkRotation = isUpperBody ? bones[${BONE_INDEX.chest * 2}] : bones[${BONE_INDEX.pelvis * 2}];
  vec2 sideWeights = isUpperBody ? shoulderCorrectiveWeights : hipCorrectiveWeights;
  float correctiveWeight = mix(sideWeights.y, sideWeights.x, smoothstep(-0.04, 0.04, position.x));
  vec3 worldPosition = mix(linearPosition, transformPoint(real, dual, bindPosition), ${DUAL_QUATERNION_SHARE});
  worldPosition += rotateVector(trunkRotation, correctiveWeight * _corrective_offset.xyz);
  vec3 worldNormal = rotateVector(real, normalize(normal + 2.0 * correctiveWeight * _corrective_normal.xyz));

  float floorVisibility = mix(0.55, 1.0, smoothstep(0.0, 0.08, worldPosition.y));
  vVisibility = mix(0.3, 1.0, _surface.y) * floorVisibility * calculateSelfVisibility(worldPosition, worldNormal);
  vNormal = normalMatrix * worldNormal;
  vViewPosition = (modelViewMatrix * vec4(worldPosition, 1.0)).xyz;
  gl_Position = projectionMatrix * vec4(vViewPosition, 1.0);
}
`;

export const BODY_FRAGMENT_SHADER = /* glsl */ `
uniform float effort;
${VARYINGS_GLSL}
${LIGHTING_GLSL}

const vec3 SKIN_ALBEDO = vec3(0.49, 0.51, 0.55);
const vec3 SHORTS_ALBEDO = vec3(0.036, 0.048, 0.072);
const vec3 FABRIC_TINT = vec3(0.68, 0.5, 0.3);
const vec3 FRONT_PANEL_CENTER = vec3(0.0, 0.9, 0.09);
const float WAISTBAND_WIDTH = 0.028;
const float HEM_WIDTH = 0.01;

// Fades out where the wave is finer than a pixel.
float sampleFiberWave(float phase) {
  return sin(phase) * (1.0 - smoothstep(1.0, 2.4, fwidth(phase)));
}

float calculateShortsCoverage(float minDepth) {
  return clamp((vShortsDepth - minDepth) / max(fwidth(vShortsDepth), 1e-5) + 0.5, 0.0, 1.0);
}

void main() {
  float shorts = calculateShortsCoverage(0.0);
  float band = shorts - calculateShortsCoverage(vBindPosition.y > 0.9 ? WAISTBAND_WIDTH : HEM_WIDTH);

  vec3 primary = mix(vec3(0.56, 0.05, 0.035), vec3(0.88, 0.042, 0.022), effort);
  vec3 secondary = mix(vec3(0.72, 0.28, 0.17), vec3(0.94, 0.3, 0.14), effort);
  vec3 highlight = vHighlight > 0.75 ? primary : secondary;
  vec3 skin = mix(SKIN_ALBEDO, highlight, step(0.25, vHighlight));

  // Muscles glow through the fabric. Its edges and front panel stay dark, so that it still reads as shorts.
  float glow = vHighlight * sqrt(vHighlight) * smoothstep(0.0, 0.5, vOutlineDistance) * (1.0 - band);
  glow *= smoothstep(0.0, 0.05, vShortsDepth) * smoothstep(0.1, 0.135, distance(vBindPosition, FRONT_PANEL_CENTER));
  vec3 fabric = SHORTS_ALBEDO * (1.0 - 0.55 * band) * (1.0 - sqrt(glow)) + highlight * FABRIC_TINT * glow;
  vec3 albedo = mix(skin, fabric, shorts);

  float fiber = 0.3 * sampleFiberWave(vFiberCoordinate * 5.3)
    + 0.4 * sampleFiberWave(vFiberCoordinate * 8.9 + 1.0)
    + 0.3 * sampleFiberWave(vFiberCoordinate * 15.7);
  float muscleDetail = vIsMuscle * (1.0 - shorts);
  fiber *= muscleDetail;
  float outline = 1.0 - smoothstep(0.0, 0.05 + fwidth(vOutlineDistance), vOutlineDistance);
  float groove = 1.0 - smoothstep(0.0, 0.4, vOutlineDistance);
  float hemShadow = (1.0 - shorts) * smoothstep(-0.008, 0.0, vShortsDepth);
  albedo *= 1.0 + (0.11 + 0.17 * vHighlight) * fiber;
  albedo *= 1.0 - muscleDetail * (0.4 * outline + 0.2 * groove);
  albedo *= 1.0 - 0.35 * hemShadow;

  float gloss = mix(0.1 + 0.05 * fiber, 0.025, shorts);
  vec3 color = shadeSurface(albedo, normalize(vNormal), normalize(-vViewPosition), vVisibility, gloss);
  vec3 emission = albedo * vHighlight * mix(0.05, 0.1, effort);
  gl_FragColor = vec4(color + emission, 1.0);
}
`;
