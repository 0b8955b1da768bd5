import { activateGpu } from "./gpu";

/** Keeps the latest result of each stage: an object whose values may be Skia objects, which the cache then owns. */
export function createStageCache() {
  const entries = new Map();

  function drop(name) {
    activateGpu();
    Object.values(entries.get(name)?.result ?? {}).forEach((value) => value.dispose?.());
    entries.delete(name);
  }

  return {
    /** Makes `(edit) => result`, which calls `compute` only when one of the named settings has changed. */
    stage: (name, settings, compute) => (edit) => {
      const key = JSON.stringify(settings.map((setting) => edit[setting]));
      if (entries.get(name)?.key !== key) {
        drop(name);
        entries.set(name, { key, result: compute(edit) });
      }
      return entries.get(name).result;
    },
    clear: () => [...entries.keys()].forEach(drop),
  };
}
