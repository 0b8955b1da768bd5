import { defineShader } from "../shader";

// `pixel` is the size of an output pixel, so borders and hatching are one pixel soft at any size.
const TONES = `
uniform shader darkness;
uniform float pixel;

// How far p is inside the light, the middle and the dark tone, each of which includes the darker ones.
float3 tonesAt(float2 p) {
  float here = darkness.eval(p).r;
  float2 slope = float2(darkness.eval(p + float2(1.0, 0.0)).r, darkness.eval(p + float2(0.0, 1.0)).r) - here;
  return saturate(0.5 + (here - float3(0.25, 0.5, 0.75)) / (1.2 * pixel * length(slope) + 1e-4));
}`;

const FLAT = defineShader(`${TONES}
half4 main(float2 p) {
  return half4(0.0, 0.0, 0.0, dot(tonesAt(p), float3(0.14, 0.15, 0.17)));
}`);

const HATCH = defineShader(`${TONES}
const float SPACING = 9.0;

// Parallel strokes, each with a sway and a pressure of its own.
float strokes(float2 p, float2 way, float shift) {
  float across = dot(p, float2(-way.y, way.x)) / SPACING + shift;
  float phase = 6.283 * fract(0.618 * floor(across) + shift);
  float along = dot(p, way);
  float distance = abs(SPACING * (fract(across) - 0.5) + 0.45 * sin(along / 23.0 + phase));
  float halfWidth = 0.85 + 0.15 * sin(along / 13.0 + 2.0 * phase);
  return saturate(0.5 + (halfWidth - distance) / pixel);
}

half4 main(float2 p) {
  float3 tones = tonesAt(p);
  float2 rising = float2(0.643, -0.766);
  float2 falling = float2(0.906, 0.423);
  float first = 0.6 * tones.x * strokes(p, rising, 0.0) + 0.6 * tones.y * strokes(p, rising, 0.5);
  float second = 0.65 * tones.z * (strokes(p, falling, 0.0) + strokes(p, falling, 0.5));
  return half4(0.0, 0.0, 0.0, 1.0 - (1.0 - min(first, 1.0)) * (1.0 - min(second, 1.0)));
}`);

export const SHADINGS = { tones: FLAT, hatch: HATCH };
