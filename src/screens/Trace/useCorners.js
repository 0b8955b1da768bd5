import { useDerivedValue, useSharedValue } from "react-native-reanimated";
import { haptics } from "../../device/haptics";
import { handleQuad, shiftCorners, withCorners } from "../../geometry/corners";
import { mapPoints } from "../../geometry/matrix";
import { isValidQuad } from "../../geometry/quad";
import { frameToScreen, pointsPerFrameUnit } from "../../geometry/view";
import { showToast } from "../../state/notices";
import { CORNER_ZOOM } from "./useView";

function refuse() {
  haptics.refusal();
  showToast("trace.cornersRefused");
}

/**
 * The four handles. While one is dragged, `draft` is their quad in the frame, valid or not.
 * `atRest` is where they were last dropped, on the screen with no zoom.
 */
export function useCorners({ fit, view, picture, stage }) {
  const { live } = fit;
  const { reach, toScreen } = view;
  const draft = useSharedValue(null);
  const inFrame = useDerivedValue(() => draft.get() ?? handleQuad(live.get(), picture, reach));
  const onScreen = useDerivedValue(() => mapPoints(toScreen.get(), inFrame.get()));
  const atRest = mapPoints(frameToScreen(stage, view.resting), handleQuad(fit.saved, picture, reach));
  const quadNow = () => handleQuad(live.get(), picture, reach);

  /** Zooms in on a corner, or out again. */
  function choose(index) {
    haptics.toggle();
    view.setChosen(index === null || index === view.chosen?.index ? null : { index, point: quadNow()[index] });
  }

  function nudge(direction) {
    const step = 1 / CORNER_ZOOM / pointsPerFrameUnit(stage);
    const shift = { x: direction.x * step, y: direction.y * step };
    const quad = shiftCorners(quadNow(), view.chosen.index, shift, view.visible);
    if (isValidQuad(quad)) fit.apply(withCorners(live.get(), quad));
    else refuse();
  }

  return { draft, inFrame, onScreen, atRest, choose, nudge, refuse };
}
