const LEAST_POINTS = 12;
const LONGEST_BRIDGE = 44;
// In pixels of bridge for each point of the shorter stroke.
const BRIDGE_PER_POINT = 0.8;
const LEAST_ALIGNMENT = 0.82;
const HEADING_POINTS = 6;
// A line that is this salient just before its end really ends there, as in a drawing. One that fades may go on.
const SURE_SALIENCE = 4;
const SURE_REACH = 6;
const LEAST_CLOSING_POINTS = 25;
// A stroke that is joined at its other end is part of a longer line, and counts as this much longer.
const JOINED_POINTS = 35;
const LONGEST_CLOSING = 50;
const CLOSING_PER_POINT = 0.55;

function looseEnds(stroke) {
  const { points } = stroke;
  const end = (side, point, before) => {
    const length = Math.hypot(point.x - before.x, point.y - before.y) || 1;
    const isSure = before.salience > SURE_SALIENCE;
    return {
      stroke,
      side,
      point,
      before,
      isSure,
      dx: (point.x - before.x) / length,
      dy: (point.y - before.y) / length,
    };
  };
  const ends = [
    end("head", points[0], points[HEADING_POINTS]),
    end("tail", points.at(-1), points.at(-1 - HEADING_POINTS)),
  ];
  return ends.filter(({ side }) => !stroke[side]);
}

/** The length of a bridge between two ends that face each other, or null. */
function spanOf(from, to) {
  const x = to.point.x - from.point.x;
  const y = to.point.y - from.point.y;
  const span = Math.hypot(x, y);
  if (span > Math.min(LONGEST_BRIDGE, BRIDGE_PER_POINT * Math.min(from.stroke.points.length, to.stroke.points.length)))
    return null;
  return Math.min(x * from.dx + y * from.dy, -x * to.dx - y * to.dy) >= LEAST_ALIGNMENT * span ? span : null;
}

/** Carries a long contour across a short stretch where the photo loses it, as the eye does with a jaw in shadow. */
export function bridgeGaps(strokes) {
  const ends = strokes
    .filter(({ points }) => points.length >= LEAST_POINTS)
    .flatMap(looseEnds)
    .filter(({ isSure }) => !isSure);
  ends.sort((a, b) => a.point.x - b.point.x);
  const bridges = [];
  ends.forEach((from, index) => {
    for (let other = index + 1; ends[other]?.point.x <= from.point.x + LONGEST_BRIDGE; other++) {
      const span = spanOf(from, ends[other]);
      if (span !== null) bridges.push({ from, to: ends[other], span });
    }
  });
  for (const { from, to } of bridges.sort((a, b) => a.span - b.span)) {
    if (from.stroke[from.side] || to.stroke[to.side]) continue;
    from.stroke[from.side] = to.point;
    to.stroke[to.side] = to.point;
  }
}

/** Carries the loose ends of long strokes on to the strokes that they point at, further if they would merge. */
export function closeJunctions(strokes, ink) {
  const ends = strokes.filter(({ points }) => points.length >= LEAST_POINTS).flatMap(looseEnds);
  for (const { stroke, side, point, before, isSure } of ends) {
    const length = stroke.points.length + (stroke.head || stroke.tail ? JOINED_POINTS : 0);
    if (length < LEAST_CLOSING_POINTS) continue;
    const reach = Math.min(CLOSING_PER_POINT * length, LONGEST_CLOSING);
    const crossingReach = Math.min(0.7 * reach, 2 * point.kind.reach);
    stroke[side] = isSure ? ink.meeting(before, point, SURE_REACH) : ink.meeting(before, point, crossingReach, reach);
  }
}
