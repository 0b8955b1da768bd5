const CELL = 3;
// In cells: how far to each side of a stroke its points can be found.
const SPREAD = 5;
const MARGIN = 22;
const TIP_POINTS = 6;
const LEAST_TIPPED_POINTS = 26;
const BORDER = 4;
const LEAST_PARALLEL = 0.7;

/** Remembers where strokes have been drawn. Each cell holds the nearest point of a stroke that passes close by. */
export function createInkGrid({ width, height }) {
  // A margin of empty cells lets every search run past the picture's edge unchecked.
  const columns = Math.ceil(width / CELL) + 2 * MARGIN;
  const count = columns * (Math.ceil(height / CELL) + 2 * MARGIN);
  const owners = new Int32Array(count);
  const nearness = new Uint8Array(count);
  // The loose ends of long strokes, by each of their last few points.
  const tips = new Map();
  const inked = [null];
  const inkNear = (x, y) => inked[owners[((y / CELL + MARGIN) | 0) * columns + ((x / CELL + MARGIN) | 0)]];

  function noteEnd(stroke, side, lastPoints) {
    const [end] = lastPoints;
    const continued = tips.get(stroke[side]);
    if (continued) continued.stroke[continued.side] ??= continued.end;
    if (stroke[side] || stroke.points.length < LEAST_TIPPED_POINTS) return;
    const tip = { stroke, side, end };
    lastPoints.forEach((point) => tips.set(point, tip));
  }

  return {
    add(stroke) {
      const { points } = stroke;
      noteEnd(stroke, "head", points.slice(0, TIP_POINTS));
      noteEnd(stroke, "tail", points.slice(-TIP_POINTS).reverse());
      for (let index = 0; index < points.length; index++) {
        const { x, y, dx, dy } = points[index];
        const owner = inked.push(points[index]) - 1;
        const column = x / CELL + MARGIN;
        const row = y / CELL + MARGIN;
        for (let side = -SPREAD; side <= SPREAD; side++) {
          const cell = ((row + side * dx) | 0) * columns + ((column - side * dy) | 0);
          const near = 1 + SPREAD - (side < 0 ? -side : side);
          if (near <= nearness[cell]) continue;
          nearness[cell] = near;
          owners[cell] = owner;
        }
      }
    },

    /** The loose end of a long stroke that an inked point is at or close to, or null. */
    tipAt(point) {
      const tip = tips.get(point);
      return tip && !tip.stroke[tip.side] ? tip.end : null;
    },

    /** The point of a stroke that runs alongside this one, or null. */
    beside(point) {
      const other = inkNear(point.x, point.y);
      if (!other) return null;
      const parallel = other.dx * point.dx + other.dy * point.dy;
      return parallel > LEAST_PARALLEL || parallel < -LEAST_PARALLEL ? other : null;
    },

    /**
     * The inked point that a stroke running from `before` to `end` would meet within `reach`, or merge with at a
     * shallow angle within `mergingReach`, or null.
     */
    meeting(before, end, reach, mergingReach = reach) {
      // A stroke that runs off the picture has no loose end either.
      if (Math.min(end.x, end.y, width - end.x, height - end.y) < BORDER) return end;
      const length = Math.hypot(end.x - before.x, end.y - before.y) || 1;
      const dx = (end.x - before.x) / length;
      const dy = (end.y - before.y) / length;
      let best = null;
      let leastDetour = mergingReach;
      for (let distance = 0; distance < leastDetour; distance += CELL) {
        const point = inkNear(end.x + distance * dx, end.y + distance * dy);
        if (!point || point === end) continue;
        const ahead = (point.x - end.x) * dx + (point.y - end.y) * dy;
        const aside = (point.x - end.x) * dy - (point.y - end.y) * dx;
        const detour = ahead + 2 * (aside < 0 ? -aside : aside);
        if (ahead < 0 || detour >= leastDetour) continue;
        const isMerging = Math.abs(point.dx * dx + point.dy * dy) > LEAST_PARALLEL && ahead > 2 * Math.abs(aside);
        if (!isMerging && detour >= reach) continue;
        best = point;
        leastDetour = detour;
      }
      return best;
    },
  };
}
