import { useCallback, useEffect, useEffectEvent, useState } from "react";
import { useSharedValue } from "react-native-reanimated";

// A canvas lets go of an image on the UI thread a few frames later, and would throw on a disposed one.
const LET_GO_MILLISECONDS = 500;

export const disposeSoon = (image) => image && setTimeout(() => image.dispose(), LET_GO_MILLISECONDS);

/** Loads an image or a renderer once `isWanted`, as `{ loaded, error, progress }`, and disposes of it on leaving. */
export function useLoaded(load, isWanted = true) {
  const [state, setState] = useState({});
  const start = useEffectEvent(load);

  useEffect(() => {
    if (!isWanted) return;
    const loading = new AbortController();
    const { signal } = loading;
    const show = (next) => signal.aborted || setState(next);
    const result = start({ signal, onProgress: (progress) => show({ progress }) });
    result.then(
      (loaded) => show({ loaded }),
      (error) => show({ error }),
    );
    return () => {
      loading.abort();
      result.then(disposeSoon, () => {});
    };
  }, [isWanted]);

  return state;
}

/** A shared value for a canvas to draw, and a function that replaces its image or picture with no React render. */
export function useChangingImage(atFirst = null) {
  const image = useSharedValue(atFirst);
  const [owned] = useState(() => new Set());

  const replace = useCallback(
    (next) => {
      image.set(next);
      owned.forEach(disposeSoon);
      owned.clear();
      owned.add(next);
    },
    [image, owned],
  );

  useEffect(() => () => owned.forEach(disposeSoon), [owned]);
  return [image, replace];
}
