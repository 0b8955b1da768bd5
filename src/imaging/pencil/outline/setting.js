// The setting of a spot is what surrounds it, which decides how clear a line must be to be drawn there.
import { defineShader } from "../../shader";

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

// Ridges, slopes and skin. Thin light ridges abound in fur, hair, foliage and pores; an edge or an ink line has none.
const SURFACE = defineShader(`
uniform shader photo;
uniform shader sharp;
uniform float reach;

// Skin of every tone has about the same hue. Where there is no colour to go by, anything may be skin.
float skinOf(float3 rgb) {
  float warmth = (rgb.r - rgb.b) / (rgb.r + 0.1);
  float redness = (rgb.r - rgb.g) / max(rgb.r - rgb.b, 0.005);
  float skin = smoothstep(0.05, 0.15, warmth) * (1.0 - smoothstep(0.62, 0.78, warmth));
  skin *= smoothstep(0.22, 0.4, redness) * (1.0 - smoothstep(1.1, 1.5, redness));
  return max(skin, 0.65 * (1.0 - smoothstep(0.03, 0.09, length(rgb.rg - rgb.gb) / (rgb.r + 0.1))));
}

float2 sidesAt(float2 p, float d) { return float2(sharp.eval(p + float2(d, 0.0)).r, sharp.eval(p + float2(0.0, d)).r); }

half4 main(float2 p) {
  float here = sharp.eval(p).r;
  float2 ahead = sidesAt(p, reach);
  float2 behind = sidesAt(p, -reach);
  float2 ridges = here - max(ahead, behind);
  float noise = mix(0.0055, 0.002, smoothstep(0.05, 0.25, here));
  float ridge = max(max(ridges.x, ridges.y) - noise, 0.0);
  return half4(5.0 * sqrt(ridge), 2.0 * sqrt(length(ahead - behind)), skinOf(photo.eval(p).rgb), 1.0);
}`);

// Each from 0 to 1. Grainy: ridges outweigh slopes. Textured: there are ridges. Portrait: calm skin near the middle.
const SETTING = defineShader(`
uniform shader surface;
uniform shader wideActivity;
uniform float2 size;

half4 main(float2 p) {
  float3 here = surface.eval(p).rgb;
  float2 off = 2.0 * p / size - 1.0;
  float calm = 1.0 - smoothstep(0.29, 0.39, wideActivity.eval(p).r);
  float portrait = here.b * calm * (1.0 - smoothstep(0.3, 1.0, dot(off, off)));
  return half4(smoothstep(0.08, 0.32, here.r / (here.g + 0.04)), smoothstep(0.0, 0.2, here.r), portrait, 1.0);
}`);

/** `enlargement` is how many preview pixels one pixel of the source spans, which makes its finest texture coarser. */
export function findSetting({ shade, shadeFor, blur, shrink }, maps, enlargement) {
  const activity = blur(shade(ACTIVITY, maps, 4), 7);
  const wideActivity = blur(shrink(activity, 16), 80);
  const reach = 2.4 * Math.min(Math.max(enlargement, 1), 2);
  const surface = shadeFor((image) => blur(shrink(image, 4), 7), SURFACE, { ...maps, reach }, 2);
  const nearSurface = blur(shrink(surface, 8), 18);
  const setting = shade(SETTING, { surface: nearSurface, wideActivity }, 8);
  return { activity, wideActivity, surface, wideSurface: blur(shrink(nearSurface, 32), 90), setting };
}
