import { FilterMode, MipmapMode, Skia, TileMode } from "@shopify/react-native-skia";

const { Clamp } = TileMode;
const PREVIEW_SIDE = 1024;
const CATMULL_ROM = [0, 0.5];

/** The size of the cropped and turned picture in the source's pixels, not rounded. */
function exactSize(source, { crop, rotation }) {
  const [width, height] = [source.width() * crop.w, source.height() * crop.h];
  return rotation % 180 === 0 ? { width, height } : { width: height, height: width };
}

export const ownLongSide = (source, edit) => Math.max(...Object.values(exactSize(source, edit)));

export function framedSize(source, edit, longSide) {
  const { width, height } = exactSize(source, edit);
  const toPixels = (length) => Math.max(1, Math.round((length * longSide) / Math.max(width, height)));
  return { width: toPixels(width), height: toPixels(height) };
}

export const previewSize = (source, edit) => framedSize(source, edit, PREVIEW_SIDE);

export const enlargementOf = (source, edit) => PREVIEW_SIDE / ownLongSide(source, edit);

export const isPreview = ({ width, height }) => Math.max(width, height) === PREVIEW_SIDE;

/** The source cropped, turned and mirrored to fill `size`, and sampled to suit a render of the size `output`. */
export function framedShader(source, edit, size, output, temporary) {
  const { crop, rotation, mirrored } = edit;
  const matrix = temporary(Skia.Matrix())
    .scale(size.width, size.height)
    .translate(0.5, 0.5)
    .scale(mirrored ? -1 : 1, 1)
    .rotate((rotation * Math.PI) / 180)
    .scale(1 / crop.w, 1 / crop.h)
    .translate(-crop.x - crop.w / 2, -crop.y - crop.h / 2)
    .scale(1 / source.width(), 1 / source.height());

  const growth = Math.max(output.width, output.height) - Math.round(ownLongSide(source, edit));
  if (growth > 0) return temporary(source.makeShaderCubic(Clamp, Clamp, ...CATMULL_ROM, matrix));
  const sampling = growth < 0 ? [FilterMode.Linear, MipmapMode.Linear] : [FilterMode.Nearest, MipmapMode.None];
  return temporary(source.makeShaderOptions(Clamp, Clamp, ...sampling, matrix));
}
