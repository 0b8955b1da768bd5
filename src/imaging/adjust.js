import { defineShader } from "./shader";

const ADJUST = defineShader(`
uniform shader picture;
uniform float gain;
uniform float lift;
uniform float backing;

half4 main(float2 p) {
  float4 colour = picture.eval(p);
  colour += backing * (1.0 - colour.a);
  float3 adjusted = (colour.rgb - 0.5 * colour.a) * gain + (0.5 + lift) * colour.a;
  return half4(clamp(adjusted, 0.0, colour.a), colour.a);
}`);

/** `picture` with the edit's brightness and contrast. For pencil it is first laid on white paper. */
export function adjustedShader(passes, picture, { brightness, contrast, pencil }, temporary) {
  const values = { picture, gain: 2.5 ** (contrast / 100), lift: brightness / 200, backing: pencil ? 1 : 0 };
  return passes.bind(ADJUST, values, temporary);
}
