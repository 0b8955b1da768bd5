import { createPicture } from "@shopify/react-native-skia";
import { useCallback, useEffect, useRef, useState } from "react";
import { useChangingImage } from "../../components/skiaImages";
import { UNIT_RECT } from "../../geometry/rect";
import { createRenderer } from "../../imaging/renderer";
import { withScope } from "../../imaging/scope";
import { unitPicture } from "../../imaging/unitPicture";

// A canvas throws on a null picture.
const BLANK = createPicture(() => {});

/**
 * Draws the saved edit into a shared unit picture. `tryOut(changes)` draws it with unsaved changes, with no React render:
 * at most once a frame, and the latest wins.
 */
export function usePreview(source, edit, isUncropped) {
  const [shown, show] = useChangingImage(BLANK);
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
          const draw = (temporary) => unitPicture(temporary(renderer.current.preview(wanted.current)));
          if (renderer.current) show(withScope(draw));
        } catch (failure) {
          setError(failure);
        }
        wanted.current = null;
      });
    },
    [source, edit, isUncropped, show],
  );

  useEffect(() => tryOut({}), [tryOut]);
  return { shown, error, tryOut };
}
