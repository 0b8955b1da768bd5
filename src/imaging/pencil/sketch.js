import { readTexture } from "../gpu";
import { withScope } from "../scope";
import { defineShader } from "../shader";
import { emptyHistogram, percentile } from "./histogram";

// How much darker than its surroundings a spot is, with single-pixel grain averaged away.
const DIP = `
uniform shader photo;
uniform shader blurred;
const float BLACK_GUARD = 0.06;

float dipAt(float2 p, float around) {
  float3 sum = photo.eval(p + float2(0.6, 0.3)).rgb + photo.eval(p - float2(0.6, 0.3)).rgb;
  sum += photo.eval(p + float2(-0.3, 0.6)).rgb + photo.eval(p - float2(-0.3, 0.6)).rgb;
  return around - greyOf(sum) / 4.0;
}`;

// Square roots keep small values apart in eight bits.
const SURVEY = defineShader(`${DIP}
half4 main(float2 p) {
  float around = greyOf(blurred.eval(p).rgb);
  float dip = abs(dipAt(p, around));
  return half4(sqrt(float3(dip, dip / (around + BLACK_GUARD), around)), 1.0);
}`);

const GUIDE = defineShader(`${DIP}
uniform shader activity;
uniform float4 noise;
uniform float level;

half4 main(float2 p) {
  float around = greyOf(blurred.eval(p).rgb);
  float4 bands = saturate(1.0 - abs(clamp(4.0 * sqrt(around) - 0.5, 0.0, 3.0) - float4(0, 1, 2, 3)));
  float grain = dot(noise, bands);
  float gate = smoothstep(1.4 * grain, 3.4 * grain, dipAt(p, around));
  float2 busy = activity.eval(p).rg;
  float fullInk = 0.5 * level * (around + BLACK_GUARD) + 3.5 * busy.r * busy.r;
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
  float pressure = gain * dip / max(local.g * local.g, 0.002);
  float levelled = local.r * (1.0 - exp(-1.5 * pressure * pressure));
  return half4(0.0, 0.0, 0.0, mix(dodge, levelled, levelling));
}`);

const NOISE_BANDS = 4;
const [LEAST_NOISE, MOST_NOISE] = [0.5 / 255, 4.5 / 255];
const LEAST_LEVEL = 0.03;

/** The picture's noise in four bands of lightness, and the ink of its stronger lines. */
function measure(survey) {
  const dips = Array.from({ length: NOISE_BANDS }, emptyHistogram);
  const inks = emptyHistogram();
  for (let at = 0; at < survey.length; at += 4) {
    dips[(survey[at + 2] * NOISE_BANDS) >> 8][survey[at]]++;
    inks[survey[at + 1]]++;
  }
  const deviation = (band) => 1.48 * percentile(band, 0.5) ** 2;
  return {
    noise: dips.map((band) => Math.min(Math.max(deviation(band), LEAST_NOISE), MOST_NOISE)),
    level: Math.max(percentile(inks, 0.9) ** 2, LEAST_LEVEL),
  };
}

export function analyseSketch(passes, photo, detail) {
  const radius = 1 + (100 - detail) / 10;
  const blurred = passes.blur(photo, radius);
  return withScope((temporary) => {
    const survey = temporary(passes.shade(SURVEY, { photo, blurred }, 5));
    const activity = temporary(passes.blur(survey, 4 + 1.5 * radius));
    return { blurred, guide: passes.shade(GUIDE, { photo, blurred, activity, ...measure(readTexture(survey)) }) };
  });
}

/** The colour dodge of `photo`, which may be sharper than the analysis, through the ink curve. */
export function sketchShader(passes, photo, analysis, strength, temporary) {
  const curve = { levelling: Math.min(strength / 30, 1), gain: 2 ** ((strength - 50) / 45) };
  return passes.bind(INK, { photo, ...analysis, ...curve }, temporary);
}
