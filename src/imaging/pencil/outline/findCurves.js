import { BROAD_CREASE, CONTOUR, FINE_CREASE, FRINGE } from "./curveKinds";
import { worthOf } from "./curveStrokes";
import { followCrests } from "./followCrests";
import { rateByHeight, rateByMap, salienceAt } from "./rateCurve";
import { steadyCurve } from "./steadyCurve";

const MOST_COUNTED = 4;

/** Salience counts squared, so that a short, plain eyelid comes before the long, vague shadow that runs through it. */
function rankOf({ points, kind }) {
  let sum = 0;
  for (let index = 0; index < points.length; index++) {
    const salience = points[index].salience + 0.3;
    if (salience > 0) sum += salience < MOST_COUNTED ? salience * salience : MOST_COUNTED * MOST_COUNTED;
  }
  return kind.precedence * sum * Math.min((kind.longestRanked ?? Infinity) / points.length, 1);
}

/** The curves worth drawing at `threshold`, rated and steadied, main lines first. */
export function findCurves({ contours, salience, fineCreases, broadCreases, fringes }, threshold) {
  function follow(map, kind, rate, isPromising) {
    const curves = followCrests(map, kind, isPromising).map((points) => ({ points, kind, rank: 0 }));
    curves.forEach(rate);
    return curves.filter((curve) => worthOf(curve, threshold) > 0);
  }
  const isSalient = (x, y) => salienceAt(salience, x, y) > threshold;
  const curves = [
    ...follow(contours, CONTOUR, (curve) => rateByMap(curve, salience), isSalient),
    ...follow(fineCreases, FINE_CREASE, rateByHeight),
    ...follow(broadCreases, BROAD_CREASE, rateByHeight),
    ...follow(fringes, FRINGE, rateByHeight),
  ];
  for (const curve of curves) {
    steadyCurve(curve.points);
    curve.rank = rankOf(curve);
  }
  return curves.sort((a, b) => b.rank - a.rank);
}
