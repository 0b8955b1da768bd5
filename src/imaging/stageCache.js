import { activateGpu } from "./gpu";

/** Keeps the latest result of each stage: an object whose values may be Skia objects, which the cache then owns. */
export function createStageCache() {
  const entries = new Map();

  function drop(compute) {
    activateGpu();
    Object.values(entries.get(compute)?.result ?? {}).forEach((value) => value.dispose?.());
    entries.delete(compute);
  }

  return {
    /** Makes `(edit) => result`, which calls `compute` only when one of the named settings has changed. */
    stage: (settings, compute) => (edit) => {
      const key = JSON.stringify(settings.map((setting) => edit[setting]));
      if (entries.get(compute)?.key !== key) {
        drop(compute);
        entries.set(compute, { key, result: compute(edit) });
      }
      return entries.get(compute).result;
    },
    clear: () => [...entries.keys()].forEach(drop),
  };
}
