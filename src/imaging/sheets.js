// A sheet gathers the tiles of a large render in ordinary memory and encodes them as a file.
import { AlphaType, ColorType, ImageFormat, Skia } from "@shopify/react-native-skia";
import { withScope } from "../utils/scope";
import { drawTexture, readTexture } from "./gpu";
import { createPasses } from "./passes";
import { defineShader } from "./shader";

const JPEG = { format: ImageFormat.JPEG, quality: 92, extension: "jpg" };
const PNG = { format: ImageFormat.PNG, quality: 100, extension: "png" };
const INK = { colorType: ColorType.Alpha_8, alphaType: AlphaType.Premul };

export function createPhotoSheet({ width, height }, isOpaque) {
  const { format, quality, extension } = isOpaque ? JPEG : PNG;
  const surface = Skia.Surface.Make(width, height);
  surface.getCanvas().clear(Skia.Color("transparent"));
  return {
    extension,
    add: (texture, { x, y }) =>
      withScope((temporary) => surface.getCanvas().drawImage(temporary(texture.makeNonTextureImage()), x, y)),
    encode: () => withScope((temporary) => temporary(surface.makeImageSnapshot()).encodeToBytes(format, quality)),
    dispose: () => surface.dispose(),
  };
}

/** Skia's sBIT chunk makes it read the file back as a bare mask. Without it, every reader sees black with alpha. */
function withoutSignificantBits(png) {
  const start = String.fromCharCode(...png.subarray(0, 128)).indexOf("sBIT") - 4;
  if (start < 0) return png;
  const length = 12 + png[start + 3];
  return png.copyWithin(start, start + length).slice(0, -length);
}

// CanvasKit reads only RGBA back, so four neighbours' ink travels in the channels of one pixel.
const PACK = defineShader(`
uniform shader ink;

half4 main(float2 p) {
  return half4(ink.eval(p - float2(1.5, 0.0)).a, ink.eval(p - float2(0.5, 0.0)).a,
               ink.eval(p + float2(0.5, 0.0)).a, ink.eval(p + float2(1.5, 0.0)).a);
}`);

function readInk(texture, { width, height }) {
  const passes = createPasses({ width, height });
  const packedSize = { width: Math.ceil(width / 4), height };
  return withScope((temporary) => {
    const shader = passes.bind(PACK, { ink: texture }, temporary);
    const packed = drawTexture(packedSize, (canvas, paint) => {
      canvas.scale(1 / 4, 1);
      paint.setShader(shader);
      canvas.drawPaint(paint);
    });
    return { rows: readTexture(temporary(packed)), stride: 4 * packedSize.width };
  });
}

/** Ink is one byte a pixel, which takes a quarter of the memory and less time to encode. */
export function createInkSheet({ width, height }) {
  const ink = new Uint8Array(width * height);
  return {
    extension: PNG.extension,
    add(texture, tile) {
      const { rows, stride } = readInk(texture, tile);
      for (let row = 0; row < tile.height; row++) {
        ink.set(rows.subarray(row * stride, row * stride + tile.width), (tile.y + row) * width + tile.x);
      }
    },
    encode: () =>
      withScope((temporary) => {
        const image = Skia.Image.MakeImage({ width, height, ...INK }, temporary(Skia.Data.fromBytes(ink)), width);
        return withoutSignificantBits(temporary(image).encodeToBytes(PNG.format, PNG.quality));
      }),
  };
}
