// Creases are lines darker than their sides: a drawing's ink, an eyelid, the wing of a nose, the shadow under a chin.
// They are judged against the texture around them and not by their own contrast, so a faint one on smooth skin counts.
import { defineShader } from "../../shader";
import { markCrests } from "./crests";
import { FLOW } from "./flow";

// A flow map from the second derivative. Its third channel is the texture, in which light ridges count most.
const BENDS = defineShader(`
uniform shader picture;
uniform float reach;

float4 around(float2 p, float d) {
  return float4(picture.eval(p + float2(d, 0.0)).r, picture.eval(p + float2(0.0, d)).r,
                picture.eval(p + 0.7071 * d).r, picture.eval(p + 0.7071 * float2(d, -d)).r);
}

half4 main(float2 p) {
  float here = picture.eval(p).r;
  float4 ahead = around(p, reach) - here;
  float4 behind = around(p, -reach) - here;
  float4 bend = ahead + behind;
  float2 twice = bend.xz - bend.yw;
  float valley = max(dot(bend, float4(0.25)) + 0.5 * length(twice), 0.0);
  float4 ridges = -max(ahead, behind);
  float ridge = max(max(max(ridges.x, ridges.y), max(ridges.z, ridges.w)), 0.0);
  float2 direction = twice / (length(twice) + 0.003) * valley / (valley + 0.04);
  return half4(128.0 / 255.0 + 0.5 * direction, 2.0 * sqrt(0.2 * valley + 5.0 * ridge), 1.0);
}`);

// A bar is the depth at which a crease is just worth drawing. Maps hold its square root.
const BAR = `
uniform shader bends;
uniform shader setting;
uniform float2 size;

half4 barAt(float2 p, float leastTexture, float ease, float4 weights) {
  float2 off = 2.0 * p / size - 1.0;
  float texture = 0.25 * pow(bends.eval(p).b, 2.0);
  float logFactor = dot(weights, float4(1.0, setting.eval(p).rgb)) + 0.15 * dot(off, off);
  return half4(sqrt((texture / (1.0 + ease * texture) + leastTexture) * exp(logFactor)), 0.0, 0.0, 1.0);
}`;

// Where a picture is free of grain yet full of edges that run all ways, as a comic page is and hair is not, what looks
// like texture is more lines.
const FINE_BARS = defineShader(`${FLOW}${BAR}
uniform shader wideActivity;
uniform shader wideSurface;
uniform shader wideEdges;

half4 main(float2 p) {
  float2 wide = wideSurface.eval(p).rg;
  float clean = 1.0 - smoothstep(0.15, 0.2, wide.r / (wide.g + 0.001));
  float3 edges = wideEdges.eval(p).rgb;
  float varied = smoothstep(0.35, 0.6, knotOf(edges) / (edges.b + 0.01));
  float inFocus = smoothstep(0.05, 0.3, setting.eval(p).g);
  float intricacy = clean * varied * inFocus * smoothstep(0.235, 0.295, wideActivity.eval(p).r);
  float4 weights = mix(float4(0.85, 0.6, 0.6, -0.5), float4(0.15, 0.15, 0.0, 0.0), intricacy);
  return barAt(p, 0.009, mix(6.0, 15.0, intricacy), weights);
}`);

// Broad creases are mostly for faces. They give way in a busy scene, and wherever a fine crease says it better.
const BROAD_BARS = defineShader(`${BAR}
uniform shader wideActivity;
uniform shader finer;

half4 main(float2 p) {
  float fine = finer.eval(p).r;
  float caution = 0.6 * smoothstep(0.26, 0.36, wideActivity.eval(p).r);
  caution += 1.5 * smoothstep(0.04, 0.3, fine) + 2.5 * smoothstep(0.22, 0.4, fine);
  return barAt(p, 0.004, 10.0, float4(2.1 + caution, -0.3, 0.1, -1.37));
}`);

const PLAIN_TO_SEE = defineShader(`
uniform shader energy;

half4 main(float2 p) { return half4(smoothstep(0.62, 0.85, energy.eval(p).r), 0.0, 0.0, 1.0); }`);

// Clarity is a half where a crease is as deep as its bar. The foot of a faint step counts as a crease, but that of a
// strong one is left to the contour, which lies on the edge itself.
const CLARITY = defineShader(`${FLOW}
uniform shader picture;
uniform shader bars;
uniform float2 size;
uniform float reach;
uniform float evenness;

half4 main(float2 p) {
  float2 n = normalOf(flow.eval(p).rgb);
  float here = picture.eval(p).r;
  float2 sides = float2(picture.eval(p + reach * n).r, picture.eval(p - reach * n).r) - here;
  float rise = abs(sides.x - sides.y);
  // The foot of a thin light line is no crease, so the higher side must stay high.
  float beyond = picture.eval(p + sign(sides.x - sides.y) * (2.0 * reach + 4.5) * n).r - here;
  float foot = clamp(1.5 * beyond, 0.0, rise) * max(0.55 - evenness * rise, 0.0);
  float depth = max(2.0 * min(sides.x, sides.y) + foot - frameAt(p, n, size), 0.0);
  float bar = bars.eval(p).r;
  return half4(depth / (depth + bar * bar), 0.0, 0.0, 1.0);
}`);

const ALONG = defineShader(`${FLOW}
uniform shader clarity;
uniform float reach;

half4 main(float2 p) {
  float2 along = 0.6 * reach * normalOf(flow.eval(p).rgb).yx * float2(1.0, -1.0);
  return 0.36 * clarity.eval(p) + 0.32 * (clarity.eval(p + along) + clarity.eval(p - along));
}`);

const FINE = { barShader: FINE_BARS, factor: 1, reach: 2.4, evenness: 0.5 };
const BROAD = { barShader: BROAD_BARS, factor: 2, reach: 6.5, evenness: 3 };

function creasesOf({ shade, shadeFor, blur, shrink }, picture, maps, { barShader, factor, reach, evenness }) {
  const bends = shadeFor((image) => shrink(image, 2 * factor), BENDS, { picture, reach }, factor);
  const flow = blur(bends, 0.55 * reach);
  const bars = shade(barShader, { ...maps, flow, bends: blur(shrink(bends, 4 * factor), 4 + 2 * reach) }, 4 * factor);
  const smoothAlong = (clarity) => shade(ALONG, { flow, clarity, reach }, factor);
  const energy = shadeFor(smoothAlong, CLARITY, { flow, picture, bars, reach, evenness }, factor);
  return { energy, crests: markCrests(shade, { flow, energy, reach: 0.65 * reach }, factor) };
}

/** Crest maps of the creases up to about 4 px wide, and of those about 10 px wide. */
export function findCreases(passes, maps) {
  const fine = creasesOf(passes, maps.sharp, maps, FINE);
  const finer = passes.shadeFor((image) => passes.blur(image, 3.5), PLAIN_TO_SEE, fine, 2);
  return { fineCreases: fine.crests, broadCreases: creasesOf(passes, maps.soft, { ...maps, finer }, BROAD).crests };
}
