import { AlphaType, ImageFormat, Skia } from "@shopify/react-native-skia";
import { framedSize, ownLongSide } from "./framing";
import { TILE } from "./gpu";
import { withScope } from "./scope";
import { createStages, PREVIEW_SIDE } from "./stages";

const PENCIL_FILE_SIDE = 3072;
const JPEG = { format: ImageFormat.JPEG, quality: 92, extension: "jpg" };
const PNG = { format: ImageFormat.PNG, quality: 100, extension: "png" };

function tilesOf({ width, height }) {
  const tiles = [];
  for (let y = 0; y < height; y += TILE) {
    for (let x = 0; x < width; x += TILE) {
      tiles.push({ x, y, width: Math.min(TILE, width - x), height: Math.min(TILE, height - y) });
    }
  }
  return tiles;
}

function blankSheet({ width, height }) {
  const sheet = Skia.Surface.Make(width, height);
  sheet.getCanvas().clear(Skia.Color("transparent"));
  return sheet;
}

export function createRenderer(source) {
  const stages = createStages(source);
  let disposed = false;

  const stepsFor = (edit, output) =>
    tilesOf(output).map(
      (tile) => (canvas) =>
        withScope((temporary) => {
          const texture = temporary((edit.pencil ? stages.sketchTile : stages.photoTile)(edit, output, tile));
          canvas.drawImage(temporary(texture.makeNonTextureImage()), tile.x, tile.y);
        }),
    );

  return {
    preview: (edit) =>
      withScope((temporary) => {
        const output = framedSize(source, edit, PREVIEW_SIDE);
        const sheet = temporary(blankSheet(output));
        stepsFor(edit, output).forEach((step) => step(sheet.getCanvas()));
        return sheet.makeImageSnapshot();
      }),

    async renderFile(edit, { onProgress, signal, longSide } = {}) {
      const ownSide = Math.min(ownLongSide(source, edit), longSide ?? Infinity);
      const output = framedSize(source, edit, edit.pencil ? (longSide ?? PENCIL_FILE_SIDE) : ownSide);
      const isOpaque = !edit.pencil && source.getImageInfo().alphaType === AlphaType.Opaque;
      const { format, quality, extension } = isOpaque ? JPEG : PNG;
      const steps = stepsFor(edit, output);

      async function pauseAt(progress) {
        onProgress?.(progress);
        await new Promise((resolve) => setTimeout(resolve));
        if (disposed || signal?.aborted) throw Object.assign(new Error("Render cancelled"), { name: "AbortError" });
      }

      const sheet = blankSheet(output);
      try {
        for (const [index, step] of steps.entries()) {
          await pauseAt((0.8 * index) / steps.length);
          step(sheet.getCanvas());
        }
        await pauseAt(0.8);
        const bytes = withScope((temporary) => temporary(sheet.makeImageSnapshot()).encodeToBytes(format, quality));
        onProgress?.(1);
        return { bytes, extension, ...output };
      } finally {
        sheet.dispose();
      }
    },

    dispose() {
      disposed = true;
      stages.clear();
    },
  };
}
