import { shrinkPicture } from "./codec";

const LONG_SIDE = 480;
const QUALITY = 0.85;

/** A small copy of a stored picture, in the same format. */
export function makeThumbnail(uri, { width, height, extension }) {
  return shrinkPicture(uri, { width, height }, { longSide: LONG_SIDE, extension, quality: QUALITY });
}
