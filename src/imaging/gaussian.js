import { defineShader } from "./shader";

const REACH_IN_SIGMAS = 2.7;

// One shader for each number of samples.
const shaders = [];
const shaderWith = (pairs) =>
  (shaders[pairs] ??= defineShader(`
uniform shader image;
uniform float2 texel;
uniform float2 taps[${pairs}];

float3 sampled(float2 p, float2 tap) {
  return tap.y * (image.eval(p + tap.x * texel).rgb + image.eval(p - tap.x * texel).rgb);
}

half4 main(float2 p) {
  return half4(${Array.from({ length: pairs }, (_, pair) => `sampled(p, taps[${pair}])`).join(" + ")}, 1.0);
}`));

/**
 * One direction of a Gaussian blur of an opaque image, with `sigma` in texels. Each sample falls between two texels and
 * so reads both. In software GL this is faster than Skia's blur filter, and faster unrolled than as a loop.
 */
export function gaussian(sigma, texel) {
  const weightAt = (offset) => Math.exp(-((offset / sigma) ** 2) / 2) / (offset === 0 ? 2 : 1);
  const pairs = Math.floor(Math.round(REACH_IN_SIGMAS * sigma) / 2) + 1;
  const taps = Array.from({ length: pairs }, (_, pair) => {
    const weight = weightAt(2 * pair) + weightAt(2 * pair + 1);
    return { offset: 2 * pair + weightAt(2 * pair + 1) / weight, weight };
  });
  const total = 2 * taps.reduce((sum, { weight }) => sum + weight, 0);
  const uniforms = { texel, taps: taps.flatMap(({ offset, weight }) => [offset, weight / total]) };
  return { shader: shaderWith(pairs), uniforms };
}
