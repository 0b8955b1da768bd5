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

/** A decoded image. `pixels` is `{ width, height, rgba, isP3 }`, so that no Skia memory outlives a call. */
export class NativeImage extends SharedObject {
  constructor(pixels) {
    super();
    Object.assign(this, { pixels, width: pixels.width, height: pixels.height });
  }
}

const infoOf = ({ width, height, isP3 }) => ({
  width,
  height,
  alphaType: CanvasKit.AlphaType.Unpremul,
  colorType: CanvasKit.ColorType.RGBA_8888,
  colorSpace: isP3 ? CanvasKit.ColorSpace.DISPLAY_P3 : CanvasKit.ColorSpace.SRGB,
});

const toSkia = (pixels) => CanvasKit.MakeImage(infoOf(pixels), pixels.rgba, pixels.width * 4);

// Both platforms leave a Display P3 picture in that colour space, and write its profile into what they save.
function fromSkia(image) {
  const space = image.getColorSpace();
  // A profile that has been through a file no longer equals Skia's own Display P3.
  const isP3 = !CanvasKit.ColorSpace.Equals(space, CanvasKit.ColorSpace.SRGB);
  const layout = { width: image.width(), height: image.height(), isP3 };
  const rgba = image.readPixels(0, 0, infoOf(layout));
  space.delete();
  image.delete();
  return { ...layout, rgba };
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
  const image = toSkia({ ...pixels, isP3: false });
  const surface = CanvasKit.MakeSurface(width, height);
  const mipmaps = averages ? CanvasKit.MipmapMode.Linear : CanvasKit.MipmapMode.None;
  const canvas = surface.getCanvas();
  canvas.clear(CanvasKit.TRANSPARENT);
  canvas.scale(width / pixels.width, height / pixels.height);
  canvas.drawImageOptions(image, 0, 0, CanvasKit.FilterMode.Linear, mipmaps, null);
  const resized = fromSkia(surface.makeImageSnapshot());
  image.delete();
  surface.dispose();
  return { ...resized, isP3: pixels.isP3 };
}

/** An encoded picture whose pixel at (x, y) is the `[r, g, b, a]` that `colourAt` gives. */
export function paintPicture({ width, height, format = "png", isP3 }, colourAt = () => [200, 120, 40, 255]) {
  const rgba = new Uint8Array(width * height * 4);
  for (let pixel = 0; pixel < width * height; pixel++) {
    rgba.set(colourAt(pixel % width, Math.floor(pixel / width)), pixel * 4);
  }
  return encode({ width, height, rgba, isP3 }, format, 0.9);
}

/** A dark disc on light paper, for a test that needs just any picture. */
export function samplePicture(format) {
  const isInDisc = (x, y) => Math.hypot(x - 24, y - 32) < 16;
  return paintPicture({ width: 48, height: 64, format }, (x, y) =>
    isInDisc(x, y) ? [60, 50, 40, 255] : [240, 235, 225, 255],
  );
}
