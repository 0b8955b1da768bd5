import { defineShader } from "../../shader";

// A flow map holds the direction across the edges as a double-angle vector, which can be averaged, and their weight.
export const FLOW = `
uniform shader flow;

float2 directionOf(float3 texel) { return 2.0 * (texel.rg - 128.0 / 255.0); }

// The part of the weight that has no one direction: corners, specks and small features.
float knotOf(float3 texel) { return texel.b - length(directionOf(texel)); }

float2 normalOf(float3 texel) {
  float2 twice = directionOf(texel) + float2(1e-4, 0.0);
  float cosine = twice.x / length(twice);
  return sqrt(saturate(0.5 + float2(0.5, -0.5) * cosine)) * float2(twice.y < 0.0 ? -1.0 : 1.0, 1.0);
}

// Scans and exports often carry a sliver of frame. This is 1 for a line that runs along the border.
float frameAt(float2 p, float2 normal, float2 size) {
  return dot(step(min(p, size - p), float2(7.0)), smoothstep(0.8, 0.95, normal * normal));
}`;

// The colour structure tensor. Its weight saturates, so that a strong edge does not bend its faint neighbours.
const TENSOR = defineShader(`
uniform shader picture;
uniform shader soft;

float3 tensor(float3 dx, float3 dy) {
  return float3(dot(dx, dx) - dot(dy, dy), 2.0 * dot(dx, dy), dot(dx, dx) + dot(dy, dy));
}
float3 rise(float2 p, float2 way) { return picture.eval(p + way).rgb - picture.eval(p - way).rgb; }
float3 slope(float2 p, float2 way) { return soft.eval(p + way).rgb - soft.eval(p - way).rgb; }

half4 main(float2 p) {
  float3 sum = tensor(rise(p, float2(1.0, 0.0)), rise(p, float2(0.0, 1.0)));
  sum += 0.4 / (1.0 + 50.0 * sum.z) * tensor(slope(p, float2(4.0, 0.0)), slope(p, float2(0.0, 4.0)));
  float weight = sqrt(sum.z) / (sqrt(sum.z) + 0.12);
  return half4(128.0 / 255.0 + 0.5 * weight * sum.xy / max(sum.z, 1e-8), weight, 1.0);
}`);

const STANDS_OUT = defineShader(`
uniform shader edges;
uniform shader around;

half4 main(float2 p) {
  float weight = edges.eval(p).b;
  float relative = smoothstep(1.0, 1.6, weight / (around.eval(p).b + 0.02));
  return half4(max(relative, smoothstep(0.35, 0.65, weight)), 0.0, 0.0, 1.0);
}`);

const SIMPLIFY = defineShader(`
uniform shader sharp;
uniform shader soft;
uniform shader standsOut;
uniform float texture;

half4 main(float2 p) {
  return mix(soft.eval(p), sharp.eval(p), mix(texture, 1.0, standsOut.eval(p).r));
}`);

// Strong edges keep their tight turns. Faint ones borrow a direction from further around.
const STEADY = defineShader(`
uniform shader tight;
uniform shader broad;

half4 main(float2 p) {
  float3 here = tight.eval(p).rgb;
  return half4(mix(here, broad.eval(p).rgb, mix(0.75, 0.15, smoothstep(0.15, 0.5, here.b))), 1.0);
}`);

/**
 * Blurs away what does not stand out from its surroundings (fur, pores, foliage), keeping the share `texture` of it,
 * and finds the flow of what is left. The three `edges` are flow maps of the picture before that, ever more blurred.
 */
export function findFlow({ shade, blur, shrink }, { sharp, soft }, texture) {
  const edges = shade(TENSOR, { picture: sharp, soft }, 2);
  const broadEdges = blur(shrink(edges, 4), 5);
  const wideEdges = blur(broadEdges, 14);
  const standsOut = shade(STANDS_OUT, { edges: blur(edges, 2.5), around: wideEdges }, 2);
  const plain = shade(SIMPLIFY, { sharp, soft, standsOut, texture });
  const tensor = shade(TENSOR, { picture: plain, soft }, 2);
  const flow = shade(STEADY, { tight: blur(tensor, 1.6), broad: blur(shrink(tensor, 4), 4.5) }, 2);
  return { edges, broadEdges, wideEdges, plain, flow };
}
