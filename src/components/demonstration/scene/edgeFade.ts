/** Fading the ground at the edges of the canvas lets it sit on any background without a visible frame. */
export const EDGE_FADE_GLSL = /* glsl */ `
float calculateEdgeFade(vec4 clipPosition, vec2 fadeWidth) {
  vec2 fade = smoothstep(vec2(0.0), fadeWidth, 1.0 - abs(clipPosition.xy / clipPosition.w));
  return fade.x * fade.y;
}
`;
