import { bridgeGaps, closeJunctions } from "./bridgeGaps";
import { curveStrokes, worthOf } from "./curveStrokes";
import { createInkGrid } from "./inkGrid";

const LONGEST_LINK = 40;

/** The salience above which a line is worth drawing. */
export const thresholdFor = (detail) => (50 - detail) / (detail < 50 ? 55 : 40);

/** Chooses what to draw of the curves, in order. A stroke's `head` and `tail` are where it joins others, or null. */
export function selectStrokes(curves, size, detail) {
  const threshold = thresholdFor(detail);
  const ink = createInkGrid(size);
  const strokes = [];
  function isPassedOver(curve) {
    const chosen = curveStrokes(curve, threshold, ink);
    chosen.forEach(ink.add);
    strokes.push(...chosen);
    return chosen.length === 0;
  }
  // A short curve that was passed over gets a second chance, since it may now link strokes that came after it.
  curves
    .filter((curve) => worthOf(curve, threshold) > 0 && isPassedOver(curve))
    .filter(({ points }) => points.length <= LONGEST_LINK)
    .forEach(isPassedOver);
  bridgeGaps(strokes);
  closeJunctions(strokes, ink);
  return strokes;
}
