import { ImageFormat, Skia } from "@shopify/react-native-skia";
import { withScope } from "../../utils/scope";

const FORMATS = { jpg: ImageFormat.JPEG, png: ImageFormat.PNG };
const BYTES_PER_PIXEL = 4;

const decode = (bytes) =>
  withScope((temporary) => Skia.Image.MakeImageFromEncoded(temporary(Skia.Data.fromBytes(bytes))));

/**
 * Skia for phones has no way to name sRGB, and converts no colours on a surface or for a plain description of pixels.
 * A file without a profile is sRGB, though, and the description of its image keeps that, as long as it is not copied.
 */
function srgbInfo({ width, height }, format) {
  const blank = withScope((temporary) =>
    temporary(temporary(Skia.Surface.Make(width, height)).makeImageSnapshot()).encodeToBytes(format),
  );
  return withScope((temporary) => temporary(decode(blank)).getImageInfo());
}

/** An encoded picture in any colour space, such as an iPhone's Display P3, encoded again in sRGB. */
export function toSrgb(picture, quality) {
  const format = FORMATS[picture.extension];
  const info = srgbInfo(picture, format);
  // The decoded picture is freed before its pixels are encoded, since each can take 64 MB.
  const pixels = withScope((temporary) => Skia.Data.fromBytes(temporary(decode(picture.bytes)).readPixels(0, 0, info)));
  const bytes = withScope((temporary) => {
    const converted = temporary(Skia.Image.MakeImage(info, temporary(pixels), picture.width * BYTES_PER_PIXEL));
    return converted.encodeToBytes(format, Math.round(quality * 100));
  });
  return { ...picture, bytes };
}
