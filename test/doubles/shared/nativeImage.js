import { File } from "expo-file-system";

const { CanvasKit } = global;

/** Shared objects that hold native memory, until they are released. */
export const liveObjects = new Set();

export class SharedObject {
  constructor() {
    liveObjects.add(this);
  }

  assertLive() {
    if (!liveObjects.has(this)) throw new Error("Cannot use shared object that was already released");
  }

  release() {
    liveObjects.delete(this);
  }
}

/** A decoded image. `pixels` is `{ width, height, rgba }`, so that no Skia memory outlives a call. */
export class NativeImage extends SharedObject {
  constructor(pixels) {
    super();
    Object.assign(this, { pixels, width: pixels.width, height: pixels.height });
  }
}

const infoOf = ({ width, height }) => ({
  width,
  height,
  alphaType: CanvasKit.AlphaType.Unpremul,
  colorType: CanvasKit.ColorType.RGBA_8888,
  colorSpace: CanvasKit.ColorSpace.SRGB,
});

const toSkia = (pixels) => CanvasKit.MakeImage(infoOf(pixels), pixels.rgba, pixels.width * 4);

function fromSkia(image) {
  const size = { width: image.width(), height: image.height() };
  const rgba = image.readPixels(0, 0, infoOf(size));
  image.delete();
  return { ...size, rgba };
}

export function decode(bytes) {
  const image = bytes.length > 0 && CanvasKit.MakeImageFromEncoded(bytes);
  if (!image) throw new Error("Could not load the image");
  return fromSkia(image);
}

export const decodeFile = (uri) => decode(new File(uri).bytesSync());

export function encode(pixels, format, quality = 1) {
  const image = toSkia(pixels);
  const bytes = image.encodeToBytes(CanvasKit.ImageFormat[format.toUpperCase()], Math.round(quality * 100));
  image.delete();
  return bytes;
}

/** Without `averages`, each new pixel mixes only the four nearest, as Android's createScaledBitmap does. */
export function resize(pixels, { width, height }, { averages }) {
  if (!(width >= 1 && height >= 1)) throw new Error("width and height must be > 0");
  const image = toSkia(pixels);
  const surface = CanvasKit.MakeSurface(width, height);
  const [from, to] = [pixels, { width, height }].map((size) => CanvasKit.XYWHRect(0, 0, size.width, size.height));
  const mipmaps = averages ? CanvasKit.MipmapMode.Linear : CanvasKit.MipmapMode.None;
  surface.getCanvas().clear(CanvasKit.TRANSPARENT);
  surface.getCanvas().drawImageRectOptions(image, from, to, CanvasKit.FilterMode.Linear, mipmaps, null);
  const resized = fromSkia(surface.makeImageSnapshot());
  image.delete();
  surface.dispose();
  return resized;
}

/** An encoded picture whose pixel at (x, y) is the `[r, g, b, a]` that `colourAt` gives. */
export function paintPicture({ width, height, format = "png" }, colourAt = () => [200, 120, 40, 255]) {
  const rgba = new Uint8Array(width * height * 4);
  for (let pixel = 0; pixel < width * height; pixel++) {
    rgba.set(colourAt(pixel % width, Math.floor(pixel / width)), pixel * 4);
  }
  return encode({ width, height, rgba }, format, 0.9);
}

/** A dark disc on light paper, for a test that needs just any picture. */
export function samplePicture(format) {
  const isInDisc = (x, y) => Math.hypot(x - 24, y - 32) < 16;
  return paintPicture({ width: 48, height: 64, format }, (x, y) =>
    isInDisc(x, y) ? [60, 50, 40, 255] : [240, 235, 225, 255],
  );
}
