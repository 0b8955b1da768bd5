import { readTexture } from "../../gpu";
import { defineShader } from "../../shader";

// Log lightness and two opponent colours, in which an edge in shadow is about as strong as the same edge in light.
const LAB = defineShader(`
uniform shader photo;
uniform float toe;

half4 main(float2 p) {
  float3 rgb = photo.eval(p).rgb;
  float grey = greyOf(rgb);
  float2 hue = float2(rgb.r - rgb.g, 0.5 * (rgb.r + rgb.g) - rgb.b) / (grey + toe + 0.25);
  return half4(log(1.0 + grey / toe) / log(1.0 + 1.0 / toe), 0.5 + float2(0.72, 0.56) * hue / (1.0 + abs(hue)), 1.0);
}`);

// Close to a Gaussian of one pixel, in one pass instead of two.
const SOFTEN = defineShader(`
uniform shader raw;

half4 main(float2 p) {
  float4 ring = raw.eval(p + float2(1.35, 0.55)) + raw.eval(p - float2(1.35, 0.55));
  ring += raw.eval(p + float2(-0.55, 1.35)) + raw.eval(p - float2(-0.55, 1.35));
  return 0.12 * raw.eval(p) + 0.22 * ring;
}`);

/** The grey below which the logarithm flattens. It is lower for a low-key picture, whose subject lies down there. */
function toeOf(pixels) {
  let sum = 0;
  for (let at = 0; at < pixels.length; at += 4) {
    sum += Math.log(5 + (pixels[at] + 2 * pixels[at + 1] + pixels[at + 2]) / 4);
  }
  return 0.025 + (0.4 * Math.exp((4 * sum) / pixels.length)) / 255;
}

/** The photo in that colour space, at four degrees of blur. */
export function perceive({ shade, blur, shrink }, photo) {
  const raw = shade(LAB, { photo, toe: toeOf(readTexture(shrink(photo, 16))) });
  const sharp = shade(SOFTEN, { raw });
  const soft = blur(shrink(sharp, 2), 3.6);
  return { raw, sharp, soft, coarse: blur(shrink(soft, 4), 8) };
}
