import { useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { useMagnifier } from "../../components/useMagnifier";
import { useTouches } from "../../components/useTouches";
import { haptics } from "../../device/haptics";
import { cornerNear, shiftCorners, withCorners } from "../../geometry/corners";
import { invert, mapPoint, mapPoints } from "../../geometry/matrix";
import { followTouches } from "../../geometry/placement";
import { subtract } from "../../geometry/point";
import { isValidQuad, quadContains } from "../../geometry/quad";

const GRAB_RADIUS = 40;

/** Each mode's worklets for `useTouches`. All of them start from where things were at the last grip. */
function usePlacing({ alignment: { overlayVisible }, fit: { live, apply }, view: { toScreen }, picture }) {
  const drag = useSharedValue(null);
  return {
    onGrip(touches, isFirst) {
      "worklet";
      drag.set({ before: isFirst ? live.get() : drag.get().before, gripped: live.get() });
    },
    onMove(from, to) {
      "worklet";
      if (!overlayVisible) return;
      const toFrame = invert(toScreen.get());
      const moved = followTouches(drag.get().gripped, picture, mapPoints(toFrame, from), mapPoints(toFrame, to));
      if (moved) live.set(moved);
    },
    onRelease(wasTap) {
      "worklet";
      if (wasTap || !overlayVisible) live.set(drag.get().before);
      else scheduleOnRN(apply, live.get(), drag.get().before);
    },
  };
}

function useCornerDragging({ fit: { live, apply }, view, corners, onCornersDropped }) {
  const { toScreen, visible } = view;
  const { draft, inFrame, onScreen, choose, refuse } = corners;
  const { grab } = haptics;
  const chosenIndex = view.chosen?.index ?? null;
  const drag = useSharedValue(null);
  return {
    onGrip(touches, isFirst) {
      "worklet";
      if (!isFirst) return drag.set({ ...drag.get(), quad: inFrame.get() });
      const touched = cornerNear(onScreen.get(), touches[0], GRAB_RADIUS);
      // Zoomed in on a corner, a drag anywhere moves it, so the finger can stay well clear.
      const index = touched ?? chosenIndex;
      const holds = index !== null || quadContains(onScreen.get(), touches[0]);
      drag.set({ before: live.get(), quad: inFrame.get(), touched, index, holds });
      if (touched !== null) scheduleOnRN(grab);
    },
    onMove(from, to) {
      "worklet";
      const { before, quad, index, holds } = drag.get();
      if (!holds) return;
      const toFrame = invert(toScreen.get());
      const moved = shiftCorners(quad, index, subtract(mapPoint(toFrame, to[0]), mapPoint(toFrame, from[0])), visible);
      draft.set(moved);
      if (isValidQuad(moved)) live.set(withCorners(before, moved));
    },
    onRelease(wasTap) {
      "worklet";
      const { before, touched } = drag.get();
      const dropped = draft.get();
      draft.set(null);
      if (!wasTap && dropped && isValidQuad(dropped)) {
        scheduleOnRN(apply, live.get(), before);
        scheduleOnRN(onCornersDropped, mapPoints(toScreen.get(), dropped));
        return;
      }
      live.set(before);
      if (wasTap) scheduleOnRN(choose, touched);
      else if (dropped) scheduleOnRN(refuse);
    },
  };
}

/** One gesture serves every mode, so that no view is swapped and no transform lost when the mode changes. */
export function useStageGesture(mode, parts) {
  const placing = usePlacing(parts);
  const magnifier = useMagnifier(parts.stage, parts.view.resting, parts.view.live);
  const byMode = { locked: magnifier, corners: useCornerDragging(parts), move: placing, head: placing };
  // A mode can change under a finger, as when another one taps Lock. That touch then does nothing more.
  const active = byMode[mode];
  const { draft } = parts.corners;
  const grippedMode = useSharedValue(null);

  return useTouches({
    onGrip(touches, isFirst) {
      "worklet";
      if (isFirst) grippedMode.set(mode);
      if (grippedMode.get() === mode) active.onGrip(touches, isFirst);
    },
    onMove(from, to) {
      "worklet";
      if (grippedMode.get() === mode) active.onMove(from, to);
    },
    onRelease(wasTap) {
      "worklet";
      if (grippedMode.get() === mode) active.onRelease(wasTap);
      else draft.set(null);
    },
  });
}
