import { defineShader } from "../../shader";
import { markCrests } from "./crests";
import { FLOW } from "./flow";

// Smooths along the flow: furthest where an edge is faint, and hardly at all in a small feature such as an eye.
const COMB = defineShader(`${FLOW}
uniform shader field;

half4 main(float2 p) {
  float3 texel = flow.eval(p).rgb;
  float stride = mix(3.0, 1.2, smoothstep(0.15, 0.5, texel.b)) * mix(1.0, 0.15, smoothstep(0.05, 0.25, knotOf(texel)));
  float2 along = stride * normalOf(texel).yx * float2(1.0, -1.0);
  float3 sum = 0.28 * field.eval(p).rgb;
  sum += 0.23 * (field.eval(p + along).rgb + field.eval(p - along).rgb);
  sum += 0.13 * (field.eval(p + 2.0 * along).rgb + field.eval(p - 2.0 * along).rgb);
  return half4(sum, 1.0);
}`);

// Peaks where a line belongs. The valley term gives a thin dark feature one stroke down its middle. The edge term sees
// colour, and needs two scales to agree, which the flanks of a thin feature do not. It gives way in small features.
const ENERGY = defineShader(`${FLOW}
uniform shader plain;
uniform shader soft;

half4 main(float2 p) {
  float3 texel = flow.eval(p).rgb;
  float2 n = normalOf(texel);
  float here = plain.eval(p).r;
  float3 ahead = plain.eval(p + 2.5 * n).rgb;
  float3 behind = plain.eval(p - 2.5 * n).rgb;
  float3 farAhead = plain.eval(p + 5.5 * n).rgb;
  float3 farBehind = plain.eval(p - 5.5 * n).rgb;
  float3 slope = soft.eval(p + 8.0 * n).rgb - soft.eval(p - 8.0 * n).rgb;
  float edge = sqrt(max(dot(ahead - behind + 0.3 * (farAhead - farBehind), slope), 0.0));
  edge *= 1.0 - 0.7 * smoothstep(0.1, 0.3, knotOf(texel));
  float valley = ahead.r + behind.r - 2.0 * here + 0.6 * (farAhead.r + farBehind.r - 2.0 * here);
  // A thin light line is drawn along itself too, not along the two dark sides.
  float gleam = max(here - max(farAhead.r, farBehind.r), 0.0) * smoothstep(0.25, 0.5, -valley);
  valley = max(valley, 3.0 * gleam * (1.0 - smoothstep(0.04, 0.12, knotOf(texel))));
  return half4(sqrt(float2(0.3 * edge + 0.36 * valley, valley)), 0.0, 1.0);
}`);

export function findContours({ shade, shadeFor }, { plain, soft, flow }) {
  const combed = shade(COMB, { flow, field: plain });
  const energy = shadeFor((field) => shade(COMB, { flow, field }), ENERGY, { flow, plain: combed, soft });
  return { combed, energy, contours: markCrests(shade, { flow, energy, reach: 2 }) };
}
