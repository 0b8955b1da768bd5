import { FilterMode, ImageFormat, MipmapMode, Skia, TileMode } from "@shopify/react-native-skia";
import { stillToRecording } from "../geometry/headOn";
import { withScope } from "../utils/scope";
import { decodeImage } from "./decodeImage";

const JPEG_QUALITY = 85;

/** The JPEG of `area` of a camera still, seen head-on. One draw on the CPU needs no GPU context. */
export const rectifyStill = (bytes, area, size) =>
  withScope((temporary) => {
    const still = temporary(decodeImage(bytes));
    const { rect, matrix } = stillToRecording(area, { width: still.width(), height: still.height() }, size);
    const warp = temporary(Skia.Matrix(matrix));
    const paint = temporary(Skia.Paint());
    paint.setShader(
      temporary(still.makeShaderOptions(TileMode.Clamp, TileMode.Clamp, FilterMode.Linear, MipmapMode.None, warp)),
    );

    const surface = temporary(Skia.Surface.Make(size.width, size.height));
    surface.getCanvas().clear(Skia.Color("black"));
    surface.getCanvas().drawRect({ x: rect.x, y: rect.y, width: rect.w, height: rect.h }, paint);
    return temporary(surface.makeImageSnapshot()).encodeToBytes(ImageFormat.JPEG, JPEG_QUALITY);
  });
