// A canvas does this work here, because the manipulator's web version resizes in a slow JavaScript loop.
import { fitWithin } from "./sizes";

const MIME_TYPES = { jpg: "image/jpeg", png: "image/png" };

export const decodeAsset = (file) => createImageBitmap(file);

export async function encodePicture(bitmap, { longSide, extension, quality }) {
  const { width, height } = fitWithin(bitmap, longSide);
  const canvas = new OffscreenCanvas(width, height);
  // The pixels are only read back, so a trip to the GPU would be wasted.
  const context = canvas.getContext("2d", { willReadFrequently: true });
  context.imageSmoothingQuality = "high";
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  const blob = await canvas.convertToBlob({ type: MIME_TYPES[extension], quality });
  return { bytes: new Uint8Array(await blob.arrayBuffer()), extension, width, height };
}

export async function shrinkPicture(uri, _size, output) {
  const response = await fetch(uri);
  return encodePicture(await createImageBitmap(await response.blob()), output);
}
