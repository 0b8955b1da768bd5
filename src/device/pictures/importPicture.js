import { UserError } from "../../utils/userError";
import { decodeAsset, encodePicture } from "./codec";
import { inspectPicture } from "./inspectPicture";
import { discardAsset, readAsset } from "./picker";

const LONG_SIDE = 4096;
const MAX_MEGAPIXELS = 250;
const PHOTO_QUALITY = 0.92;

// Every platform decodes these, so a failure means a damaged file.
const UNIVERSAL_FORMATS = ["JPG", "PNG", "GIF", "WEBP", "BMP"];

function refuse(format) {
  const lacksDecoder = format && !UNIVERSAL_FORMATS.includes(format);
  throw lacksDecoder ? new UserError("unsupportedFormat", { format }) : new UserError("unreadablePicture");
}

/** An upright copy of a picked asset without its metadata, as `{ bytes, extension, width, height }`. */
export async function importPicture(asset) {
  try {
    const original = inspectPicture(await readAsset(asset).catch(() => refuse()));
    if (original.width * original.height > MAX_MEGAPIXELS * 1e6) {
      throw new UserError("pictureTooLarge", { limit: MAX_MEGAPIXELS });
    }
    if (original.isCutOff) refuse();

    const image = await decodeAsset(asset, original, LONG_SIDE).catch(() => refuse(original.format));
    return await encodePicture(image, {
      longSide: LONG_SIDE,
      extension: original.mayBeTransparent ? "png" : "jpg",
      // A lossless original is often line art, which shows the slightest ringing.
      quality: original.isLossless ? 1 : PHOTO_QUALITY,
    });
  } finally {
    discardAsset(asset);
  }
}
