import { FilterMode, MipmapMode, Skia, TileMode } from "@shopify/react-native-skia";
import { drawTexture } from "./gpu";

const { Clamp } = TileMode;

/**
 * Passes over a picture of `size` preview pixels. Every shader works in those pixels, whatever the resolution of its
 * inputs and its output, so a coarse pass can run at a fraction of the size with no change to its code.
 */
export function createPasses(size) {
  /** An image as a shader that covers the picture. */
  function stretch(image, temporary) {
    const matrix = temporary(Skia.Matrix()).scale(size.width / image.width(), size.height / image.height());
    return temporary(image.makeShaderOptions(Clamp, Clamp, FilterMode.Linear, MipmapMode.None, matrix));
  }

  /** A shader from `defineShader`, whose children are images or shaders. */
  const bind = (shader, values, temporary) =>
    temporary(shader(values, (child) => (child.__typename__ === "Image" ? stretch(child, temporary) : child)));

  /** One `tile` of the picture at the size `output`, painted by `makeShader(temporary)`. */
  function paintTile(makeShader, output, tile = { x: 0, y: 0, ...output }) {
    return drawTexture(tile, (canvas, paint, temporary) => {
      canvas.translate(-tile.x, -tile.y);
      canvas.scale(output.width / size.width, output.height / size.height);
      paint.setShader(makeShader(temporary));
      canvas.drawPaint(paint);
    });
  }

  const shrunk = (shrink) => ({ width: Math.ceil(size.width / shrink), height: Math.ceil(size.height / shrink) });

  return {
    size,
    bind,
    paintTile,
    shade: (shader, values, shrink = 1) => paintTile((temporary) => bind(shader, values, temporary), shrunk(shrink)),

    /** A Gaussian blur at the image's own resolution. */
    blur(image, sigma) {
      const [width, height] = [image.width(), image.height()];
      const [sigmaX, sigmaY] = [(sigma * width) / size.width, (sigma * height) / size.height];
      return drawTexture({ width, height }, (canvas, paint, temporary) => {
        paint.setImageFilter(temporary(Skia.ImageFilter.MakeBlur(sigmaX, sigmaY, Clamp, null)));
        canvas.drawImage(image, 0, 0, paint);
      });
    },
  };
}
