const CELL = 4;
const SEARCH = 4;
const BORDER = 4;

/** Remembers where strokes have been drawn, to one point a cell. */
export function createInkGrid({ width, height }) {
  // A margin of empty cells lets every search run past the picture's edge unchecked.
  const columns = Math.ceil(width / CELL) + 2 * SEARCH + 1;
  const cells = new Array(columns * (Math.ceil(height / CELL) + 2 * SEARCH + 1)).fill(null);
  const cellOf = (x, y) => ((y / CELL + SEARCH) | 0) * columns + ((x / CELL + SEARCH) | 0);

  return {
    add(point) {
      cells[cellOf(point.x, point.y)] = point;
    },

    /** The inked point at the offset (dx, dy) from a point or at the opposite one, or null. */
    beside: ({ x, y }, dx, dy) => cells[cellOf(x + dx, y + dy)] ?? cells[cellOf(x - dx, y - dy)],

    /** The inked point that a stroke running from `before` to `end` would meet within `reach`, or null. */
    meeting(before, end, reach) {
      // A stroke that runs off the picture has no loose end either.
      if (Math.min(end.x, end.y, width - end.x, height - end.y) < BORDER) return end;
      const length = Math.hypot(end.x - before.x, end.y - before.y) || 1;
      const dx = (end.x - before.x) / length;
      const dy = (end.y - before.y) / length;
      const span = Math.min(Math.ceil(reach / CELL), SEARCH);
      const centre = cellOf(end.x, end.y);
      let best = null;
      let leastDetour = reach;
      for (let row = -span; row <= span; row++) {
        for (let column = -span; column <= span; column++) {
          const point = cells[centre + row * columns + column];
          if (!point) continue;
          const ahead = (point.x - end.x) * dx + (point.y - end.y) * dy;
          const aside = (point.x - end.x) * dy - (point.y - end.y) * dx;
          const detour = Math.max(ahead, -3 * ahead) + 2 * Math.abs(aside);
          if (detour >= leastDetour) continue;
          best = point;
          leastDetour = detour;
        }
      }
      return best;
    },
  };
}
