import { withScope } from "../../utils/scope";
import { readTexture } from "../gpu";
import { defineShader } from "../shader";
import { emptyHistogram } from "./histogram";
import { toneBorders } from "./toneBorders";

// Thin dark lines belong to the line drawing, so a pixel takes the lightness of its two sides where both are lighter.
const LIGHTNESS = defineShader(`
uniform shader photo;

float greyAt(float2 p) { return greyOf(photo.eval(p).rgb); }
float bridged(float2 p, float2 reach) { return min(greyAt(p + reach), greyAt(p - reach)); }

half4 main(float2 p) {
  float grey = max(greyAt(p), max(bridged(p, float2(4.0, 0.0)), bridged(p, float2(0.0, 4.0))));
  return half4(float3(pow(grey, 0.7)), 1.0);
}`);

// Modelled parts near the middle are the subject, and get more say in the choice of tones than a plain backdrop.
const SURVEY = defineShader(`
uniform shader lightness;
uniform float2 size;

half4 main(float2 p) {
  float here = lightness.eval(p).r;
  float change = abs(lightness.eval(p + float2(8.0, 0.0)).r - here) + abs(lightness.eval(p + float2(0.0, 8.0)).r - here);
  float2 off = 2.0 * p / size - 1.0;
  return half4(here, exp(-2.0 * dot(off, off)) * (0.15 + 0.85 * saturate(change / 0.04)), 0.0, 1.0);
}`);

// Darkness on a scale where the borders between tones lie at 1/4, 2/4 and 3/4.
const DARKNESS = defineShader(`
uniform shader lightness;
uniform float4 upper;
uniform float4 lower;

half4 main(float2 p) {
  return half4(dot(saturate((upper - lightness.eval(p).r) / (upper - lower)), float4(0.25)), 0.0, 0.0, 1.0);
}`);

// One round of a bilateral filter: neighbours of a like tone are averaged, and those across an edge are not.
const FLATTEN = defineShader(`
uniform shader darkness;
uniform float2 reach;
uniform float tolerance;

half4 main(float2 p) {
  float here = darkness.eval(p).r;
  float2 sum = float2(here, 1.0);
  float2 offset = reach;
  for (int i = 0; i < 6; i++) {
    float there = darkness.eval(p + offset).r;
    float unlike = (there - here) / tolerance;
    sum += exp(-unlike * unlike) * float2(there, 1.0);
    offset = float2x2(0.5, 0.866, -0.866, 0.5) * offset;
  }
  return half4(sum.x / sum.y, 0.0, 0.0, 1.0);
}`);

const FLATTENING = [
  { reach: [4, 0], tolerance: 0.35 },
  { reach: [0, 8], tolerance: 0.25 },
  { reach: [13, 0], tolerance: 0.16 },
  { reach: [0, 5], tolerance: 0.3 },
];

function bordersOf(survey) {
  const histogram = emptyHistogram();
  for (let at = 0; at < survey.length; at += 4) histogram[survey[at]] += survey[at + 1];
  return toneBorders(histogram);
}

/** A smooth map of the picture's darkness, whose contours at 1/4, 2/4 and 3/4 are the borders of its four tones. */
export function analyseTones(passes, photo) {
  return withScope((temporary) => {
    const { shade, blur } = passes.within(temporary);
    const lightness = blur(shade(LIGHTNESS, { photo }, 2), 2);
    const [light, middle, dark] = bordersOf(readTexture(shade(SURVEY, { lightness }, 8)));
    const upper = [2 * light - middle, light, middle, dark];
    const lower = [light, middle, dark, 2 * dark - middle];
    const flat = FLATTENING.reduce(
      (darkness, round) => shade(FLATTEN, { darkness, ...round }, 2),
      shade(DARKNESS, { lightness, upper, lower }, 2),
    );
    return { darkness: passes.blur(flat, 2) };
  });
}
