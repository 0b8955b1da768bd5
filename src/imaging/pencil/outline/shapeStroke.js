const TAPER_POINTS = 7;
const TIP_WIDTH = 0.4;
const THINNEST = 1.5;
const THICKEST = 3.3;
const LOOP_GAP = 5;

/** A moving average whose window narrows toward the ends, which therefore stay where they are. */
function average(values, radius) {
  const sums = [0];
  values.forEach((value, index) => sums.push(sums[index] + value));
  return values.map((_, index) => {
    const reach = Math.min(radius, index, values.length - 1 - index);
    return (sums[index + reach + 1] - sums[index - reach]) / (2 * reach + 1);
  });
}

const smoothed = (points, key, radius) =>
  average(
    points.map((point) => point[key]),
    radius,
  );

/** Steadies a line as a hand would. A deep, sharp one may move a third of a pixel, and a vague one up to three. */
function steady(points) {
  const depths = smoothed(points, "depth", 3);
  const xs = average(smoothed(points, "x", 4), 4);
  const ys = average(smoothed(points, "y", 4), 4);
  points.forEach(({ x, y }, index) => {
    const slack = Math.min(0.3 + 0.09 / (depths[index] + 0.001), 3);
    const share = Math.min(slack / (Math.hypot(xs[index] - x, ys[index] - y) + 1e-6), 1);
    xs[index] = x + share * (xs[index] - x);
    ys[index] = y + share * (ys[index] - y);
  });
  return { xs: average(xs, 1), ys: average(ys, 1) };
}

/** A chosen stroke as a smooth spine of `{ x, y, width }`: heavier where it matters, and tapered at loose ends. */
export function shapeStroke({ points: own, head, tail }) {
  const joint = (end, at) => (at ? [{ ...end, x: at.x, y: at.y }] : []);
  const points = [...joint(own[0], head), ...own, ...joint(own.at(-1), tail)];
  const isLoop = Math.hypot(own[0].x - own.at(-1).x, own[0].y - own.at(-1).y) < LOOP_GAP;
  const taper = (joined, fromEnd) => (joined || isLoop ? 1 : Math.min(TIP_WIDTH + fromEnd / TAPER_POINTS, 1));

  const { xs, ys } = steady(points);
  const salience = smoothed(points, "salience", 6);
  const crispness = smoothed(points, "crispness", 5);
  return points.map((_, index) => {
    const width = Math.min(Math.max(1.95 + 0.2 * salience[index] + 0.45 * crispness[index], THINNEST), THICKEST);
    const ends = Math.min(taper(head, index), taper(tail, points.length - 1 - index));
    return { x: xs[index], y: ys[index], width: width * ends };
  });
}
