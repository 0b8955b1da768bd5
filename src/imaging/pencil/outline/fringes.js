// A fringe is where a dark, textured mass ends against a ground of its own tone, such as hair in an unlit room.
import { defineShader } from "../../shader";
import { markCrests } from "./crests";
import { FLOW } from "./flow";

const MASSES = defineShader(`
uniform shader coarse;
uniform shader surface;

half4 main(float2 p) {
  float ridges = surface.eval(p).r;
  return half4(coarse.eval(p).r, ridges / (ridges + 0.2), 0.0, 1.0);
}`);

// The change of tone and of texture across a spot.
const RISE = `
uniform shader masses;

float2 rise(float2 p, float2 way) { return masses.eval(p + way).rg - masses.eval(p - way).rg; }`;

const SLOPES = defineShader(`${RISE}

half4 main(float2 p) {
  float2 slope = float2(rise(p, float2(10.0, 0.0)).g, rise(p, float2(0.0, 10.0)).g);
  float2 twice = float2(slope.x * slope.x - slope.y * slope.y, 2.0 * slope.x * slope.y);
  return half4(128.0 / 255.0 + 0.5 * twice / (dot(slope, slope) + 0.05), 0.0, 1.0);
}`);

// The texture must go deep, which that of an eye does not. Where the tone changes too, a contour is better placed.
const CLARITY = defineShader(`${FLOW}${RISE}
uniform shader setting;

half4 main(float2 p) {
  float2 inward = normalOf(flow.eval(p).rgb);
  float near = rise(p, 8.0 * inward).g;
  inward *= sign(near);
  float2 middle = rise(p, 22.0 * inward);
  float2 far = rise(p, 48.0 * inward);
  float2 inside = setting.eval(p + 40.0 * inward).rg;
  float change = sqrt(max(abs(near) * min(middle.g, far.g), 0.0)) * inside.r * inside.g;
  change *= 1.0 - smoothstep(0.1, 0.25, max(abs(middle.r), 0.6 * abs(far.r)));
  change *= 1.0 - smoothstep(0.2, 0.4, masses.eval(p).r);
  return half4(change / (change + 0.08), 0.0, 0.0, 1.0);
}`);

/** A half-size crest map of the fringes. */
export function findFringes({ shade, blur }, { coarse, surface, setting }) {
  const masses = shade(MASSES, { coarse, surface }, 4);
  const flow = blur(shade(SLOPES, { masses }, 4), 10);
  const energy = blur(shade(CLARITY, { flow, masses, setting }, 4), 4);
  return markCrests(shade, { flow, energy, reach: 4 }, 2);
}
