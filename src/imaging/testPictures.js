// For tests: pictures made from a function, and renders read back as numbers.
import { AlphaType, ColorType, Skia } from "@shopify/react-native-skia";
import { DEFAULT_EDIT } from "./editSettings";
import { createRenderer } from "./renderer";

const RGBA = { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };

export const range = (from, to) => Array.from({ length: to - from }, (_, index) => from + index);
export const mean = (values) => values.reduce((sum, value) => sum + value, 0) / values.length;

/** `colourAt(x, y)` gives a grey or `[r, g, b, a]`, from 0 to 255. */
export function makePicture(width, height, colourAt, alphaType = AlphaType.Unpremul) {
  const bytes = new Uint8ClampedArray(4 * width * height);
  for (let pixel = 0; pixel < width * height; pixel++) {
    const colour = colourAt(pixel % width, Math.floor(pixel / width));
    bytes.set(Array.isArray(colour) ? colour : [colour, colour, colour, 255], 4 * pixel);
  }
  const data = Skia.Data.fromBytes(new Uint8Array(bytes.buffer));
  return Skia.Image.MakeImage({ width, height, ...RGBA, alphaType }, data, 4 * width);
}

/** Reads an image and disposes of it. Ink is alpha, from 0 to 1. */
export function pixelsOf(image) {
  const [width, height] = [image.width(), image.height()];
  const bytes = image.readPixels(0, 0, { width, height, ...RGBA });
  image.dispose();
  const inkAt = (x, y) => bytes[4 * (y * width + x) + 3] / 255;
  return {
    width,
    height,
    inkAt,
    colourAt: (x, y) => [...bytes.subarray(4 * (y * width + x), 4 * (y * width + x + 1))],
    inkIn: (left, right, top = 0, bottom = height) =>
      range(top, bottom).flatMap((y) => range(left, right).map((x) => inkAt(x, y))),
  };
}

export function previewOf(picture, settings) {
  const renderer = createRenderer(picture);
  const pixels = pixelsOf(renderer.preview({ ...DEFAULT_EDIT, ...settings }));
  renderer.dispose();
  return pixels;
}
