import { bestRuns } from "./bestRuns";
import { bridgeGaps } from "./bridgeGaps";
import { STEP } from "./followCrests";
import { createInkGrid } from "./inkGrid";

const LOOSE_END_PRICE = 5;
const JOINED_END_PRICE = 2.3;
const WORST_GAIN = -0.9;
const BEST_GAIN = 3;
const LONGEST_JOIN = 16;
// Two strokes this close together are traced as one, so the weaker is left out.
const CROWDED_DISTANCES = [2, 5.5];
const CROWDED_GAIN = -0.4;
const JUNCTION_GAIN = 0.6;

/** The most that a point can gain, given the strokes already beside it. */
function gainLimit(points, index, ink) {
  const point = points[index];
  const before = points[Math.max(index - 1, 0)];
  const after = points[Math.min(index + 1, points.length - 1)];
  const acrossX = (before.y - after.y) / (2 * STEP);
  const acrossY = (after.x - before.x) / (2 * STEP);
  const inkAt = (distance) => ink.beside(point, distance * acrossX, distance * acrossY);
  if (!CROWDED_DISTANCES.some(inkAt)) return BEST_GAIN;
  // An end may come close to another stroke, which is a junction, but earns little by it.
  return index < 3 || index >= points.length - 3 ? JUNCTION_GAIN : CROWDED_GAIN;
}

function strokesOf(points, threshold, ink) {
  const gains = points.map(({ salience }, index) => {
    const gain = Math.max(salience - threshold, WORST_GAIN);
    return gain > CROWDED_GAIN ? Math.min(gain, gainLimit(points, index, ink)) : gain;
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
  const threshold = (50 - detail) / (detail < 50 ? 55 : 40);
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
  bridgeGaps(strokes);
  return strokes;
}
