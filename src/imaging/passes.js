import { FilterMode, MipmapMode, Skia, TileMode } from "@shopify/react-native-skia";
import { drawTexture } from "./gpu";
import { withScope } from "./scope";

const { Clamp } = TileMode;

/**
 * Passes over a picture of `size` preview pixels. Every shader works in those pixels, whatever the resolution of its
 * inputs and its output, so a coarse pass can run at a fraction of the size with no change to its code.
 */
export function createPasses(size) {
  const reducedBy = (factor) => ({ width: Math.ceil(size.width / factor), height: Math.ceil(size.height / factor) });

  /** An image as a shader that covers the picture. */
  function stretch(image, temporary) {
    const matrix = temporary(Skia.Matrix()).scale(size.width / image.width(), size.height / image.height());
    return temporary(image.makeShaderOptions(Clamp, Clamp, FilterMode.Linear, MipmapMode.None, matrix));
  }

  /** A shader from `defineShader`, whose children are images or shaders. It may also declare `size`. */
  function bind(shader, values, temporary) {
    const toChild = (child) => (child.__typename__ === "Image" ? stretch(child, temporary) : child);
    return temporary(shader({ size: [size.width, size.height], ...values }, toChild));
  }

  /** A texture of one `tile` of the picture at the size `output`, painted by `makeShader(temporary)`. */
  function paintTile(makeShader, output = size, tile = { x: 0, y: 0, ...output }) {
    return withScope((temporary) => {
      // Made first, since making it may run other passes on the same surface.
      const shader = makeShader(temporary);
      return drawTexture(tile, (canvas, paint) => {
        canvas.translate(-tile.x, -tile.y);
        canvas.scale(output.width / size.width, output.height / size.height);
        paint.setShader(shader);
        canvas.drawPaint(paint);
      });
    });
  }

  const shade = (shader, values, factor = 1) =>
    paintTile((temporary) => bind(shader, values, temporary), reducedBy(factor));

  const shrink = (image, factor) => paintTile((temporary) => stretch(image, temporary), reducedBy(factor));

  /** A Gaussian blur at the image's own resolution. */
  function blur(image, sigma) {
    const [width, height] = [image.width(), image.height()];
    const [sigmaX, sigmaY] = [(sigma * width) / size.width, (sigma * height) / size.height];
    return drawTexture({ width, height }, (canvas, paint, temporary) => {
      paint.setImageFilter(temporary(Skia.ImageFilter.MakeBlur(sigmaX, sigmaY, Clamp, null)));
      canvas.drawImage(image, 0, 0, paint);
    });
  }

  /** The same passes, with results that last only as long as a scope. */
  const within = (temporary) => ({
    shade: (...pass) => temporary(shade(...pass)),
    shrink: (...pass) => temporary(shrink(...pass)),
    blur: (...pass) => temporary(blur(...pass)),
  });

  return { size, bind, paintTile, shade, blur, within };
}
