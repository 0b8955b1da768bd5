import { ImageFormat, Skia } from "@shopify/react-native-skia";

const FORMATS = { jpg: ImageFormat.JPEG, png: ImageFormat.PNG };
const BYTES_PER_PIXEL = 4;

function using(object, work) {
  try {
    return work(object);
  } finally {
    object.dispose();
  }
}

const decode = (bytes) => using(Skia.Data.fromBytes(bytes), (data) => Skia.Image.MakeImageFromEncoded(data));

/**
 * Skia for phones has no way to name sRGB, and converts no colours on a surface or for a plain description of pixels.
 * A file without a profile is sRGB, though, and the description of its image keeps that, as long as it is not copied.
 */
function srgbInfo({ width, height }, format) {
  const blank = using(Skia.Surface.Make(width, height), (surface) =>
    using(surface.makeImageSnapshot(), (image) => image.encodeToBytes(format)),
  );
  return using(decode(blank), (image) => image.getImageInfo());
}

/** An encoded picture in any colour space, such as an iPhone's Display P3, encoded again in sRGB. */
export function toSrgb(picture, quality) {
  const format = FORMATS[picture.extension];
  const info = srgbInfo(picture, format);
  const pixels = using(decode(picture.bytes), (image) => Skia.Data.fromBytes(image.readPixels(0, 0, info)));
  const converted = using(pixels, (data) => Skia.Image.MakeImage(info, data, picture.width * BYTES_PER_PIXEL));
  return { ...picture, bytes: using(converted, (image) => image.encodeToBytes(format, Math.round(quality * 100))) };
}
