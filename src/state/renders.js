import pLimit from "p-limit";
import { whenActive } from "../device/whenActive";
import { repository } from "../storage/repository";
import { recordOf, storePicture, withFiles, writeChanges } from "./drawingsStore";
import { inkKey, photoKey, thumbKeyOf } from "./renderKeys";
import { openRenderer } from "./sharedRenderer";
import { loadImage, requireSource } from "./storedFiles";
import { storeThumbnail } from "./thumbnails";

const KEYS = { photo: photoKey, ink: inkKey };

// A render holds a full-size picture and its surfaces in memory.
const oneAtATime = pLimit(1);

async function staleKinds(record) {
  const stale = [];
  for (const kind of record.lesson ? [] : Object.keys(KEYS)) {
    const cached = record.cache[kind];
    const isLost = cached && !(await repository.files.exists(cached.path));
    if (isLost || (cached?.key ?? null) !== KEYS[kind](record)) stale.push(kind);
  }
  return stale;
}

async function renderKinds(record, kinds, { onProgress, signal }) {
  if (kinds.length === 0) return {};
  onProgress?.(0);
  const renderer = await openRenderer(record.drawing.id);
  const rendered = {};
  try {
    for (const [index, kind] of kinds.entries()) {
      rendered[kind] = await renderer.renderFile(
        { ...record.edit, pencil: kind === "ink" },
        { signal, whenAllowed: whenActive, onProgress: (share) => onProgress?.((index + share) / kinds.length) },
      );
    }
    return rendered;
  } finally {
    renderer.dispose();
  }
}

async function storeRenders(record, stale, rendered) {
  const { id } = record.drawing;
  const cache = { ...record.cache };
  for (const kind of stale) {
    const file = rendered[kind];
    cache[kind] = file
      ? {
          key: KEYS[kind](record),
          path: await storePicture(id, kind, file),
          size: { width: file.width, height: file.height },
        }
      : null;
  }
  await writeChanges(id, { cache });
}

/** Makes whichever of a drawing's photo and ink files are lost or older than its settings. */
const refreshRenders = (id, options) =>
  oneAtATime(async () => {
    if (!recordOf(id) || options.signal?.aborted) return null;
    await requireSource(id);
    const record = recordOf(id);
    const stale = await staleKinds(record);
    if (stale.length > 0) {
      const needed = stale.filter((kind) => KEYS[kind](record) !== null);
      const rendered = await renderKinds(record, needed, options);
      await withFiles(id, () => storeRenders(record, stale, rendered));
    }
    // An edit may have been saved meanwhile. These are the settings that were rendered.
    return { ...record, cache: recordOf(id).cache };
  });

/** Makes a lost or outdated thumbnail, and the render that it shows. Only the list asks, so tracing never waits. */
export async function refreshThumbnail(id, options = {}) {
  const record = await refreshRenders(id, options);
  if (!record) return;
  if (record.cache.thumbKey === thumbKeyOf(record) && (await repository.files.exists(record.drawing.thumbPath))) return;
  await withFiles(id, async () => {
    const { thumbPath, thumbKey } = await storeThumbnail(record);
    await writeChanges(id, { drawing: { thumbPath }, cache: { thumbKey } });
  });
}

async function loadCurrent(id, kind, options) {
  await refreshRenders(id, options);
  const { cache, drawing } = recordOf(id);
  return loadImage(cache[kind]?.path ?? drawing.imagePath);
}

/** A drawing's "photo" or "ink" at full size, as a Skia image. A damaged cache file is made again. */
export async function loadRender(id, kind, options) {
  try {
    return await loadCurrent(id, kind, options);
  } catch (error) {
    const cached = recordOf(id)?.cache[kind];
    if (error.code !== "unreadablePicture" || !cached) throw error;
    await repository.files.remove(cached.path);
    return loadCurrent(id, kind, options);
  }
}
