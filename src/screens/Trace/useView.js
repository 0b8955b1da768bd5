import { useEffect, useMemo, useState } from "react";
import { useDerivedValue, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { invert, mapPoint, mapPoints } from "../../geometry/matrix";
import { boundsOf, cornersOf } from "../../geometry/rect";
import { frameToScreen, restingView, zoomAround } from "../../geometry/view";
import { pt } from "../../utils/theme";

export const CORNER_ZOOM = 3;
const GLIDE = { duration: 180 };
// Clear of the top bar with its hint, and of the one-row panel.
const HANDLE_MARGINS = { side: 28, top: pt(124), bottom: pt(104) };

/**
 * The one transform over camera and overlay. It rests on the full screen or the whole frame, and leaves that for the
 * magnifier or a chosen corner. `visible` and `reach`, where a handle is easy to grab, are in the frame.
 */
export function useView(stage, showsWholeFrame, locked) {
  const { top, bottom } = useSafeAreaInsets();
  const [chosen, setChosen] = useState(null);

  const { resting, visible, reach } = useMemo(() => {
    const resting = restingView(stage, showsWholeFrame);
    const toFrame = (rect) => boundsOf(mapPoints(invert(frameToScreen(stage, resting)), cornersOf(rect)));
    const { side } = HANDLE_MARGINS;
    const y = Math.min(top + HANDLE_MARGINS.top, stage.height / 4);
    const h = Math.max(stage.height - bottom - HANDLE_MARGINS.bottom - y, stage.height / 2);
    return {
      resting,
      visible: toFrame({ x: 0, y: 0, w: stage.width, h: stage.height }),
      reach: toFrame({ x: side, y, w: stage.width - 2 * side, h }),
    };
  }, [stage, showsWholeFrame, top, bottom]);

  const live = useSharedValue(resting);
  const toScreen = useDerivedValue(() => frameToScreen(stage, live.get()));

  useEffect(() => {
    const spot = chosen && mapPoint(frameToScreen(stage, resting), chosen.point);
    live.set(withTiming(chosen ? zoomAround(stage, resting, CORNER_ZOOM, spot, spot) : resting, GLIDE));
  }, [live, stage, resting, chosen, locked]);

  /** `chosen` is `{ index, point }` of the corner to zoom in on, or null. */
  return { live, toScreen, resting, visible, reach, chosen, setChosen };
}
