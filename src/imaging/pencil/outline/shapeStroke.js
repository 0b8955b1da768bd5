const TAPER_POINTS = 7;
const TIP_WIDTH = 0.4;
const LOOP_GAP = 5;
// A point is left out while the line from the last one kept passes this close to the next.
const MOST_STRAY = 0.12;
const MOST_SKIPPED = 5;

/** Bends the points at one end sideways, so that the stroke runs into its joint without a kink. */
function leanToward(joint, points, end, way) {
  const { x, y, dx, dy } = points[end];
  const aside = (joint.x - x) * dy - (joint.y - y) * dx;
  const count = Math.min(Math.round(2 * Math.abs(aside)), points.length >> 1);
  const share = count / (count + Math.abs((joint.x - x) * dx + (joint.y - y) * dy) / 2 + 0.5);
  for (let step = 0; step < count; step++) {
    const point = points[end + way * step];
    const shift = aside * (share * (1 - step / count)) ** 1.5;
    points[end + way * step] = { x: point.x + shift * dy, y: point.y - shift * dx, width: point.width };
  }
}

/** A chosen stroke as a spine of `{ x, y, width }`, tapered at loose ends and with few points where it is straight. */
export function shapeStroke({ points: own, head, tail }) {
  const points = own.slice();
  if (head) leanToward(head, points, 0, 1);
  if (tail) leanToward(tail, points, points.length - 1, -1);
  const last = points.length - 1;
  const isLoop = Math.hypot(points[0].x - points[last].x, points[0].y - points[last].y) < LOOP_GAP;
  const spine = head ? [{ x: head.x, y: head.y, width: points[0].width }] : [];
  for (let index = 0, kept = 0; index <= last; index++) {
    const { x, y, width } = points[index];
    const fromHead = head || isLoop ? TAPER_POINTS : index;
    const fromTail = tail || isLoop ? TAPER_POINTS : last - index;
    const taper = TIP_WIDTH + (fromHead < fromTail ? fromHead : fromTail) / TAPER_POINTS;
    if (taper >= 1 && index > 1 && index < last - 1 && index - kept <= MOST_SKIPPED) {
      const [from, middle, next] = [points[kept], points[(kept + index + 1) >> 1], points[index + 1]];
      const area = (middle.x - from.x) * (next.y - from.y) - (middle.y - from.y) * (next.x - from.x);
      if (area * area < MOST_STRAY ** 2 * ((next.x - from.x) ** 2 + (next.y - from.y) ** 2)) continue;
    }
    spine.push({ x, y, width: taper < 1 ? taper * width : width });
    kept = index;
  }
  if (tail) spine.push({ x: tail.x, y: tail.y, width: points[last].width });
  return spine;
}
