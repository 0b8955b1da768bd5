import { AlphaType, BlendMode, ClipOp, ColorType, Skia } from "@shopify/react-native-skia";
import { withScope } from "../utils/scope";

export const TILE = 1024;

// One surface serves every pass for the app's life: on the web each new one costs a WebGL context, and few are allowed.
let surface;
const sharedSurface = () => (surface ??= Skia.Surface.MakeOffscreen(TILE, TILE));

/** On the web, textures are read and freed in the context that was used last, which may be a screen's. */
export function activateGpu() {
  surface?.flush();
}

/** Returns what `draw(canvas, paint)` puts in an area of at most TILE × TILE, as a texture. */
export function drawTexture({ width, height }, draw) {
  const canvas = sharedSurface().getCanvas();
  const area = Skia.XYWHRect(0, 0, width, height);
  const saved = canvas.save();
  try {
    withScope((temporary) => {
      const paint = temporary(Skia.Paint());
      paint.setBlendMode(BlendMode.Src);
      paint.setAntiAlias(false);
      canvas.clipRect(area, ClipOp.Intersect, false);
      draw(canvas, paint);
    });
  } finally {
    canvas.restoreToCount(saved);
  }
  return surface.makeImageSnapshot(area);
}

/** The RGBA bytes of a texture. */
export function readTexture(texture) {
  const [width, height] = [texture.width(), texture.height()];
  return texture.readPixels(0, 0, { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Premul });
}
