import { defineShader } from "../../shader";
import { FLOW } from "./flow";

const SCORE_RANGE = 14;

// How much edge there is around a spot, and how much fine grain.
const ACTIVITY = defineShader(`
uniform shader edges;
uniform shader raw;
uniform shader sharp;

float grainAt(float2 p) { return sqrt(abs(raw.eval(p).r - sharp.eval(p).r)); }

half4 main(float2 p) {
  float grain = grainAt(p + float2(1.5, 0.5)) + grainAt(p - float2(1.5, 0.5));
  grain += grainAt(p + float2(-0.5, 1.5)) + grainAt(p - float2(-0.5, 1.5));
  return half4(edges.eval(p).b, 0.8 * grain, 0.0, 1.0);
}`);

// Two reasons to draw a line, each a sum of logarithms. The contour's weights were fitted to boundaries that people
// marked on photos. Those people skip what is inside a face, so crispness, set by eye, is a reason by itself.
const SALIENCE = defineShader(`${FLOW}
uniform shader energy;
uniform shader soft;
uniform shader coarse;
uniform shader activity;
uniform shader wideActivity;
uniform float2 size;

half4 main(float2 p) {
  float3 texel = flow.eval(p).rgb;
  float2 n = normalOf(texel);
  float2 line = energy.eval(p).rg;
  float3 near = soft.eval(p + 4.0 * n).rgb - soft.eval(p - 4.0 * n).rgb;
  float3 far = coarse.eval(p + 12.0 * n).rgb - coarse.eval(p - 12.0 * n).rgb;
  float2 ahead = activity.eval(p + 16.0 * n).rg;
  float2 behind = activity.eval(p - 16.0 * n).rg;
  float calmerSide = log(min(ahead.r, behind.r) + 0.05);
  float busierSide = log(max(ahead.r, behind.r) + 0.05);
  float clutter = log(wideActivity.eval(p).r + 0.05);
  float2 off = 2.0 * p / size - 1.0;

  float strength = 0.8 * log(line.r + 0.045) + 0.6 * log(line.g + 0.1) + 0.3 * log(length(near) + 0.015);
  float colourChange = 0.35 * log(length(near.gb) + 0.01) + 0.45 * log(length(far.gb) + 0.01);
  float grainChange = 0.65 * log(abs(ahead.g - behind.g) + 0.06);
  float isolation = 2.6 * log(activity.eval(p).r + 0.05) - 1.1 * calmerSide - 0.8 * busierSide - 1.3 * clutter;
  float shapeliness = 1.2 * knotOf(texel) / (texel.b + 0.01);
  // A change that goes on and on is shading or something out of focus.
  float vagueness = 1.5 * (1.0 - smoothstep(0.35, 0.62, length(near) / (length(far) + 0.005)));
  float contour = strength + colourChange + grainChange + isolation + shapeliness - vagueness - 0.7 * dot(off, off) + 5.8;

  float crispness = 2.0 * log(line.g + 0.01) - 0.7 * calmerSide - 0.6 * clutter - 0.4 * dot(off, off) + 0.6;
  // A faint crest beside a far higher one is that one's echo.
  float rival = max(energy.eval(p + 7.0 * n).r, energy.eval(p - 7.0 * n).r);
  rival = max(rival, max(energy.eval(p + 12.0 * n).r, energy.eval(p - 12.0 * n).r));
  float echo = 6.0 * smoothstep(1.9, 3.2, rival / (line.r + 0.01));
  // Scans and exports often carry a sliver of frame.
  float frame = 8.0 * dot(step(min(p, size - p), float2(6.0)), smoothstep(0.8, 0.95, n * n));
  return half4(0.5 + (float2(contour, crispness) - echo - frame) / ${SCORE_RANGE}.0, line.g, 1.0);
}`);

/** A half-size map of how much a line at each spot deserves to be drawn. Read it with `rateCurve`. */
export function mapSalience({ shade, blur, shrink }, maps) {
  const activity = blur(shade(ACTIVITY, maps, 4), 7);
  return shade(SALIENCE, { ...maps, activity, wideActivity: blur(shrink(activity, 16), 80) }, 2);
}

const scoreOf = (byte) => (byte / 255 - 0.5) * SCORE_RANGE;

/** Gives each point its `salience` (worth drawing above 0), its `crispness` and the `depth` of its valley. */
export function rateCurve(points, bytes, { width, height }) {
  const lengthBonus = 0.25 * Math.log(Math.min(points.length, 150) / 30);
  const columns = Math.ceil(width / 2);
  for (const point of points) {
    const at = 4 * ((Math.min(point.y, height - 1) >> 1) * columns + (Math.min(point.x, width - 1) >> 1));
    point.crispness = scoreOf(bytes[at + 1]);
    point.salience = Math.max(scoreOf(bytes[at]), 1.5 * point.crispness) + lengthBonus;
    point.depth = (bytes[at + 2] / 255) ** 2;
  }
}
