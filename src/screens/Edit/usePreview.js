import { useCallback, useEffect, useRef, useState } from "react";
import { useChangingImage } from "../../components/skiaImages";
import { UNIT_RECT } from "../../geometry/rect";
import { createRenderer } from "../../imaging/renderer";

/**
 * Draws the saved edit into a shared image. `tryOut(changes)` draws it with unsaved changes, with no React render:
 * at most once a frame, and the latest wins.
 */
export function usePreview(source, edit, isUncropped) {
  const [image, showImage] = useChangingImage();
  const [error, setError] = useState(null);
  const renderer = useRef(null);
  const frame = useRef(null);

  useEffect(() => {
    if (!source) return;
    renderer.current = createRenderer(source);
    return () => {
      cancelAnimationFrame(frame.current);
      renderer.current.dispose();
      renderer.current = null;
    };
  }, [source]);

  const wanted = useRef(null);
  const tryOut = useCallback(
    (changes) => {
      if (!source) return;
      const isWaiting = wanted.current !== null;
      wanted.current = { ...edit, ...changes, ...(isUncropped && { crop: UNIT_RECT }) };
      if (isWaiting) return;
      frame.current = requestAnimationFrame(() => {
        try {
          if (renderer.current) showImage(renderer.current.preview(wanted.current));
        } catch (failure) {
          setError(failure);
        }
        wanted.current = null;
      });
    },
    [source, edit, isUncropped, showImage],
  );

  useEffect(() => tryOut({}), [tryOut]);
  return { image, error, tryOut };
}
