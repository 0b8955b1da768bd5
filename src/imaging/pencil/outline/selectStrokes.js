import { bestRuns } from "./bestRuns";
import { STEP } from "./followCrests";
import { createInkGrid } from "./inkGrid";

const LOOSE_END_PRICE = 5;
const JOINED_END_PRICE = 2.3;
const WORST_GAIN = -1.2;
const BEST_GAIN = 3;
const LONGEST_JOIN = 16;
// Two strokes this close together are traced as one, so the weaker is left out.
const CROWDED_DISTANCES = [3, 6];
const CROWDED_GAIN = -0.4;

function isCrowded(points, index, ink) {
  // An end may come close to another stroke: that is a junction.
  if (index < 3 || index >= points.length - 3) return false;
  const acrossX = (points[index - 1].y - points[index + 1].y) / (2 * STEP);
  const acrossY = (points[index + 1].x - points[index - 1].x) / (2 * STEP);
  return CROWDED_DISTANCES.some((distance) => ink.flanks(points[index], distance * acrossX, distance * acrossY));
}

function strokesOf(points, threshold, ink) {
  const gains = points.map(({ salience }, index) => {
    const gain = Math.max(salience - threshold, WORST_GAIN);
    return Math.min(gain, gain > CROWDED_GAIN && isCrowded(points, index, ink) ? CROWDED_GAIN : BEST_GAIN);
  });
  const reach = Math.min(2 + points.length / 3, LONGEST_JOIN);
  const head = ink.meeting(points[2], points[0], reach);
  const tail = ink.meeting(points.at(-3), points.at(-1), reach);
  const priceOf = (joint) => (joint ? JOINED_END_PRICE : LOOSE_END_PRICE);
  return bestRuns(gains, { first: priceOf(head), inner: LOOSE_END_PRICE, last: priceOf(tail) }).map(([from, to]) => ({
    points: points.slice(from, to),
    head: from === 0 ? head : null,
    tail: to === points.length ? tail : null,
  }));
}

/** Chooses what to draw, main contours first. A stroke's `head` and `tail` are where it joins others, or null. */
export function selectStrokes(curves, size, detail) {
  const threshold = (50 - detail) / 36;
  const worthOf = (points) => points.reduce((sum, { salience }) => sum + Math.max(salience - threshold, 0), 0);
  const candidates = curves
    .map((points) => ({ points, worth: worthOf(points) }))
    .filter(({ worth }) => worth > 2 * JOINED_END_PRICE)
    .sort((a, b) => b.worth - a.worth);

  const ink = createInkGrid(size);
  const strokes = [];
  function isPassedOver({ points }) {
    const chosen = strokesOf(points, threshold, ink);
    chosen.forEach((stroke) => stroke.points.forEach(ink.add));
    strokes.push(...chosen);
    return chosen.length === 0;
  }
  // A curve that was passed over gets a second chance, since it may now link strokes that came after it.
  candidates.filter(isPassedOver).forEach(isPassedOver);
  return strokes;
}
