import { FilterMode, MipmapMode, Skia, TileMode } from "@shopify/react-native-skia";
import { withScope } from "../utils/scope";
import { gaussian } from "./gaussian";
import { drawTexture } from "./gpu";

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

  /** A texture of one `tile` of the picture at the size `output`, or of all of it. `draw` must run no other pass. */
  function drawTile(output, tile, draw) {
    const { x, y, ...area } = tile ?? { x: 0, y: 0, ...output };
    return drawTexture(area, (canvas, paint) => {
      canvas.translate(-x, -y);
      canvas.scale(output.width / size.width, output.height / size.height);
      draw(canvas, paint);
    });
  }

  /** A texture of the whole picture, painted by `makeShader(temporary)`. */
  const paintAt = (output, makeShader) =>
    withScope((temporary) => {
      const shader = makeShader(temporary);
      return drawTile(output, null, (canvas, paint) => {
        paint.setShader(shader);
        canvas.drawPaint(paint);
      });
    });

  const fill = (makeShader, factor = 1) => paintAt(reducedBy(factor), makeShader);

  const shade = (shader, values, factor = 1) => fill((temporary) => bind(shader, values, temporary), factor);

  const shrink = (image, factor) => fill((temporary) => stretch(image, temporary), factor);

  /** A Gaussian blur at the image's own resolution. */
  function blur(image, sigma) {
    const output = { width: image.width(), height: image.height() };
    const texel = { x: size.width / output.width, y: size.height / output.height };
    const along = (input, texels, way) =>
      paintAt(output, (temporary) => {
        const { shader, uniforms } = gaussian(texels, way);
        return bind(shader, { image: input, ...uniforms }, temporary);
      });
    return withScope((temporary) => {
      const across = temporary(along(image, Math.min(sigma / texel.x, output.width), [texel.x, 0]));
      return along(across, Math.min(sigma / texel.y, output.height), [0, texel.y]);
    });
  }

  /** The same passes, with results that last only as long as a scope. */
  const within = (temporary) => ({
    shade: (...pass) => temporary(shade(...pass)),
    shrink: (...pass) => temporary(shrink(...pass)),
    blur: (...pass) => temporary(blur(...pass)),
    // A pass that lasts only until `use` has drawn from it, so that its texture can serve again.
    shadeFor: (use, ...pass) => withScope((brief) => use(brief(shade(...pass)))),
  });

  return { size, stretch, bind, drawTile, fill, shade, blur, within };
}
