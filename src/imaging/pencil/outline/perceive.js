import { readTexture } from "../../gpu";
import { defineShader } from "../../shader";
import { emptyHistogram, percentile } from "../histogram";

// Lightness and two opponent colours, in which an edge in shadow is about as strong as the same edge in light. A share
// of plain grey is mixed into the logarithm, which alone would flatten a lit face.
const LAB = defineShader(`
uniform shader photo;
uniform float black;
uniform float toe;

half4 main(float2 p) {
  float3 rgb = max(photo.eval(p).rgb - black, 0.0) / (1.0 - black);
  float grey = greyOf(rgb);
  float2 hue = float2(rgb.r - rgb.g, 0.5 * (rgb.r + rgb.g) - rgb.b) / (grey + toe + 0.25);
  float lightness = mix(log(1.0 + grey / toe) / log(1.0 + 1.0 / toe), grey, 0.3);
  return half4(lightness, 0.5 + float2(0.72, 0.56) * hue / (1.0 + abs(hue)), 1.0);
}`);

// Close to a Gaussian of one pixel, in one pass instead of two.
const SOFTEN = defineShader(`
uniform shader raw;

half4 main(float2 p) {
  float4 ring = raw.eval(p + float2(1.35, 0.55)) + raw.eval(p - float2(1.35, 0.55));
  ring += raw.eval(p + float2(-0.55, 1.35)) + raw.eval(p - float2(-0.55, 1.35));
  return 0.12 * raw.eval(p) + 0.22 * ring;
}`);

/** The picture's black, and the grey below which the logarithm flattens. That is lower for a low-key picture. */
function levelsOf(pixels) {
  const greys = emptyHistogram();
  for (let at = 0; at < pixels.length; at += 4) greys[(pixels[at] + 2 * pixels[at + 1] + pixels[at + 2]) >> 2]++;
  const black = Math.min(0.6 * percentile(greys, 0.01), 0.06);
  return { black, toe: 0.016 + 0.4 * (percentile(greys, 0.3) - black) };
}

/** The photo in that colour space, at four degrees of blur. */
export function perceive({ shade, blur, shrink }, photo) {
  const raw = shade(LAB, { photo, ...levelsOf(readTexture(shrink(photo, 16))) });
  const sharp = shade(SOFTEN, { raw });
  const soft = blur(shrink(sharp, 2), 3.6);
  return { raw, sharp, soft, coarse: blur(shrink(soft, 4), 8) };
}
