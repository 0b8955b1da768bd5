import { AlphaType } from "@shopify/react-native-skia";
import { withScope } from "../utils/scope";
import { framedSize, ownLongSide, previewSize } from "./framing";
import { TILE } from "./gpu";
import { createLayers } from "./layers";
import { createInkSheet, createPhotoSheet } from "./sheets";
import { createStageCache } from "./stageCache";

const PENCIL_FILE_SIDE = 3072;
const PROGRESS_BEFORE_ENCODING = 0.8;

function tilesOf({ width, height }) {
  const tiles = [];
  for (let y = 0; y < height; y += TILE) {
    for (let x = 0; x < width; x += TILE) {
      tiles.push({ x, y, width: Math.min(TILE, width - x), height: Math.min(TILE, height - y) });
    }
  }
  return tiles;
}

/** Renders edits of `source`, which stays the caller's. Pencil comes out as black ink on a clear ground. */
export function createRenderer(source) {
  const cache = createStageCache();
  const drawTile = createLayers(source, cache.stage);
  let disposed = false;

  return {
    /** A new image with its long side at 1024 px, safe to show on any thread. The caller disposes of it. */
    preview: (edit) =>
      withScope((temporary) => temporary(drawTile(edit, previewSize(source, edit))).makeNonTextureImage()),

    /** Each step awaits `whenAllowed()`. Rejects with an AbortError after an abort of `signal`, or after `dispose`. */
    async renderFile(edit, { onProgress, signal, longSide, whenAllowed } = {}) {
      async function pauseAt(progress) {
        onProgress?.(progress);
        await new Promise((resolve) => setTimeout(resolve, 0));
        await whenAllowed?.();
        if (disposed || signal?.aborted) throw Object.assign(new Error("Render cancelled"), { name: "AbortError" });
      }

      const photoSide = Math.min(ownLongSide(source, edit), longSide ?? Infinity);
      const output = framedSize(source, edit, edit.pencil ? (longSide ?? PENCIL_FILE_SIDE) : photoSide);
      const tiles = tilesOf(output);
      const sheet = edit.pencil
        ? createInkSheet(output)
        : createPhotoSheet(output, source.getImageInfo().alphaType === AlphaType.Opaque);
      try {
        for (const [index, tile] of tiles.entries()) {
          await pauseAt((PROGRESS_BEFORE_ENCODING * index) / tiles.length);
          withScope((temporary) => sheet.add(temporary(drawTile(edit, output, tile)), tile));
        }
        await pauseAt(PROGRESS_BEFORE_ENCODING);
        const bytes = sheet.encode();
        onProgress?.(1);
        return { bytes, extension: sheet.extension, ...output };
      } finally {
        sheet.dispose?.();
      }
    },

    dispose() {
      disposed = true;
      cache.clear();
    },
  };
}
