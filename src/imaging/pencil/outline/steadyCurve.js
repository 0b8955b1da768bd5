// In points, to each side. Both windows narrow toward the ends, which therefore stay where they are.
const EASING_REACH = 9;
const WIDTH_REACH = 6;

/** Running sums of the widths, and running sums of running sums of x and y, which give triangular averages. */
function sumsOf(points) {
  const xs = [0, 0];
  const ys = [0, 0];
  const widths = [0];
  for (let index = 0, x = 0, y = 0; index < points.length; index++) {
    const point = points[index];
    xs[index + 2] = xs[index + 1] + (x += point.x);
    ys[index + 2] = ys[index + 1] + (y += point.y);
    widths[index + 1] = widths[index] + point.width;
  }
  return { xs, ys, widths };
}

/** Steadies a curve in place as a hand would, moving each point by about its `slack` at most, and evens its width. */
export function steadyCurve(points) {
  const { xs, ys, widths } = sumsOf(points);
  const last = points.length - 1;
  let { x: earlierX, y: earlierY, slack } = points[0];
  for (let index = 1; index <= last; index++) {
    const point = points[index];
    const room = 2 * index < last ? index : last - index;
    const reach = room < EASING_REACH ? room + 1 : EASING_REACH;
    const at = index + 1;
    const dx = (xs[at + reach] - 2 * xs[at] + xs[at - reach]) / (reach * reach) - point.x;
    const dy = (ys[at + reach] - 2 * ys[at] + ys[at - reach]) / (reach * reach) - point.y;
    const squared = dx * dx + dy * dy;
    slack += 0.3 * (point.slack - slack);
    const share = squared > slack * slack ? slack / Math.sqrt(squared) : 1;
    point.x += share * dx;
    point.y += share * dy;
    const span = room < WIDTH_REACH ? room : WIDTH_REACH;
    point.width = (widths[at + span] - widths[index - span]) / (2 * span + 1);
    if (index === 1) continue;

    // What jitter the slack has left is averaged out over three points.
    const previous = points[index - 1];
    const { x, y } = previous;
    previous.x = (earlierX + x + point.x) / 3;
    previous.y = (earlierY + y + point.y) / 3;
    earlierX = x;
    earlierY = y;
  }
}
