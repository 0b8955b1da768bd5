import { imageSize } from "image-size";
import { CONTAINER_READERS } from "./containers";

const FORMAT_OF_BRAND = { MIF1: "HEIC", MSF1: "HEIC", HEIX: "HEIC", HEVC: "HEIC", HEVX: "HEIC" };

function readHeader(bytes) {
  try {
    const { type, width, height } = imageSize(bytes);
    const brand = type.toUpperCase();
    return { format: FORMAT_OF_BRAND[brand] ?? brand, width, height };
  } catch {
    // The decoder has the last word on what the header library does not know.
    return {};
  }
}

/** What a file says of itself, without decoding it. Format and size are missing where it is not recognised. */
export function inspectPicture(bytes) {
  const facts = { isCutOff: false, mayBeTransparent: true, isLossless: false, ...readHeader(bytes) };
  try {
    return { ...facts, ...CONTAINER_READERS[facts.format]?.(bytes) };
  } catch (error) {
    if (!(error instanceof RangeError)) throw error;
    return { ...facts, isCutOff: true };
  }
}
