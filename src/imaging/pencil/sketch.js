import { withScope } from "../../utils/scope";
import { readTexture } from "../gpu";
import { defineShader } from "../shader";
import { emptyHistogram, percentile } from "./histogram";

// The dodge divides by the surrounding grey. This keeps the quotient calm where that is nearly black.
const BLACK_GUARD = 0.05;
const GUARD = `const float BLACK_GUARD = ${BLACK_GUARD};`;

// How much darker a spot is than its surroundings, as a share of them; the size of that swing; the surroundings' grey.
const DIPS = defineShader(`${GUARD}
uniform shader photo;
uniform shader context;

half4 main(float2 p) {
  float around = greyOf(context.eval(p).rgb);
  float dip = (around - greyOf(photo.eval(p).rgb)) / (around + BLACK_GUARD);
  // A glint counts for little, or it would dim the eye around it.
  float swing = dip > 0.0 ? dip : -dip / (1.0 - 6.0 * dip);
  return half4(128.0 / 255.0 + dip, sqrt(swing), sqrt(around), 1.0);
}`);

// A dip that goes on in some direction is a line. One that does not is grain, and gets little or no ink.
const GUIDE = defineShader(`${GUARD}
uniform shader dips;
uniform shader activity;
uniform float4 noise;
uniform float level;
uniform float fineness;
uniform float margin;

float4 dipsAlong(float2 p, float2 way) {
  return float4(dips.eval(p + way).r, dips.eval(p - way).r, dips.eval(p + 2.2 * way).r, dips.eval(p - 2.2 * way).r);
}

half4 main(float2 p) {
  float3 here = dips.eval(p).rgb;
  float4x4 star = float4x4(dipsAlong(p, float2(3.0, 0.0)), dipsAlong(p, float2(0.0, 3.0)),
                           dipsAlong(p, float2(2.1, 2.1)), dipsAlong(p, float2(2.1, -2.1)));
  float4 sums = float4(1.0) * star;
  float line = (here.r + max(max(sums.x, sums.y), max(sums.z, sums.w))) / 5.0 - 128.0 / 255.0;
  float4 lows = min(min(star[0], star[1]), min(star[2], star[3]));
  float lightest = min(min(lows.x, lows.y), min(lows.z, lows.w)) - 128.0 / 255.0;

  float4 bands = saturate(1.0 - abs(clamp(4.0 * here.b - 0.5, 0.0, 3.0) - float4(0, 1, 2, 3)));
  float grain = dot(noise, bands);
  float busy = pow(activity.eval(p).g, 2.0);
  float gate = smoothstep(margin * grain, (margin + 1.5) * grain + 1.4 * busy, line);
  // Beside a very hard edge the dodge leaves a broad band. Only its part within reach of the light side is inked.
  gate *= 1.0 - smoothstep(0.05, 0.12, busy) * (1.0 - smoothstep(0.0, 0.08, -lightest));
  float fullInk = fineness * (0.2 * level + 2.6 * busy) * (here.b * here.b + BLACK_GUARD);
  return half4(gate, sqrt(fullInk), 0.0, 1.0);
}`);

const INK = defineShader(`
uniform shader photo;
uniform shader blurred;
uniform shader guide;
uniform float levelling;
uniform float gain;

half4 main(float2 p) {
  float around = greyOf(blurred.eval(p).rgb);
  float dip = max(around - greyOf(photo.eval(p).rgb), 0.0);
  float dodge = dip / max(around, 0.002);
  float2 local = guide.eval(p).rg;
  float pressure = gain * local.r * max(dip - 0.005 * around, 0.0) / max(local.g * local.g, 0.004);
  float levelled = 1.0 - exp(-2.0 * pressure * pressure / (pressure + 0.4));
  return half4(0.0, 0.0, 0.0, mix(dodge, levelled, levelling));
}`);

const NOISE_BANDS = 4;
const LEAST_NOISE = 0.4 / 255;
const MOST_NOISE = 4.5 / 255;
const LEAST_LEVEL = 0.06;
const LEAST_CONTEXT = 3;

/** The picture's noise in four bands of lightness, and the dip of its stronger lines. */
function measure(samples) {
  const bands = Array.from({ length: NOISE_BANDS }, emptyHistogram);
  const all = emptyHistogram();
  for (let at = 0; at < samples.length; at += 4) {
    bands[(samples[at + 2] * NOISE_BANDS) >> 8][samples[at + 1]]++;
    all[samples[at + 1]]++;
  }
  const noise = bands.map((band, index) => {
    const divisor = ((index + 0.5) / NOISE_BANDS) ** 2 + BLACK_GUARD;
    const deviation = 1.48 * percentile(band, 0.5) ** 2;
    return Math.min(Math.max(deviation, LEAST_NOISE / divisor), MOST_NOISE / divisor);
  });
  return { noise, level: Math.max(percentile(all, 0.9) ** 2, LEAST_LEVEL) };
}

/** `enlargement` is how many preview pixels one pixel of the source spans. */
export function analyseSketch(passes, photo, detail, enlargement) {
  const radius = 1 + (100 - detail) / 10;
  const contextRadius = Math.max(radius, LEAST_CONTEXT);
  return withScope((temporary) => {
    const { shade, blur, shrink } = passes.within(temporary);
    // Halving the photo and enlarging the result blur it too, by a variance of about 1.
    const context = passes.blur(shrink(photo, 2), Math.sqrt(contextRadius ** 2 - 1));
    const blurred = radius < contextRadius ? passes.blur(photo, radius) : context;
    if (blurred !== context) temporary(context);
    const dips = shade(DIPS, { photo, context }, 2);
    const activity = blur(shrink(dips, 4), 3 + 1.3 * contextRadius);
    // At a sixth of the size each sample lands on one pixel of the half-size map, so noise is not averaged away.
    const levels = measure(readTexture(shrink(dips, 6)));
    // Enlarged noise comes in blobs, which pass for lines more easily.
    const margin = 0.4 + 0.3 * Math.min(Math.max(enlargement - 1, 0), 3);
    const fineness = radius / contextRadius;
    return { blurred, guide: passes.shade(GUIDE, { dips, activity, fineness, margin, ...levels }, 2) };
  });
}

/** The colour dodge of `photo`, which may be sharper than the analysis, through the ink curve. */
export function sketchShader(passes, photo, analysis, strength, temporary) {
  const curve = { levelling: Math.min(strength / 30, 1), gain: 2 ** ((strength - 50) / 45) };
  return passes.bind(INK, { photo, ...analysis, ...curve }, temporary);
}
