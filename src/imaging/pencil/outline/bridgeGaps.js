const LEAST_POINTS = 12;
const LONGEST_BRIDGE = 44;
// In pixels of bridge for each point of the two strokes.
const BRIDGE_PER_POINT = 0.45;
const LEAST_ALIGNMENT = 0.87;
const HEADING_POINTS = 6;

function looseEnds(stroke) {
  const { points } = stroke;
  const end = (side, point, before) => {
    const length = Math.hypot(point.x - before.x, point.y - before.y) || 1;
    return { stroke, side, point, dx: (point.x - before.x) / length, dy: (point.y - before.y) / length };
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
  if (span > Math.min(LONGEST_BRIDGE, BRIDGE_PER_POINT * (from.stroke.points.length + to.stroke.points.length)))
    return null;
  return Math.min(x * from.dx + y * from.dy, -x * to.dx - y * to.dy) >= LEAST_ALIGNMENT * span ? span : null;
}

/** Carries a long contour across a short stretch where the photo loses it, as the eye does with a jaw in shadow. */
export function bridgeGaps(strokes) {
  const ends = strokes.filter(({ points }) => points.length >= LEAST_POINTS).flatMap(looseEnds);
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
