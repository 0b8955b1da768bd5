import { defineShader } from "../../shader";
import { FLOW } from "./flow";

export const SCORE_RANGE = 14;

// Two reasons to draw a line, each a sum of logarithms. The contour's weights were fitted to boundaries that people
// marked on photos. Those people skip what is inside a face, so crispness, set by eye, is a reason by itself.
const SALIENCE = defineShader(`${FLOW}
uniform shader energy;
uniform shader soft;
uniform shader coarse;
uniform shader activity;
uniform shader wideActivity;
uniform shader combed;
uniform shader wide;
uniform shader setting;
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
  float contour = strength + colourChange + grainChange + isolation + shapeliness - vagueness;
  contour += 6.04 - 0.7 * dot(off, off);

  // A soft edge above the tone around it is the rim of a highlight. Other soft edges are shading if they are on skin,
  // and out of focus if there is no texture near. Lips, though, often differ from skin only in redness.
  float3 around = setting.eval(p).rgb;
  float steepness = length(combed.eval(p + 2.0 * n).rgb - combed.eval(p - 2.0 * n).rgb) / (length(near) + 0.005);
  float softness = max(1.0 - smoothstep(0.7, 1.15, steepness), 0.6 * around.r);
  float highlight = smoothstep(0.0, 0.35, (soft.eval(p).r - wide.eval(p).r) / (abs(near.r) + 0.02));
  float redness = smoothstep(0.012, 0.035, abs(near.g)) * smoothstep(0.2, 0.5, abs(near.g) / (abs(near.r) + 0.01));
  contour -= softness * (0.6 * highlight + mix(0.7 * (1.0 - around.g), 0.2 + 2.8 * highlight, around.b));
  contour += 1.3 * around.b * redness - 0.25 * around.r;

  float crispness = 2.0 * log(line.g + 0.01) - 0.7 * calmerSide - 0.6 * clutter - 0.4 * dot(off, off) + 0.6;
  // A faint crest beside a far higher one is that one's echo.
  float rival = max(energy.eval(p + 7.0 * n).r, energy.eval(p - 7.0 * n).r);
  rival = max(rival, max(energy.eval(p + 12.0 * n).r, energy.eval(p - 12.0 * n).r));
  float echo = 6.0 * smoothstep(1.9, 3.2, rival / (line.r + 0.01));
  float2 scores = float2(max(contour, 1.5 * crispness - 0.5), crispness) - echo - 8.0 * frameAt(p, n, size);
  return half4(0.5 + scores / ${SCORE_RANGE}.0, line.g, 1.0);
}`);

/** A half-size map of how much a contour at each spot deserves to be drawn. Read it with `rateByMap`. */
export const mapSalience = ({ shade, blur, shrink }, maps) =>
  shade(SALIENCE, { ...maps, wide: blur(shrink(maps.coarse, 8), 22) }, 2);
