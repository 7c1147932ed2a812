/** The lights are fixed in view space, so the figure is lit from every orbit angle. Returns sRGB. */
export const LIGHTING_GLSL = /* glsl */ `
vec3 shadeSurface(vec3 albedo, vec3 normal, vec3 toCamera, float visibility, float gloss) {
  vec3 toKey = normalize(vec3(-0.5, 0.72, 0.55));
  vec3 key = vec3(1.0, 0.97, 0.93) * 1.35 * pow(max((dot(normal, toKey) + 0.25) / 1.25, 0.0), 2.0);
  vec3 fill = vec3(0.55, 0.65, 0.85) * 0.2 * max(dot(normal, normalize(vec3(0.75, -0.15, 0.6))), 0.0);
  vec3 bounce = vec3(0.15) * max(dot(normal, normalize(vec3(-0.1, -0.85, 0.5))), 0.0);
  vec3 ambient = mix(vec3(0.04, 0.045, 0.055), vec3(0.08, 0.09, 0.11), normal.y * 0.5 + 0.5);
  float specular = pow(max(dot(normal, normalize(toKey + toCamera)), 0.0), 36.0) * gloss;
  float fresnel = pow(clamp(1.0 - dot(normal, toCamera), 0.0, 1.0), 3.0);
  vec3 rim = vec3(0.5, 0.7, 1.0) * fresnel * smoothstep(-0.2, 0.8, dot(normal, vec3(0.85, 0.5, -0.15)));
  vec3 color = (albedo * (key + fill + bounce + ambient) + specular + rim * (0.15 + 1.5 * albedo)) * visibility;
  return pow(color / (1.0 + 0.2 * color), vec3(1.0 / 2.2));
}
`;
