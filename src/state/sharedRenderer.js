import { createRenderer } from "../imaging/renderer";
import { recordOf } from "./drawingsStore";
import { loadImage, requireSource } from "./storedFiles";

/** By the source's path, for as long as anyone uses it. */
const shared = new Map();

/**
 * A renderer of a drawing's picture, which the caller disposes of. Callers at the same time get the same one, so the
 * full-size render after Edit needs neither to decode the picture nor to analyse it again.
 */
export async function openRenderer(id) {
  await requireSource(id);
  const path = recordOf(id).drawing.imagePath;
  if (!shared.has(path)) shared.set(path, { users: 0, loading: loadImage(path) });
  const entry = shared.get(path);
  entry.users++;
  const source = await entry.loading.catch((error) => {
    shared.delete(path);
    throw error;
  });
  entry.renderer ??= createRenderer(source);

  function dispose() {
    if (--entry.users > 0) return;
    shared.delete(path);
    entry.renderer.dispose();
    source.dispose();
  }
  return { ...entry.renderer, dispose };
}
