const redness = (shot, x, y) => {
  const at = (y * shot.width + x) * 4;
  return Math.max(shot.data[at] - shot.data[at + 1] - 30, 0);
};

const darkness = (shot, x, y) => Math.max(170 - shot.data[(y * shot.width + x) * 4 + 1], 0);

/** The weighted centre of what lies within `radius` points of a point, or null where nothing does. */
function centreNear(shot, point, radius, weigh) {
  const [cx, cy, reach] = [point.x, point.y, radius].map((value) => Math.round(value * shot.scale));
  let [sumX, sumY, total] = [0, 0, 0];
  for (let y = cy - reach; y <= cy + reach; y++) {
    for (let x = cx - reach; x <= cx + reach; x++) {
      const weight = weigh(shot, x, y);
      [sumX, sumY, total] = [sumX + (x + 0.5) * weight, sumY + (y + 0.5) * weight, total + weight];
    }
  }
  return total > 0 ? { x: sumX / total / shot.scale, y: sumY / total / shot.scale } : null;
}

export const dotNear = (shot, point, radius = 10) => centreNear(shot, point, radius, redness);

export const crossNear = (shot, point, radius = 10) => centreNear(shot, point, radius, darkness);

export const gap = (a, b) => (a && b ? Math.hypot(a.x - b.x, a.y - b.y) : Infinity);

export const worstDotError = (shot, marks) => Math.max(...marks.map((mark) => gap(dotNear(shot, mark), mark)));

/** Pixels that a dot's edge takes, going right from its centre, to fall from 90 % to 10 %. */
export function edgeWidth(shot, dot) {
  const [x, y] = [dot.x, dot.y].map((value) => Math.floor(value * shot.scale));
  const shares = Array.from({ length: 25 * shot.scale }, (_, step) => redness(shot, x + step, y) / redness(shot, x, y));
  return shares.findIndex((share) => share < 0.1) - shares.findIndex((share) => share < 0.9);
}
