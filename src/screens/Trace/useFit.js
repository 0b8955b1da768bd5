import { useEffect, useState } from "react";
import { useSharedValue } from "react-native-reanimated";
import { HOME_PLACEMENT } from "../../geometry/placement";
import { withSettledShape } from "../../geometry/sheet";
import { saveAlignment } from "../../state/changeDrawing";
import { recordOf } from "../../state/drawingsStore";

const MOST_UNDO_STEPS = 200;
// The shape kept at the first lock holds the lines in place. A change that moves them anyway lets go of it.
const MEASURED_AFRESH = { sheetAspect: null };

/** The geometric part of an alignment. One that was never moved takes the shape of the present stage. */
function fitOf(alignment, stage) {
  const { tx, ty, scale, angle, anchorCrop, corners, sheetAspect, paper, keepProportions } = alignment;
  const screenAspect = alignment.screenAspect ?? stage.width / stage.height;
  const frameAspect = alignment.frameAspect ?? stage.frameAspect;
  return { tx, ty, scale, angle, anchorCrop, corners, sheetAspect, paper, keepProportions, screenAspect, frameAspect };
}

/** Gestures write `live` on the UI thread and call `apply` at their end, which saves and can be undone. */
export function useFit(id, alignment, stage) {
  const saved = fitOf(alignment, stage);
  const live = useSharedValue(saved);
  const [history, setHistory] = useState([]);
  const stored = () => fitOf(recordOf(id).alignment, stage);

  const isUnmoved = alignment.screenAspect === null;
  useEffect(() => {
    if (isUnmoved) live.set(fitOf(recordOf(id).alignment, stage));
  }, [id, isUnmoved, live, stage]);

  async function save(fit, others) {
    live.set(fit);
    const isSaved = await saveAlignment(id, { ...fit, ...others });
    if (!isSaved) live.set(stored());
    return isSaved;
  }

  async function apply(fit, before = live.get()) {
    if (await save(fit)) setHistory((earlier) => [...earlier, before].slice(-MOST_UNDO_STEPS));
  }

  async function undo() {
    if (await save(history.at(-1))) setHistory((earlier) => earlier.slice(0, -1));
  }

  /** With corners, the picture fills the sheet again. */
  function reset() {
    const fit = { ...live.get(), ...HOME_PLACEMENT, ...MEASURED_AFRESH };
    apply(fit.corners ? fit : fitOf({ ...fit, screenAspect: null, frameAspect: null }, stage));
  }

  /** Undo goes back no further than this, since the lines on the paper follow it. */
  async function lock() {
    const isSaved = await save(withSettledShape(live.get()), { locked: true, everLocked: true });
    if (isSaved) setHistory([]);
    return isSaved;
  }

  return {
    live,
    saved,
    canUndo: history.length > 0,
    apply,
    reshape: (changes) => apply({ ...live.get(), ...changes, ...MEASURED_AFRESH }),
    undo,
    reset,
    lock,
  };
}
