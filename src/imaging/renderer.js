import { AlphaType, ImageFormat, Skia } from "@shopify/react-native-skia";
import { framedSize, ownLongSide, previewSize } from "./framing";
import { createLayers } from "./layers";
import { withScope } from "./scope";
import { createStageCache } from "./stageCache";

const PENCIL_FILE_SIDE = 3072;
const JPEG = { format: ImageFormat.JPEG, quality: 92, extension: "jpg" };
const PNG = { format: ImageFormat.PNG, quality: 100, extension: "png" };

function blankSheet({ width, height }) {
  const sheet = Skia.Surface.Make(width, height);
  sheet.getCanvas().clear(Skia.Color("transparent"));
  return sheet;
}

export function createRenderer(source) {
  const cache = createStageCache();
  const stepsFor = createLayers(source, cache.stage);
  let disposed = false;

  return {
    preview: (edit) =>
      withScope((temporary) => {
        const output = previewSize(source, edit);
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
      cache.clear();
    },
  };
}
