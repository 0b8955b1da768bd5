// Runs in Chromium. Its exports are the page's `imaging` global.
import { AlphaType, ColorType, Skia } from "@shopify/react-native-skia";
import { DEFAULT_EDIT } from "../../src/imaging/editSettings";
import { createRenderer } from "../../src/imaging/renderer";

export { createRenderer, DEFAULT_EDIT };
export { measureMemory, timePreviews } from "./probes.mjs";
export { paintScene } from "./scene.mjs";

const IMPORTED_SIDE = 4096;

export function imageOfCanvas(canvas) {
  const { width, height } = canvas;
  const pixels = canvas.getContext("2d").getImageData(0, 0, width, height).data;
  const info = { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
  return Skia.Image.MakeImage(info, Skia.Data.fromBytes(new Uint8Array(pixels.buffer)), width * 4);
}

/** Opens a file as the app's import does: upright, in sRGB and no larger than `maxSide`. */
export async function openPicture(base64, maxSide = IMPORTED_SIDE) {
  const bitmap = await createImageBitmap(new Blob([Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0))]));
  const scale = Math.min(1, maxSide / Math.max(bitmap.width, bitmap.height));
  const canvas = new OffscreenCanvas(Math.ceil(bitmap.width * scale), Math.ceil(bitmap.height * scale));
  const context = canvas.getContext("2d", { willReadFrequently: true });
  context.imageSmoothingQuality = "high";
  context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  bitmap.close();
  return imageOfCanvas(canvas);
}

/** The pencil drawing of a file as dark ink on white, in a base64 PNG. Null if the file is no picture. */
export async function drawOnWhite({ base64, settings, longSide }) {
  const source = await openPicture(base64).catch(() => null);
  if (!source) return null;
  const renderer = createRenderer(source);
  const film = await renderer.renderFile({ ...DEFAULT_EDIT, pencil: true, ...settings }, { longSide });
  renderer.dispose();
  source.dispose();

  const paper = Object.assign(document.createElement("canvas"), { width: film.width, height: film.height });
  const context = paper.getContext("2d", { willReadFrequently: true });
  context.fillStyle = "white";
  context.fillRect(0, 0, film.width, film.height);
  context.drawImage(await createImageBitmap(new Blob([film.bytes])), 0, 0);
  return paper.toDataURL().split(",")[1];
}
