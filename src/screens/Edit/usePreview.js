import { createPicture } from "@shopify/react-native-skia";
import { useCallback, useEffect, useRef, useState } from "react";
import { useChangingImage, useLoaded } from "../../components/skiaImages";
import { UNIT_RECT } from "../../geometry/rect";
import { unitPicture } from "../../imaging/unitPicture";
import { openRenderer } from "../../state/sharedRenderer";
import { withScope } from "../../utils/scope";

// A canvas throws on a null picture.
const BLANK = createPicture(() => {});

/**
 * Draws the saved edit into a shared unit picture. `tryOut(changes)` draws it with unsaved changes, with no React render:
 * at most once a frame, and the latest wins.
 */
export function usePreview(id, edit, isUncropped) {
  const { loaded: renderer, error: loadError } = useLoaded(() => openRenderer(id));
  const [shown, show] = useChangingImage(BLANK);
  const [drawError, setDrawError] = useState(null);
  const wanted = useRef(null);

  // A gesture can end after the screen has gone.
  const isOpen = useRef(false);
  useEffect(() => {
    isOpen.current = true;
    return () => (isOpen.current = false);
  }, []);

  const tryOut = useCallback(
    (changes) => {
      if (!renderer) return;
      const isWaiting = wanted.current !== null;
      wanted.current = { ...edit, ...changes, ...(isUncropped && { crop: UNIT_RECT }) };
      if (isWaiting) return;
      requestAnimationFrame(() => {
        try {
          if (isOpen.current) show(withScope((temporary) => unitPicture(temporary(renderer.preview(wanted.current)))));
        } catch (error) {
          setDrawError(error);
        }
        wanted.current = null;
      });
    },
    [renderer, edit, isUncropped, show],
  );

  useEffect(() => tryOut({}), [tryOut]);
  return { shown, error: loadError ?? drawError, tryOut };
}
