// Accents are the small dark shapes that a stroke cannot describe and a likeness needs: pupils, lashes, nostrils.
import { defineShader } from "../../shader";
import { FLOW } from "./flow";

const KNOTS = defineShader(`${FLOW}
half4 main(float2 p) {
  float3 texel = flow.eval(p).rgb;
  return half4(2.0 * knotOf(texel), texel.b, 0.0, 1.0);
}`);

// A spot is a knot of edges with calm around it. Its rim is the lightness that encloses it on all sides, which
// the corner of a large dark shape lacks.
const SPOTS = defineShader(`
uniform shader knots;
uniform shader soft;
uniform float2 size;

half4 main(float2 p) {
  float around = 0.0;
  float2 rim = float2(1.0, 0.0);
  float2 way = float2(1.0, 0.0);
  for (int i = 0; i < 8; i++) {
    around += sqrt(knots.eval(p + 36.0 * way).r) / 8.0;
    float light = max(soft.eval(p + 10.0 * way).r, soft.eval(p + 22.0 * way).r);
    rim = float2(min(rim.x, light), rim.y + light / 8.0);
    way = 0.7071 * float2(way.x - way.y, way.x + way.y);
  }
  float2 off = 2.0 * p / size - 1.0;
  float2 knot = knots.eval(p).rg;
  float tangle = knot.r * smoothstep(0.45, 0.95, knot.r / (knot.g + 0.01));
  float spot = 0.25 * tangle / (max(around * around, 0.1) + 0.08) * exp(-0.4 * dot(off, off));
  return half4(spot, mix(rim.x, rim.y, 0.2), 0.0, 1.0);
}`);

const DEPTHS = defineShader(`
uniform shader raw;
uniform shader sharp;
uniform shader soft;
uniform shader spots;
uniform shader setting;

half4 main(float2 p) {
  float2 spot = spots.eval(p).rg;
  // On a grainy surface the picture is softened, or pores would be inked.
  float light = mix(sharp.eval(p).r, mix(raw.eval(p).r, soft.eval(p).r, setting.eval(p).r), 0.3);
  float depth = min(mix(soft.eval(p).r, spot.g, 0.15), spot.g - 0.04) - light;
  return half4(0.25 + 4.0 * depth, spot.r, 0.0, 1.0);
}`);

const INK = defineShader(`
uniform shader accents;
uniform float leastSpot;
uniform float pixel;

half4 main(float2 p) {
  float2 accent = accents.eval(p).rg;
  float depth = (accent.r - 0.25) * smoothstep(leastSpot, 2.0 * leastSpot, accent.g);
  float softness = 0.02 + 0.05 * pixel;
  return half4(0.0, 0.0, 0.0, 0.9 * smoothstep(0.2 - softness, 0.2 + softness, depth));
}`);

/** The map that `accentShader` inks. The caller owns it. */
export function findAccents(passes, { raw, sharp, soft, broadEdges, setting }, temporary) {
  const { shade, blur } = passes.within(temporary);
  const spots = shade(SPOTS, { knots: blur(shade(KNOTS, { flow: broadEdges }, 4), 4), soft }, 4);
  return passes.shade(DEPTHS, { raw, sharp, soft, spots, setting });
}

export const accentShader = (passes, { accents, detail, pixel }, temporary) =>
  passes.bind(INK, { accents, pixel, leastSpot: 0.2 * 2 ** ((50 - detail) / 45) }, temporary);
